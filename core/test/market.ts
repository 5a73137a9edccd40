import { entriesOf } from '../src/collections';
import type { Currency } from '../src/money/currencies';
import { Dec } from '../src/money/decimal';
import type {
  DividendEvent,
  Instrument,
  RateTable,
  Split,
} from '../src/schemas/market';

export const noonOf = (day: string) => new Date(`${day}T12:00:00.000Z`);

/** Made-up rates, given as what 1 of each currency is worth in euros. */
export function ratesOn(
  day: string,
  euros: Partial<Record<Currency, string>>,
): RateTable {
  const asOf = noonOf(day).toISOString();
  const rates = entriesOf({ ...euros, EUR: '1' }).map(([currency, worth]) => [
    currency,
    { rate: new Dec(1).div(worth).toFixed(), asOf },
  ]);
  return {
    base: 'EUR',
    origin: 'feed',
    fetchedAt: asOf,
    rates: Object.fromEntries(rates),
  };
}

export const dividend = (
  exDate: string,
  payDate: string | null,
  amount: string,
  currency: Currency = 'EUR',
): DividendEvent => ({ exDate, payDate, amount, currency });

export const split = (
  date: string,
  newShares: string,
  oldShares = '1',
): Split => ({
  date,
  oldShares,
  newShares,
});

export function quoteOn(
  day: string,
  price: string,
  currency: Currency = 'EUR',
) {
  const asOf = noonOf(day).toISOString();
  return { price, currency, asOf, fetchedAt: asOf };
}

export const instrumentOn = (day: string, symbol: string): Instrument => ({
  market: 'US',
  symbol,
  quote: null,
  unknown: false,
  dividends: [],
  splits: [],
  eventsFetchedAt: noonOf(day).toISOString(),
});
