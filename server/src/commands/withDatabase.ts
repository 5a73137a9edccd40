import { readConfig } from '../config/config';
import { openDatabase, type Database } from '../db/database';

/** Opens the configured database for one command, with no server around it. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(readConfig(process.env));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
