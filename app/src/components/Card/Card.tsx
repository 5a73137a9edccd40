import { View, type ViewProps } from 'react-native';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props extends ViewProps {
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  onPress?(): void;
}

export function Card({ flush, onPress, style, ...view }: Props) {
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Tappable {...view} onPress={onPress} style={look} />
  ) : (
    <View {...view} style={look} />
  );
}
