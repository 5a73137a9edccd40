import type { Ledger, Portfolio } from '@pit/core/portfolio';
import { Refusal } from '@pit/core/refusal';
import { idOf, upsert } from '../upsert';
import { draftFor } from './draftFor';
import { keyOf, unblocked, type Entry } from './entry';
import { revisionOf, targetIn } from './targets';

/** Applying a write to its own result would date a purchase twice. */
function mayHaveSynced(synced: Ledger, entry: Entry): boolean {
  const { write, inDoubt, base } = entry;
  // A patch of the settings does no harm twice.
  const doubted = inDoubt && write.op !== 'patchSettings';
  const revision = entry.applied ?? (doubted ? base + 1 : Infinity);
  return revisionOf(targetIn(synced, keyOf(write))) >= revision;
}

/** The entries that count in the totals and that the copy does not hold yet. */
export const entriesToLay = (synced: Ledger, entries: readonly Entry[]) =>
  unblocked(entries).filter(entry => !mayHaveSynced(synced, entry));

function layOver(below: Portfolio, entries: readonly Entry[]): Portfolio {
  if (entries.length === 0) {
    return below;
  }
  // The free limit was checked on saving, and the server has the last word.
  const draft = draftFor(
    below,
    entries.map(({ write }) => write),
    'pro',
  );
  for (const { write, savedAt } of entries) {
    try {
      draft.apply(write, new Date(savedAt));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  }
  const { settings, holdings, payments, series } = draft.changes();
  return {
    market: below.market,
    settings: settings ?? below.settings,
    holdings: upsert(below.holdings, holdings, idOf),
    payments: upsert(below.payments, payments, idOf),
    series: upsert(below.series, series, idOf),
  };
}

const lastOver = new WeakMap<
  Portfolio,
  { entries: readonly Entry[]; result: Portfolio }
>();

/**
 * The records as they will be once the server has accepted these writes. A
 * queue that has only grown costs just its new writes, however long it is.
 */
export function overlay(synced: Portfolio, entries: readonly Entry[]): Ledger {
  const last = lastOver.get(synced);
  const result = last?.entries.every(
    ({ write }, at) => write === entries[at]?.write,
  )
    ? layOver(last.result, entries.slice(last.entries.length))
    : layOver(synced, entries);
  lastOver.set(synced, { entries, result });
  return result;
}
