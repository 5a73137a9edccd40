import { byId } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { withSplits } from '../holdings/splits';
import { knownSplits, priceIn, unitsAtOpen, unitsDay } from '../holdings/units';
import type { Currency } from '../money/currencies';
import { Dec, roundMoney } from '../money/decimal';
import type { Numbers } from '../numbers/numbers';
import type { Holding } from '../schemas/holding';
import type { Payment, PaymentKind } from '../schemas/payment';
import { addMonths, compareDates } from '../time/calendar';
import type { Booking } from './causes';
import { matchDividends } from './dividends';
import { afterWithholding, earningsOf, isBookable } from './earnings';
import { isAutomatic } from './reconcile';
import { interestOf, occurrencesOf } from './schedules';
import { nameOf, shownValue } from './shown';
import {
  counterpartsIn,
  dividendsByHolding,
  windowOn,
  type DividendWindow,
} from './window';

export interface UpcomingPayment {
  /** Unique in one list. */
  key: string;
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
  amount: string;
  currency: Currency;
  /** In the base currency; null without a rate. */
  value: string | null;
}

/** Amounts are worked out only for the few that are listed. */
interface Candidate extends Omit<UpcomingPayment, 'key' | 'amount' | 'value'> {
  amountOf: () => Dec | string;
}

const scheduled = (booking: Booking, paymentId: string | null): Candidate => ({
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
  { portfolio, today }: Numbers,
  stored: Holding,
  payments: readonly Payment[],
  window: DividendWindow,
): Candidate[] {
  const instrument = instrumentOf(stored, portfolio.market);
  if (!instrument?.dividends.length) {
    return [];
  }
  const holding = withSplits(stored, instrument);
  const splits = knownSplits(holding, instrument);
  const { feed } = matchDividends(holding, instrument.dividends, payments);
  const counterparts = counterpartsIn(feed, window);
  return feed.flatMap((dividend): Candidate[] => {
    const { event, paidOn, standIns } = dividend;
    if (!event || paidOn <= window.yearAgo) {
      return [];
    }
    const expected = (
      status: Candidate['status'],
      payDate: string,
      amountOf: () => Dec,
    ): Candidate => ({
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
    if (paidOn > today) {
      const certain = event.payDate && isBookable(holding, event.exDate);
      const status = certain ? 'announced' : 'estimated';
      const amountOf = () => earningsOf(holding, splits)(event);
      return standIns ? [] : [expected(status, paidOn, amountOf)];
    }
    if (holding.deletedAt || counterparts.has(dividend)) {
      return [];
    }
    const amountOf = () => {
      const perShare = new Dec(event.amount);
      const declaredIn = unitsAtOpen(event.exDate, splits);
      const now = priceIn(perShare, declaredIn, unitsDay(holding), splits);
      return afterWithholding(holding, now.times(holding.quantity));
    };
    return [expected('estimated', addMonths(paidOn, 12), amountOf)];
  });
}

/** The next payments within a year, soonest first. */
export function upcomingPayments(
  numbers: Numbers,
  { limit = 200, holdingId }: { limit?: number; holdingId?: string } = {},
): UpcomingPayment[] {
  const { portfolio, today } = numbers;
  const window = windowOn(today);
  // Each schedule pays monthly, so `limit` months hold all that can be listed.
  const through = addMonths(today, Math.min(12, limit + 1));
  const wanted = (id: string | null) => !holdingId || id === holdingId;
  const dividends = dividendsByHolding(portfolio.payments, window);
  const candidates = [
    ...portfolio.holdings
      .filter(({ id, mistake }) => wanted(id) && !mistake)
      .flatMap(holding => [
        ...nextDividends(
          numbers,
          holding,
          dividends.get(holding.id) ?? [],
          window,
        ),
        ...interestOf(holding, through, today).map(due => scheduled(due, null)),
      ]),
    ...portfolio.series
      .filter(series => wanted(series.holdingId) && !series.deletedAt)
      .flatMap(series => occurrencesOf(series, through, today))
      .map(due => scheduled(due, null)),
    ...portfolio.payments
      .filter(({ payDate, deletedAt }) => payDate > today && !deletedAt)
      .filter(payment => wanted(payment.holdingId) && !isAutomatic(payment))
      .map(payment => scheduled(payment, payment.id)),
  ].sort((left, right) => compareDates(left.payDate, right.payDate));

  const holdings = byId(portfolio.holdings);
  const listed: UpcomingPayment[] = [];
  for (const { amountOf, ...candidate } of candidates) {
    if (listed.length === limit) {
      break;
    }
    const { currency, payDate } = candidate;
    const amount = roundMoney(amountOf(), currency);
    if (Number(amount) > 0 && payDate > today) {
      listed.push({
        ...candidate,
        key: `${payDate}:${listed.length}`,
        name: nameOf(candidate, holdings),
        amount,
        value: shownValue(numbers, amount, currency),
      });
    }
  }
  return listed;
}
