import { View } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props extends FieldProps<boolean> {
  /** What a screen reader says. The row around it shows the same words. */
  label: string;
  disabled?: boolean;
  testID?: string;
}

export function Toggle({ label, value, onChange, disabled, testID }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      testID={testID}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}
