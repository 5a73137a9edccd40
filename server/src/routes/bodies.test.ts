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
  const form = Buffer.from('monthlySpending=5');
  expect((await user.send('PATCH', '/settings', form)).status).toBe(400);
});

it('puts a restore off while two of the largest are being read', async () => {
  const user = await server.newUser();
  const file = await user.get('/export');
  const statusOfRestore = async () =>
    (await user.send('POST', '/restore', file)).status;
  const startLargest = async () => {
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
    return request;
  };
  const first = await startLargest();
  expect(await statusOfRestore()).toBe(200);
  const second = await startLargest();
  // Past its token check before another restore can take the room.
  await user.get('/export');
  await expect.poll(statusOfRestore, { timeout: 20_000 }).toBe(429);
  [first, second].forEach(request => request.destroy());
  await expect.poll(statusOfRestore, { timeout: 20_000 }).toBe(200);
});
