import type { Holding } from './schemas/holding';
import type { Instrument, Market, RateTable } from './schemas/market';
import type { Payment, Series } from './schemas/payment';
import type { Settings } from './schemas/settings';

/** A user's records, deleted ones included. */
export interface Ledger {
  settings: Settings;
  holdings: readonly Holding[];
  payments: readonly Payment[];
  series: readonly Series[];
}

/** Prices, events and rates, which all users share. */
export interface MarketData {
  /** By `instrumentKey`. */
  instruments: Readonly<Record<string, Instrument>>;
  rates: RateTable | null;
  /** The markets for which the server has a source of quotes. */
  quotedMarkets: readonly Market[];
}

/** Everything that the numbers are a function of, apart from the time. */
export interface Portfolio extends Ledger {
  market: MarketData;
}

/** Records to store over those with the same ids. */
export interface LedgerChanges {
  settings?: Settings;
  holdings: Holding[];
  payments: Payment[];
  series: Series[];
}
