import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { QueryTypes, Sequelize, Transaction, type Options } from 'sequelize';
import { SetupError, type Config } from '../config/config';
import { openEmbedded } from './embedded';
import { applyMigrations } from './migrations';
import { defineModels } from './models';

const scope = new AsyncLocalStorage<Map<string, unknown>>();

// A query inside `transaction` joins it by itself. On the embedded engine's one
// connection, a query outside it would wait forever.
Sequelize.useCLS({
  run(work: (store: Map<string, unknown>) => void) {
    const store = new Map<string, unknown>();
    scope.run(store, work, store);
  },
  bind: <Work>(work: Work) => work,
  get: (key: string) => scope.getStore()?.get(key),
  set: (key: string, value: unknown) => scope.getStore()?.set(key, value),
});

function wrap(
  sequelize: Sequelize,
  embedded: Awaited<ReturnType<typeof openEmbedded>> | null,
) {
  const within = <Result>(
    options: { isolationLevel?: Transaction.ISOLATION_LEVELS },
    work: () => Promise<Result>,
  ): Promise<Result> =>
    scope.getStore()?.get('transaction')
      ? work()
      : sequelize.transaction(options, work);

  return {
    sequelize,
    models: defineModels(sequelize),
    embedded: embedded !== null,

    /** Runs SQL with `$1`-style values and gives the rows that it returns. */
    query: <Row extends object>(sql: string, values: unknown[] = []) =>
      sequelize.query<Row>(sql, { bind: values, type: QueryTypes.SELECT }),

    /** Joins the open transaction, if any. Keep network calls out of `work`. */
    transaction: <Result>(work: () => Promise<Result>) => within({}, work),

    /** Reads that all see the database at one moment. */
    consistently: <Result>(work: () => Promise<Result>) =>
      within(
        { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
        work,
      ),

    async close() {
      await sequelize.close();
      await embedded?.close();
    },
  };
}

export type Database = ReturnType<typeof wrap>;

/** Opens PostgreSQL, or the embedded engine, with every migration applied. */
export async function openDatabase(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
): Promise<Database> {
  const options: Options = {
    dialect: 'postgres',
    logging: false,
    define: { underscored: true, timestamps: false },
  };
  const embedded = config.DATABASE_URL
    ? null
    : await openEmbedded(config.DATA_DIR);
  const sequelize = new Sequelize(
    config.DATABASE_URL ?? 'postgres://embedded',
    {
      ...options,
      dialectModule: embedded?.driver ?? pg,
      pool: embedded ? { min: 1, max: 1, acquire: 600_000 } : { max: 10 },
    },
  );
  const db = wrap(sequelize, embedded);
  try {
    await sequelize.authenticate().catch((error: Error) => {
      throw new SetupError(`Cannot reach DATABASE_URL: ${error.message}`);
    });
    await db.transaction(() => applyMigrations(sequelize));
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
