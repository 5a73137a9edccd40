import { Refusal } from '@pit/core/refusal';
import { z } from 'zod';
import { parseJson } from '../../services/parseJson';
import type { KeyValueStorage } from '../../services/storage/keyValue';
import { entrySchema, type Entry } from './entry';

/** Android reads no value over 2 MB. The rest is room for refusals. */
const MAX_CHARACTERS = 600_000;

export const queueKey = (userId: string) => `queue.v1:${userId}`;

/** One damaged entry does not take the others with it. */
const entriesSchema = z
  .array(entrySchema.nullable().catch(null))
  .catch([])
  .transform(entries => entries.filter(entry => entry !== null));

export function refuseIfFull(entries: Entry[]): Entry[] {
  if (JSON.stringify(entries).length > MAX_CHARACTERS) {
    throw new Refusal(
      'too_large',
      'Too many changes are waiting to be sent. Connect to the server, then save this again.',
    );
  }
  return entries;
}

/**
 * One user's queue, under one key. Every change is an atomic update of what
 * is stored, so a kill leaves no half step and browser tabs share one queue.
 */
export function storedQueue(storage: KeyValueStorage, userId: string) {
  const key = queueKey(userId);
  let known = { text: null as string | null, entries: [] as Entry[] };

  function decode(text: string | null): Entry[] {
    if (text !== known.text) {
      known = { text, entries: entriesSchema.parse(parseJson(text)) };
    }
    return known.entries;
  }

  return {
    read: async () => decode((await storage.getMany([key]))[0] ?? null),
    async update(change: (entries: Entry[]) => Entry[]) {
      await storage.update(key, stored => {
        const entries = change(decode(stored));
        const text = JSON.stringify(entries);
        known = { text, entries };
        return text;
      });
      return known.entries;
    },
  };
}
