import { z } from 'zod';
import { LIMITS } from '../limits';
import { CURRENCIES } from '../money/currencies';
import { Dec } from '../money/decimal';
import { dayIn } from '../time/calendar';

const required = (message: string) => ({
  error: (issue: { input: unknown }) =>
    issue.input === undefined || issue.input === null ? 'is required' : message,
});

const DECIMAL_MESSAGE = 'must be a decimal in a string, such as "1250.75"';

/** A figure that the product computed or a feed gave. */
export const figure = z
  .string(required(DECIMAL_MESSAGE))
  .regex(/^-?\d{1,60}(\.\d{1,80})?$/, { error: DECIMAL_MESSAGE, abort: true });

/** A number that a person entered. */
const decimal = figure
  .refine(text => !/^-?\d{16}/.test(text), {
    error: 'must have at most 15 digits before the decimal point',
    abort: true,
  })
  .refine(text => !/\.\d{19}/.test(text), {
    error: 'must have at most 18 decimal places',
    abort: true,
  });

export const positive = decimal.refine(
  text => text[0] !== '-' && /[1-9]/.test(text),
  'must be more than 0',
);

export const nonNegative = decimal.refine(
  text => text[0] !== '-',
  'must not be negative',
);

export const between = (low: string, high: string) =>
  decimal.refine(
    text => new Dec(text).gte(low) && new Dec(text).lte(high),
    `must be between ${low} and ${high}`,
  );

export const percentage = between('0', '100');

export const id = z.guid(required('must be a UUID')).toLowerCase();

export const currency = z.enum(
  CURRENCIES,
  required('must be one of the supported currencies'),
);

export const date = z.iso
  .date({ ...required('must be a date as YYYY-MM-DD'), abort: true })
  .refine(
    text => text >= '1900' && text < '2200',
    'must be between the years 1900 and 2199',
  );

export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month as YYYY-MM');

export const instant = z.iso.datetime();

export const revision = z.int32().min(0);

/** Free text. The database can store neither NUL nor half a surrogate pair. */
export const text = (maxLength: number) =>
  z
    .string(required('must be text'))
    .trim()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      value => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value),
      'has a character that cannot be stored',
    );

export const name = text(LIMITS.nameCharacters).min(1, 'is required');

export const email = z
  .string(required('must be an email address'))
  .trim()
  .toLowerCase()
  .max(254, 'must be an email address')
  .pipe(z.email('must be an email address'));

function isTimeZone(zone: string): boolean {
  try {
    dayIn(new Date(0), zone);
    return true;
  } catch {
    return false;
  }
}

export const timeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'must be a time zone such as "Europe/Berlin"');

/** What any write may carry beside its record. */
export const writeStamp = {
  mutationId: id.optional(),
  /** Without it, a write overwrites. */
  baseRevision: revision.optional(),
};

/** What every synced record carries. */
export const recordStamp = {
  id,
  revision,
  updatedAt: instant,
  deletedAt: instant.nullable(),
};
