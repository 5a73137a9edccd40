import { byId } from '@pit/core/collections';
import type { Ledger } from '@pit/core/portfolio';
import type { Write, WriteTarget } from '@pit/core/schemas/write';
import { recordOf } from '@pit/core/writes/checks';
import { SETTINGS_KEY, type Facts } from './entry';

const indexes = new WeakMap<object, Map<string, unknown>>();

function find<Item extends { id: string }>(items: readonly Item[], id: string) {
  let index = indexes.get(items);
  if (!index) {
    index = byId(items);
    indexes.set(items, index);
  }
  return index.get(id) as Item | undefined;
}

/** The record with this key; empty when the ledger has none. */
export function targetIn(ledger: Ledger, key: string): WriteTarget {
  if (key === SETTINGS_KEY) {
    return { settings: ledger.settings };
  }
  const holding = find(ledger.holdings, key);
  if (holding) {
    return { holding };
  }
  const series = find(ledger.series, key);
  const payment = series ? undefined : find(ledger.payments, key);
  return { ...(series && { series }), ...(payment && { payment }) };
}

/** 0 for a record that does not exist. */
export const revisionOf = (target: WriteTarget): number =>
  (recordOf(target) ?? target.settings)?.revision ?? 0;

export const isDeleted = (target: WriteTarget) =>
  Boolean(recordOf(target)?.deletedAt);

export const newerOf = (one: WriteTarget, other: WriteTarget) =>
  revisionOf(one) >= revisionOf(other) ? one : other;

/**
 * The values that a write would replace. A holding has none, since only a
 * write that names it raises its revision. A Payment's or a series' revision
 * also rises with writes to its holding, and the settings' with any field.
 */
export function factsOf(write: Write, target: WriteTarget): Facts | undefined {
  if (write.op === 'patchSettings') {
    return Object.fromEntries(
      Object.entries(target.settings ?? {}).filter(
        ([name]) => name in write.input,
      ),
    ) as Facts;
  }
  const income = target.series ?? target.payment;
  return (
    income && {
      holdingId: income.holdingId,
      kind: income.kind,
      name: income.name,
      amount: income.amount,
      currency: income.currency,
      payDate: income.payDate,
      exDate: target.payment?.exDate ?? null,
      endDate: income.endDate,
      deleted: Boolean(income.deletedAt),
    }
  );
}
