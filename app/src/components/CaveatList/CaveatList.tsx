import { View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { Caveat } from '../../i18n/homeWords';
import { Notice } from '../Notice';
import { styles } from './styles';

interface Props {
  caveats: readonly Caveat[];
  onOpen(destination: Destination): void;
  onRefresh(): void;
}

export function CaveatList({ caveats, onOpen, onRefresh }: Props) {
  if (caveats.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {caveats.map(({ key, text, tone, fix }) => (
        <Notice
          key={key}
          testID={`caveat-${key}`}
          text={text}
          tone={tone}
          action={
            fix && {
              label: fix.label,
              onPress: () =>
                fix.to === 'refresh' ? onRefresh() : onOpen(fix.to),
            }
          }
        />
      ))}
    </View>
  );
}
