import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dumpTables, fillEveryTable } from '../../../test/everyTable';
import { cash } from '../../../test/holdings';
import { openSampleAccount, recordsOf } from '../../../test/sampleAccount';
import { createTestDatabase } from '../../../test/testDatabase';
import { startTestServer } from '../../../test/testServer';
import { MIGRATIONS } from '../../db/migrations';
import { carriedTables } from './format';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pit-backup-'));
const file = path.join(folder, 'whole.gz');
const NOW = '2026-03-15T09:00:00Z';

let source, target, owner, exported;
beforeAll(async () => {
  // Always the embedded engine, so that a run on PostgreSQL tests the move.
  const database = await createTestDatabase({ embedded: true });
  source = await startTestServer({ database });
  target = await startTestServer({ now: NOW });
  owner = await openSampleAccount(source);
  exported = await owner.get('/export');
  const [one, other] = [await source.newUser(), await source.newUser()];
  await fillEveryTable(source.context.db, one.userId, other.userId);
  await source.context.db.query(
    'INSERT INTO mutations SELECT $1, gen_random_uuid(), n FROM generate_series(1, 2500) n',
    [one.userId],
  );
  await other.addHolding({ ...cash('1'), name: 'Pasted\u2028from\u2029a PDF' });
  await writeBackup(source.context.db, file, new Date(NOW));
});
afterAll(async () => {
  await Promise.all([source.stop(), target.stop()]);
  await source.database.remove();
  fs.rmSync(folder, { recursive: true });
});

const restore = (from: string, replace = true) =>
  restoreBackup(target.context.db, from, { replace });

function spoiled(change: (bytes: Buffer) => Buffer) {
  const copy = path.join(folder, 'spoiled.gz');
  fs.writeFileSync(copy, change(fs.readFileSync(file)));
  return copy;
}

const rewritten = (change: (text: string) => string) => (bytes: Buffer) =>
  gzipSync(change(gunzipSync(bytes).toString()));

describe('a backup', () => {
  it('is private, whole, and never written over', async () => {
    expect(fs.readdirSync(folder)).toEqual(['whole.gz']);
    if (process.platform !== 'win32') {
      expect(fs.statSync(file).mode.toString(8)).toMatch(/600$/);
    }
    const write = to => writeBackup(source.context.db, to, new Date());
    await expect(write(file)).rejects.toThrow('exists');
    await expect(write(path.join(folder, 'no', 'b.gz'))).rejects.toThrow(
      'Cannot write',
    );
  });

  it('holds no secret that signs tokens', async () => {
    const [{ secret }] = await source.context.db.query(
      'SELECT secret FROM server_identity',
    );
    expect(gunzipSync(fs.readFileSync(file)).toString()).not.toContain(secret);
  });

  it('keeps a row on its line, whatever a name holds', () => {
    expect(gunzipSync(fs.readFileSync(file)).toString()).toContain(
      String.raw`"Pasted\u2028from\u2029a PDF"`,
    );
  });

  it('restores every row exactly, under a new identity', async () => {
    await restore(file, false);
    const before = await dumpTables(source.context.db);
    const after = await dumpTables(target.context.db);
    const carried = await carriedTables(source.context.db);
    expect(
      Object.keys(before)
        .filter(table => !carried.includes(table))
        .sort(),
    ).toEqual([
      'family_invites',
      'job_leases',
      'market_claims',
      'migrations',
      'rate_limits',
      'server_identity',
      'sessions',
      'sign_in_codes',
    ]);
    for (const table of carried) {
      expect(after[table], table).toEqual(before[table]);
    }

    await target.restart();
    const old = await target.withToken(owner.token).send('GET', '/summary');
    expect(old.body.error.code).toBe('unauthorized');
    const again = await target.newUser({ email: owner.email, settings: null });
    expect(again.userId).toBe(owner.userId);
    expect(recordsOf(await again.get('/export'))).toEqual(recordsOf(exported));
  });

  it('replaces accounts only when told to, and leaves other tables alone', async () => {
    const { db } = target.context;
    const newcomer = await target.newUser();
    await db.query('CREATE TABLE settings AS SELECT 1 AS kept');
    await expect(restore(file, false)).rejects.toThrow('--replace');
    expect((await newcomer.send('GET', '/settings')).status).toBe(200);

    await restore(file);
    expect((await dumpTables(db)).users.join()).not.toContain(newcomer.email);
    expect(await db.query('SELECT * FROM settings')).toEqual([{ kept: 1 }]);
  });

  it.each([
    ['cut off', bytes => bytes.subarray(0, bytes.length / 2), 'cut off'],
    ['empty', () => Buffer.alloc(0), 'cut off'],
    [
      'without its end',
      rewritten(text => text.slice(0, text.lastIndexOf('{"rows"'))),
      'cut off',
    ],
    [
      'edited',
      rewritten(text => text.replace('12000', '13000')),
      'edited or damaged',
    ],
    ['of another program', () => gzipSync('SELECT 1;\n'), 'not a backup'],
    [
      'a user’s export',
      () => Buffer.from(JSON.stringify(exported)),
      'not a backup',
    ],
    [
      'of a newer form',
      rewritten(text => text.replace('"version":1', '"version":2')),
      'newer release',
    ],
  ])(
    'that is %s names the cause and changes nothing',
    async (_, change, cause) => {
      const before = await dumpTables(target.context.db);
      await expect(restore(spoiled(change))).rejects.toThrow(cause);
      expect(await dumpTables(target.context.db)).toEqual(before);
    },
  );

  it('that is missing says so', async () => {
    await expect(restore(path.join(folder, 'none'))).rejects.toThrow(
      'Cannot read',
    );
  });

  it('of a newer schema is refused', async () => {
    const last = MIGRATIONS.pop();
    await expect(
      restore(file).finally(() => MIGRATIONS.push(last)),
    ).rejects.toThrow('newer release');
  });

  it('is brought up to a later release, or not restored at all', async () => {
    const { db } = target.context;
    const restoreWith = (sql: string) => {
      MIGRATIONS.push({ name: '999-later', sql });
      return restore(file).finally(() => MIGRATIONS.pop());
    };
    const before = await dumpTables(db);
    await expect(restoreWith('SELECT 1 / 0')).rejects.toThrow();
    expect(await dumpTables(db)).toEqual(before);

    await restoreWith('ALTER TABLE notes RENAME COLUMN text TO wording');
    expect((await dumpTables(db)).notes.join()).toContain(
      '"wording": "Net worth rose.',
    );
  });
});
