import { sendWrite } from '../../services/backend/calls';
import { isVerdict } from '../../services/backend/errors';
import { selectSynced } from '../selectors/portfolio';
import type { Scope } from '../session/scope';
import { keyOf, nextToSend, type Entry } from './entry';
import type { Queue } from './openQueue';
import { withAccepted, withEntry, withRefused } from './outcomes';
import { revisionOf, targetIn } from './targets';

/** Sends what is waiting, in order. Rejects at the first write with no verdict. */
export async function sendQueue(
  scope: Scope,
  queue: Queue,
  timeoutMs: number,
  onVerdict: (entry: Entry) => void,
): Promise<void> {
  function withNextInDoubt(entries: Entry[]) {
    const next = nextToSend(entries);
    if (!next) {
      return entries;
    }
    // A write whose base is already outdated cannot be stored by this try.
    const synced = targetIn(selectSynced(scope.getState()), keyOf(next.write));
    const inDoubt = next.inDoubt || revisionOf(synced) <= next.base;
    return withEntry(entries, { ...next, inDoubt });
  }

  while (nextToSend(queue.entries())) {
    const entry = nextToSend(await queue.update(withNextInDoubt));
    if (!entry) {
      return;
    }
    const { id, write, base } = entry;
    try {
      const { appliedRevision } = await sendWrite(
        scope.backend,
        { ...write, mutationId: id, baseRevision: base },
        timeoutMs,
      );
      await queue.update(entries => withAccepted(entries, id, appliedRevision));
    } catch (error) {
      // A 401 is about the token, so the write waits for the next sign-in.
      if (!isVerdict(error) || error.status === 401) {
        throw error;
      }
      await queue.update(entries => withRefused(entries, entry, error));
    }
    onVerdict(entry);
  }
}
