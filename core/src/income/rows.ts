import { byId, groupBy } from '../collections';
import { baseOf, type Numbers } from '../numbers/numbers';
import type { Holding } from '../schemas/holding';
import type { Payment } from '../schemas/payment';
import { compareDates, monthOf } from '../time/calendar';
import { pendingBookings } from './bookings';
import { nameOf, shownValue } from './shown';

interface Listing {
  numbers: Numbers;
  holdings: ReadonlyMap<string, Holding>;
  unbooked: ReadonlySet<string>;
}

/** Of years of rows only a few are in sight, so each is worded when it is read. */
export class PaymentRow {
  readonly payment: Payment;
  private readonly listing: Listing;

  constructor(payment: Payment, listing: Listing) {
    this.payment = payment;
    this.listing = listing;
  }

  get name(): string | null {
    return nameOf(this.payment, this.listing.holdings);
  }

  /** In the base currency at today's rate; null without one. */
  get value(): string | null {
    const { numbers } = this.listing;
    return shownValue(this.payment, numbers.convert, baseOf(numbers));
  }

  /** False until the server has booked it. Only then can it be edited. */
  get stored(): boolean {
    return !this.listing.unbooked.has(this.payment.id);
  }
}

/** The Payments up to today by month, with those that are `due` laid over. */
function paidByMonth(
  stored: readonly Payment[],
  due: readonly Payment[],
  today: string,
) {
  const waiting = byId(due);
  const unbooked = new Set(waiting.keys());
  const payments = stored.map(payment => {
    const newer = due.length > 0 && waiting.get(payment.id);
    if (!newer) {
      return payment;
    }
    waiting.delete(payment.id);
    if (!payment.deletedAt) {
      unbooked.delete(payment.id);
    }
    return { ...newer, revision: payment.revision };
  });
  waiting.forEach(payment => payments.push({ ...payment, revision: 0 }));
  const months = groupBy(payments, ({ deletedAt, payDate }) =>
    !deletedAt && payDate <= today ? monthOf(payDate) : null,
  );
  return { months, unbooked };
}

const newestFirst = (payments: readonly Payment[]) =>
  [...payments].sort(
    (left, right) =>
      compareDates(right.payDate, left.payDate) ||
      (left.id < right.id ? -1 : 1),
  );

/** Payments up to today, newest first, whether or not the daily job has run. */
export function rowsByMonth(numbers: Numbers, holdingId?: string) {
  const { portfolio, today, now, recall } = numbers;
  const own = (record: { holdingId: string | null }) =>
    record.holdingId === holdingId;
  const ledger = holdingId
    ? {
        ...portfolio,
        holdings: portfolio.holdings.filter(({ id }) => id === holdingId),
        payments: portfolio.payments.filter(own),
        series: portfolio.series.filter(own),
      }
    : portfolio;
  const due = pendingBookings(ledger, now, recall);
  const { months, unbooked } = recall(paidByMonth, ledger.payments, due, today);
  const listing = { numbers, holdings: byId(ledger.holdings), unbooked };
  return [...months]
    .sort(([left], [right]) => compareDates(right, left))
    .map(([month, paid]) => {
      const payments = recall(newestFirst, paid);
      const rows = payments.map(payment => new PaymentRow(payment, listing));
      return { month, payments, rows };
    });
}
