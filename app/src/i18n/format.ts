import { placesOf, type Currency } from '@pit/core/money/currencies';
import { Dec, roundMoney, roundPercent } from '@pit/core/money/decimal';
import { writeExactly } from './exactNumber';
import { deviceLocale } from './locale';

/** A decimal, or null where there is no value. */
type Figure = string | Dec | null;

export const NO_VALUE = '—';

const QUANTITY_PLACES = 18;

function write(
  value: Figure,
  unit: string,
  round: (known: string | Dec) => string,
  signed = false,
): string {
  if (value === null) {
    return NO_VALUE;
  }
  const decimal = round(value);
  const plus = signed && /^[0.]*[1-9]/.test(decimal) ? '+' : '';
  return plus + writeExactly(decimal, unit, deviceLocale());
}

/** `€1,173.10`, with the currency's own places. `signed` adds a gain's plus. */
export const formatMoney = (
  value: Figure,
  currency: Currency,
  { signed = false } = {},
): string =>
  write(value, currency, known => roundMoney(known, currency), signed);

/** A unit price, which keeps up to eight significant digits below the cent. */
export const formatPrice = (value: Figure, currency: Currency): string =>
  write(value, currency, known => {
    const price = new Dec(known);
    const places = Math.min(
      price.toSignificantDigits(8).decimalPlaces(),
      QUANTITY_PLACES,
    );
    return price.toFixed(Math.max(places, placesOf(currency)));
  });

/** Every digit of a quantity or any plain number, with no trailing zeros. */
export const formatQuantity = (value: Figure): string =>
  write(value, '', known =>
    new Dec(known).toDecimalPlaces(QUANTITY_PLACES).toFixed(),
  );

/** `48.9%` from 48.94. `exact` keeps the places of a typed rate: `3.25%`. */
export const formatPercent = (
  value: Figure,
  { signed = false, exact = false } = {},
): string =>
  write(
    value,
    '%',
    known =>
      exact ? new Dec(known).toDecimalPlaces(8).toFixed() : roundPercent(known),
    signed,
  );

const DATE_STYLES = {
  /** 1 Dec */
  short: { day: 'numeric', month: 'short' },
  /** 1 Dec 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday, 18 November */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** November */
  month: { month: 'long' },
  /** November 2026 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Nov */
  monthShort: { month: 'short' },
  /** Nov 2026 */
  monthShortYear: { month: 'short', year: 'numeric' },
  /** N */
  monthLetter: { month: 'narrow' },
} as const;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function dateFormat(key: string, options: Intl.DateTimeFormatOptions) {
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(deviceLocale(), options);
  dateFormats.set(key, format);
  return format;
}

/** A calendar date (`2026-12-01`) or month (`2026-12`), in no time zone. */
export const formatDate = (
  date: string,
  style: keyof typeof DATE_STYLES = 'medium',
): string =>
  dateFormat(style, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(
    new Date(date),
  );

export const isSameDay = (instant: string, now: Date): boolean =>
  new Date(instant).toDateString() === now.toDateString();

/** An instant on the phone's clock: `9:12` today, else with its date. */
export function formatTime(instant: string, now: Date): string {
  const time = { hour: 'numeric', minute: '2-digit' } as const;
  const date = new Date(instant);
  const format = isSameDay(instant, now)
    ? dateFormat('time', time)
    : date.getFullYear() === now.getFullYear()
      ? dateFormat('dayTime', { ...DATE_STYLES.short, ...time })
      : dateFormat('yearTime', DATE_STYLES.medium);
  return format.format(date);
}
