import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { cash, deposit, rent, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-06-15T12:00:00Z' });
});
afterAll(() => server.stop());

const holdingsOf = async user => (await user.get('/holdings')).holdings;

describe('bad input', () => {
  it.each([
    ['quantity', stock('ACME', '0')],
    ['quantity', stock('ACME', '-1')],
    ['quantity', stock('ACME', '1e3')],
    ['quantity', { ...stock('ACME', '1'), quantity: 1 }],
    ['rate', deposit('100', '101')],
    ['currency', cash('100', 'XXX')],
    ['maturity', deposit('100', '3', { maturity: '2026-02-30' })],
    ['name', { ...cash('1'), name: 'nul\0' }],
    ['symbol', stock('', '1')],
    ['manualValue', { type: 'cash', name: 'Cash', currency: 'EUR' }],
  ])('is refused by the name %s, and stores nothing', async (field, body) => {
    const user = await server.newUser();
    const reply = await user.send('PUT', `/holdings/${randomUUID()}`, body);
    expect(reply.status).toBe(400);
    expect(reply.body.error.message).toContain(`${field}: `);
    expect(await holdingsOf(user)).toEqual([]);
  });

  it('names a malformed id, body or cursor', async () => {
    const user = await server.newUser();
    const messageOf = async (...call) => {
      const { status, body } = await user.send(...call);
      return `${status} ${body.error.message}`;
    };
    expect(await messageOf('PUT', '/holdings/7', cash('1'))).toMatch(/^400 id/);
    expect(await messageOf('GET', '/payments?cursor=x')).toMatch(/^400 cursor/);
    const cut = await fetch(`${server.url}/api/holdings/${randomUUID()}`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
      },
      body: '{"type": "cash"',
    });
    expect(cut.status).toBe(400);
    expect((await cut.json()).error.message).toContain('not valid JSON');
  });
});

it('keeps a name and 18 decimal places exactly as they were sent', async () => {
  const user = await server.newUser();
  const sent = {
    name: `贵州茅台 $1 '; --\\ 🌱`,
    quantity: '0.123456789012345678',
  };
  await user.addHolding(stock('ACME', '1', sent));
  expect(await holdingsOf(user)).toMatchObject([sent]);
});

it('answers a replay with the current record and the revision that it made', async () => {
  const user = await server.newUser();
  const { id } = await user.addHolding(stock('ACME', '5'));
  const put = body => user.ok('PUT', `/holdings/${id}`, body);
  const phoneA = { ...stock('ACME', '10'), mutationId: randomUUID() };
  await put(phoneA);
  await put({ ...stock('ACME', '20'), mutationId: randomUUID() });
  expect(await put(phoneA)).toMatchObject({
    holding: { quantity: '20', revision: 3 },
    appliedRevision: 2,
  });
  expect(await holdingsOf(user)).toMatchObject([{ quantity: '20' }]);
});

it('refuses an outdated write, and a late one on a deleted record', async () => {
  const user = await server.newUser();
  const { id } = await user.addHolding(cash('1'));
  await user.addHolding(cash('2'), id);
  const late = () =>
    user.send('PUT', `/holdings/${id}`, { ...cash('3'), baseRevision: 1 });
  expect(await late()).toMatchObject({
    status: 409,
    body: { holding: { manualValue: '2' } },
  });
  await user.ok('DELETE', `/holdings/${id}`);
  expect((await user.send('PUT', `/holdings/${id}`, cash('4'))).status).toBe(
    409,
  );
  expect(await holdingsOf(user)).toEqual([]);
});

it('blocks only the writes that raise the count past the free limit', async () => {
  const user = await server.newUser();
  const held = [];
  for (let count = 0; count < 15; count++) {
    held.push(await user.addHolding(stock(`S${count}`, '1')));
  }
  const statusOf = async (...call) => (await user.send(...call)).status;
  const extra = `/holdings/${randomUUID()}`;
  expect(await statusOf('PUT', extra, stock('MORE', '1'))).toBe(402);
  expect(await statusOf('PUT', extra, cash('1'))).toBe(200);
  expect(await statusOf('PUT', extra, stock('MORE', '1'))).toBe(402);

  const first = `/holdings/${held[0].id}`;
  expect(await statusOf('PUT', first, stock('S0', '2'))).toBe(200);
  await user.ok('DELETE', first);
  await user.addHolding(stock('MORE', '1'));
  expect(await statusOf('POST', `${first}/undo`)).toBe(402);
});

it('stores all of a batch or none of it', async () => {
  const user = await server.newUser();
  const writes = Array.from({ length: 16 }, (_, index) => ({
    op: 'putHolding',
    id: randomUUID(),
    input: stock(`S${index}`, '1'),
  }));
  expect((await user.send('POST', '/writes/batch', { writes })).status).toBe(
    402,
  );
  expect(await holdingsOf(user)).toEqual([]);
  await user.ok('POST', '/writes/batch', { writes: writes.slice(1) });
  expect(await holdingsOf(user)).toHaveLength(15);
});

it('lets two users use the same id without touching each other', async () => {
  const [first, second] = [await server.newUser(), await server.newUser()];
  const { id } = await first.addHolding(cash('1'));
  await second.addHolding(cash('2'), id);
  await second.ok('DELETE', `/holdings/${id}`);
  expect(await holdingsOf(first)).toMatchObject([{ manualValue: '1' }]);
});

it('pages through Payments, newest first, with none twice', async () => {
  const user = await server.newUser();
  const { series } = await user.addPayment(rent('10', '2006-01-31'));
  const dates = [];
  let cursor = '';
  do {
    const page = await user.get(`/payments${cursor && `?cursor=${cursor}`}`);
    expect(page.series).toMatchObject([{ id: series.id }]);
    dates.push(...page.payments.map(payment => payment.payDate));
    cursor = page.nextCursor;
  } while (cursor);
  expect(dates).toHaveLength(20 * 12 + 5);
  expect(dates.slice(0, 4)).toEqual([
    '2026-05-31',
    '2026-04-30',
    '2026-03-31',
    '2026-02-28',
  ]);
  expect(dates).toEqual([...new Set(dates)].sort().reverse());
});
