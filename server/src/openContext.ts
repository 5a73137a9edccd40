import { setMaxListeners } from 'node:events';
import { systemClock, type Clock } from '@pit/core/time/clock';
import { pino } from 'pino';
import { readConfig } from './config/config';
import { openDatabase } from './db/database';
import { loadIdentity } from './db/identity';
import { loadFeeds } from './feeds/feeds';
import type { Context } from './services/context';
import { describeError } from './services/log';

export interface ContextOptions {
  env: Record<string, string | undefined>;
  clock?: Clock;
  print?: (line: string) => void;
  csvThread?: string;
}

/** Reads the settings and opens the database, without serving anything. */
export async function openContext({
  env,
  clock = systemClock,
  print = console.log,
  csvThread,
}: ContextOptions) {
  const config = readConfig(env);
  const feeds = await loadFeeds(config, env);
  const db = await openDatabase(config);
  const log = pino({ level: config.LOG_LEVEL, base: null });
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const unfinished = new Set<Promise<unknown>>();

  const context: Context = {
    config,
    clock,
    db,
    log,
    feeds,
    print,
    csvThread,
    identity: await loadIdentity(db, config.TOKEN_SECRET),
    stopping: stopper.signal,
    background(work) {
      const run = work()
        .catch((error: unknown) =>
          log.error(describeError(error), 'Background work failed'),
        )
        .finally(() => unfinished.delete(run));
      unfinished.add(run);
    },
  };

  /** Resolves when no background work is left. */
  async function idle(): Promise<void> {
    while (unfinished.size > 0) {
      await Promise.all(unfinished);
    }
  }

  async function close(): Promise<void> {
    stopper.abort();
    await idle();
    await db.close();
  }

  return { context, idle, close };
}
