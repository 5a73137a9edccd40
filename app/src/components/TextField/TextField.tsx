import { useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { colors } from '../../styles/theme';
import { Field, InputBox, type FieldWording } from '../Field';
import { Label } from '../Label';
import { noOutline, styles } from './styles';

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
  stop,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);
  useEffect(() => {
    if (stop) {
      box.current?.focus();
    }
  }, [stop]);
  return (
    <Field {...{ label, optional, hint, error }} testID={input.testID}>
      <InputBox focused={focused} invalid={Boolean(error)}>
        <TextInput
          ref={box}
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
          style={[styles.input, noOutline]}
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
