/**
 * Runs `work` with a signal that aborts with `outer`, or with `late` after
 * `ms`. It rejects with that reason at once, whether or not `work` stops.
 */
export async function withDeadline<Result>(
  outer: AbortSignal,
  { ms, late }: { ms: number; late: Error },
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  outer.throwIfAborted();
  const controller = new AbortController();
  const signal = AbortSignal.any([outer, controller.signal]);
  const timer = setTimeout(() => controller.abort(late), ms);
  try {
    return await new Promise<Result>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      work(signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
  }
}
