import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { PRICE_MAX_AGE_MS } from '@pit/core/limits';
import type { Context } from '../context';
import { refreshRates } from './rates';
import { refreshInstruments } from './refreshInstruments';
import type { Policy, Want } from './schedule';
import { onlyDue, wantsAfter } from './wants';

/** The longest that a request waits for the sources. */
export const WAIT_MS = 3000;

const POLL_MS = 100;
const PAGE = 500;

/** Events take a request each, and a claimed page holds up its prices. */
const EVENTS_PAGE = 100;

export const ON_REQUEST: Policy = {
  maxAgeMs: PRICE_MAX_AGE_MS,
  dailyEvents: true,
  urgent: true,
};

/** Repeats `attempt` until it is true, for as long as someone may wait. */
async function retried(
  { stopping }: Context,
  patienceMs: number,
  attempt: () => Promise<boolean>,
): Promise<void> {
  const end = performance.now() + patienceMs;
  while (!stopping.aborted && !(await attempt()) && performance.now() < end) {
    await sleep(POLL_MS);
  }
}

/** Fetches what is due, and waits for what others are fetching already. */
export async function refreshNow(
  context: Context,
  wants: readonly Want[],
  patienceMs: number,
): Promise<void> {
  async function instruments(policy: Policy) {
    let open = wants;
    await retried(context, patienceMs, async () => {
      open = await refreshInstruments(context, open, policy);
      return open.length === 0;
    });
  }
  await Promise.all([
    retried(context, patienceMs, () => refreshRates(context, ON_REQUEST)),
    // Prices first, so that they do not wait for the day's events.
    instruments({ ...ON_REQUEST, dailyEvents: false }).then(() =>
      instruments(ON_REQUEST),
    ),
  ]);
}

/** Gives what `work` gives within 3 s. Past that, it goes on in the background. */
export function briefly<Result>(
  context: Context,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  return new Promise(resolve => {
    // A little less, so that the whole request takes no longer.
    const timer = setTimeout(resolve, WAIT_MS - 200, undefined);
    context.background(async () => {
      try {
        resolve(await work());
      } finally {
        clearTimeout(timer);
        resolve(undefined);
      }
    });
  });
}

/** Fetches what is due of all users' instruments, a page at a time. */
export async function refreshAll(
  context: Context,
  policy: Policy,
): Promise<void> {
  const { quotedMarkets, eventMarkets } = context.feeds;
  if (quotedMarkets.length + eventMarkets.length === 0) {
    return;
  }
  const size = policy.dailyEvents ? EVENTS_PAGE : PAGE;
  let last: Want | undefined;
  do {
    const page = await wantsAfter(context, last, size);
    await refreshInstruments(context, onlyDue(context, page, policy), policy);
    last = page[size - 1];
    await setImmediate();
  } while (last && !context.stopping.aborted);
}
