import { knownSplits } from '../holdings/units';
import { earningsOf } from '../income/earnings';
import { isBookedDividend } from '../income/reconcile';
import { roundMoney } from '../money/decimal';
import { revised } from '../records';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import type { Payment } from '../schemas/payment';

/**
 * A booked dividend that the feed no longer lists has no amount per share to be
 * recomputed from, so an edit of the size or the withholding scales it.
 */
export function rescaledDividends(
  before: Holding,
  after: Holding,
  instrument: Instrument | undefined,
  payments: readonly Payment[],
  at: string,
): Payment[] {
  const listed = new Set(
    instrument?.dividends.map(event => event.exDate + event.currency),
  );
  const earnedBefore = earningsOf(before, knownSplits(before, instrument));
  const earnedAfter = earningsOf(after, knownSplits(after, instrument));
  return payments.filter(isBookedDividend).flatMap(paid => {
    const { exDate, currency } = paid;
    if (!exDate || listed.has(exDate + currency)) {
      return [];
    }
    const event = { ...paid, exDate };
    const [was, is] = [earnedBefore(event), earnedAfter(event)];
    if (was.isZero() || was.eq(is)) {
      return [];
    }
    const amount = roundMoney(is.div(was).times(paid.amount), currency);
    return revised(
      paid,
      at,
      Number(amount) > 0 ? { amount } : { deletedAt: at },
    );
  });
}
