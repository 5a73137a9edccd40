import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { LIMITS } from '@pit/core/limits';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { cash, deposit, rent, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2030-03-01T12:00:00Z' });
});
afterAll(() => server.stop());

it('takes back the settings that it gave, but never unsets the base currency', async () => {
  const user = await server.newUser({ settings: null });
  const first = await user.get('/settings');
  expect(
    await user.ok('PATCH', '/settings', { ...first, monthlySpending: '900' }),
  ).toMatchObject({ baseCurrency: null, monthlySpending: '900' });
  await user.ok('PATCH', '/settings', { baseCurrency: 'EUR' });
  expect((await user.send('PATCH', '/settings', first)).status).toBe(400);
});

it.each([cash('5'), deposit('100', '3'), stock('ACME', '5')])(
  'takes back the $type that it gave, and changes only its revision',
  async input => {
    const user = await server.newUser();
    const holding = await user.addHolding(input);
    expect(await user.addHolding(holding, holding.id)).toEqual({
      ...holding,
      revision: 2,
    });
  },
);

it('reads null in a PUT as a field left out', async () => {
  const user = await server.newUser();
  const unset = { mutationId: null, baseRevision: null, typedOn: null };
  const more = { ...unset, quantity: null, source: null, correction: null };
  expect(await user.addHolding({ ...cash('5'), ...more })).toMatchObject({
    quantity: '1',
    source: 'manual',
  });
  const { payment } = await user.addPayment(
    rent('800', '2030-02-01', { ...unset, recurring: null, origin: null }),
  );
  expect(payment).toMatchObject({ recurring: false, origin: 'manual' });
  const refused = await user.send(
    'PUT',
    `/holdings/${randomUUID()}`,
    stock('ACME', '5', more),
  );
  expect(refused.body.error.message).toBe('quantity: is required');
});

it('reads a JSON body that names no media type', async () => {
  const user = await server.newUser();
  await user.ok('PATCH', '/settings', Buffer.from('{"monthlySpending":"99"}'));
  expect((await user.get('/settings')).monthlySpending).toBe('99');
  const writes = [{ op: 'putHolding', id: randomUUID(), input: cash('5') }];
  const batch = Buffer.from(JSON.stringify({ writes }));
  expect(await user.ok('POST', '/writes/batch', batch)).toEqual({ applied: 1 });
  const form = Buffer.from('monthlySpending=5');
  expect((await user.send('PATCH', '/settings', form)).status).toBe(400);
});

it('restores a bare file that is labelled as a form, or names the cause', async () => {
  const user = await server.newUser();
  const body = JSON.stringify(await user.get('/export'));
  const restoreAs = (type: string) =>
    fetch(`${server.url}/api/restore`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': type },
      body,
    });
  expect((await restoreAs('multipart/form-data')).status).toBe(200);
  const refused = await restoreAs('multipart/form-data; boundary=x');
  expect([refused.status, (await refused.json()).error.message]).toEqual([
    400,
    expect.stringContaining('says multipart form, but the body is not one'),
  ]);
});

it('has room for two of the largest restores, and for one of each user', async () => {
  const [anna, ben, cleo] = await Promise.all(
    [1, 2, 3].map(() => server.newUser()),
  );
  const file = await anna.get('/export');
  const restoreOf = user => async () =>
    (await user.send('POST', '/restore', file)).body.error?.message ?? 'done';
  async function startLargest(user) {
    const request = http.request(`${server.url}/api/restore`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Length': LIMITS.restoreBytes,
        Expect: '100-continue',
      },
    });
    await once(
      request.on('error', () => {}),
      'continue',
    );
    // Past its token check before another restore can take the room.
    await user.get('/export');
    return request;
  }
  const soon = { timeout: 20_000 };

  const first = await startLargest(anna);
  await expect.poll(restoreOf(anna), soon).toContain('another file of yours');
  expect(await restoreOf(cleo)()).toBe('done');
  const second = await startLargest(ben);
  await expect.poll(restoreOf(cleo), soon).toContain('other large files');
  [first, second].forEach(request => request.destroy());
  await expect.poll(restoreOf(anna), soon).toBe('done');
});
