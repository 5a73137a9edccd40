import { Refusal } from '@pit/core/refusal';
import { fetchChanges } from '../../services/backend/calls';
import { openCache } from '../cache/cache';
import { isOverFreeLimit, withLimitLifted } from '../queue/choices';
import type { Queue } from '../queue/openQueue';
import type { Scope } from '../session/scope';
import { copyReplaced } from '../slices/copy';
import { offlineChanged } from '../slices/device';
import { withPage, type Copy } from './copy';

/** Keeps the store's copy and the cache up with the server. */
export function openSync(scope: Scope, queue: Queue) {
  const { storage, newId } = scope.services;
  const cache = openCache(storage, scope.userId, newId);
  let cached: Copy | null = null;
  /** Ahead of the store's copy between the pages of a sync, even a failed one. */
  let fetched: Copy | null = null;

  async function fetchPage(timeoutMs: number) {
    try {
      return await fetchChanges(scope.backend, fetched?.cursor, timeoutMs);
    } catch (error) {
      if (error instanceof Refusal && error.status >= 500) {
        scope.dispatch(offlineChanged(true));
      }
      throw error;
    }
  }

  async function fetchAll(timeoutMs: number) {
    for (;;) {
      // The last page holds the result of every write accepted before it.
      const accepted = queue
        .entries()
        .filter(({ status }) => status === 'sent');
      const page = await fetchPage(timeoutMs);
      fetched = withPage(fetched, page);
      if (!page.more) {
        const settled = new Set(accepted.map(({ id }) => id));
        return { copy: fetched, settled, marketDue: !!page.marketDue };
      }
    }
  }

  return {
    async load() {
      cached = await cache.read();
      fetched = cached;
      if (cached) {
        scope.dispatch(copyReplaced(cached));
      }
    },

    /** Resolves to whether some price is due to be fetched again. */
    async pull(timeoutMs: number): Promise<boolean> {
      const before = scope.getState().copy;
      const { copy, settled, marketDue } = await fetchAll(timeoutMs);
      scope.dispatch(copyReplaced(copy));
      const upgraded =
        copy.account?.tier === 'pro' && copy.account !== before?.account;
      if (upgraded && queue.entries().some(isOverFreeLimit)) {
        await queue.update(withLimitLifted);
      }
      if (copy !== cached) {
        await scope.storing('cache', () => cache.write(copy));
        cached = copy;
      }
      if (settled.size > 0) {
        await queue.update(entries => entries.filter(e => !settled.has(e.id)));
      }
      return marketDue;
    },
  };
}
