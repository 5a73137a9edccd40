import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styles } from './styles';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * A phone shows a press for 130 ms by itself. In a browser this does, which
 * also keeps the release from being drawn ahead of what the tap does. It would
 * delay `onPressOut` too, so a button that is held down goes without.
 */
const LINGER = { delayPressOut: 130 };

/** A button with no look of its own: thumb-sized, and dimmed while pressed. */
export function Tappable({ style, ...pressable }: Props) {
  return (
    <Pressable
      role="button"
      {...(!pressable.onPressOut && LINGER)}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
