import type { RateTable } from '../schemas/market';
import type { Currency } from './currencies';
import { Dec } from './decimal';

/** What 1 of a currency is worth in the base, or null without a rate. */
export type Converter = (from: Currency) => Dec | null;

/** Fewer than `Dec` has, so that 1 / (1 / 1.2) is 1.2 again. */
const CROSS_RATE_DIGITS = 24;

const ONE = new Dec(1);

/** Converts by any rates that are all in units per 1 of the same currency. */
export function converterFrom(
  unitsOf: (currency: Currency) => string | undefined,
  base: Currency,
): Converter {
  const factors = new Map<Currency, Dec | null>([[base, ONE]]);
  return from => {
    let factor = factors.get(from);
    if (factor === undefined) {
      const baseUnits = unitsOf(base);
      const fromUnits = unitsOf(from);
      factor =
        Number(baseUnits) > 0 && Number(fromUnits) > 0
          ? new Dec(baseUnits!)
              .div(fromUnits!)
              .toSignificantDigits(CROSS_RATE_DIGITS)
          : null;
      factors.set(from, factor);
    }
    return factor;
  };
}

/** Units of a currency per 1 of the table's base. */
export const unitsIn = (rates: RateTable | null, currency: Currency) =>
  currency === rates?.base ? '1' : rates?.rates[currency]?.rate;

export const converterTo = (
  rates: RateTable | null,
  base: Currency,
): Converter => converterFrom(currency => unitsIn(rates, currency), base);
