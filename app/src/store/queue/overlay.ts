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

/** The records as they will be once the server has accepted these writes. */
export function overlay(synced: Portfolio, entries: readonly Entry[]): Ledger {
  if (entries.length === 0) {
    return synced;
  }
  // The free limit was checked on saving, and the server has the last word.
  const draft = draftFor(
    synced,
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
    settings: settings ?? synced.settings,
    holdings: upsert(synced.holdings, holdings, idOf),
    payments: upsert(synced.payments, payments, idOf),
    series: upsert(synced.series, series, idOf),
  };
}
