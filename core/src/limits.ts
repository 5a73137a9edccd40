const MEGABYTE = 1024 * 1024;

/** The stated limits. Input past one is refused before any work is done. */
export const LIMITS = {
  freeTradables: 15,
  holdings: 5000,
  payments: 100_000,
  /** Recurring entries, whether or not they have started. */
  series: 5000,
  uploadBytes: 10 * MEGABYTE,
  restoreBytes: 100 * MEGABYTE,
  audioSeconds: 60,
  questionCharacters: 1000,
  nameCharacters: 120,
} as const;

/** The records that an account has a limit on, and what a user calls them. */
export const COUNTED_RECORDS = [
  ['holdings', 'holdings'],
  ['payments', 'payments'],
  ['series', 'recurring entries'],
] as const;

/** Uses a month, by tier. */
export const QUOTAS = {
  screenshots: { free: 0, pro: 100 },
  notes: { free: 1, pro: 10 },
  questions: { free: 5, pro: 200 },
} as const;

/** Prices and rates fetched longer ago than this are fetched again. */
export const PRICE_MAX_AGE_MS = 60 * 60 * 1000;
