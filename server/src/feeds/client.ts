import { setTimeout as sleep } from 'node:timers/promises';
import type { Market } from '@pit/core/schemas/market';
import type { Clock } from '@pit/core/time/clock';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import type { Kind, Source } from './description';
import { backoffMs, FeedFailure } from './failure';
import { readReply, type Question, type Reading } from './reading';
import { send } from './request';

const REQUESTS_AT_ONCE = 8;
const OUTAGES_BEFORE_REST = 3;

/** Who asks, and with what. */
export interface Asker {
  clients: readonly Client[];
  clock: Clock;
  log: Logger;
  stopping: AbortSignal;
  /** A person is waiting, so the request goes ahead of those of the jobs. */
  urgent: boolean;
}

/** A source with its queue and its recent troubles. */
export interface Client {
  source: Source;
  ask(asker: Asker, question: Question): Promise<Reading | FeedFailure>;
}

interface Lane {
  queue: PQueue;
  lastStart: number;
}

const newLane = (concurrency: number): Lane => ({
  queue: new PQueue({ concurrency }),
  lastStart: -Infinity,
});

function clientOf(source: Source, lane: Lane): Client {
  let outages = 0;
  let rest = { from: 0, until: 0 };
  let loggedAt = -Infinity;

  function note(
    { clock, log }: Asker,
    failure: FeedFailure,
    startedAt: number,
  ) {
    const { reason, retryAfterMs } = failure;
    const now = clock().getTime();
    const isOutage = reason === 'timeout' || reason === 'unreachable';
    // Requests that were under way when the rest began do not lengthen it.
    if (isOutage && startedAt >= rest.until) {
      outages += 1;
    }
    const pastLimit = outages - OUTAGES_BEFORE_REST + 1;
    const restMs =
      retryAfterMs ?? (isOutage && pastLimit > 0 ? backoffMs(pastLimit) : 0);
    if (restMs > 0) {
      rest = { from: now, until: Math.max(rest.until, now + restMs) };
    }
    if (now - loggedAt >= 60_000) {
      loggedAt = now;
      log.warn({ source: source.name, reason }, 'A market source failed');
    }
  }

  async function attempt(asker: Asker, question: Question) {
    const { clock, stopping } = asker;
    const startedAt = clock().getTime();
    const isResting = startedAt >= rest.from && startedAt < rest.until;
    const waitMs = lane.lastStart + source.spacingMs - performance.now();
    if (!isResting && waitMs > 0) {
      await sleep(waitMs, null, { signal: stopping }).catch(() => null);
    }
    if (isResting || stopping.aborted) {
      return new FeedFailure('resting', 'The source is not asked for now.');
    }
    lane.lastStart = performance.now();
    try {
      const reply = await send(source, question, clock(), stopping);
      outages = 0;
      return await readReply(source, question, reply);
    } catch (error) {
      if (!(error instanceof FeedFailure)) {
        throw error;
      }
      if (!stopping.aborted) {
        note(asker, error, startedAt);
      }
      return error;
    }
  }

  return {
    source,
    ask: (asker, question) =>
      lane.queue.add(() => attempt(asker, question), {
        priority: Number(asker.urgent),
        throwOnTimeout: true,
      }),
  };
}

/** Sources with spacing share one lane per host, as hosts count by caller. */
export function clientsOf(sources: readonly Source[]): Client[] {
  const spacedLanes = new Map<string, Lane>();
  return sources.map(source => {
    if (source.spacingMs === 0) {
      return clientOf(source, newLane(REQUESTS_AT_ONCE));
    }
    const { host } = new URL(source.url);
    const lane = spacedLanes.get(host) ?? newLane(1);
    spacedLanes.set(host, lane);
    return clientOf(source, lane);
  });
}

/** In fallback order. */
export const clientsFor = (
  { clients }: Pick<Asker, 'clients'>,
  kind: Kind,
  market?: Market,
): Client[] =>
  clients.filter(
    ({ source }) =>
      source.kinds.includes(kind) &&
      (!market || source.markets.includes(market)),
  );
