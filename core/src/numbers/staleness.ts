import { PRICE_MAX_AGE_MS } from '../limits';
import { addDays } from '../time/calendar';
import type { Numbers } from './numbers';

/** One refresh may be late without alarming anyone. */
const STALE_AFTER_MS = 2 * PRICE_MAX_AGE_MS;
/** Longer than any exchange's holiday. */
const STALE_AFTER_DAYS = 12;
/** Dividends are fetched daily, and a source may rest over a weekend. */
const DIVIDENDS_STALE_AFTER_MS = 3 * 24 * 60 * 60 * 1000;

const instantBefore = (now: Date, ms: number) =>
  new Date(now.getTime() - ms).toISOString();

/** Tells whether a price or a rate is too old to show without its date. */
export function stalenessAt({ now, today }: Numbers) {
  const fetchedBy = instantBefore(now, STALE_AFTER_MS);
  const datedBy = addDays(today, -STALE_AFTER_DAYS);
  return (asOf: string, fetchedAt: string) =>
    asOf < datedBy || fetchedAt < fetchedBy;
}

/** Dividends that were last fetched before this may lack newer ones. */
export const dividendsStaleBefore = (now: Date): string =>
  instantBefore(now, DIVIDENDS_STALE_AFTER_MS);
