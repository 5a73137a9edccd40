import { withSplits } from '../holdings/splits';
import { knownSplits } from '../holdings/units';
import { roundMoney } from '../money/decimal';
import { isLive, revised, stampAfter } from '../records';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import type { Payment, Series } from '../schemas/payment';
import { causeOf, idOfCause, type Booking } from './causes';
import { matchDividends } from './dividends';
import { earningsOf, isBookable } from './earnings';
import { interestOf, occurrencesOf } from './schedules';

/** One instant, as the user's date and as the stamp of what is stored. */
export interface BookingTime {
  today: string;
  at: string;
}

/** Made by the product and not touched by the user, so it may be recomputed. */
export const isAutomatic = (payment: Payment): boolean =>
  !payment.edited && payment.origin !== 'manual';

export const isBookedDividend = (payment: Payment): boolean =>
  payment.kind === 'dividend' && isAutomatic(payment) && isLive(payment);

const differs = (payment: Payment, booking: Booking) =>
  Boolean(payment.deletedAt) ||
  Number(payment.amount) !== Number(booking.amount) ||
  (Object.keys(booking) as (keyof Booking)[]).some(
    key => key !== 'amount' && payment[key] !== booking[key],
  );

/** The changes that make the automatic ones among `stored` equal `due`. */
function reconcile(
  due: readonly Booking[],
  stored: readonly Payment[],
  at: string,
): Payment[] {
  const automatic = new Map<string, Payment>();
  const usersOwn = new Set<string>();
  for (const payment of stored) {
    if (isAutomatic(payment)) {
      automatic.set(causeOf(payment), payment);
    } else {
      usersOwn.add(payment.id);
    }
  }
  const changes: Payment[] = [];
  for (const booking of due) {
    const cause = causeOf(booking);
    const payment = automatic.get(cause);
    automatic.delete(cause);
    if (!payment || differs(payment, booking)) {
      const id = payment?.id ?? idOfCause(cause);
      if (!usersOwn.has(id)) {
        const stamp = stampAfter(payment, id, at);
        // A leading spread would give each record a shape of its own in V8.
        changes.push(Object.assign({}, stamp, booking, { edited: false }));
      }
    }
  }
  for (const payment of automatic.values()) {
    if (!payment.deletedAt) {
      changes.push(revised(payment, at, { deletedAt: at }));
    }
  }
  return changes;
}

function dividendsDue(
  holding: Holding,
  instrument: Instrument | undefined,
  payments: readonly Payment[],
  today: string,
): Booking[] {
  const earnedBy = earningsOf(holding, knownSplits(holding, instrument));
  const events = instrument?.dividends ?? [];
  return matchDividends(holding, events, payments).feed.flatMap(
    ({ event, paidOn, standIns }): Booking[] => {
      if (standIns || !event) {
        return standIns?.filter(isAutomatic) ?? [];
      }
      if (paidOn > today || !isBookable(holding, event.exDate)) {
        return [];
      }
      const { currency, exDate } = event;
      const amount = roundMoney(earnedBy(event), currency);
      const booking: Booking = {
        holdingId: holding.id,
        seriesId: null,
        kind: 'dividend',
        name: null,
        amount,
        currency,
        payDate: paidOn,
        exDate,
        payDateAssumed: !event.payDate,
        recurring: false,
        endDate: null,
        origin: 'synced',
      };
      return Number(amount) > 0 ? [booking] : [];
    },
  );
}

/** Brings a holding's dividends and interest up to date. */
export function holdingBookings(
  stored: Holding,
  instrument: Instrument | undefined,
  payments: readonly Payment[],
  { today, at }: BookingTime,
): Payment[] {
  if (stored.mistake) {
    return [];
  }
  const holding = withSplits(stored, instrument);
  const own = payments.filter(({ seriesId }) => !seriesId);
  const dividends = holding.symbol
    ? dividendsDue(holding, instrument, own, today)
    : [];
  return reconcile([...dividends, ...interestOf(holding, today)], own, at);
}

/** Brings a series' occurrences up to date. A deleted one keeps its past. */
export const seriesBookings = (
  series: Series,
  occurrences: readonly Payment[],
  { today, at }: BookingTime,
): Payment[] =>
  series.deletedAt
    ? []
    : reconcile(occurrencesOf(series, today), occurrences, at);
