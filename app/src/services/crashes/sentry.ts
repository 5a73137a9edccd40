import * as Sentry from '@sentry/react-native';

/** A frame's place in the bundle. Anything else in a stack may be a message. */
const isCode = ({ filename, lineno }: Sentry.StackFrame) =>
  lineno !== undefined && /^app:\/\/\/[\w.]+bundle$/.test(filename ?? '');

/**
 * Builds the report from what cannot hold a user's data: the error's kind and
 * its place in the code. No filter can tell a holding's name from other words,
 * so messages, breadcrumbs, addresses and context are left out whole.
 */
const scrub = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  debug_meta: event.debug_meta,
  exception: {
    values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
      type: /^[A-Za-z]*Error$/.test(type ?? '') ? type : 'Error',
      mechanism: { type: 'generic', handled: mechanism?.handled },
      stacktrace: {
        frames: stacktrace?.frames?.filter(isCode).map(frame => ({
          filename: frame.filename,
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
      },
    })),
  },
});

export function start(dsn: string): void {
  Sentry.init({
    dsn,
    // The native SDKs send their own reports, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
}

export function report(error: unknown): void {
  Sentry.captureException(error);
}
