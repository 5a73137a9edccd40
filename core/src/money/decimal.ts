import Decimal from 'decimal.js';
import { placesOf, type Currency } from './currencies';

/** The one decimal type: 40 digits, half up, never in exponent notation. */
export const Dec = Decimal.clone({
  precision: 40,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -9e15,
  toExpPos: 9e15,
});
export type Dec = Decimal;

export const ZERO = new Dec(0);

export function sum(values: Iterable<Decimal.Value>): Dec {
  let total = ZERO;
  for (const value of values) {
    total = total.plus(value);
  }
  return total;
}

/** Equal in value, or both absent. */
export const sameFigure = (
  left: string | null | undefined,
  right: string | null | undefined,
): boolean => (left && right ? new Dec(left).eq(right) : !left && !right);

/** A loss is rounded first, so that a tiny one reads "0.00" and not "-0.00". */
function fixed(value: Decimal.Value, places: number): string {
  const exact = value instanceof Dec ? value : new Dec(value);
  const shown = exact.isNegative() ? exact.toDecimalPlaces(places) : exact;
  return shown.toFixed(places);
}

/** An amount as it is shown and booked. */
export const roundMoney = (value: Decimal.Value, currency: Currency): string =>
  fixed(value, placesOf(currency));

/**
 * Gives a part's share of `whole` as `roundPercent` shows it, or null of 0. It
 * counts halves of the last digit, which spares a division to 40 digits.
 */
export function sharesOf(whole: Dec): (part: Dec) => string | null {
  const half = whole.div(2000);
  return part =>
    half.isZero()
      ? null
      : (Math.ceil(part.divToInt(half).toNumber() / 2) / 10).toFixed(1);
}

/** A percentage as it is shown. */
export const roundPercent = (value: Decimal.Value): string => fixed(value, 1);
