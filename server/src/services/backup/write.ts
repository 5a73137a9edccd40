import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { SetupError } from '../../config/config';
import type { Database } from '../../db/database';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  carriedTables,
  type RowCounts,
} from './format';

const ROWS_PER_LINE = 1000;

/** Newer releases of Node end a line at these too, when they read. */
const withoutLineSeparators = (json: string) =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

/** The rows stay the database's own JSON text, so no decimal is rounded. */
async function* batchesOf(db: Database, table: string) {
  await db.query(
    `DECLARE backup NO SCROLL CURSOR FOR
     SELECT to_jsonb(whole_row)::text AS json FROM "${table}" whole_row`,
  );
  const next = () =>
    db.query<{ json: string }>(`FETCH ${ROWS_PER_LINE} FROM backup`);
  for (let rows = await next(); rows.length > 0; rows = await next()) {
    yield rows.map(row => withoutLineSeparators(row.json));
  }
  await db.query('CLOSE backup');
}

async function* linesOf(db: Database, now: Date, rows: RowCounts) {
  const digest = createHash('sha256');
  const line = (text: string) => {
    digest.update(text);
    return `${text}\n`;
  };
  const applied = await db.query<{ name: string }>(
    'SELECT name FROM migrations ORDER BY name',
  );
  yield line(
    JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: now,
      migrations: applied.map(migration => migration.name),
    }),
  );
  for (const table of await carriedTables(db)) {
    yield line(JSON.stringify({ table }));
    let count = 0;
    for await (const batch of batchesOf(db, table)) {
      count += batch.length;
      yield line(`[${batch.join(',')}]`);
    }
    rows[table] = count;
  }
  yield `${JSON.stringify({ rows, sha256: digest.digest('hex') })}\n`;
}

/** Writes the database as of one moment. `file` appears whole or not at all. */
export async function writeBackup(
  db: Database,
  file: string,
  now: Date,
): Promise<RowCounts> {
  if (existsSync(file)) {
    throw new SetupError(`${file} exists. Give the backup a new name.`);
  }
  const draft = `${file}.${randomUUID()}.partial`;
  const rows: RowCounts = {};
  try {
    const output = (await fs.open(draft, 'wx', 0o600)).createWriteStream({
      flush: true,
    });
    await db.consistently(() =>
      pipeline(linesOf(db, now, rows), createGzip(), output),
    );
    await fs.rename(draft, file);
    return rows;
  } catch (error) {
    await fs.rm(draft, { force: true });
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`Cannot write ${file}: ${code}`) : error;
  }
}
