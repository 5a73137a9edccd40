import { openedOn, quantitiesAtOpen } from '../holdings/positions';
import { Dec } from '../money/decimal';
import type { Holding } from '../schemas/holding';
import type { DividendEvent, Split } from '../schemas/market';
import type { Payment } from '../schemas/payment';
import { daysBetween } from '../time/calendar';
import { causeOf, idOfCause } from './causes';

const REPLACES_WITHIN_DAYS = 10;
/** A source may move an ex-date after its Payment was booked. */
export const MOVED_WITHIN_DAYS = 5;

/** A dividend that a feed gave, now or when its Payment was booked. */
export interface FeedDividend {
  paidOn: string;
  event: DividendEvent | null;
  /** Its own stored Payment, which may be deleted. */
  stored: Payment | undefined;
  /** What counts in place of the event. Empty when the user removed it. */
  standIns: Payment[] | null;
}

/** False for a dividend that went ex before the holding opened. */
export const isBookable = (holding: Holding, exDate: string): boolean =>
  exDate > openedOn(holding);

export const afterWithholding = (holding: Holding, amount: Dec): Dec =>
  holding.withholdingPercent === '0'
    ? amount
    : amount.times(new Dec(100).minus(holding.withholdingPercent)).div(100);

/** Gives what an event pays a holding, unrounded. */
export function earningsOf(holding: Holding, splits: readonly Split[]) {
  const quantityAt = quantitiesAtOpen(holding, splits);
  return ({ exDate, amount }: DividendEvent): Dec =>
    afterWithholding(holding, quantityAt(exDate).times(amount));
}

/** An edit may change the currency, but the id still tells the event. */
const isPaymentOf = (payment: Payment, event: DividendEvent) =>
  payment.exDate === event.exDate &&
  (payment.edited
    ? payment.id ===
      idOfCause(causeOf({ ...payment, currency: event.currency }))
    : payment.currency === event.currency);

function nearest(
  feed: readonly FeedDividend[],
  daysAway: (dividend: FeedDividend) => number,
  atMost: number,
): FeedDividend | undefined {
  let best: FeedDividend | undefined;
  let bestDays = atMost + 1;
  for (const dividend of feed) {
    const days = Math.abs(daysAway(dividend));
    if (days < bestDays) {
      best = dividend;
      bestDays = days;
    }
  }
  return best;
}

function standAlone(dividend: FeedDividend, payment: Payment) {
  dividend.stored = payment;
  dividend.paidOn = payment.payDate;
  dividend.standIns = payment.deletedAt ? [] : [payment];
}

/** Keeps a Payment whose event the feed has moved or no longer lists. */
function keepOrphan(holding: Holding, feed: FeedDividend[], payment: Payment) {
  const exDate = payment.exDate ?? payment.payDate;
  const held =
    isBookable(holding, exDate) && exDate <= (holding.deletedOn ?? exDate);
  if (!payment.edited && (payment.deletedAt || !held)) {
    return;
  }
  let dividend = nearest(
    feed,
    ({ event, stored }) =>
      !stored && event?.currency === payment.currency
        ? daysBetween(event.exDate, exDate)
        : Infinity,
    MOVED_WITHIN_DAYS,
  );
  if (!dividend) {
    dividend = { paidOn: '', event: null, stored: undefined, standIns: null };
    feed.push(dividend);
  }
  standAlone(dividend, payment);
}

/**
 * Lays a holding's stored dividend Payments over its events. `loose` are the
 * hand-entered ones that replace no event.
 */
export function matchDividends(
  holding: Holding,
  events: readonly DividendEvent[],
  payments: readonly Payment[],
): { feed: FeedDividend[]; loose: Payment[] } {
  const feed = events.map((event): FeedDividend => {
    const paidOn = event.payDate ?? event.exDate;
    return { paidOn, event, stored: undefined, standIns: null };
  });
  const orphans: Payment[] = [];
  const typed: Payment[] = [];
  for (const payment of payments) {
    if (payment.kind !== 'dividend') {
      continue;
    }
    if (payment.origin === 'manual') {
      if (!payment.deletedAt) {
        typed.push(payment);
      }
      continue;
    }
    const own = feed[events.findIndex(event => isPaymentOf(payment, event))];
    if (!own) {
      orphans.push(payment);
    } else if (payment.edited) {
      standAlone(own, payment);
    } else {
      own.stored ??= payment;
    }
  }
  orphans.forEach(payment => keepOrphan(holding, feed, payment));

  const replaced = typed.map(({ payDate }) =>
    nearest(
      feed,
      ({ paidOn }) => daysBetween(paidOn, payDate),
      REPLACES_WITHIN_DAYS,
    ),
  );
  const loose = typed.filter((payment, index) => {
    const dividend = replaced[index];
    if (dividend) {
      const kept = (dividend.standIns ?? []).filter(
        ({ edited, origin }) => edited || origin === 'manual',
      );
      dividend.standIns = [...kept, payment];
      dividend.paidOn = payment.payDate;
    }
    return !dividend;
  });
  return { feed, loose };
}
