import type { SearchReply } from '@pit/core/schemas/market';
import { LRUCache } from 'lru-cache';
import { fetchHits } from '../../feeds/search';
import { perServer, type Context } from '../context';
import { askerOf } from './asker';
import { briefly } from './refresh';

const KEEP_MS = 10 * 60_000;

const recentOf = perServer(
  () =>
    new LRUCache<string, { at: number; reply: Promise<SearchReply> }>({
      max: 2000,
    }),
);

function sharedSearch(context: Context, text: string): Promise<SearchReply> {
  const recent = recentOf(context);
  const key = text.toLowerCase();
  const at = context.clock().getTime();
  const known = recent.get(key);
  if (known && Math.abs(at - known.at) < KEEP_MS) {
    return known.reply;
  }
  const reply = fetchHits(askerOf(context, true), text);
  const forget = () => recent.delete(key);
  recent.set(key, { at, reply });
  reply.then(({ results }) => results.length > 0 || forget(), forget);
  return reply;
}

/** Finds instruments by symbol, name or ISIN. Waits 3 s at most. */
export async function searchMarket(
  context: Context,
  text: string,
): Promise<SearchReply> {
  const reply = await briefly(context, () =>
    sharedSearch(context, text.trim()),
  );
  return reply ?? { status: 'unreachable', results: [] };
}
