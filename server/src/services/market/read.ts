import type { MarketData } from '@pit/core/portfolio';
import type {
  Instrument,
  MarketReply,
  RateTable,
} from '@pit/core/schemas/market';
import type { Context } from '../context';
import { BUNDLED_RATES } from './bundledRates';
import { keyOf } from './instruments';
import { readRates } from './rates';
import { IS_LISTED, listedValues, type Listed } from './wants';

async function instrumentsWhere(
  { db }: Context,
  condition: string,
  values: unknown[],
): Promise<Instrument[]> {
  const rows = await db.query<{ record: Instrument }>(
    `SELECT record FROM instruments WHERE ${condition} ORDER BY market, symbol`,
    values,
  );
  return rows.map(row => row.record);
}

async function instrumentsOf(context: Context, holdings: readonly Listed[]) {
  const listed = holdings.filter(holding => holding.symbol);
  return listed.length > 0
    ? instrumentsWhere(context, IS_LISTED, listedValues(listed))
    : [];
}

const byKey = (instruments: Instrument[]) =>
  Object.fromEntries(instruments.map(each => [keyOf(each), each]));

const heldInstruments = (context: Context, userId: string, after: number) =>
  instrumentsWhere(
    context,
    `version > $2 AND (market, symbol) IN (
       SELECT market, symbol FROM holdings WHERE user_id = $1)`,
    [userId, after],
  );

const replyWith = async (
  context: Context,
  instruments: Instrument[],
): Promise<MarketReply> => ({
  instruments,
  rates: await readRates(context),
  quotedMarkets: [...context.feeds.quotedMarkets],
});

/** The stored rates, and the instruments of these holdings. Asks no feed. */
export async function readMarket(
  context: Context,
  holdings: readonly Listed[],
): Promise<MarketData> {
  return {
    instruments: byKey(await instrumentsOf(context, holdings)),
    rates: await readRates(context),
    quotedMarkets: context.feeds.quotedMarkets,
  };
}

/** The stored rates, and the instruments of all of the user's holdings. */
export const readMarketOf = async (context: Context, userId: string) =>
  replyWith(context, await heldInstruments(context, userId, -1));

/**
 * For sync: the rates, with the user's instruments that changed after
 * `afterVersion` of `market_state` and those of the `holdings` being sent.
 * Undefined when none of that is news to the user.
 */
export async function readMarketChanges(
  context: Context,
  userId: string,
  afterVersion: number,
  holdings: readonly Listed[],
): Promise<MarketReply | undefined> {
  const instruments = Object.values(
    byKey([
      ...(await heldInstruments(context, userId, afterVersion)),
      ...(await instrumentsOf(context, holdings)),
    ]),
  );
  const newRates = await context.db.query(
    'SELECT 1 FROM market_state WHERE rates_version > $1',
    [afterVersion],
  );
  return instruments.length + holdings.length + newRates.length > 0
    ? replyWith(context, instruments)
    : undefined;
}

/** The rates that were in force on each of these days, as far as known. */
export async function readRatesOn(
  context: Context,
  dates: readonly string[],
): Promise<Map<string, RateTable>> {
  if (!context.feeds.hasRates) {
    return new Map(dates.map(date => [date, BUNDLED_RATES]));
  }
  // A day before the first stored one takes that one's rates.
  const rows = await context.db.query<{ date: string; record: RateTable }>(
    `SELECT date, record FROM unnest($1::text[]) date, LATERAL (
       SELECT record FROM rates
       WHERE day <= greatest(date::date, (SELECT min(day) FROM rates))
       ORDER BY day DESC LIMIT 1
     ) latest`,
    [dates],
  );
  return new Map(rows.map(row => [row.date, row.record]));
}
