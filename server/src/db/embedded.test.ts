import fs from 'node:fs';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/testDatabase';
import { openDatabase } from './database';
import { vacuumChangedTables } from './upkeep';

let database, db;
beforeAll(async () => {
  database = await createTestDatabase({ embedded: true });
  db = await openDatabase(database.env);
  await db.sequelize.query('CREATE TABLE probe (value numeric)');
});
afterAll(async () => {
  await db.close();
  await database.remove();
});

it('refuses a second opening of the folder', async () => {
  await expect(openDatabase(database.env)).rejects.toThrow(
    'in use by another server',
  );
});

it('calls fsync before a commit returns', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await db.query('INSERT INTO probe VALUES (1)');
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
});

it('joins a query to the open transaction, and rolls it back with it', async () => {
  const work = db.transaction(async () => {
    await db.query('INSERT INTO probe VALUES (2)');
    throw new Error('undone');
  });
  await expect(work).rejects.toThrow('undone');
  expect(await db.query('SELECT FROM probe WHERE value = 2')).toEqual([]);
});

it('keeps 18 decimal places', async () => {
  const value = '123456789012345.123456789012345678';
  expect(
    await db.query('INSERT INTO probe VALUES ($1) RETURNING value', [value]),
  ).toEqual([{ value }]);
});

it('vacuums a table once enough of it has changed, and no sooner', async () => {
  async function vacuumsAfter(change) {
    await db.query(change);
    await db.query('SELECT pg_stat_force_next_flush()');
    await vacuumChangedTables(db);
    const [{ count }] = await db.query(
      `SELECT pg_stat_get_vacuum_count('churn'::regclass)::integer AS count`,
    );
    return count;
  }
  await db.query('CREATE TABLE churn (n integer)');
  const fill = 'INSERT INTO churn SELECT generate_series(1, 1000)';
  expect(await vacuumsAfter(fill)).toBe(1);
  expect(await vacuumsAfter('DELETE FROM churn WHERE n <= 100')).toBe(1);
  expect(await vacuumsAfter('DELETE FROM churn WHERE n <= 200')).toBe(2);
});

it('refuses a database that a newer release has migrated', async () => {
  const newer = await createTestDatabase();
  const opened = await openDatabase(newer.env);
  await opened.query(`INSERT INTO migrations VALUES ('999-future')`);
  await opened.close();
  await expect(openDatabase(newer.env)).rejects.toThrow('A newer release');
  await newer.remove();
});
