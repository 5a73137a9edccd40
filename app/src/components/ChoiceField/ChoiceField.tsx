import { View } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { colors } from '../../styles/theme';
import { Field, type FieldWording } from '../Field';
import { Icon, type IconName } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props<Value> extends FieldWording, Omit<FieldProps<Value>, 'value'> {
  value: Value | null;
  options: readonly { value: Value; label: string; icon?: IconName }[];
}

/** A few options as pills. Each has the field's test id and its own value. */
export function ChoiceField<Value extends string>({
  value,
  onChange,
  options,
  ...wording
}: Props<Value>) {
  return (
    <Field {...wording}>
      <View role="radiogroup" aria-label={wording.label} style={styles.group}>
        {options.map(option => {
          const chosen = option.value === value;
          const tone = chosen ? 'onInk' : 'ink';
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              testID={wording.testID && `${wording.testID}-${option.value}`}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}>
              {option.icon && (
                <Icon name={option.icon} size={16} color={colors[tone]} />
              )}
              <Label
                variant="small"
                weight="medium"
                tone={tone}
                style={styles.label}>
                {option.label}
              </Label>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
