import type { Currency } from '../money/currencies';
import { Dec } from '../money/decimal';
import { isTradable, type Holding } from '../schemas/holding';
import type { Instrument, Quote } from '../schemas/market';
import { knownSplits, priceIn, quoteDay, unitsDay } from './units';

/** What one unit of a holding is worth, in the units of its quantity. */
export interface UnitPrice {
  amount: Dec;
  currency: Currency;
  /** Null for a manual price, and for cash, deposits and property. */
  quote: Quote | null;
}

/** The price of a holding whose due splits are applied; null if it has none. */
export function priceOf(
  holding: Holding,
  instrument: Instrument | undefined,
): UnitPrice | null {
  const { manualValue, manualValueOn, currency } = holding;
  const quote = isTradable(holding.type) ? instrument?.quote : null;
  if (instrument && quote) {
    const day = quoteDay(instrument, quote);
    const delisted = instrument.unknown && (manualValueOn ?? '') >= day;
    if (!delisted) {
      const splits = knownSplits(holding, instrument);
      const price = new Dec(quote.price);
      // A quantity typed after a split may be ahead of the last quote.
      const ahead = splits.length > 0 && unitsDay(holding) > day;
      return {
        amount: ahead ? priceIn(price, day, unitsDay(holding), splits) : price,
        currency: quote.currency,
        quote,
      };
    }
  }
  return manualValue === null
    ? null
    : { amount: new Dec(manualValue), currency, quote: null };
}
