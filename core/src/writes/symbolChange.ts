import { instrumentOf } from '../holdings/instrument';
import { instrumentKeyOf } from '../holdings/symbols';
import { MOVED_WITHIN_DAYS } from '../income/dividends';
import { isAutomatic } from '../income/reconcile';
import type { MarketData } from '../portfolio';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import type { Payment } from '../schemas/payment';
import { addDays, daysBetween } from '../time/calendar';

/** Longer than an exchange closes for a holiday. */
const SILENT_DAYS = 14;

function isTraded(instrument: Instrument | undefined): boolean {
  if (!instrument?.quote || instrument.unknown) {
    return false;
  }
  const { asOf, fetchedAt } = instrument.quote;
  return daysBetween(asOf.slice(0, 10), fetchedAt.slice(0, 10)) <= SILENT_DAYS;
}

/**
 * The booked dividends that a change of symbol withdraws. A symbol that is
 * still traded was a mistake, and all of them go. One that is not was renamed,
 * and those from before the new symbol's first dividend stay.
 */
export function dividendsOfOldSymbol(
  before: Holding,
  after: Holding,
  payments: readonly Payment[],
  market: MarketData,
): Payment[] {
  if (instrumentKeyOf(before) === instrumentKeyOf(after)) {
    return [];
  }
  const booked = payments.filter(
    paid => paid.kind === 'dividend' && isAutomatic(paid) && !paid.deletedAt,
  );
  if (!after.symbol || isTraded(instrumentOf(before, market))) {
    return booked;
  }
  const listed = instrumentOf(after, market)?.dividends ?? [];
  return booked.filter(({ exDate, payDate }) => {
    const latest = addDays(exDate ?? payDate, MOVED_WITHIN_DAYS);
    return listed.some(event => event.exDate <= latest);
  });
}
