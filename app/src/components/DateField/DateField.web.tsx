import { date } from '@pit/core/schemas/fields';
import { useState, type CSSProperties, type SyntheticEvent } from 'react';
import { formatDate } from '../../i18n/format';
import { colors, fonts, space } from '../../styles/theme';
import { Field, InputBox, readAs } from '../Field';
import type { DateFieldProps } from './props';

/** A half-typed date must fail the form's check, not pass as no date. */
const INCOMPLETE = 'incomplete';

const look: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
  font: `16px ${fonts.regular}`,
};

export function DateField({
  value,
  onChange,
  onBlur,
  latest = '2199-12-31',
  ...wording
}: DateFieldProps) {
  // The browser orders day and month by its own language, not by the locale.
  const understood = date.safeParse(value).success
    ? formatDate(value)
    : undefined;
  const [focused, setFocused] = useState(false);
  const read = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) =>
    onChange(input.validity.badInput ? INCOMPLETE : input.value);
  return (
    <Field {...wording} hint={readAs(understood, wording.hint)}>
      <InputBox focused={focused} invalid={Boolean(wording.error)}>
        <input
          type="date"
          aria-label={wording.label}
          aria-invalid={Boolean(wording.error)}
          data-testid={wording.testID}
          max={latest}
          value={value === INCOMPLETE ? '' : value}
          onChange={read}
          onKeyUp={read}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={look}
        />
      </InputBox>
    </Field>
  );
}
