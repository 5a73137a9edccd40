import { byId } from '../collections';
import type { Currency } from '../money/currencies';
import { roundMoney, type Dec } from '../money/decimal';
import { baseOf, type Numbers } from '../numbers/numbers';
import { expectedByDay, type Expected } from './expected';
import { nameOf, shownValue } from './shown';

export interface UpcomingPayment extends Omit<Expected, 'amountOf'> {
  /** Unique in one list. */
  key: string;
  amount: string;
  /** In the base currency; null without a rate. */
  value: string | null;
}

/** Null when it rounds to nothing. */
function amountDue(exact: Dec | string, currency: Currency): string | null {
  const amount = roundMoney(exact, currency);
  return Number(amount) > 0 ? amount : null;
}

/** The next payments within a year, soonest first. */
export function upcomingPayments(
  numbers: Numbers,
  { limit = 200, holdingId }: { limit?: number; holdingId?: string } = {},
): UpcomingPayment[] {
  const { portfolio, today, convert, recall } = numbers;
  const holdings = recall(byId, portfolio.holdings);
  const listed: UpcomingPayment[] = [];
  for (const day of expectedByDay(numbers, limit, holdingId)) {
    for (const { amountOf, name, ...known } of day) {
      if (listed.length === limit) {
        return listed;
      }
      const { payDate, currency } = known;
      const amount = payDate > today && amountDue(amountOf(), currency);
      if (amount) {
        listed.push({
          key: `${payDate}:${listed.length}`,
          name: nameOf({ name, holdingId: known.holdingId }, holdings),
          amount,
          value: shownValue({ amount, currency }, convert, baseOf(numbers)),
          ...known,
        });
      }
    }
  }
  return listed;
}

/** The days, from today on, on which an announced dividend is paid. */
export const announcedDays = (numbers: Numbers): string[] =>
  expectedByDay(numbers, 0).flatMap(
    day =>
      day.find(
        ({ status, amountOf, currency }) =>
          status === 'announced' && amountDue(amountOf(), currency),
      )?.payDate ?? [],
  );
