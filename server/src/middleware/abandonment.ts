import { Refusal } from '@pit/core/refusal';
import type { Response } from 'express';

/** Aborted when the client cancels, or its connection is cut. */
export function abandonmentOf(response: Response): AbortSignal {
  const controller = new AbortController();
  const abort = () =>
    controller.abort(new Refusal('invalid', 'The request was cancelled.'));
  if (response.closed) {
    abort();
  }
  response.once('close', abort);
  return controller.signal;
}
