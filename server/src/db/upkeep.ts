import type { Database } from './database';

/**
 * What autovacuum does, for the embedded engine, which has none. It takes only
 * the tables that need it, since requests wait meanwhile.
 */
export async function vacuumChangedTables(db: Database): Promise<void> {
  const tables = await db.query<{ name: string }>(
    `SELECT relid::regclass::text AS name
     FROM pg_stat_all_tables JOIN pg_class ON pg_class.oid = relid
     WHERE n_dead_tup > 50 + reltuples / 10
       OR schemaname = current_schema AND n_mod_since_analyze > 50 + reltuples / 10
       OR relkind = 'r' AND age(relfrozenxid) > 200000000`,
  );
  if (tables.length > 0) {
    const names = tables.map(table => table.name).join();
    await db.sequelize.query(`VACUUM (ANALYZE) ${names}`);
    await db.sequelize.query('CHECKPOINT');
  }
}
