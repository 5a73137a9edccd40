import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

const TONES = {
  primary: 'onInk',
  secondary: 'ink',
  quiet: 'ink',
  text: 'ink',
  danger: 'onInk',
} as const;

interface Props {
  label: string;
  onPress(): void;
  /** Ink, outlined, grey, bare or red. */
  variant?: keyof typeof TONES;
  /** A pill as wide as its label. */
  small?: boolean;
  icon?: IconName;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  small,
  icon,
  busy,
  disabled,
  style,
  ...tappable
}: Props) {
  const tone = TONES[variant];
  return (
    <Tappable
      {...tappable}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.target, style]}>
      <View
        style={[
          styles.face,
          styles[variant],
          small && styles.small,
          disabled && styles.disabled,
        ]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && (
            <Icon name={icon} size={small ? 16 : 20} color={colors[tone]} />
          )
        )}
        <Label
          variant={small ? 'small' : 'body'}
          weight="semiBold"
          tone={tone}
          align="center"
          style={styles.label}>
          {label}
        </Label>
      </View>
    </Tappable>
  );
}
