import { addDays, addMonths, daysBetween } from '../time/calendar';
import type { FeedDividend } from './dividends';

/** How far a pay date may drift from one year to the next. */
const DRIFT_DAYS = 15;

/** The last 12 months: after `yearAgo`, up to and including `today`. */
export interface DividendWindow {
  today: string;
  yearAgo: string;
  /** A dividend paid after this day still waits for its counterpart. */
  waitsAfter: string;
  /** A dividend paid after this day has no counterpart that is paid yet. */
  safeAfter: string;
}

export function windowOn(today: string): DividendWindow {
  return {
    today,
    yearAgo: addMonths(today, -12),
    waitsAfter: addMonths(addDays(today, -DRIFT_DAYS), -12),
    safeAfter: addMonths(addDays(today, DRIFT_DAYS + 1), -12),
  };
}

const YEAR_DAYS = 365;

/** Each dividend's counterpart of the next year: nearest first, one for one. */
export function counterpartsIn(
  feed: readonly FeedDividend[],
): Map<FeedDividend, FeedDividend> {
  const days = feed.map(({ paidOn }) => daysBetween('2000-01-01', paidOn));
  const pairs: { old: FeedDividend; next: FeedDividend; drift: number }[] = [];
  feed.forEach((old, oldIndex) =>
    feed.forEach((next, nextIndex) => {
      const apart = days[nextIndex]! - days[oldIndex]!;
      // A cheap test first, with a day's room for leap years.
      if (Math.abs(apart - YEAR_DAYS) <= DRIFT_DAYS + 1) {
        const anniversary = addMonths(old.paidOn, 12);
        const drift = Math.abs(daysBetween(anniversary, next.paidOn));
        if (drift <= DRIFT_DAYS) {
          pairs.push({ old, next, drift });
        }
      }
    }),
  );
  const counterparts = new Map<FeedDividend, FeedDividend>();
  const taken = new Set<FeedDividend>();
  for (const { old, next } of pairs.sort((a, b) => a.drift - b.drift)) {
    if (!counterparts.has(old) && !taken.has(next)) {
      counterparts.set(old, next);
      taken.add(next);
    }
  }
  return counterparts;
}

/** The dividends of a feed that count today. */
export function inWindow(
  feed: readonly FeedDividend[],
  { today, waitsAfter, safeAfter }: DividendWindow,
): FeedDividend[] {
  let counterparts: Map<FeedDividend, FeedDividend> | undefined;
  return feed.filter(dividend => {
    const { paidOn } = dividend;
    if (paidOn > today || paidOn <= waitsAfter) {
      return false;
    }
    if (paidOn > safeAfter) {
      return true;
    }
    counterparts ??= counterpartsIn(feed);
    const next = counterparts.get(dividend);
    return !next || next.paidOn > today;
  });
}
