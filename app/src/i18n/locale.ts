let locale: string | undefined;

/** The language and region by which numbers and dates are written and read. */
export const deviceLocale = (): string =>
  (locale ??= new Intl.NumberFormat().resolvedOptions().locale);

export const deviceTimeZone = (): string =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
