import type { Scope } from './scope';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
const FIRST_TIMEOUT_MS = 10_000;
const LONGEST_TIMEOUT_MS = 60_000;

/**
 * Runs `task` one pass at a time, and again with backoff until a pass succeeds.
 * Each failure also gives requests longer, so that a slow link gets through.
 * `run` resolves to whether a pass that began after the call succeeded.
 */
export function retrying(
  scope: Scope,
  task: (timeoutMs: number) => Promise<void>,
): () => Promise<boolean> {
  let failures = 0;
  let cancelRetry = () => {};
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<boolean> | null = null;

  async function pass(): Promise<boolean> {
    next = null;
    cancelRetry();
    if (scope.isClosed()) {
      return false;
    }
    try {
      await task(
        Math.min(FIRST_TIMEOUT_MS * (failures + 1), LONGEST_TIMEOUT_MS),
      );
      failures = 0;
      return true;
    } catch {
      const delay = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
      failures += 1;
      cancelRetry = scope.after(delay, run);
      return false;
    }
  }

  function run(): Promise<boolean> {
    if (!next) {
      next = running.then(pass);
      running = next;
    }
    return next;
  }
  return run;
}
