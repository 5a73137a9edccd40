import { groupBy } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { withSplits } from '../holdings/splits';
import { knownSplits, priceIn, unitsAtOpen, unitsDay } from '../holdings/units';
import type { Currency } from '../money/currencies';
import { Dec } from '../money/decimal';
import type { Numbers } from '../numbers/numbers';
import type { Holding } from '../schemas/holding';
import type { DividendEvent, Split } from '../schemas/market';
import type { Payment, PaymentKind } from '../schemas/payment';
import { addMonths } from '../time/calendar';
import type { Booking } from './causes';
import { matchDividends } from './dividends';
import { afterWithholding, earningsOf, isBookable } from './earnings';
import { isAutomatic } from './reconcile';
import { interestOf, occurrencesOf } from './schedules';
import {
  counterpartsIn,
  dividendsByHolding,
  windowOn,
  type DividendWindow,
} from './window';

/** A payment that is to come. Its amount is worked out only if it is listed. */
export interface Expected {
  kind: PaymentKind;
  /**
   * `announced` by the issuer, `scheduled` by a deposit's or the user's own
   * terms, or `estimated` from the same dividend a year before.
   */
  status: 'announced' | 'scheduled' | 'estimated';
  holdingId: string | null;
  seriesId: string | null;
  /** Set on a stored Payment, which can be edited. */
  paymentId: string | null;
  name: string | null;
  payDate: string;
  currency: Currency;
  amountOf: () => Dec | string;
}

const scheduled = (booking: Booking, paymentId: string | null): Expected => ({
  kind: booking.kind,
  status: 'scheduled',
  holdingId: booking.holdingId,
  seriesId: booking.seriesId,
  paymentId,
  name: booking.name,
  payDate: booking.payDate,
  currency: booking.currency,
  amountOf: () => booking.amount,
});

function nextDividends(
  holding: Holding,
  events: readonly DividendEvent[],
  splits: readonly Split[],
  payments: readonly Payment[],
  window: DividendWindow,
): Expected[] {
  const { today, yearAgo } = window;
  const { feed } = matchDividends(holding, events, payments);
  const counterparts = counterpartsIn(feed, window);
  const next: Expected[] = [];
  for (const dividend of feed) {
    const { event, paidOn, standIns } = dividend;
    if (!event || paidOn <= yearAgo) {
      continue;
    }
    const expect = (
      status: Expected['status'],
      payDate: string,
      amountOf: () => Dec,
    ) =>
      next.push({
        kind: 'dividend',
        status,
        payDate,
        amountOf,
        holdingId: holding.id,
        seriesId: null,
        paymentId: null,
        name: null,
        currency: event.currency,
      });
    if (paidOn >= today && !standIns) {
      const certain = event.payDate && isBookable(holding, event.exDate);
      expect(certain ? 'announced' : 'estimated', paidOn, () =>
        earningsOf(holding, splits)(event),
      );
    }
    if (paidOn <= today && !holding.deletedAt && !counterparts.has(dividend)) {
      expect('estimated', addMonths(paidOn, 12), () => {
        const perShare = new Dec(event.amount);
        const declaredIn = unitsAtOpen(event.exDate, splits);
        const now = priceIn(perShare, declaredIn, unitsDay(holding), splits);
        return afterWithholding(holding, now.times(holding.quantity));
      });
    }
  }
  return next;
}

const enteredAfter = (payments: readonly Payment[], today: string) =>
  payments
    .filter(({ payDate, deletedAt }) => payDate > today && !deletedAt)
    .filter(payment => !isAutomatic(payment))
    .map(payment => scheduled(payment, payment.id));

/**
 * What is expected, by day and soonest first: dividends from today on, and the
 * rest after today. Of each monthly schedule, only the first `perSchedule`.
 */
export function expectedByDay(
  { portfolio, today, recall }: Numbers,
  perSchedule: number,
  holdingId?: string,
): Expected[][] {
  const window = recall(windowOn, today);
  const through = addMonths(today, 12);
  const wanted = (id: string | null) => !holdingId || id === holdingId;
  const dividends = recall(dividendsByHolding, portfolio.payments, window);
  const all: Expected[] = [];
  const schedule = (bookings: readonly Booking[]) =>
    bookings
      .slice(0, perSchedule)
      .forEach(due => all.push(scheduled(due, null)));
  for (const stored of portfolio.holdings) {
    if (wanted(stored.id) && !stored.mistake) {
      const instrument = instrumentOf(stored, portfolio.market);
      if (instrument?.dividends.length) {
        const holding = withSplits(stored, instrument);
        const events = instrument.dividends;
        const splits = knownSplits(holding, instrument);
        const paid = dividends.get(holding.id) ?? [];
        all.push(
          ...recall(nextDividends, holding, events, splits, paid, window),
        );
      }
      if (stored.terms.length > 0) {
        schedule(recall(interestOf, stored, through, today));
      }
    }
  }
  for (const series of portfolio.series) {
    if (wanted(series.holdingId) && !series.deletedAt) {
      schedule(recall(occurrencesOf, series, through, today));
    }
  }
  const entered = recall(enteredAfter, portfolio.payments, today).filter(
    payment => wanted(payment.holdingId),
  );
  const days = groupBy(all.concat(entered), ({ payDate }) => payDate);
  return [...days.keys()].sort().map(day => days.get(day) ?? []);
}
