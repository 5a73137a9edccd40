import { overlaid } from '../collections';
import { instrumentOf } from '../holdings/instrument';
import { withSplits } from '../holdings/splits';
import { instrumentKeyOf } from '../holdings/symbols';
import {
  holdingBookings,
  seriesBookings,
  type BookingTime,
} from '../income/reconcile';
import type { LedgerChanges, MarketData } from '../portfolio';
import { revised } from '../records';
import type { Holding, HoldingInput } from '../schemas/holding';
import type { Payment } from '../schemas/payment';
import { earlierOf, laterOf } from '../time/calendar';
import { typedDay } from './checks';
import { nextHolding } from './nextHolding';
import { restated } from './sizeEdit';
import { dividendsOfOldSymbol } from './symbolChange';
import { rescaledDividends } from './unlistedDividends';
import type { WorkingLedger } from './workingLedger';

export interface WriteContext {
  ledger: WorkingLedger;
  market: MarketData;
  time: BookingTime;
}

/** `changed`, followed by what the holding then needs booked or recomputed. */
export function rebooked(
  { ledger, market, time }: WriteContext,
  holding: Holding,
  changed: Payment[] = [],
): Payment[] {
  const payments = overlaid(ledger.payments.under(holding.id), changed);
  const instrument = instrumentOf(holding, market);
  return [...changed, ...holdingBookings(holding, instrument, payments, time)];
}

/** The changes to booked dividends that the feed cannot work out again. */
function dividendsAfterEdit(
  context: WriteContext,
  stored: Holding,
  holding: Holding,
): Payment[] {
  const { ledger, market, time } = context;
  const booked = ledger.payments.under(stored.id);
  const rescaled = (before: Holding, payments: Payment[]) =>
    rescaledDividends(
      before,
      holding,
      instrumentOf(holding, market),
      payments,
      time.at,
    );
  const shown = withSplits(stored, instrumentOf(stored, market));
  if (instrumentKeyOf(stored) === instrumentKeyOf(holding)) {
    return rescaled(shown, booked);
  }
  // What the old symbol has paid counts, whether or not the job has booked it.
  const paid = overlaid(booked, rebooked(context, stored));
  const old = dividendsOfOldSymbol(stored, holding, paid, market, time.at);
  return [...old, ...rescaled(restated(shown, time.today), old)];
}

export function putHolding(
  context: WriteContext,
  id: string,
  input: HoldingInput,
): Partial<LedgerChanges> {
  const { ledger, market, time } = context;
  const stored = ledger.holdings.get(id);
  const holding = nextHolding(id, stored, input, market, time);
  const payments = stored ? dividendsAfterEdit(context, stored, holding) : [];
  return {
    holdings: [holding],
    payments: rebooked(context, holding, payments),
  };
}

/**
 * Whatever a delete takes along shares its `deletedAt`, by which undo finds it.
 * So no earlier deletion may have the same one.
 */
function unusedInstant(at: string, records: { deletedAt: string | null }[]) {
  const latest = records.reduce(
    (instant, { deletedAt }) => laterOf(instant, deletedAt ?? ''),
    '',
  );
  return latest < at ? at : new Date(Date.parse(latest) + 1).toISOString();
}

export function deleteHolding(
  context: WriteContext,
  stored: Holding,
  write: { mistake?: boolean; typedOn?: string },
): Partial<LedgerChanges> {
  const { ledger, market, time } = context;
  const { mistake = false } = write;
  const deletedOn = earlierOf(typedDay(write.typedOn, time.today), time.today);
  const payments = ledger.payments.under(stored.id);
  const series = ledger.series.under(stored.id);
  const deletedAt = unusedInstant(time.at, [...payments, ...series]);
  const shown = withSplits(stored, instrumentOf(stored, market));
  const holding = revised(shown, time.at, { deletedAt, deletedOn, mistake });
  const ended = series.filter(entry => !entry.deletedAt);
  const untilSale = { ...time, today: deletedOn };
  return {
    holdings: [holding],
    series: ended.map(entry => revised(entry, time.at, { deletedAt })),
    payments: mistake
      ? payments
          .filter(paid => !paid.deletedAt)
          .map(paid => revised(paid, time.at, { deletedAt }))
      : rebooked(
          context,
          holding,
          ended.flatMap(entry =>
            seriesBookings(entry, ledger.payments.under(entry.id), untilSale),
          ),
        ),
  };
}

export function undoHolding(
  context: WriteContext,
  stored: Holding,
): Partial<LedgerChanges> {
  const { ledger, market, time } = context;
  const live = { deletedAt: null };
  const wentWithIt = ({ deletedAt }: { deletedAt: string | null }) =>
    deletedAt === stored.deletedAt;
  const shown = withSplits(stored, instrumentOf(stored, market));
  const holding = revised(shown, time.at, {
    ...live,
    deletedOn: null,
    mistake: false,
  });
  const series = ledger.series
    .under(stored.id)
    .filter(wentWithIt)
    .map(entry => revised(entry, time.at, live));
  const restored = (stored.mistake ? ledger.payments.under(stored.id) : [])
    .filter(wentWithIt)
    .map(paid => revised(paid, time.at, live));
  const caughtUp = series.flatMap(entry => {
    const own = restored.filter(({ seriesId }) => seriesId === entry.id);
    const occurrences = overlaid(ledger.payments.under(entry.id), own);
    return seriesBookings(entry, occurrences, time);
  });
  return {
    holdings: [holding],
    series,
    payments: rebooked(context, holding, [...restored, ...caughtUp]),
  };
}
