import type { Holding } from '../schemas/holding';
import type { DividendEvent } from '../schemas/market';
import type { Payment } from '../schemas/payment';
import { daysBetween } from '../time/calendar';
import { causeOf, idOfCause } from './causes';
import { isBookable } from './earnings';

const REPLACES_WITHIN_DAYS = 10;
/** How long after its ex-date a dividend with no pay date may be paid. */
const PAID_WITHIN_DAYS = 60;
/** A source may move an ex-date after its Payment was booked. */
const MOVED_WITHIN_DAYS = 5;

/** A dividend that a feed gave, now or when its Payment was booked. */
export interface FeedDividend {
  paidOn: string;
  /** The feed's own date for it, which the user's date may be weeks from. */
  listedOn: string;
  event: DividendEvent | null;
  /** Its own stored Payment, which may be deleted. */
  stored: Payment | undefined;
  /** What counts in place of the event. Empty when the user removed it. */
  standIns: Payment[] | null;
}

/** An edit may change the currency, but the id still tells the event. */
const isPaymentOf = (payment: Payment, event: DividendEvent) =>
  payment.exDate === event.exDate &&
  (payment.edited
    ? payment.id ===
      idOfCause(causeOf({ ...payment, currency: event.currency }))
    : payment.currency === event.currency);

const unmatched = (
  event: DividendEvent | null,
  paidOn: string,
): FeedDividend => ({
  paidOn,
  listedOn: paidOn,
  event,
  stored: undefined,
  standIns: null,
});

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

/**
 * An unedited dividend has a name only if it was booked under an earlier symbol
 * of its holding. It gives way once the present symbol's dividends reach back
 * to its time.
 */
const isSuperseded = (
  { name, edited }: Payment,
  exDate: string,
  feed: readonly FeedDividend[],
) =>
  name !== null &&
  !edited &&
  feed.some(
    ({ event }) =>
      event && daysBetween(exDate, event.exDate) <= MOVED_WITHIN_DAYS,
  );

/** Keeps a Payment whose event the feed has moved or no longer lists. */
function keepOrphan(holding: Holding, feed: FeedDividend[], payment: Payment) {
  const { payDate } = payment;
  const exDate = payment.exDate ?? payDate;
  const held =
    isBookable(holding, exDate) && exDate <= (holding.deletedOn ?? exDate);
  if (
    (!payment.edited && (payment.deletedAt || !held)) ||
    isSuperseded(payment, exDate, feed)
  ) {
    return;
  }
  // Another source may also give the same dividend in another currency.
  let dividend = nearest(
    feed,
    ({ event, stored }) => {
      if (stored || !event) {
        return Infinity;
      }
      return event.payDate === payDate ? 0 : daysBetween(event.exDate, exDate);
    },
    MOVED_WITHIN_DAYS,
  );
  if (!dividend) {
    dividend = unmatched(null, payDate);
    feed.push(dividend);
  }
  standAlone(dividend, payment);
}

/** The feed's dividend that a hand-entered one stands for, if any. */
const replacedBy = ({ payDate }: Payment, feed: readonly FeedDividend[]) =>
  nearest(
    feed,
    ({ paidOn }) => daysBetween(paidOn, payDate),
    REPLACES_WITHIN_DAYS,
  ) ??
  nearest(
    feed,
    ({ event, paidOn }) =>
      event?.payDate === null && paidOn === event.exDate && paidOn < payDate
        ? daysBetween(paidOn, payDate)
        : Infinity,
    PAID_WITHIN_DAYS,
  );

/**
 * Lays a holding's stored dividend Payments over its events. `loose` are the
 * hand-entered ones that replace no event.
 */
export function matchDividends(
  holding: Holding,
  events: readonly DividendEvent[],
  payments: readonly Payment[],
): { feed: FeedDividend[]; loose: Payment[] } {
  const feed = events.map(event =>
    unmatched(event, event.payDate ?? event.exDate),
  );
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

  const replaced = typed.map(payment => replacedBy(payment, feed));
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
