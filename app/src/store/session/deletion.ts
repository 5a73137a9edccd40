import type { Refusal } from '@pit/core/refusal';
import { checkHealth, requestDeletion } from '../../services/backend/calls';
import { isVerdict } from '../../services/backend/errors';
import { deletingChanged } from '../slices/session';
import { writeRecord, type SessionRecord } from './record';
import { retrying } from './retrying';
import type { Scope } from './scope';

/**
 * Delete-all. Once the request may have left, the intent is on the device and
 * is repeated until the server confirms it, across launches.
 */
export function openDeletion(
  scope: Scope,
  record: SessionRecord,
  wipe: () => Promise<void>,
) {
  let deleted = false;
  let refusal: Refusal | null = null;

  async function mark(deleting: boolean) {
    await scope.storing('session', () =>
      writeRecord(scope.services.storage, { ...record, deleting }),
    );
    scope.dispatch(deletingChanged(deleting));
  }

  const finish = retrying(scope, async () => {
    try {
      await requestDeletion(scope.backend);
    } catch (error) {
      if (!isVerdict(error)) {
        throw error;
      }
      if (error.code !== 'account_deleted') {
        refusal = error;
        return mark(false);
      }
    }
    await wipe();
    deleted = true;
  });

  return {
    finish,
    async begin(): Promise<'deleted' | 'pending'> {
      // With no server in reach nothing is begun, so nothing happens later.
      await checkHealth(scope.backend);
      refusal = null;
      await mark(true);
      await finish();
      if (refusal) {
        throw refusal;
      }
      return deleted ? 'deleted' : 'pending';
    },
  };
}
