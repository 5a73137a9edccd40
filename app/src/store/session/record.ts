import { z } from 'zod';
import { parseJson } from '../../services/parseJson';
import type { KeyValueStorage } from '../../services/storage/keyValue';
import { removeCaches } from '../cache/cache';
import { queueKey } from '../queue/storedQueue';
import type { Services } from '../services';
import type { EndReason } from '../slices/session';

export const SESSION_KEY = 'session';

const recordSchema = z.object({
  userId: z.string(),
  sample: z.boolean(),
  /** Delete-all has been sent. */
  deleting: z.boolean(),
  /** The user is being removed from the device. */
  ending: z.enum(['signOut', 'expired', 'deleted']).optional(),
});

/** Who is signed in. It is apart from the token, so no keychain gates it. */
export type SessionRecord = z.infer<typeof recordSchema>;

export async function readRecord(storage: KeyValueStorage) {
  const [text] = await storage.getMany([SESSION_KEY]);
  return recordSchema.safeParse(parseJson(text)).data;
}

export const writeRecord = (storage: KeyValueStorage, record: SessionRecord) =>
  storage.update(SESSION_KEY, () => JSON.stringify(record));

/**
 * Removes a user from the device; the queue stays unless the account is gone.
 * The record goes last, so that the next launch finishes what was cut short.
 */
export async function removeUser(
  { storage, frameSlot, keychain, cleanups }: Services,
  record: SessionRecord,
  ending: EndReason,
): Promise<void> {
  const [, marked] = await Promise.allSettled([
    frameSlot.clear(),
    writeRecord(storage, { ...record, ending }),
  ]);
  const steps = await Promise.allSettled([
    keychain.clear(),
    removeCaches(storage),
    ending === 'deleted' && storage.removeMany([queueKey(record.userId)]),
    ...cleanups.map(async cleanUp => cleanUp()),
  ]);
  const finishLater =
    marked.status === 'fulfilled' &&
    steps.some(({ status }) => status === 'rejected');
  if (!finishLater) {
    await storage.removeMany([SESSION_KEY]).catch(() => {});
  }
}
