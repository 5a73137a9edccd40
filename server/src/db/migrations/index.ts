import { QueryTypes, type Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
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
  const executed = async () =>
    (
      await sequelize.query<{ name: string }>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
      })
    ).map(row => row.name);

  await sequelize.query(`
      SELECT pg_advisory_xact_lock(${MIGRATION_LOCK});
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);
  const known = migrations.map(migration => migration.name);
  if ((await executed()).some(name => !known.includes(name))) {
    throw new SetupError(
      'A newer release wrote this database. Upgrade the server to open it.',
    );
  }
  await new Umzug({
    migrations: migrations.map(({ name, sql }) => ({
      name,
      up: () => sequelize.query(sql),
    })),
    storage: {
      executed,
      async logMigration({ name }) {
        await sequelize.query('INSERT INTO migrations VALUES ($1)', {
          bind: [name],
        });
      },
      unlogMigration: () =>
        Promise.reject(new Error('Migrations only go forward.')),
    },
    logger: undefined,
  }).up();
}
