import { entriesOf } from '../collections';
import type { Currency } from './currencies';
import { ZERO, type Dec } from './decimal';
import type { Converter } from './rates';

/** Amounts kept apart by currency, so that each currency is converted once. */
export type Purse = Partial<Record<Currency, Dec>>;

export function addTo(purse: Purse, currency: Currency, amount: Dec | string) {
  purse[currency] = (purse[currency] ?? ZERO).plus(amount);
}

/** A purse for each type of holding, or each kind of income. */
export type Purses<Key extends string> = Partial<Record<Key, Purse>>;

export const currenciesIn = (purses: Purses<string>): Currency[] =>
  Object.values(purses).flatMap(
    purse => Object.keys(purse ?? {}) as Currency[],
  );

export function pooled(
  purses: Partial<Record<string, Partial<Record<Currency, Dec | string>>>>,
): Purse {
  const pool: Purse = {};
  for (const purse of Object.values(purses)) {
    entriesOf(purse ?? {}).forEach(([code, held]) => addTo(pool, code, held));
  }
  return pool;
}

/** Leaves out what has no rate, and names those currencies. */
export function worthOf(
  purse: Partial<Record<Currency, Dec | string>>,
  convert: Converter,
): { total: Dec; missing: Currency[] } {
  let total = ZERO;
  const missing: Currency[] = [];
  for (const [currency, amount] of entriesOf(purse)) {
    const factor = convert(currency);
    if (factor) {
      total = total.plus(factor.times(amount));
    } else {
      missing.push(currency);
    }
  }
  return { total, missing };
}
