import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

/** Set to a PostgreSQL on which databases may be made, to test against it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'pit-test-'));

async function onPostgres(sql: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty cluster to copy, since making one takes seconds. */
async function emptyCluster() {
  const folder = path.join(os.tmpdir(), 'pit-empty-cluster-0.6.4');
  if (!fs.existsSync(folder)) {
    const draft = scratchFolder();
    await (await PGlite.create(draft)).close();
    // Another test file may have won the race.
    await fs.promises
      .rename(draft, folder)
      .catch(() => fs.rmSync(draft, { recursive: true }));
  }
  return folder;
}

/** The settings of a new, empty database, and how to remove it. */
export async function createTestDatabase({ embedded = !POSTGRES_URL } = {}) {
  const env: { DATA_DIR: string; DATABASE_URL?: string } = {
    DATA_DIR: scratchFolder(),
  };
  const name = `pit_${randomUUID().replaceAll('-', '')}`;
  if (embedded) {
    fs.cpSync(await emptyCluster(), path.join(env.DATA_DIR, 'database'), {
      recursive: true,
    });
  } else {
    await onPostgres(`CREATE DATABASE ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, POSTGRES_URL).href;
  }
  return {
    env,
    async remove() {
      fs.rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (!embedded) {
        await onPostgres(`DROP DATABASE ${name} WITH (FORCE)`);
      }
    },
  };
}
