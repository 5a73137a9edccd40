import { occurrencesOf } from '@pit/core/income/schedules';
import type { Ledger } from '@pit/core/portfolio';
import type { PaymentInput, Series } from '@pit/core/schemas/payment';
import type { WriteTarget } from '@pit/core/schemas/write';
import { addMonths, dayIn, monthsBetween } from '@pit/core/time/calendar';
import { recordOf } from '@pit/core/writes/checks';
import { blockedFor, isDelete, keyOf, type Entry } from './entry';
import type { Revisions } from './revisions';
import { newerOf, revisionOf, targetIn } from './targets';

const released = (entry: Entry, base = entry.base): Entry => ({
  ...entry,
  base,
  status: 'waiting',
  problem: undefined,
});

/** The server's record, from the copy or from a 409 if that is newer. */
export const theirsOf = (synced: Ledger, key: string, group: Entry[]) =>
  group.reduce(
    (newest, { problem }) => newerOf(newest, problem?.theirs ?? {}),
    targetIn(synced, key),
  );

/** Puts `added` where `removed` began, ahead of the writes that name it. */
function replaced(entries: Entry[], removed: Entry[], added: Entry[]) {
  return entries.flatMap(entry => {
    if (entry === removed[0]) {
      return added;
    }
    return removed.includes(entry) ? [] : [entry];
  });
}

export const withDiscarded = (entries: Entry[], key: string) =>
  replaced(entries, blockedFor(entries, key), []);

/** A put on a deleted holding needs an undo before it. */
function withUndos(
  group: Entry[],
  startsDeleted: boolean,
  newId: () => string,
) {
  let deleted = startsDeleted;
  return group.flatMap((entry): Entry[] => {
    const { write } = entry;
    const needsUndo = deleted && write.op === 'putHolding';
    deleted = isDelete(write);
    return needsUndo
      ? [
          { ...entry, id: newId(), write: { op: 'undoHolding', id: write.id } },
          entry,
        ]
      : [entry];
  });
}

/** A removed series keeps its Payments, so its successor starts after them. */
function resumed(input: PaymentInput, removed: Series, removedOn: string) {
  const lastPaid = occurrencesOf(removed, removedOn).at(-1)?.payDate;
  const months = lastPaid ? monthsBetween(input.payDate, lastPaid) + 1 : 0;
  return { ...input, payDate: addMonths(input.payDate, Math.max(0, months)) };
}

/** The writes that make the user's side so. A deleted Payment returns as a new one. */
function insistedOn(
  group: Entry[],
  { series }: WriteTarget,
  deletedOn: string | null,
  newId: () => string,
) {
  const last = group[group.length - 1];
  if (last?.write.op === 'deletePayment') {
    return [last];
  }
  if (last?.write.op !== 'putPayment') {
    return withUndos(group, deletedOn !== null, newId);
  }
  if (!deletedOn) {
    return group.filter(({ write }) => !isDelete(write));
  }
  const { input } = last.write;
  const anew = {
    ...last.write,
    id: newId(),
    input: series ? resumed(input, series, deletedOn) : input,
  };
  return [{ ...last, id: newId(), base: 0, write: anew }];
}

/** Tries a refused change again, or keeps the user's side of a conflict. */
export function withResent(
  entries: Entry[],
  key: string,
  {
    synced,
    revisions,
    newId,
  }: { synced: Ledger; revisions: Revisions; newId: () => string },
): Entry[] {
  const group = blockedFor(entries, key);
  if (!group.some(entry => entry.status === 'conflict')) {
    return entries.map(entry =>
      group.includes(entry) ? released(entry) : entry,
    );
  }
  const theirs = theirsOf(synced, key, group);
  // The user's choice is newer than any write that they made on top of theirs.
  const later = entries
    .filter(entry => keyOf(entry.write) === key && !group.includes(entry))
    .filter(entry => entry.base >= revisionOf(theirs))
    .pop();
  const base = revisions.pastOwn(key, revisionOf(theirs));
  const deletedAt = later
    ? isDelete(later.write) && later.savedAt
    : recordOf(theirs)?.deletedAt;
  const mine = insistedOn(
    group.map(entry => released(entry, base)),
    theirs,
    deletedAt ? dayIn(new Date(deletedAt), synced.settings.timeZone) : null,
    newId,
  );
  return later
    ? [...replaced(entries, group, []), ...mine]
    : replaced(entries, group, mine);
}

export const isOverFreeLimit = (entry: Entry) =>
  entry.problem?.code === 'free_limit';

export const withLimitLifted = (entries: Entry[]) =>
  entries.map(entry => (isOverFreeLimit(entry) ? released(entry) : entry));

/** A new write to a record takes the place of its refused ones. */
export function withSaved(entries: Entry[], saved: Entry): Entry[] {
  const key = keyOf(saved.write);
  const group =
    saved.write.op === 'patchSettings' ? [] : blockedFor(entries, key);
  return group.length > 0 && group.every(({ status }) => status !== 'conflict')
    ? replaced(entries, group, [saved])
    : [...entries, saved];
}
