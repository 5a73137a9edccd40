import type { Refusal } from '@pit/core/refusal';
import { writeTargetSchema, type WriteTarget } from '@pit/core/schemas/write';
import { isDelete, keyOf, type Entry, type Facts } from './entry';
import { factsOf, isDeleted, revisionOf } from './targets';

export const withEntry = (entries: Entry[], changed: Entry) =>
  entries.map(entry => (entry.id === changed.id ? changed : entry));

const restsWith = (one: Entry, other: Entry) =>
  other.status === 'waiting' &&
  other.base === one.base &&
  keyOf(other.write) === keyOf(one.write);

/**
 * The writes that were made on top of an accepted one take its revision. A
 * delete or undo that was already done elsewhere is accepted at any revision,
 * and passes none on.
 */
export function withAccepted(entries: Entry[], id: string, applied: number) {
  const accepted = entries.find(entry => entry.id === id);
  if (!accepted || accepted.status === 'sent') {
    return entries;
  }
  return entries.map((entry): Entry => {
    if (entry === accepted) {
      const { write, savedAt, base } = entry;
      return { id, write, savedAt, base, applied, status: 'sent' };
    }
    return restsWith(accepted, entry) && applied === entry.base + 1
      ? { ...entry, base: applied }
      : entry;
  });
}

/** Sending it over `theirs` would undo nothing that another person typed. */
function overwritesNothing({ write, seen }: Entry, theirs: WriteTarget) {
  const { payment } = theirs;
  if (isDeleted(theirs)) {
    return false;
  }
  if (payment && !payment.edited && payment.origin !== 'manual') {
    return true;
  }
  const facts = factsOf(write, theirs);
  const mine = (write.op === 'patchSettings' ? write.input : {}) as Facts;
  return (
    facts !== undefined &&
    Object.entries(facts).every(
      ([name, value]) => value === seen?.[name] || value === mine[name],
    )
  );
}

/** Nobody needs to hear that a change failed on a record they then deleted. */
function withoutMoot(entries: Entry[], refused: Entry): Entry[] | null {
  const chain = entries.filter(entry => restsWith(refused, entry));
  const last = chain[chain.length - 1];
  if (!last || !isDelete(last.write)) {
    return null;
  }
  const neverStored = refused.base === 0;
  if (last === refused && !neverStored) {
    return null;
  }
  return entries.filter(
    entry => !chain.includes(entry) || (entry === last && !neverStored),
  );
}

/** The queue after the server turned `tried` down for good. */
export function withRefused(entries: Entry[], tried: Entry, refusal: Refusal) {
  const entry = entries.find(({ id }) => id === tried.id);
  // Another tab may have dealt with it in the meantime.
  if (entry?.status !== 'waiting' || entry.base !== tried.base) {
    return entries;
  }
  const { code, message, status, extra } = refusal;
  const theirs = writeTargetSchema.safeParse(extra).data ?? {};
  const answered = { ...entry, inDoubt: undefined };
  const stuckAs = (stuck: Entry['status']) =>
    withEntry(entries, {
      ...answered,
      status: stuck,
      problem: { code, message, theirs },
    });

  if (status !== 409) {
    return withoutMoot(entries, entry) ?? stuckAs('refused');
  }
  const base = revisionOf(theirs);
  return base !== entry.base && overwritesNothing(entry, theirs)
    ? withEntry(entries, { ...answered, base })
    : stuckAs('conflict');
}
