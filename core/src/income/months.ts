import type { Currency } from '../money/currencies';
import { roundMoney, sum, ZERO, type Dec } from '../money/decimal';
import type { Converter } from '../money/rates';
import { baseOf, type Numbers } from '../numbers/numbers';
import {
  PAYMENT_KINDS,
  type Payment,
  type PaymentKind,
} from '../schemas/payment';
import { addMonths, firstOfMonth, monthOf } from '../time/calendar';
import { rowsByMonth, type PaymentRow } from './rows';
import { shownValue } from './shown';

export type { PaymentRow };

/** Its sums are worked out when they are read. */
export interface PaymentMonth {
  /** `YYYY-MM`. */
  month: string;
  /** The sum of the rows as shown. */
  total: string;
  parts: { kind: PaymentKind; amount: string }[];
  /** False when a row has no rate. */
  complete: boolean;
  rows: PaymentRow[];
}

/** Payments up to today, newest first. */
export const paymentRows = (numbers: Numbers, holdingId?: string) =>
  rowsByMonth(numbers, holdingId).flatMap(({ rows }) => rows);

function sumsOf(
  payments: readonly Payment[],
  convert: Converter,
  base: Currency,
) {
  const ofKind: Partial<Record<PaymentKind, Dec>> = {};
  let complete = true;
  for (const payment of payments) {
    const value = shownValue(payment, convert, base);
    ofKind[payment.kind] = (ofKind[payment.kind] ?? ZERO).plus(value ?? 0);
    complete &&= value !== null;
  }
  const parts = PAYMENT_KINDS.flatMap(kind => {
    const amount = ofKind[kind];
    return amount ? { kind, amount: roundMoney(amount, base) } : [];
  });
  const total = roundMoney(sum(Object.values(ofKind)), base);
  return { total, parts, complete };
}

/** Newest month first. */
export function paymentsByMonth(numbers: Numbers): PaymentMonth[] {
  const { convert, recall } = numbers;
  return rowsByMonth(numbers).map(({ month, payments, rows }) => {
    let known: ReturnType<typeof sumsOf> | undefined;
    const sums = () =>
      (known ??= recall(sumsOf, payments, convert, baseOf(numbers)));
    return {
      month,
      rows,
      get total() {
        return sums().total;
      },
      get parts() {
        return sums().parts;
      },
      get complete() {
        return sums().complete;
      },
    };
  });
}

export interface IncomeChart {
  /** The last 12 months, oldest first, ending with this one. */
  bars: Pick<PaymentMonth, 'month' | 'total' | 'parts'>[];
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
    const paid = months.find(other => other.month === month);
    const total = paid?.total ?? roundMoney(0, base);
    return { month, total, parts: paid?.parts ?? [] };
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
