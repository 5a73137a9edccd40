import type { Ledger } from '@pit/core/portfolio';
import { blockedFor, isDelete, keyOf, type Entry } from './entry';
import { isDeleted, newerOf, revisionOf, targetIn } from './targets';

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

/** A deleted holding comes back by an undo; a deleted Payment, as a new one. */
function revived(group: Entry[], base: number, newId: () => string): Entry[] {
  const [first] = group;
  if (first?.write.op === 'putHolding') {
    const undo: Entry = {
      id: newId(),
      write: { op: 'undoHolding', id: first.write.id },
      base,
      savedAt: first.savedAt,
      status: 'waiting',
    };
    return [undo, ...group.map(entry => released(entry, base))];
  }
  const last = group[group.length - 1];
  if (last?.write.op === 'putPayment') {
    const write = { ...last.write, id: newId() };
    return [{ ...released(last, 0), id: newId(), write }];
  }
  return last && isDelete(last.write)
    ? []
    : group.map(entry => released(entry, base));
}

/** Tries a refused change again, or keeps the user's side of a conflict. */
export function withResent(
  entries: Entry[],
  key: string,
  synced: Ledger,
  newId: () => string,
): Entry[] {
  const group = blockedFor(entries, key);
  if (!group.some(entry => entry.status === 'conflict')) {
    return entries.map(entry =>
      group.includes(entry) ? released(entry) : entry,
    );
  }
  const theirs = theirsOf(synced, key, group);
  const base = revisionOf(theirs);
  return replaced(
    entries,
    group,
    isDeleted(theirs)
      ? revived(group, base, newId)
      : group.map(entry => released(entry, base)),
  );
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
