import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { cash } from '../../test/holdings';
import { POSTGRES_URL } from '../../test/testDatabase';
import { startTestServer } from '../../test/testServer';
import { withUser } from '../services/users';
import { applyWrite } from '../services/writes';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-06-15T12:00:00Z' });
});
afterAll(() => server.stop());

const since = (user, { cursor }) => user.get(`/sync?cursor=${cursor}`);
const putCash = () => ({
  op: 'putHolding',
  id: randomUUID(),
  input: cash('1'),
});

it('sends everything once, then only changes, deletions included', async () => {
  const user = await server.newUser();
  const { id } = await user.addHolding(cash('5'));
  const first = await user.get('/sync');
  expect(first).toMatchObject({
    settings: { baseCurrency: 'EUR' },
    account: { tier: 'free' },
    holdings: [{ id, deletedAt: null }],
    market: { rates: { origin: 'bundled' } },
  });
  expect(await since(user, first)).toEqual({
    cursor: first.cursor,
    more: false,
  });

  await user.ok('DELETE', `/holdings/${id}`);
  const next = await since(user, first);
  expect(next.holdings).toMatchObject([{ id, deletedAt: expect.any(String) }]);
  expect(next.settings).toBeUndefined();
});

it('pages, and loses no record that changes between pages', async () => {
  const user = await server.newUser();
  const writes = Array.from({ length: 2500 }, putCash);
  await user.ok('POST', '/writes/batch', { writes });
  const first = await user.get('/sync');
  expect([first.more, first.holdings.length]).toEqual([true, 2000]);
  await user.addHolding(cash('7'), first.holdings[0].id);
  await user.addHolding(cash('7'), writes[2499].id);

  const second = await since(user, first);
  const copy = new Map(
    [...first.holdings, ...second.holdings].map(h => [h.id, h.manualValue]),
  );
  expect([second.more, copy.size]).toEqual([false, 2500]);
  expect([...copy.values()].filter(value => value === '7')).toHaveLength(2);
});

it('starts over on a cursor that it did not give to this user', async () => {
  const [user, other] = [await server.newUser(), await server.newUser()];
  await user.addHolding(cash('5'));
  for (const foreign of [await other.get('/sync'), { cursor: 'junk' }]) {
    expect(await since(user, foreign)).toMatchObject({
      reset: true,
      holdings: [{ manualValue: '5' }],
    });
  }
});

it.runIf(POSTGRES_URL)('never skips a write that commits late', async () => {
  const user = await server.newUser();
  const start = await user.get('/sync');
  const slow = putCash();
  let commit, written;
  const isWritten = new Promise(resolve => (written = resolve));
  const slowWrite = withUser(server.context, user.userId, async () => {
    await applyWrite(server.context, user.userId, slow);
    written();
    await new Promise(resolve => (commit = resolve));
  });
  await isWritten;
  const quickWrite = user.addHolding(cash('2'));
  const during = await since(user, start);
  commit();
  const [quick] = await Promise.all([quickWrite, slowWrite]);

  expect(during.holdings).toBeUndefined();
  expect((await since(user, during)).holdings.map(h => h.id)).toEqual([
    slow.id,
    quick.id,
  ]);
});
