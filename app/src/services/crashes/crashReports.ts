import { SENTRY_DSN } from '../../config/publisher';

let reporter: Promise<typeof import('./sentry') | null> | undefined;

async function load(dsn: string) {
  const sentry: typeof import('./sentry') = require('./sentry');
  sentry.start(dsn);
  return sentry;
}

/** Loads the reporter, in a build that has a DSN. Call it after the first frame. */
export const startCrashReports = () =>
  (reporter ??= SENTRY_DSN
    ? load(SENTRY_DSN).catch(() => null)
    : Promise.resolve(null));

/** For an error that the app has caught, and so would not be reported. */
export async function reportCrash(error: unknown): Promise<void> {
  (await startCrashReports())?.report(error);
}
