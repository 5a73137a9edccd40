import type { Currency } from '@pit/core/money/currencies';
import type { Market } from '@pit/core/schemas/market';
import { addDays, addMonths } from '@pit/core/time/calendar';
import { backoffMs } from '../../feeds/failure';
import type { Context } from '../context';

/** The longest that a dividend is taken to be paid after its ex-date. */
const PAY_LAG_DAYS = 180;

/** A dividend stays in the income window this long for a late counterpart. */
const DRIFT_DAYS = 16;

/** The last time that the sources were asked, and the failures up to it. */
export interface Attempt {
  at: string;
  failures: number;
}

/** What decides when an instrument is fetched. The app never sees it. */
export interface Schedule {
  quote?: Attempt;
  events?: Attempt;
  /** The last answer for events: when it came and how far back it went. */
  answered?: { on: string; from: string };
  eventsChangedAt?: string;
  /** That of the last quote, if it is known that no source just assumed it. */
  currency?: Currency;
}

/** An instrument that someone needs. */
export interface Want {
  market: Market;
  symbol: string;
  /** The earliest day on which a holder had it or typed a quantity. */
  since: string;
  /** Null while anyone holds it. */
  soldOn: string | null;
}

export interface Policy {
  /** Prices and rates of this age are fetched again. */
  maxAgeMs: number;
  /** Also renews events that were last fetched on an earlier day. */
  dailyEvents: boolean;
  urgent: boolean;
}

export const dayOf = (now: Date): string => now.toISOString().slice(0, 10);

export const attemptAfter = (
  last: Attempt | null | undefined,
  failed: boolean,
  now: Date,
): Attempt => ({
  at: now.toISOString(),
  failures: failed ? (last?.failures ?? 0) + 1 : 0,
});

/** A clock that was set back must not put a fetch off, hence the `abs`. */
export const isDue = (
  last: Attempt | null | undefined,
  maxAgeMs: number,
  now: Date,
): boolean =>
  !last ||
  Math.abs(now.getTime() - Date.parse(last.at)) >=
    (last.failures > 0 ? backoffMs(last.failures) : maxAgeMs);

/** It never moves forward, so no downtime leaves a gap in the events. */
export function eventsFrom(want: Want, schedule: Schedule, now: Date): string {
  const windowStart = addDays(addMonths(dayOf(now), -12), -DRIFT_DAYS);
  return [want.since, schedule.answered?.from ?? want.since].reduce(
    (earliest, day) => (day < earliest ? day : earliest),
    addDays(windowStart, -PAY_LAG_DAYS),
  );
}

/** What there is to fetch for an instrument now. */
export function dueOf(
  { feeds, clock }: Context,
  want: Want,
  schedule: Schedule,
  policy: Policy,
): { quote: boolean; events: boolean } {
  const now = clock();
  const { answered } = schedule;
  const isLacking =
    !answered || eventsFrom(want, schedule, now) < answered.from;
  const mayStillPay =
    !want.soldOn || (answered?.on ?? '') <= addDays(want.soldOn, PAY_LAG_DAYS);
  const isOld =
    policy.dailyEvents && mayStillPay && answered?.on !== dayOf(now);
  return {
    quote:
      !want.soldOn &&
      feeds.quotedMarkets.includes(want.market) &&
      isDue(schedule.quote, policy.maxAgeMs, now),
    events:
      (isLacking || isOld) &&
      feeds.eventMarkets.includes(want.market) &&
      isDue(schedule.events, 0, now),
  };
}
