import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tints } from '../../styles/theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { styles } from './styles';

const LOOKS = {
  info: { tint: 'grey', text: 'ink', icon: 'information-outline' },
  success: { tint: 'green', text: 'gain', icon: 'check-circle-outline' },
  warning: { tint: 'amber', text: 'warning', icon: 'alert-outline' },
  danger: { tint: 'coral', text: 'danger', icon: 'alert-circle-outline' },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  /** The fix, in one tap. */
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  text,
  tone = 'info',
  icon,
  action,
  style,
  testID,
}: Props) {
  const look = LOOKS[tone];
  const { soft, strong } = tints[look.tint];
  return (
    <View
      testID={testID}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: soft }, style]}>
      <View style={styles.message}>
        <Icon name={icon ?? look.icon} size={18} color={strong} />
        <Label variant="small" tone={look.text} style={styles.text}>
          {text}
        </Label>
      </View>
      {action && <Button small variant="secondary" {...action} />}
    </View>
  );
}
