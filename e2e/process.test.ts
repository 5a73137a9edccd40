import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildServer } from '../scripts/buildServer.mts';
import { apiClient } from '../server/test/apiClient';
import { longCsv } from '../server/test/csvFiles';
import { cash } from '../server/test/holdings';
import { startServerProcess } from '../server/test/serverProcess';
import { createTestDatabase } from '../server/test/testDatabase';

// Inside the checkout, where the bundle finds its dependencies.
const folder = path.resolve('node_modules/.cache', `server-${randomUUID()}`);
const script = path.join(folder, 'server.js');

let database;
beforeAll(async () => {
  await buildServer(folder);
  database = await createTestDatabase({ embedded: true });
});
afterAll(async () => {
  fs.rmSync(folder, { recursive: true });
  await database.remove();
});

it('names a bad setting and exits', async () => {
  await expect(
    startServerProcess(script, { ...database.env, PORT: 'many' }),
  ).rejects.toThrow(/^Bad setting PORT: must be a port from 0 to 65535\n$/);
});

it('refuses a second server, logs nothing private, and stops cleanly', async () => {
  const server = await startServerProcess(script, {
    ...database.env,
    LOG_LEVEL: 'info',
  });
  await expect(startServerProcess(script, database.env)).rejects.toThrow(
    'is in use by another server',
  );
  const { token } = await server.signIn('quiet@example.com');
  const user = apiClient(() => server.url, token);
  const { id } = await user.addHolding({
    ...cash('98765.43'),
    name: 'Shoebox',
  });
  await user.get('/market/search?q=Shoebox');

  expect(await server.stop()).toBe(0);
  const log = server.output().replace(/^Sign-in code.*$/m, '');
  expect(log).toMatch(/"requestId":"[\w-]{36}","method":"PUT"/);
  for (const secret of ['Shoebox', '98765.43', 'quiet@', token, id]) {
    expect(log).not.toContain(secret);
  }
});

it('reads a large CSV file in a thread, with its rows or its refusal', async () => {
  const server = await startServerProcess(script, database.env);
  const { token } = await server.signIn('importer@example.com');
  const upload = (rows: number) =>
    apiClient(() => server.url, token).send(
      'POST',
      '/import/csv',
      longCsv(rows),
    );

  const { rows } = (await upload(5000)).body;
  expect(rows).toHaveLength(5000);
  expect(rows.at(-1)).toMatchObject({ symbol: 'S4999', quantity: '5000' });
  expect(await upload(5001)).toMatchObject({
    status: 413,
    body: { error: { code: 'too_large' }, mapping: { symbol: 0 } },
  });
  // Only a small file is read without the thread.
  fs.rmSync(path.join(folder, 'csvThread.js'));
  expect((await upload(5000)).status).toBe(500);
  expect((await upload(50)).status).toBe(200);
  expect(await server.stop()).toBe(0);
});

it('has every acknowledged write after 20 rounds of kill -9', async () => {
  let server = await startServerProcess(script, database.env);
  const { token } = await server.signIn('killed@example.com');
  const user = apiClient(() => server.url, token);
  const acknowledged = [];
  const write = async () =>
    acknowledged.push((await user.addHolding(cash('1'))).id);
  const writeUntilKilled = async () => {
    while (await write().catch(() => false)) {}
  };

  for (let round = 0; round < 20; round++) {
    await write();
    const writers = Array.from({ length: 4 }, writeUntilKilled);
    await pause(20 + round * 13);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    server = await startServerProcess(script, database.env);
  }

  const stored = new Set((await user.get('/holdings')).holdings.map(h => h.id));
  await server.stop();
  expect(acknowledged.length).toBeGreaterThan(20);
  expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
}, 600_000);
