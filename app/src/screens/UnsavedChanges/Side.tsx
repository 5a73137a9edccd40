import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHARACTER_WIDTH, Label, useTextScale } from '../../components/Label';
import type { Fact } from './sides';
import { styles } from './styles';

interface Props {
  title: string;
  facts: Fact[];
  children?: ReactNode;
  testID: string;
}

/** One version of a record. */
export function Side({ title, facts, children, testID }: Props) {
  // Two versions stand side by side only while no word or amount would break.
  const words = facts.flatMap(({ text }) => text.split(' '));
  const longest = Math.max(12, ...words.map(({ length }) => length));
  const flexBasis = longest * 16 * CHARACTER_WIDTH * useTextScale();
  return (
    <View style={[styles.side, { flexBasis }]} testID={testID}>
      <Label variant="small" weight="semiBold">
        {title}
      </Label>
      <View style={styles.facts}>
        {facts.map(({ label, text }) => (
          <View key={label} style={styles.fact}>
            <Label variant="caption" tone="secondary">
              {label}
            </Label>
            <Label weight="bold">{text}</Label>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}
