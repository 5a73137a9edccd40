import { LRUCache } from 'lru-cache';
import type { User } from '../../db/models/accounts';
import { perServer, type Context } from '../context';
import { areRatesDue } from './rates';
import { ON_REQUEST } from './refresh';
import { onlyDue, wantsOfUser } from './wants';

/** A span in which no holding changed up to `seq` has anything to fetch. */
interface Quiet {
  seq: number;
  from: number;
  until: number;
}

/** How far ahead to look, longest first. */
const SPANS_MS = [30, 5, 1, 0].map(minutes => minutes * 60_000);

/** Every sync asks, and this saves going through the whole account each time. */
const quietOf = perServer(() => new LRUCache<string, Quiet>({ max: 50_000 }));

async function areInstrumentsDue(
  context: Context,
  { id, seq }: Pick<User, 'id' | 'seq'>,
): Promise<boolean> {
  const now = context.clock().getTime();
  const last = quietOf(context).get(id);
  const known = last && last.from <= now && now < last.until ? last : undefined;
  if (known?.seq === seq) {
    return false;
  }
  const wants = await wantsOfUser(context, id, known?.seq);
  // What is due stays due until it is fetched.
  const span = SPANS_MS.find(ms => {
    const then = { ...context, clock: () => new Date(now + ms) };
    return onlyDue(then, wants, ON_REQUEST).length === 0;
  });
  if (span === undefined) {
    return true;
  }
  const until = Math.min(now + span, known?.until ?? Infinity);
  quietOf(context).set(id, { seq, from: now, until });
  return false;
}

/** Whether asking the sources now could give this user something newer. */
export const isMarketDue = async (
  context: Context,
  user: Pick<User, 'id' | 'seq'>,
): Promise<boolean> =>
  context.feeds.clients.length > 0 &&
  ((await areRatesDue(context, ON_REQUEST)) ||
    (await areInstrumentsDue(context, user)));
