import { byId, groupBy } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { LIMITS } from '../limits';
import { afresh, type Recall } from '../memory';
import type { Portfolio } from '../portfolio';
import { isLive } from '../records';
import type { Payment } from '../schemas/payment';
import { dayIn } from '../time/calendar';
import { holdingBookings, seriesBookings } from './reconcile';

const ownersOf = (payments: readonly Payment[]) => ({
  ofHolding: groupBy(payments, payment => payment.holdingId),
  ofSeries: groupBy(payments, payment => payment.seriesId),
});

/**
 * What brings the ledger up to date: new, recomputed and withdrawn Payments. It
 * needs all of the user's Payments, deleted ones included.
 */
export function pendingBookings(
  portfolio: Portfolio,
  now: Date,
  recall: Recall = afresh,
): Payment[] {
  const { holdings, series, payments, market, settings } = portfolio;
  const time = { today: dayIn(now, settings.timeZone), at: now.toISOString() };
  const { ofHolding, ofSeries } = recall(ownersOf, payments);
  return [
    ...holdings.flatMap(holding =>
      recall(
        holdingBookings,
        holding,
        instrumentOf(holding, market),
        ofHolding.get(holding.id) ?? [],
        time,
      ),
    ),
    ...series.flatMap(entry =>
      recall(seriesBookings, entry, ofSeries.get(entry.id) ?? [], time),
    ),
  ];
}

/** Those of the pending bookings that the account has room to store. */
export function dueBookings(portfolio: Portfolio, now: Date): Payment[] {
  const { payments } = portfolio;
  const due = pendingBookings(portfolio, now);
  if (payments.length + due.length <= LIMITS.payments) {
    return due;
  }
  const live = byId(payments.filter(isLive));
  const withdrawn = due.filter(({ deletedAt }) => deletedAt).length;
  let room = LIMITS.payments - live.size + withdrawn;
  return due.filter(({ id }) => live.has(id) || room-- > 0);
}

/** New Payments then count and are listed, but are not stored. */
export const isLedgerFull = (payments: readonly Payment[]): boolean =>
  payments.length >= LIMITS.payments &&
  payments.filter(isLive).length >= LIMITS.payments;
