import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { recordsOf } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';
import { restoreBackup } from '../services/backup/restore';

/**
 * Files as version 1 wrote them, of a made-up account. Users and operators keep
 * such files for years: when one of these tests fails, fix the code.
 */
const fixture = (name: string) =>
  path.join(import.meta.dirname, '../../test/fixtures', name);

const bytes = fs.readFileSync(fixture('export-v1.json'));

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-03-15T09:00:00Z' });
});
afterAll(() => server.stop());

async function expectTheSampleAccount(user) {
  await server.runJobs();
  expect(await user.get('/summary')).toMatchObject({
    netWorth: '13700.00',
    monthlyIncome: '830.00',
    coveragePercent: '55.3',
  });
  const { settings, ...lists } = recordsOf(JSON.parse(bytes.toString()));
  const now = recordsOf(await user.get('/export'));
  expect(now).toMatchObject(lists);
  expect(now.settings).toMatchObject(settings);
}

it('opens a version 1 backup', async () => {
  await restoreBackup(server.context.db, fixture('backup-v1.jsonl.gz'), {
    replace: false,
  });
  await server.restart();
  await expectTheSampleAccount(
    await server.newUser({ email: 'sample@example.com', settings: null }),
  );
});

it('opens a version 1 export', async () => {
  const user = await server.newUser({ settings: null });
  await user.ok('POST', '/restore', bytes);
  await expectTheSampleAccount(user);
});
