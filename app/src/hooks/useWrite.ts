import type { Write } from '@pit/core/schemas/write';
import { useMemo } from 'react';
import { discardChange, resendChange, saveWrites } from '../store/actions';
import { useAppDispatch } from '../store/hooks';

/**
 * Each call resolves once its effect is stored on the device, and rejects with
 * a `Refusal` or a `StorageFailure`. A `key` is that of a `NotSaved`.
 */
export function useWrite() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const resend = (key: string) => dispatch(resendChange(key));
    return {
      save: (write: Write) => dispatch(saveWrites([write])),
      saveAll: (writes: readonly Write[]) => dispatch(saveWrites(writes)),
      keepMine: resend,
      retry: resend,
      discard: (key: string) => dispatch(discardChange(key)),
    };
  }, [dispatch]);
}
