import { instrumentOf } from '../holdings/instrument';
import { withSplits } from '../holdings/splits';
import { seriesBookings } from '../income/reconcile';
import type { Ledger, LedgerChanges, Portfolio } from '../portfolio';
import { Refusal } from '../refusal';
import type { Tier } from '../schemas/account';
import type { Write, WriteReply, WriteTarget } from '../schemas/write';
import { dayIn } from '../time/calendar';
import { recordOf, refuseOutdated } from './checks';
import {
  deleteHolding,
  putHolding,
  rebooked,
  undoHolding,
  type WriteContext,
} from './holdingWrites';
import { nextSettings } from './nextSettings';
import { deleteSeries, putPayment, removed } from './paymentWrites';
import { WorkingLedger, type LedgerCounts } from './workingLedger';

/** A ledger with writes laid over it. The portfolio given is not changed. */
export interface Draft {
  /** Throws a `Refusal` and changes nothing if the write cannot be made. */
  apply(write: Write, now: Date): WriteReply;
  targetOf(write: Write): WriteTarget;
  changes(): LedgerChanges;
  ledger(): Ledger;
}

/** What a write changes; nothing if it asks for what is already so. */
function changesOf(
  context: WriteContext,
  write: Write,
  target: WriteTarget,
): Partial<LedgerChanges> {
  const { ledger, time } = context;
  const deleted = Boolean(recordOf(target)?.deletedAt);
  if (write.op === 'patchSettings') {
    refuseOutdated(target, write.baseRevision);
    return { settings: nextSettings(ledger.settings, write.input) };
  }
  if (write.op === 'putHolding' || write.op === 'putPayment') {
    if (deleted) {
      throw new Refusal('deleted', 'This was deleted.', target);
    }
    refuseOutdated(target, write.baseRevision);
    return write.op === 'putHolding'
      ? putHolding(context, write.id, write.input)
      : putPayment(context, write.id, write.input);
  }
  if (!recordOf(target)) {
    throw new Refusal('not_found', 'There is no such record.');
  }
  if (deleted !== (write.op === 'undoHolding')) {
    return {};
  }
  refuseOutdated(target, write.baseRevision);
  const { holding, series, payment } = target;
  if (holding) {
    return write.op === 'deleteHolding'
      ? deleteHolding(context, holding, write)
      : undoHolding(context, holding);
  }
  return series
    ? deleteSeries(context, series)
    : { payments: payment ? [removed(payment, time.at)] : [] };
}

/** What was due for a record before the write, and is not booked. */
function backlogOf(context: WriteContext, { holding, series }: WriteTarget) {
  const { ledger, time } = context;
  if (series) {
    return seriesBookings(series, ledger.payments.under(series.id), time);
  }
  return holding ? rebooked(context, holding) : [];
}

/**
 * The one home of the write rules. With `counts`, the portfolio need hold only
 * the records that the writes name, and those that belong to them.
 */
export function openDraft(
  portfolio: Portfolio,
  { tier, counts }: { tier: Tier; counts?: LedgerCounts },
): Draft {
  const { market } = portfolio;
  const ledger = new WorkingLedger(portfolio, tier, counts);
  /**
   * Holdings whose hand-entered dividends changed. Each is rebooked once, when
   * its Payments are next needed, which keeps a long import linear.
   */
  const unsettled = new Map<string, WriteContext>();

  function settle() {
    for (const [id, context] of unsettled) {
      const holding = ledger.holdings.get(id);
      const payments = holding ? rebooked(context, holding) : [];
      ledger.store({ payments }, () => payments);
    }
    unsettled.clear();
  }

  function targetOf(write: Write): WriteTarget {
    if (write.op === 'patchSettings') {
      return { settings: ledger.settings };
    }
    if (write.op === 'putPayment' || write.op === 'deletePayment') {
      const series = ledger.series.get(write.id);
      const payment = ledger.payments.get(write.id);
      return series ? { series } : payment ? { payment } : {};
    }
    const stored = ledger.holdings.get(write.id);
    return stored
      ? { holding: withSplits(stored, instrumentOf(stored, market)) }
      : {};
  }

  function apply(write: Write, now: Date): WriteReply {
    if (write.op !== 'putPayment' || ledger.payments.get(write.id)) {
      settle();
    }
    const today = dayIn(now, ledger.settings.timeZone);
    const context = { ledger, market, time: { today, at: now.toISOString() } };
    const before = targetOf(write);
    const changes = changesOf(context, write, before);
    ledger.store(changes, () =>
      write.op.startsWith('delete')
        ? (changes.payments ?? [])
        : backlogOf(context, before),
    );
    const after = targetOf(write);
    if (before.payment !== after.payment) {
      for (const payment of [before.payment, after.payment]) {
        if (payment?.kind === 'dividend' && payment.holdingId) {
          unsettled.set(payment.holdingId, context);
        }
      }
    }
    const { revision } = recordOf(after) ?? ledger.settings;
    return { ...after, appliedRevision: revision };
  }

  return {
    apply,
    targetOf,
    changes() {
      settle();
      return ledger.changes();
    },
    ledger() {
      settle();
      return {
        settings: ledger.settings,
        holdings: ledger.holdings.all(),
        payments: ledger.payments.all(),
        series: ledger.series.all(),
      };
    },
  };
}
