import { useEffect, useState } from 'react';

function oneCallAtATime() {
  let running: AbortController | undefined;
  const abort = () => running?.abort();
  return {
    abort,
    /** Aborts the call before, and gives the signal for a new one. */
    begin(): AbortSignal {
      abort();
      running = new AbortController();
      return running.signal;
    },
  };
}

/** A screen's slow call, which ends when the screen is left. */
export function useAbortable() {
  const [call] = useState(oneCallAtATime);
  useEffect(() => call.abort, [call]);
  return call;
}
