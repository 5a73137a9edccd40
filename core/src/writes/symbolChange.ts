import { byId } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { instrumentKeyOf } from '../holdings/symbols';
import { isBookedDividend } from '../income/reconcile';
import { Dec } from '../money/decimal';
import type { Ledger, MarketData } from '../portfolio';
import { revised } from '../records';
import type { Holding } from '../schemas/holding';
import type { Instrument, Quote } from '../schemas/market';
import type { Payment } from '../schemas/payment';
import { daysBetween } from '../time/calendar';

/** Longer than an exchange closes for a holiday. */
const SILENT_DAYS = 14;

/** A price this close to the old symbol's last one may be the same share's. */
const SAME_PRICE_WITHIN = 0.1;

const dayOf = (instant: string) => instant.slice(0, 10);

/** The old symbol missed a day on which the new one traded at about its price. */
const carriesOn = (old: Quote, next: Quote) =>
  dayOf(old.asOf) < dayOf(next.asOf) &&
  dayOf(next.asOf) <= dayOf(old.fetchedAt) &&
  old.currency === next.currency &&
  new Dec(next.price).div(old.price).minus(1).abs().lte(SAME_PRICE_WITHIN);

function wasRenamed(old?: Instrument, next?: Instrument): boolean {
  if (!old?.quote || old.unknown) {
    return true;
  }
  const { asOf, fetchedAt } = old.quote;
  return (
    daysBetween(dayOf(asOf), dayOf(fetchedAt)) > SILENT_DAYS ||
    Boolean(next?.quote && carriesOn(old.quote, next.quote))
  );
}

/** What marks a dividend as an earlier symbol's: it keeps the name of then. */
const underOldName = (payment: Payment, old: Holding) => ({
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
  const wasMistake =
    !after.symbol ||
    !wasRenamed(instrumentOf(before, market), instrumentOf(after, market));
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

/** For a restore: one side's dividends of symbols that the other replaces. */
export function ofOtherSymbols(
  side: Pick<Ledger, 'holdings' | 'payments'>,
  merged: ReadonlyMap<string, Holding>,
): Payment[] {
  const outdated = byId(
    side.holdings.filter(
      holding =>
        instrumentKeyOf(holding) !==
        instrumentKeyOf(merged.get(holding.id) ?? holding),
    ),
  );
  return side.payments.flatMap(paid => {
    const old = outdated.get(paid.holdingId ?? '');
    return old && isBookedDividend(paid)
      ? { ...paid, ...underOldName(paid, old) }
      : [];
  });
}
