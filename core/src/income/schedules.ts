/** The Payments that follow from a deposit's or a recurring entry's terms. */
import { openedOn } from '../holdings/positions';
import { Dec, roundMoney } from '../money/decimal';
import type { Holding } from '../schemas/holding';
import type { Series } from '../schemas/payment';
import {
  addMonths,
  earlierOf,
  firstOfMonth,
  laterOf,
  monthOf,
  monthsBetween,
} from '../time/calendar';
import type { Booking } from './causes';

/** Spread last: a leading spread makes each booking many times slower in V8. */
const COMPUTED = {
  exDate: null,
  payDateAssumed: false,
  endDate: null,
  origin: 'computed',
} as const;

export const yearlyInterest = (principal: string, rate: string): Dec =>
  new Dec(principal).times(rate).div(100);

/** A deposit earns through the day of its maturity. */
export const hasMatured = ({ maturity }: Holding, today: string): boolean =>
  maturity !== null && maturity < today;

/** Interest on each 1st after `after`, up to and including `through`. */
export function interestOf(
  holding: Holding,
  through: string,
  after = '',
): Booking[] {
  if (holding.terms.length === 0) {
    return [];
  }
  const periods = holding.terms.map(({ from, principal, rate, currency }) => {
    const amount = roundMoney(
      yearlyInterest(principal, rate).div(12),
      currency,
    );
    return { from, amount, currency };
  });
  const last = earlierOf(
    holding.maturity ?? through,
    earlierOf(holding.deletedOn ?? through, through),
  );
  const start = firstOfMonth(laterOf(openedOn(holding), after));
  const months = monthsBetween(start, last);
  const bookings: Booking[] = [];
  let current = 0;
  for (let month = 1; month <= months; month++) {
    const payDate = addMonths(start, month);
    while ((periods[current + 1]?.from ?? payDate) < payDate) {
      current++;
    }
    const { amount, currency } = periods[current]!;
    if (Number(amount) > 0) {
      bookings.push({
        holdingId: holding.id,
        seriesId: null,
        kind: 'interest',
        name: null,
        amount,
        currency,
        payDate,
        recurring: false,
        ...COMPUTED,
      });
    }
  }
  return bookings;
}

/** Moving a running entry's date to later in the month is no new start. */
export function isRunning(series: Series, today: string): boolean {
  const { payDate, endDate, earlier, deletedAt } = series;
  const carriesOn = earlier.at(-1)?.until === monthOf(payDate);
  const start = carriesOn ? firstOfMonth(payDate) : payDate;
  return !deletedAt && start <= today && today <= (endDate ?? today);
}

/** A series' occurrences after `after`, up to and including `through`. */
export function occurrencesOf(
  series: Series,
  through: string,
  after = '',
): Booking[] {
  const last = earlierOf(series.endDate ?? through, through);
  const first = earlierOf(
    series.earlier[0]?.payDate ?? series.payDate,
    series.payDate,
  );
  const start = firstOfMonth(laterOf(first, after));
  const bookings: Booking[] = [];
  for (let index = 0; index <= monthsBetween(start, last); index++) {
    const month = monthOf(addMonths(start, index));
    const terms = series.earlier.find(({ until }) => month < until) ?? series;
    const elapsed = monthsBetween(terms.payDate, month);
    const payDate = addMonths(terms.payDate, elapsed);
    if (elapsed >= 0 && payDate > after && payDate <= last) {
      bookings.push({
        holdingId: series.holdingId,
        seriesId: series.id,
        kind: series.kind,
        name: series.name,
        amount: roundMoney(terms.amount, terms.currency),
        currency: terms.currency,
        payDate,
        recurring: true,
        ...COMPUTED,
      });
    }
  }
  return bookings;
}
