import { View } from 'react-native';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** A full-width grey track, a small one, or underlined tabs. */
  variant?: 'track' | 'compact' | 'underline';
  /** Names the choice for a screen reader. */
  label?: string;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  variant = 'track',
  label,
}: Props<Value>) {
  const underline = variant === 'underline';
  const compact = variant === 'compact';
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      <View style={[styles.ground, styles[variant]]} />
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              !compact && styles.wide,
              underline && chosen && styles.underlined,
            ]}>
            <View
              style={[
                styles.face,
                compact && styles.compactFace,
                !underline && chosen && styles.filled,
              ]}>
              <Label
                variant={compact ? 'caption' : 'small'}
                weight={chosen ? 'semiBold' : 'medium'}
                tone={chosen ? (underline ? 'ink' : 'onInk') : 'secondary'}
                maxFontSizeMultiplier={1.6}
                align="center">
                {option.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
