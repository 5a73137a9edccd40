import { randomUUID } from 'node:crypto';
import type { Database } from '../src/db/database';
import { listTables } from '../src/db/tables';

export const columnsOf = (db: Database, table: string) =>
  db.query<{ name: string; type: string; required: boolean }>(
    `SELECT column_name::text AS name, data_type::text AS type,
       is_nullable = 'NO' AND column_default IS NULL AS required
     FROM information_schema.columns
     WHERE table_name::text = $1 AND table_schema = current_schema()`,
    [table],
  );

/** Every row of every table, as the database's own text. */
export async function dumpTables(db: Database) {
  const dump: Record<string, string[]> = {};
  for (const table of await listTables(db)) {
    const rows = await db.query<{ text: string }>(
      `SELECT to_jsonb(whole)::text AS text FROM ${table} whole`,
    );
    dump[table] = rows.map(row => row.text).sort();
  }
  return dump;
}

export const tablesThatMention = async (db: Database, texts: string[]) =>
  Object.entries(await dumpTables(db))
    .filter(([, rows]) => texts.some(text => rows.join().includes(text)))
    .map(([table]) => table);

const FILLERS: Record<string, () => unknown> = {
  uuid: randomUUID,
  text: randomUUID,
  boolean: () => false,
  date: () => '2026-01-01',
  'timestamp with time zone': () => '2036-01-01T00:00:00Z',
};

/**
 * Gives a user a made-up row in each table that has none of theirs, so that a
 * check also covers tables that were added after it was written.
 */
export async function fillEveryTable(
  db: Database,
  userId: string,
  partnerId: string,
) {
  const known = { user_id: userId, partner_id: partnerId };
  const filled = await tablesThatMention(db, [`"user_id": "${userId}"`]);
  for (const table of await listTables(db)) {
    const columns = (await columnsOf(db, table)).filter(each => each.required);
    if (!filled.includes(table) && columns.some(c => c.name === 'user_id')) {
      await db.query(
        `INSERT INTO ${table} (${columns.map(({ name }) => `"${name}"`)})
         VALUES (${columns.map((_, index) => `$${index + 1}`)})`,
        columns.map(
          ({ name, type }) =>
            known[name as keyof typeof known] ?? FILLERS[type]?.() ?? 1,
        ),
      );
    }
  }
}
