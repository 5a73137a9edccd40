import { View } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { colors } from '../../styles/theme';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props extends FieldProps<boolean> {
  label: string;
  detail?: string;
  /** Only the box is drawn, and the label is for screen readers. */
  bare?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Checkbox({
  label,
  detail,
  bare,
  value,
  onChange,
  disabled,
  testID,
}: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={bare ? label : undefined}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      style={[styles.row, bare && styles.bare, disabled && styles.disabled]}>
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon name="check-bold" size={16} color={colors.mint} />}
      </View>
      {!bare && (
        <View style={styles.texts}>
          <Label>{label}</Label>
          {detail ? (
            <Label variant="caption" tone="secondary">
              {detail}
            </Label>
          ) : null}
        </View>
      )}
    </Tappable>
  );
}
