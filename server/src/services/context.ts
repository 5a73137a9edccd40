import type { Clock } from '@pit/core/time/clock';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Database } from '../db/database';
import type { Identity } from '../db/identity';
import type { Feeds } from '../feeds/feeds';

/** What every service works with. One per running server. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Database;
  log: Logger;
  identity: Identity;
  feeds: Feeds;
  /** The built script of the CSV thread. A server run from source has none. */
  csvThread?: string;
  /** Shows a line to whoever runs the server. */
  print(line: string): void;
  /** Runs work that no request waits for. Shutdown does wait for it. */
  background(work: () => Promise<unknown>): void;
  /** Aborted when the server starts to shut down. */
  stopping: AbortSignal;
  /** The sample account's id, on a demo server alone. */
  demoUserId?: string;
}

/** State that a service keeps for as long as its server runs. */
export function perServer<State extends object>(
  create: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return context => {
    const state = states.get(context) ?? create(context);
    states.set(context, state);
    return state;
  };
}
