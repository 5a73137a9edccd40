import { codeCheckSchema } from '@pit/core/schemas/account';
import * as field from '@pit/core/schemas/fields';
import { fieldError } from './fieldError';

test.each([
  [field.positive, undefined, 'Fill this in'],
  [field.positive, 'ten', 'Enter a number, such as 1,250.75'],
  [field.nonNegative, '-1', 'Must not be negative'],
  [field.positive, '1'.repeat(16), 'Use at most 15 digits before the decimals'],
  [field.positive, `0.${'1'.repeat(19)}`, 'Use at most 18 decimal places'],
  [field.between('-1', '1'), '2', 'Must be between -1 and 1'],
  [field.name, 'x'.repeat(121), 'Use at most 120 characters'],
  [field.currency, 'XYZ', 'Choose a currency from the list'],
  [field.date, '2026-02-30', 'Enter a whole date'],
  [field.date, '1899-12-31', 'Must be between the years 1900 and 2199'],
  [field.email, 'me', 'Enter an email address, such as name@example.com'],
  [codeCheckSchema.shape.code, '12', 'Enter the 6 digits that were sent'],
])('words the refusal of a schema (%#)', (schema, input, words) => {
  expect(fieldError(schema.safeParse(input).error.issues[0].message)).toBe(
    words,
  );
});
