import { z } from 'zod';
import type { Database } from '../../db/database';
import { MIGRATIONS } from '../../db/migrations';
import { listTables } from '../../db/tables';

/**
 * A backup is gzipped lines of JSON: a header; for each table its name and
 * then its rows, a batch a line; and an end with the digest of all before it.
 */
export const BACKUP_FORMAT = 'passive-income-tracker-backup';
export const BACKUP_VERSION = 1;

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
  createdAt: z.string(),
  /** The schema that the rows fit. */
  migrations: z.array(z.string()),
});

export const markerSchema = z.union([
  z.object({ table: z.string() }),
  z.object({ rows: z.record(z.string(), z.int()), sha256: z.string() }),
]);

/** The number of rows in each table. */
export type RowCounts = Record<string, number>;

export const describeRows = (rows: RowCounts): string =>
  `accounts: ${rows.users}, holdings: ${rows.holdings}, payments: ${rows.payments}`;

/**
 * A restored database gets an identity of its own. These belong to the old
 * one, or to its running servers, and mean nothing without it.
 */
const NOT_CARRIED = [
  'server_identity',
  'sessions',
  'sign_in_codes',
  'family_invites',
  'rate_limits',
  'job_leases',
  'market_claims',
  'migrations',
];

const madeByUs = (table: string) =>
  table === 'migrations' ||
  MIGRATIONS.some(({ sql }) =>
    [...sql.matchAll(/(?:CREATE TABLE|RENAME TO) (\w+)/g)].some(
      ([, name]) => name === table,
    ),
  );

/** Parents first. Another program's tables in the same schema are left out. */
export const ownTables = async (db: Database): Promise<string[]> =>
  (await listTables(db)).filter(madeByUs);

export const carriedTables = async (db: Database): Promise<string[]> =>
  (await ownTables(db)).filter(table => !NOT_CARRIED.includes(table));
