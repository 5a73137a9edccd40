import { View, type ViewStyle } from 'react-native';
import { colors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { Label, type Tone } from '../Label';
import { styles } from './styles';

interface Props {
  label: string;
  icon?: IconName;
  /** A small grey tag, or a larger pill for the gradient, clear or white. */
  variant?: 'tag' | 'onGradient' | 'white';
  tone?: Tone;
  style?: ViewStyle;
  testID?: string;
}

export function Chip({
  label,
  icon,
  variant = 'tag',
  tone = variant === 'tag' ? 'secondary' : 'ink',
  style,
  testID,
}: Props) {
  const tag = variant === 'tag';
  return (
    <View testID={testID} style={[styles.chip, styles[variant], style]}>
      {icon && <Icon name={icon} size={tag ? 12 : 16} color={colors[tone]} />}
      <Label
        variant="caption"
        weight="semiBold"
        tone={tone}
        style={[styles.label, !tag && styles.large]}>
        {label}
      </Label>
    </View>
  );
}
