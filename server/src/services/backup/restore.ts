import { SetupError } from '../../config/config';
import type { Database } from '../../db/database';
import { applyMigrations, MIGRATIONS } from '../../db/migrations';
import { carriedTables, ownTables, type RowCounts } from './format';
import { damaged, newer, readBackup } from './read';

const quoted = (tables: string[]) => tables.map(name => `"${name}"`).join(', ');

/** Reads the whole file once, so that a bad one touches nothing. */
async function inspect(file: string) {
  const found = { createdAt: '', migrations: [''], rows: {} as RowCounts };
  for await (const part of readBackup(file)) {
    if (!('batch' in part)) {
      Object.assign(found, part);
    }
  }
  const migrations = MIGRATIONS.filter(({ name }) =>
    found.migrations.includes(name),
  );
  if (migrations.length < found.migrations.length) {
    throw newer();
  }
  return { ...found, migrations };
}

async function countOf(db: Database, table: string): Promise<number> {
  const [row] = await db.query<{ count: string }>(
    `SELECT count(*) FROM "${table}"`,
  );
  return Number(row?.count);
}

/**
 * Makes the database that of the backup, in one transaction: the schema is
 * rebuilt as it was then, filled, checked, and brought up to this release.
 */
export async function restoreBackup(
  db: Database,
  file: string,
  { replace }: { replace: boolean },
): Promise<{ createdAt: string; rows: RowCounts }> {
  const { createdAt, migrations, rows } = await inspect(file);
  await db.transaction(async () => {
    await db.query('LOCK TABLE users');
    const users = await countOf(db, 'users');
    if (users > 0 && !replace) {
      throw new SetupError(
        `The database has accounts (${users}), and a restore would erase them. Add --replace to do that.`,
      );
    }
    await db.query(`DROP TABLE ${quoted(await ownTables(db))}`);
    await applyMigrations(db.sequelize, migrations);
    const tables = await carriedTables(db);
    // Migrations put first rows into some tables.
    await db.query(`TRUNCATE ${quoted(tables)} CASCADE`);

    for await (const part of readBackup(file)) {
      if ('batch' in part) {
        if (!tables.includes(part.table)) {
          throw damaged();
        }
        await db.query(
          `INSERT INTO "${part.table}" SELECT *
           FROM json_populate_recordset(NULL::"${part.table}", $1::json)`,
          [part.batch],
        );
      }
    }
    for (const table of tables) {
      if ((await countOf(db, table)) !== rows[table]) {
        throw damaged();
      }
    }
    await applyMigrations(db.sequelize);
  });
  return { createdAt, rows };
}
