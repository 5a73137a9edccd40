import { byId, groupBy } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { LIMITS } from '../limits';
import type { Portfolio } from '../portfolio';
import type { Payment } from '../schemas/payment';
import { dayIn } from '../time/calendar';
import { holdingBookings, seriesBookings } from './reconcile';

/**
 * The Payments to store so that the ledger is up to date: new, recomputed and
 * withdrawn ones. It needs all of the user's Payments, deleted ones included.
 */
export function dueBookings(portfolio: Portfolio, now: Date): Payment[] {
  const { holdings, series, payments, market, settings } = portfolio;
  const time = { today: dayIn(now, settings.timeZone), at: now.toISOString() };
  const ofHolding = groupBy(payments, payment => payment.holdingId);
  const ofSeries = groupBy(payments, payment => payment.seriesId);
  const due = [
    ...holdings.flatMap(holding =>
      holdingBookings(
        holding,
        instrumentOf(holding, market),
        ofHolding.get(holding.id) ?? [],
        time,
      ),
    ),
    ...series.flatMap(entry =>
      seriesBookings(entry, ofSeries.get(entry.id) ?? [], time),
    ),
  ];
  if (payments.length + due.length <= LIMITS.payments) {
    return due;
  }
  const live = byId(payments.filter(({ deletedAt }) => !deletedAt));
  const withdrawn = due.filter(({ deletedAt }) => deletedAt).length;
  let room = LIMITS.payments - live.size + withdrawn;
  return due.filter(({ id }) => live.has(id) || room-- > 0);
}
