/**
 * What an export does with each table that names a user. A test holds these
 * lists against the database, so a new table cannot be forgotten.
 */

/** Exported whole, each under its own name, and brought back by a restore. */
export const RESTORED_TABLES = [
  'holdings',
  'series',
  'payments',
  'snapshots',
  'notes',
  'questions',
] as const;

/**
 * Exported under `account`, to read, and never restored. Each has its name in
 * the file and the columns to show: secrets and the partner's id stay out.
 */
export const INFORMATIVE_TABLES = {
  purchases: {
    name: 'purchases',
    columns:
      'store, reference, product, expires_at, renews, refunded, test, checked_at',
  },
  quota_uses: { name: 'quotaUses', columns: 'month, kind' },
  notifications: { name: 'reminders', columns: 'created_at, kind' },
  push_tokens: { name: 'pushTokens', columns: 'token' },
  sessions: { name: 'signIns', columns: 'created_at' },
  apple_grants: { name: 'appleSignIn', columns: 'subject' },
  family_invites: { name: 'familyInvites', columns: 'expires_at' },
  family_links: { name: 'familyLinks', columns: 'linked_at' },
  member_totals: {
    name: 'familyTotals',
    columns:
      'currency, net_worth_base::text, monthly_income_base::text, spending::text, updated_at',
  },
} as const;

/** Left out, with the reason. */
export const EXCLUDED_TABLES = {
  mutations: 'Random ids of accepted writes, kept only to recognise a retry.',
  sign_in_codes: 'A keyed hash of a code that lives for ten minutes.',
  rate_limits: 'Counts of recent tries, under a keyed hash.',
} as const;
