import { QueryTypes, type Sequelize } from 'sequelize';
import { SetupError } from '../../config/config';
import { accounts } from './001-accounts';
import { ledger } from './002-ledger';
import { market } from './003-market';
import { assistant } from './004-assistant';
import { familyAndReminders } from './005-family-and-reminders';
import { purchases } from './006-purchases';

/** In order. A released migration never changes: add a new one. */
export const MIGRATIONS = [
  { name: '001-accounts', sql: accounts },
  { name: '002-ledger', sql: ledger },
  { name: '003-market', sql: market },
  { name: '004-assistant', sql: assistant },
  { name: '005-family-and-reminders', sql: familyAndReminders },
  { name: '006-purchases', sql: purchases },
];

/** Any number, the same on every instance. */
const MIGRATION_LOCK = 7_460_001;

/** Applies what is missing, one instance at a time. Call it in a transaction. */
export async function applyMigrations(
  sequelize: Sequelize,
  migrations = MIGRATIONS,
): Promise<void> {
  await sequelize.query(`
      SELECT pg_advisory_xact_lock(${MIGRATION_LOCK});
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
  const rows = await sequelize.query<{ name: string }>(
    'SELECT name FROM migrations',
    { type: QueryTypes.SELECT },
  );
  const applied = new Set(rows.map(row => row.name));
  const missing = migrations.filter(({ name }) => !applied.has(name));
  if (applied.size + missing.length > migrations.length) {
    throw new SetupError(
      'A newer release wrote this database. Upgrade the server to open it.',
    );
  }
  for (const { name, sql } of missing) {
    await sequelize.query(sql);
    await sequelize.query('INSERT INTO migrations VALUES ($1)', {
      bind: [name],
    });
  }
}
