import { groupBy } from '@pit/core/collections';
import type { Portfolio } from '@pit/core/portfolio';
import type { RefusalCode } from '@pit/core/refusal';
import type { Write, WriteTarget } from '@pit/core/schemas/write';
import { createSelector } from '@reduxjs/toolkit';
import { theirsOf } from '../queue/choices';
import { blockedOf, isDelete, keyOf, type Entry } from '../queue/entry';
import { overlay } from '../queue/overlay';
import { isDeleted, revisionOf, targetIn } from '../queue/targets';
import type { RootState } from '../state';
import { selectSynced } from './portfolio';

/** A record's changes that the server turned down. They count in no total. */
export interface NotSaved {
  /** The record's id, or `settings`. */
  key: string;
  status: 'refused' | 'conflict';
  code: RefusalCode;
  message: string;
  /** The latest of the user's writes; for the settings, all of them in one. */
  write: Write;
  /** The record as the user would have it, when that can be worked out. */
  mine: WriteTarget | null;
  /** The record on the server; empty when there is none. */
  theirs: WriteTarget;
}

const NONE: never[] = [];
const WAITING = { status: 'waiting' } as const;

const selectEntries = (state: RootState) => state.queue ?? NONE;

/** The writes that the server does not have, refused ones included. */
export const selectQueueSize = (state: RootState) =>
  selectEntries(state).filter(({ status }) => status !== 'sent').length;

export const selectSyncedRevision = (state: RootState, key: string) =>
  revisionOf(targetIn(selectSynced(state), key));

function mineOf(synced: Portfolio, theirs: WriteTarget, group: Entry[]) {
  const [{ write }] = group as [Entry];
  const startsAnew =
    isDeleted(theirs) && write.op !== 'undoHolding' && !isDelete(write);
  const { holding, payment, series, settings } = startsAnew ? {} : theirs;
  const around: Portfolio = {
    ...synced,
    settings: settings ?? synced.settings,
    holdings:
      write.op === 'putPayment' ? synced.holdings : holding ? [holding] : [],
    payments: payment ? [payment] : [],
    series: series ? [series] : [],
  };
  const mine = targetIn(overlay(around, group), keyOf(write));
  return revisionOf(mine) > 0 ? mine : null;
}

const merged = (earlier: Write, later: Write): Write =>
  earlier.op === 'patchSettings' && later.op === 'patchSettings'
    ? { ...later, input: { ...earlier.input, ...later.input } }
    : later;

export const selectNotSaved = createSelector(
  [selectEntries, selectSynced],
  (entries, synced): NotSaved[] => {
    const blocked = blockedOf(entries);
    const groups = groupBy(blocked.keys(), entry => keyOf(entry.write));
    const found = [...groups].map(([key, group]): NotSaved => {
      const conflict = group.find(({ status }) => status === 'conflict');
      const problem = blocked.get(conflict ?? (group[0] as Entry))?.problem;
      const theirs = theirsOf(synced, key, group);
      return {
        key,
        status: conflict ? 'conflict' : 'refused',
        code: problem?.code ?? 'invalid',
        message: problem?.message ?? '',
        write: group.map(({ write }) => write).reduce(merged),
        mine: mineOf(synced, theirs, group),
        theirs,
      };
    });
    return found.length > 0 ? found : NONE;
  },
);

const selectUnsavedByKey = createSelector(
  [selectEntries, selectNotSaved],
  (entries, notSaved) =>
    new Map<string, NotSaved | typeof WAITING>([
      ...entries
        .filter(({ status }) => status === 'waiting')
        .map(({ write }) => [keyOf(write), WAITING] as const),
      ...notSaved.map(item => [item.key, item] as const),
    ]),
);

export const selectUnsaved = (state: RootState, key: string) =>
  selectUnsavedByKey(state).get(key) ?? null;
