import { REFUSAL_CODES } from '@pit/core/refusal';
import {
  writeSchema,
  writeTargetSchema,
  type Write,
} from '@pit/core/schemas/write';
import { z } from 'zod';

const factsSchema = z.record(
  z.string(),
  z.union([z.string(), z.boolean(), z.null()]),
);
export type Facts = z.infer<typeof factsSchema>;

export const entrySchema = z.object({
  /** The write's `mutationId`, which is the same on every try. */
  id: z.string(),
  write: writeSchema,
  /** The server's revision that it rests on, below earlier waiting writes. */
  base: z.int(),
  savedAt: z.string(),
  /** What the user saw of the fields that it replaces. */
  seen: factsSchema.optional(),
  /** `sent` is accepted, and stays until the cache holds its result. */
  status: z.enum(['waiting', 'sent', 'refused', 'conflict']),
  /** The record's revision once it was accepted. */
  applied: z.int().optional(),
  /** It went out and no reply came, so the server may have stored it. */
  inDoubt: z.boolean().optional(),
  problem: z
    .object({
      code: z.enum(REFUSAL_CODES),
      message: z.string(),
      theirs: writeTargetSchema,
    })
    .optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export const SETTINGS_KEY = 'settings';

/** Names the record that a write changes. */
export const keyOf = (write: Write): string =>
  write.op === 'patchSettings' ? SETTINGS_KEY : write.id;

export const isDelete = ({ op }: Write) =>
  op === 'deleteHolding' || op === 'deletePayment';

export const isStuck = ({ status }: Entry) =>
  status === 'refused' || status === 'conflict';

/**
 * The entries that wait for the user, each with the stuck entry that is the
 * cause: itself, an earlier change that it was made on top of, or the adding
 * of the holding that it names.
 */
export function blockedOf(entries: readonly Entry[]): Map<Entry, Entry> {
  const blocked = new Map<Entry, Entry>();
  const causeByBase = new Map<string, Entry>();
  for (const entry of entries) {
    const { write, base, status } = entry;
    const place = `${keyOf(write)}@${base}`;
    const holdingId = write.op === 'putPayment' && write.input.holdingId;
    const cause = isStuck(entry)
      ? entry
      : status === 'waiting' &&
        (causeByBase.get(place) ?? causeByBase.get(`${holdingId}@0`));
    if (cause) {
      blocked.set(entry, cause);
      // A patch of the settings does not build on the one before it.
      if (write.op !== 'patchSettings') {
        causeByBase.set(place, cause);
      }
    }
  }
  return blocked;
}

/** The entries that are on their way to the server, or have arrived. */
export function unblocked(entries: readonly Entry[]): Entry[] {
  const blocked = blockedOf(entries);
  return entries.filter(entry => !blocked.has(entry));
}

export const nextToSend = (entries: readonly Entry[]) =>
  unblocked(entries).find(entry => entry.status === 'waiting');

/** The entries for one record that wait for the user, oldest first. */
export const blockedFor = (entries: readonly Entry[], key: string) =>
  [...blockedOf(entries).keys()].filter(entry => keyOf(entry.write) === key);
