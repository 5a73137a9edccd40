import { Refusal } from '@pit/core/refusal';
import type { CaptureReply } from '@pit/core/schemas/capture';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CaptureCall } from '../services/backend/capture';
import { useAbortable } from './useAbortable';
import { useBackend } from './useBackend';
import { useQuota } from './useQuota';

export type CaptureState =
  | { status: 'idle' | 'reading' | 'nothing' }
  | { status: 'failed'; error: unknown };

/** Runs one slow reading at a time, and opens the review of what it finds. */
export function useCapture() {
  const backend = useBackend();
  const navigation = useNavigation();
  const { quota, setQuota } = useQuota();
  const [state, setState] = useState<CaptureState>({ status: 'idle' });
  const running = useAbortable();

  function cancel() {
    running.abort();
    setState({ status: 'idle' });
  }

  const fail = (error: unknown) => setState({ status: 'failed', error });

  /** Gives null if the call failed or was cancelled. */
  async function read(call: CaptureCall): Promise<CaptureReply | null> {
    const signal = running.begin();
    setState({ status: 'reading' });
    try {
      const reply = await call(backend, signal);
      setQuota(reply.quota);
      if (signal.aborted) {
        return null;
      }
      const { rows } = reply;
      setState({ status: rows.length > 0 ? 'idle' : 'nothing' });
      if (rows.length > 0) {
        navigation.navigate('Review', { rows });
      }
      return reply;
    } catch (error) {
      if (error instanceof Refusal) {
        setQuota(error.extra.quota);
      }
      if (!signal.aborted) {
        fail(error);
      }
      return null;
    }
  }

  return { state, quota, read, cancel, fail };
}
