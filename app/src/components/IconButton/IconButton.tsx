import { colors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** A white disc, an ink tile, or the bare icon. */
  variant?: 'round' | 'ink' | 'plain';
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'round',
  ...tappable
}: Props) {
  return (
    <Tappable
      {...tappable}
      aria-label={label}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        tappable.disabled && styles.disabled,
      ]}>
      <Icon
        name={icon}
        size={24}
        color={variant === 'ink' ? colors.accentOnInk : colors.ink}
      />
    </Tappable>
  );
}
