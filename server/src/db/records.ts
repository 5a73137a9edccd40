import { entriesOf } from '@pit/core/collections';
import type { Holding } from '@pit/core/schemas/holding';
import type { Payment, Series } from '@pit/core/schemas/payment';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import type { Model, ModelStatic } from 'sequelize';
import type { Database } from './database';

interface RecordTypes {
  holdings: Holding;
  payments: Payment;
  series: Series;
  snapshots: Snapshot;
}
export type RecordTable = keyof RecordTypes;
export type RecordOf<Table extends RecordTable> = RecordTypes[Table];

export const RECORD_TABLES = [
  'holdings',
  'series',
  'payments',
  'snapshots',
] as const satisfies RecordTable[];

const MODEL_NAMES = {
  holdings: 'Holding',
  payments: 'Payment',
  series: 'Series',
  snapshots: 'Snapshot',
} as const;

const ROWS_PER_STATEMENT = 2000;

/**
 * The SQL that moves whole records in bulk, made from a model's attributes.
 * Model instances cost several times the query itself on a large account.
 */
function statementsFor(table: RecordTable, model: ModelStatic<Model>) {
  const columns = Object.entries(model.getAttributes())
    .filter(([name]) => name !== 'userId' && name !== 'seq')
    .map(([name, attribute]) => ({
      name: `"${name}"`,
      field: `"${attribute.field}"`,
      type: String(attribute.type),
      isKey: attribute.primaryKey,
    }));
  const list = (part: (column: (typeof columns)[number]) => string) =>
    columns.map(part).join(', ');
  return {
    fields: list(({ name, field, type }) =>
      type.startsWith('TIMESTAMP')
        ? `to_char(${field} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${name}`
        : `${field}${type === 'DECIMAL' ? '::text' : ''} AS ${name}`,
    ),
    upsert: `
      INSERT INTO ${table} (user_id, seq, ${list(column => column.field)})
      SELECT $1::uuid, $2::integer + ordinality, ${list(column => column.name)}
      FROM ROWS FROM (
        json_to_recordset($3::json) AS (${list(c => `${c.name} ${c.type}`)})
      ) WITH ORDINALITY
      ON CONFLICT (user_id, ${columns.find(column => column.isKey)?.field})
      DO UPDATE SET seq = excluded.seq,
        ${list(({ field }) => `${field} = excluded.${field}`)}`,
  };
}

const statements = new Map<RecordTable, ReturnType<typeof statementsFor>>();

function statementsOf(db: Database, table: RecordTable) {
  const known =
    statements.get(table) ??
    statementsFor(table, db.models[MODEL_NAMES[table]]);
  statements.set(table, known);
  return known;
}

/**
 * A user's records, deleted ones included, in the shape of core's schemas and
 * all as of one moment. Each table's text continues its WHERE clause, with
 * values from `$2` on.
 */
export async function readTables<Table extends RecordTable>(
  db: Database,
  userId: string,
  rests: Record<Table, string>,
  values: unknown[] = [],
) {
  type Found = { [Name in Table]: RecordOf<Name>[] };
  const lists = entriesOf(rests).map(
    ([table, rest]) => `(
      SELECT coalesce(json_agg(found), '[]') FROM (
        SELECT ${statementsOf(db, table).fields} FROM ${table}
        WHERE user_id = $1 ${rest}
      ) found
    ) AS ${table}`,
  );
  const [found] = await db.query(`SELECT ${lists.join()}`, [userId, ...values]);
  return found as Found;
}

/** As `readTables`, of one table. */
export async function readRecords<Table extends RecordTable>(
  db: Database,
  table: Table,
  userId: string,
  rest = '',
  values: unknown[] = [],
): Promise<RecordOf<Table>[]> {
  const rests = { [table]: rest } as Record<Table, string>;
  return (await readTables(db, userId, rests, values))[table];
}

/** Stores records over those with the same keys, stamped `afterSeq + 1` on. */
export async function upsertRecords<Table extends RecordTable>(
  db: Database,
  table: Table,
  userId: string,
  afterSeq: number,
  records: readonly RecordOf<Table>[],
): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    await db.query(statementsOf(db, table).upsert, [
      userId,
      afterSeq + start,
      JSON.stringify(records.slice(start, start + ROWS_PER_STATEMENT)),
    ]);
  }
}
