import { normalizeSymbol } from '@pit/core/holdings/symbols';
import type {
  LookupReply,
  Market,
  MarketReply,
} from '@pit/core/schemas/market';
import type { Context } from '../context';
import { keyOf, readStored } from './instruments';
import { readMarketOf } from './read';
import { briefly, ON_REQUEST, refreshNow, WAIT_MS } from './refresh';
import { dayOf } from './schedule';
import { onlyDue, wantsOfUser } from './wants';

/** The user's prices and rates, after a brief wait for those that are old. */
export async function freshMarket(
  context: Context,
  userId: string,
): Promise<MarketReply> {
  await briefly(context, async () => {
    const wants = await wantsOfUser(context, userId);
    await refreshNow(context, onlyDue(context, wants, ON_REQUEST), WAIT_MS);
  });
  return readMarketOf(context, userId);
}

/** A symbol's price before it is held. */
export async function lookUp(
  context: Context,
  market: Market,
  typed: string,
): Promise<LookupReply> {
  if (!context.feeds.quotedMarkets.includes(market)) {
    return { status: 'no_source', instrument: null };
  }
  const want = {
    market,
    symbol: normalizeSymbol(market, typed),
    since: dayOf(context.clock()),
    soldOn: null,
  };
  await briefly(context, () => refreshNow(context, [want], WAIT_MS));
  const stored = await readStored(context, [want]);
  const instrument = stored.get(keyOf(want))?.record ?? null;
  if (instrument?.quote) {
    return { status: 'priced', instrument };
  }
  return {
    status: instrument?.unknown ? 'unknown' : 'unreachable',
    instrument,
  };
}
