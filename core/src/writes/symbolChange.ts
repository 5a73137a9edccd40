import { instrumentOf } from '../holdings/instrument';
import { isAutomatic } from '../income/reconcile';
import type { MarketData } from '../portfolio';
import { isLive, revised } from '../records';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import type { Payment } from '../schemas/payment';
import { daysBetween } from '../time/calendar';

/** Longer than an exchange closes for a holiday. */
const SILENT_DAYS = 14;

function isTraded(instrument: Instrument | undefined): boolean {
  if (!instrument?.quote || instrument.unknown) {
    return false;
  }
  const { asOf, fetchedAt } = instrument.quote;
  return daysBetween(asOf.slice(0, 10), fetchedAt.slice(0, 10)) <= SILENT_DAYS;
}

export const isBookedDividend = (payment: Payment): boolean =>
  payment.kind === 'dividend' && isAutomatic(payment) && isLive(payment);

/** What marks a dividend as an earlier symbol's: it keeps the name of then. */
export const underOldName = (payment: Payment, old: Holding) => ({
  name: payment.name ?? old.name,
});

/**
 * What a change of symbol does to the booked dividends. A symbol that is still
 * traded was a mistake, and its dividends go. One that is not was renamed, and
 * they stay until the new symbol's own reach back to their time.
 */
export function dividendsOfOldSymbol(
  before: Holding,
  after: Holding,
  payments: readonly Payment[],
  market: MarketData,
  at: string,
): Payment[] {
  const wasMistake = !after.symbol || isTraded(instrumentOf(before, market));
  return payments.filter(isBookedDividend).map(paid =>
    revised(
      paid,
      at,
      // Those of a still earlier symbol are no part of this mistake.
      wasMistake && !(paid.name && after.symbol)
        ? { deletedAt: at }
        : underOldName(paid, before),
    ),
  );
}
