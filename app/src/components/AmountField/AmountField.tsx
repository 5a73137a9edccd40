import type { Currency } from '@pit/core/money/currencies';
import { formatQuantity } from '../../i18n/format';
import { understoodAmount } from '../../i18n/typedAmount';
import { readAs } from '../Field';
import { TextField, type TextFieldProps } from '../TextField';

interface Props extends TextFieldProps {
  currency?: Currency;
  /** Brings up a keyboard that has a minus sign. */
  signed?: boolean;
}

/**
 * A number as typed text, with the value that was understood below it. Read it
 * with `typedAmount`, and fill it with `amountText`.
 */
export function AmountField({
  currency,
  unit = currency,
  signed,
  hint,
  ...field
}: Props) {
  const amount = understoodAmount(field.value);
  const value = [formatQuantity(amount), unit].join(' ').trim();
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      {...field}
      unit={unit}
      hint={readAs(amount === null ? undefined : value, hint)}
    />
  );
}
