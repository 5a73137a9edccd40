import type { MarketData } from '@pit/core/portfolio';
import type { Holding } from '@pit/core/schemas/holding';
import type { MarketReply, RateTable } from '@pit/core/schemas/market';
import type { Context } from '../context';
import { BUNDLED_RATES } from './bundledRates';

type Listed = Pick<Holding, 'market' | 'symbol'>;

/** The stored rates, and the instruments of these holdings. Asks no feed. */
export async function readMarket(
  context: Context,
  _holdings: readonly Listed[],
): Promise<MarketData> {
  return {
    instruments: {},
    rates: BUNDLED_RATES,
    quotedMarkets: context.feeds.quotedMarkets,
  };
}

/**
 * For sync: the rates, with the user's instruments that changed after
 * `afterVersion` of `market_state` and those of the `holdings` being sent.
 */
export async function readMarketChanges(
  context: Context,
  _userId: string,
  _afterVersion: number,
  _holdings: readonly Listed[],
): Promise<MarketReply> {
  return {
    instruments: [],
    rates: BUNDLED_RATES,
    quotedMarkets: [...context.feeds.quotedMarkets],
  };
}

/** Whether asking the sources now could give this user something newer. */
export async function isMarketDue(
  _context: Context,
  _userId: string,
): Promise<boolean> {
  return false;
}

/** The rates that were in force on each of these days, as far as known. */
export async function readRatesOn(
  _context: Context,
  dates: readonly string[],
): Promise<Map<string, RateTable>> {
  return new Map(dates.map(date => [date, BUNDLED_RATES]));
}
