import { Refusal } from '@pit/core/refusal';
import type { Action } from '@reduxjs/toolkit';
import type { Backend } from '../../services/backend/client';
import { StorageFailure } from '../../services/storage/keyValue';
import type { Services } from '../services';
import { storingEnded, type StoredPart } from '../slices/device';
import type { RootState, StateStore } from '../state';

export const signedOut = () =>
  new Refusal('unauthorized', 'Please sign in again.');

/**
 * The means by which work is done for one user. Once it is closed, late
 * replies and timers reach neither the store nor the device's storage.
 */
export function openScope(
  store: StateStore,
  services: Services,
  userId: string,
  backend: Backend,
) {
  let closed = false;
  const writing = new Set<Promise<unknown>>();
  const stops = new Set<() => void>();

  function dispatch(action: Action) {
    if (!closed) {
      store.dispatch(action);
    }
  }

  /** Rejects with a `StorageFailure`, which the store also gets to show. */
  async function storing<Result>(
    part: StoredPart,
    write: () => Promise<Result>,
  ): Promise<Result> {
    if (closed) {
      throw signedOut();
    }
    const written = write();
    writing.add(written);
    try {
      const result = await written;
      if (store.getState().device.unstored[part]) {
        dispatch(storingEnded({ part, failed: false }));
      }
      return result;
    } catch (error) {
      if (error instanceof Refusal) {
        throw error;
      }
      dispatch(storingEnded({ part, failed: true }));
      throw new StorageFailure();
    } finally {
      writing.delete(written);
    }
  }

  function after(delayMs: number, task: () => void) {
    const cancel = () => {
      stop?.();
      stops.delete(cancel);
    };
    const stop = closed
      ? null
      : services.after(delayMs, () => {
          stops.delete(cancel);
          task();
        });
    stops.add(cancel);
    return cancel;
  }

  return {
    userId,
    services,
    backend,
    getState: store.getState,
    dispatch,
    storing,
    after,
    isClosed: () => closed,
    onClose: (stop: () => void) => stops.add(stop),
    subscribe(listener: (state: RootState) => unknown) {
      stops.add(store.subscribe(() => listener(store.getState())));
    },
    /** Resolves when the writes to the device that had begun have ended. */
    async close() {
      closed = true;
      stops.forEach(stop => stop());
      await Promise.allSettled([...writing]);
    },
  };
}

export type Scope = ReturnType<typeof openScope>;
