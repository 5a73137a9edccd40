import type { Database } from './database';

/** Every table, each after those that it refers to. */
export async function listTables(db: Database): Promise<string[]> {
  const tables = await db.query<{ name: string; parents: string[] }>(
    `SELECT relname::text AS name, ARRAY(
       SELECT parent.relname::text FROM pg_constraint
       JOIN pg_class parent ON parent.oid = confrelid
       WHERE conrelid = child.oid AND confrelid <> child.oid
     ) AS parents
     FROM pg_class child
     WHERE relkind IN ('r', 'p') AND NOT relispartition
       AND relnamespace = to_regnamespace(quote_ident(current_schema()))
     ORDER BY relname`,
  );
  const ordered = new Set<string>();
  const place = (name: string) => {
    tables.find(table => table.name === name)?.parents.forEach(place);
    ordered.add(name);
  };
  tables.forEach(table => place(table.name));
  return [...ordered];
}
