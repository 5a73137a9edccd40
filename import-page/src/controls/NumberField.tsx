import { readTypedNumber, typedTextOf } from '@pit/core/money/typedNumber';
import { useState } from 'react';
import { DECIMAL_MARK, formatNumber, isFigure } from '../words';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: string | null | undefined;
  /** Text that is no number is passed on as it is, so that the row is invalid. */
  onChange(value: string | undefined): void;
}

export function NumberField({ value, onChange, error, ...field }: Props) {
  const [typed, setTyped] = useState<string>();
  const change = (text: string) => {
    const number = readTypedNumber(text, DECIMAL_MARK);
    setTyped(text);
    onChange(
      number.status === 'read' ? number.value : text.trim() || undefined,
    );
  };
  return (
    <Field
      {...field}
      error={value && !isFigure(value) ? 'Enter a number.' : error}
      hint={typed ? `Read as ${formatNumber(value)}` : undefined}>
      {control => (
        <input
          {...control}
          inputMode="decimal"
          value={
            typed ??
            (isFigure(value) ? typedTextOf(value, DECIMAL_MARK) : (value ?? ''))
          }
          onChange={event => change(event.target.value)}
        />
      )}
    </Field>
  );
}
