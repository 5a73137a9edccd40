import type { Context } from '../services/context';

/** Background work. Running it twice, or after a crash, must change nothing. */
export interface Job {
  name: string;
  /** It runs once in each period of this length, on one instance. */
  everyMinutes: number;
  /** Should end early once `context.stopping` is aborted. */
  run(context: Context): Promise<void>;
}
