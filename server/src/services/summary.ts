import { summarize } from '@pit/core/numbers/summary';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from './context';
import { loadNumbersInput } from './portfolio';
import type { Caller } from './sessions';
import { todayOf } from './users';

interface Stored {
  /** Read from the database with the token, so no instance can miss a change. */
  version: string;
  json: Promise<Buffer>;
}

const storeOf = perServer(() => new LRUCache<string, Stored>({ max: 500 }));

/** Changes with whatever the numbers depend on: a write, a price or the day. */
export const numbersVersionOf = (context: Context, caller: Caller): string =>
  `${caller.seq} ${caller.marketVersion} ${todayOf(context, caller)}`;

/** The summary as JSON, stored until its version is outdated. */
export function summaryJson(context: Context, caller: Caller): Promise<Buffer> {
  const store = storeOf(context);
  const version = numbersVersionOf(context, caller);
  const stored = store.get(caller.id);
  if (stored?.version === version) {
    return stored.json;
  }
  const json = loadNumbersInput(context, caller).then(portfolio =>
    Buffer.from(JSON.stringify(summarize(portfolio, context.clock()))),
  );
  store.set(caller.id, { version, json });
  json.catch(() => store.delete(caller.id));
  return json;
}

export function forgetSummary(context: Context, userId: string): void {
  storeOf(context).delete(userId);
}
