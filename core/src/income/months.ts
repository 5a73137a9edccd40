import { byId, groupBy } from '../collections';
import { roundMoney, sum } from '../money/decimal';
import { baseOf, type Numbers } from '../numbers/numbers';
import {
  PAYMENT_KINDS,
  type Payment,
  type PaymentKind,
} from '../schemas/payment';
import {
  addMonths,
  compareDates,
  firstOfMonth,
  monthOf,
} from '../time/calendar';
import { pendingBookings } from './bookings';
import { nameOf, shownValue } from './shown';

export interface PaymentRow {
  payment: Payment;
  name: string | null;
  /** In the base currency at today's rate; null without one. */
  value: string | null;
  /** False until the server has booked it. Only then can it be edited. */
  stored: boolean;
}

export interface PaymentMonth {
  /** `YYYY-MM`. */
  month: string;
  /** The sum of the rows as shown. */
  total: string;
  /** False when a row has no rate. */
  complete: boolean;
  rows: PaymentRow[];
}

/** Payments up to today, newest first, whether or not the daily job has run. */
export function paymentRows(
  numbers: Numbers,
  holdingId?: string,
): PaymentRow[] {
  const { portfolio, today, now } = numbers;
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
  const holdings = byId(ledger.holdings);
  const payments = byId(ledger.payments);
  const unbooked = new Set<string>();
  for (const due of pendingBookings(ledger, now)) {
    const stored = payments.get(due.id);
    if (!stored || stored.deletedAt) {
      unbooked.add(due.id);
    }
    payments.set(due.id, { ...due, revision: stored?.revision ?? 0 });
  }
  return [...payments.values()]
    .filter(({ deletedAt, payDate }) => !deletedAt && payDate <= today)
    .sort(
      (left, right) =>
        compareDates(right.payDate, left.payDate) ||
        (left.id < right.id ? -1 : 1),
    )
    .map(payment => ({
      payment,
      name: nameOf(payment, holdings),
      value: shownValue(numbers, payment.amount, payment.currency),
      stored: !unbooked.has(payment.id),
    }));
}

export const totalOfRows = (numbers: Numbers, rows: readonly PaymentRow[]) =>
  roundMoney(sum(rows.map(({ value }) => value ?? 0)), baseOf(numbers));

/** Newest month first. */
export function paymentsByMonth(numbers: Numbers): PaymentMonth[] {
  const months = groupBy(paymentRows(numbers), ({ payment }) =>
    monthOf(payment.payDate),
  );
  return [...months].map(([month, rows]) => ({
    month,
    total: totalOfRows(numbers, rows),
    complete: rows.every(({ value }) => value !== null),
    rows,
  }));
}

export interface IncomeChart {
  /** The last 12 months, oldest first, ending with this one. */
  bars: {
    month: string;
    total: string;
    parts: { kind: PaymentKind; amount: string }[];
  }[];
  /** The kinds that some bar has, for the legend. */
  kinds: PaymentKind[];
  /** Monthly passive income, which the chart draws as a line. */
  average: string;
  yearly: string;
  /** The top of the scale: the highest bar, or the line. */
  highest: string;
}

export function incomeChart(
  numbers: Numbers,
  months: readonly PaymentMonth[] = paymentsByMonth(numbers),
): IncomeChart {
  const base = baseOf(numbers);
  const bars = Array.from({ length: 12 }, (_, index) => {
    const month = monthOf(addMonths(firstOfMonth(numbers.today), index - 11));
    const rows = months.find(other => other.month === month)?.rows ?? [];
    const ofKind = groupBy(rows, ({ payment }) => payment.kind);
    const parts = PAYMENT_KINDS.filter(kind => ofKind.has(kind)).map(kind => ({
      kind,
      amount: totalOfRows(numbers, ofKind.get(kind) ?? []),
    }));
    return { month, total: totalOfRows(numbers, rows), parts };
  });
  const average = roundMoney(numbers.monthlyIncome, base);
  return {
    bars,
    kinds: PAYMENT_KINDS.filter(kind =>
      bars.some(({ parts }) => parts.some(part => part.kind === kind)),
    ),
    average,
    yearly: roundMoney(numbers.yearlyIncome, base),
    highest: bars.reduce(
      (top, { total }) => (Number(total) > Number(top) ? total : top),
      average,
    ),
  };
}
