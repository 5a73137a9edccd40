import { formatQuantity } from './format';
import { i18n } from './i18n';

/** The messages of core's schemas, which are worded for the API. */
const WORDINGS = [
  [/^is required$/, 'required'],
  [/^must be a decimal/, 'number'],
  [/^must be more than 0$/, 'positive'],
  [/^must not be negative$/, 'nonNegative'],
  [/^must be between the years (\d+) and (\d+)$/, 'years'],
  [/^must be between (\S+) and (\S+)$/, 'between'],
  [/^must have at most (\d+) digits/, 'digits'],
  [/^must have at most (\d+) decimal places$/, 'places'],
  [/^must have at most (\d+) characters$/, 'characters'],
  [/^has a character/, 'character'],
  [/supported currencies$/, 'currency'],
  [/^must be a date/, 'date'],
  [/^must be an email address$/, 'email'],
  [/^must be the (\d+) digits/, 'code'],
  [/^may have only letters/, 'symbol'],
  [/^must not be before the first payment$/, 'endDate'],
  [/^must not be in the future$/, 'future'],
  [/^more would be sold/, 'oversold'],
  [/^is less than the smallest (\w+)/, 'tooSmall'],
] as const;

/** A schema's message as the user reads it beside the field. */
export function fieldError(message: string): string {
  for (const [pattern, key] of WORDINGS) {
    const [found, first = '', second = ''] = pattern.exec(message) ?? [];
    if (found) {
      const example = formatQuantity('1250.75');
      return i18n.t(`forms:errors.${key}`, { first, second, example });
    }
  }
  return message.charAt(0).toUpperCase() + message.slice(1);
}

/** The write rules refuse a value as "field: problem". Null for any other message. */
export function refusedValue(message: string) {
  const [, name, problem] = /^(\w+): (.+)$/.exec(message) ?? [];
  return name && problem ? { name, text: fieldError(problem) } : null;
}
