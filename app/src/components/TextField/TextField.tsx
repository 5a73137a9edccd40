import { useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { colors } from '../../styles/theme';
import { Field, InputBox, type FieldWording } from '../Field';
import { Label } from '../Label';
import { styles } from './styles';

export interface TextFieldProps
  extends
    FieldWording,
    FieldProps<string>,
    Omit<TextInputProps, keyof FieldProps<string> | 'style'> {
  /** Grey text after what is typed, such as a currency or `%`. */
  unit?: string;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  unit,
  onChange,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, optional, hint, error }} testID={input.testID}>
      <InputBox focused={focused} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={styles.input}
        />
        {unit ? (
          <Label tone="secondary" weight="medium" style={styles.unit}>
            {unit}
          </Label>
        ) : null}
      </InputBox>
    </Field>
  );
}
