import { groupBy } from '../collections';
import type { Payment } from '../schemas/payment';
import {
  addDays,
  addMonths,
  daysBetween,
  monthsBetween,
} from '../time/calendar';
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
  /** Nothing paid on or before this day bears on the window. */
  relevantAfter: string;
}

export function windowOn(today: string): DividendWindow {
  return {
    today,
    yearAgo: addMonths(today, -12),
    relevantAfter: addMonths(addDays(today, -3 * DRIFT_DAYS), -12),
    waitsAfter: addMonths(addDays(today, -DRIFT_DAYS), -12),
    safeAfter: addMonths(addDays(today, DRIFT_DAYS + 1), -12),
  };
}

const daysOffAYear = (old: string, next: string) =>
  Math.abs(daysBetween(addMonths(old, 12), next));

/** The feed's dates count too, or a date that the user corrected parts a pair. */
function driftOf(old: FeedDividend, next: FeedDividend): number {
  const listed = daysOffAYear(old.listedOn, next.listedOn);
  return old.paidOn === old.listedOn && next.paidOn === next.listedOn
    ? listed
    : Math.min(listed, daysOffAYear(old.paidOn, next.paidOn));
}

/** Each dividend's counterpart of the next year: nearest first, one for one. */
export function counterpartsIn(
  all: readonly FeedDividend[],
  { relevantAfter }: DividendWindow,
): Map<FeedDividend, FeedDividend> {
  const feed = all.filter(({ paidOn }) => paidOn > relevantAfter);
  const pairs: { old: FeedDividend; next: FeedDividend; drift: number }[] = [];
  const months = feed.map(({ listedOn }) => monthsBetween('0000-01', listedOn));
  feed.forEach((old, oldIndex) =>
    feed.forEach((next, nextIndex) => {
      // Counting months is cheap, and rules out nearly every pair.
      if (Math.abs(months[nextIndex]! - months[oldIndex]! - 12) <= 1) {
        const drift = driftOf(old, next);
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
  window: DividendWindow,
): FeedDividend[] {
  const { today, waitsAfter, safeAfter } = window;
  let counterparts: Map<FeedDividend, FeedDividend> | undefined;
  return feed.filter(dividend => {
    const { paidOn, listedOn } = dividend;
    if (paidOn > today || paidOn <= waitsAfter) {
      return false;
    }
    if (paidOn > safeAfter && listedOn > safeAfter) {
      return true;
    }
    counterparts ??= counterpartsIn(feed, window);
    const next = counterparts.get(dividend);
    return !next || next.paidOn > today;
  });
}

/** The dividend Payments that bear on the window, by holding; '' is none. */
export const dividendsByHolding = (
  payments: readonly Payment[],
  { relevantAfter }: DividendWindow,
): Map<string, Payment[]> =>
  groupBy(payments, ({ kind, holdingId, payDate, edited }) =>
    kind === 'dividend' && (edited || payDate > relevantAfter)
      ? (holdingId ?? '')
      : null,
  );
