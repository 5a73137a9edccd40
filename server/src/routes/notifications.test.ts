import { reminderFor } from '@pit/core/reminders/reminder';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startFeedStandIn } from '../../test/feedStandIn';
import { cash, rent, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';

let feed;
let server;
beforeAll(async () => {
  feed = await startFeedStandIn();
  feed.setRates('GBP', { EUR: '1.2' });
  server = await startTestServer({ env: feed.env });
});
beforeEach(() => server.setTime('2026-03-01T09:00:00Z'));
afterAll(() => Promise.all([server.stop(), feed.stop()]));

const listOf = async user => (await user.get('/notifications')).notifications;
const kindsOf = async user => (await listOf(user)).map(({ kind }) => kind);
const paid = (exDate, payDate) => ({
  exDate,
  payDate,
  amount: '0.50',
  currency: 'EUR',
});

async function hold(user, symbol, dividends, more = {}) {
  feed.setQuote('US', symbol, '10', 'EUR', '2026-03-01T08:00:00Z');
  feed.setEvents('US', symbol, { dividends, splits: [] });
  const holding = await user.addHolding(stock(symbol, '100', more));
  await server.idle();
  return holding;
}

const spender = (more = {}) =>
  server.newUser({
    settings: { baseCurrency: 'EUR', monthlySpending: '1000', ...more },
  });
const earn = (user, amount, more = {}) =>
  user.addPayment(rent(amount, '2026-03-01', more));

describe('a dividend', () => {
  it('is told once for its pay date, before any job, with no digit or ticker', async () => {
    const user = await server.newUser();
    await hold(user, 'ONE', [paid('2026-03-10', '2026-03-25')]);
    await hold(user, 'TWO', [paid('2026-03-11', '2026-03-25')]);
    expect(await listOf(user)).toEqual([]);
    server.setTime('2026-03-25T00:00:01Z');
    const told = await listOf(user);
    expect(told).toEqual([
      {
        ...reminderFor('dividend', '2026-03-25'),
        title: 'Dividend day',
        body: 'A dividend was paid. Open to see your update.',
      },
    ]);
    await server.runJobs();
    expect(await listOf(user)).toEqual(told);
  });

  it('is told when a write has booked it first', async () => {
    const user = await server.newUser();
    const { id } = await hold(user, 'WRITE', [
      paid('2026-03-10', '2026-03-25'),
    ]);
    server.setTime('2026-03-26T09:00:00Z');
    await user.addHolding(stock('WRITE', '100', { name: 'Renamed' }), id);
    expect(await kindsOf(user)).toEqual(['dividend']);
  });

  it('is not told when it was paid before the holding was added, or typed in', async () => {
    const user = await server.newUser();
    const { id } = await hold(user, 'OLD', [paid('2026-01-10', '2026-01-25')], {
      heldSince: '2025-01-01',
    });
    await earn(user, '5', {
      kind: 'dividend',
      recurring: false,
      holdingId: id,
    });
    expect((await user.get('/payments')).payments).toHaveLength(2);
    expect(await listOf(user)).toEqual([]);
  });

  it('is not told while the toggle is off, nor afterwards', async () => {
    const user = await server.newUser({
      settings: { baseCurrency: 'EUR', remindDividends: false },
    });
    await hold(user, 'OFF', [paid('2026-03-10', '2026-03-25')]);
    server.setTime('2026-03-25T09:00:00Z');
    await server.runJobs();
    await user.ok('PATCH', '/settings', { remindDividends: true });
    expect((await user.get('/payments')).payments).toHaveLength(1);
    expect(await listOf(user)).toEqual([]);
  });
});

describe('a milestone', () => {
  it('is judged on unrounded coverage, and fires once', async () => {
    const user = await spender();
    await earn(user, '249.60');
    expect((await user.get('/summary')).coveragePercent).toBe('25.0');
    expect(await listOf(user)).toEqual([]);
    await earn(user, '0.40');
    const [told] = await listOf(user);
    expect(told.title + told.body).toMatch(/^\D*milestone\D*$/);
    for (const monthlySpending of ['2000', '1000']) {
      await user.ok('PATCH', '/settings', { monthlySpending });
      expect(await listOf(user)).toEqual([told]);
    }
  });

  it('fires once for a jump over several', async () => {
    const user = await spender();
    await earn(user, '800');
    expect(await kindsOf(user)).toEqual(['milestone']);
    await earn(user, '200');
    expect(await kindsOf(user)).toEqual(['milestone', 'milestone']);
  });

  it('waits for complete totals', async () => {
    const user = await spender();
    const { id } = await user.addHolding(cash('1', 'HKD'));
    await earn(user, '300');
    expect(await listOf(user)).toEqual([]);
    await user.ok('DELETE', `/holdings/${id}`);
    expect(await kindsOf(user)).toEqual(['milestone']);
  });

  it('is passed in silence while the toggle is off', async () => {
    const user = await spender({ remindMilestones: false });
    await earn(user, '300');
    await server.runJobs();
    await user.ok('PATCH', '/settings', { remindMilestones: true });
    expect(await listOf(user)).toEqual([]);
  });

  it('is found when only an exchange rate has moved', async () => {
    server.setTime('2026-04-01T09:00:00Z');
    const user = await spender();
    await earn(user, '200', { currency: 'GBP' });
    await user.get('/market');
    expect(await listOf(user)).toEqual([]);
    server.setTime('2026-04-01T11:00:00Z');
    feed.setRates('GBP', { EUR: '1.3' });
    await user.get('/market');
    expect(await kindsOf(user)).toEqual(['milestone']);
  });
});

it('a restore sends no reminder, then or at the next job', async () => {
  const user = await spender();
  await earn(user, '600');
  await hold(user, 'BACK', [paid('2026-03-10', '2026-03-25')]);
  const file = await user.get('/export');
  server.setTime('2026-04-02T09:00:00Z');
  const again = await server.newUser({ settings: null });
  await again.ok('POST', '/restore', file);
  await server.runJobs();
  expect(
    (await again.get('/payments')).payments.map(({ kind }) => kind),
  ).toContain('dividend');
  expect(await listOf(again)).toEqual([]);
});

it('a user has the push token that was registered last', async () => {
  const user = await server.newUser();
  await user.ok('PUT', '/notifications/token', { token: 'first' });
  await user.ok('PUT', '/notifications/token', { token: 'second' });
  expect((await user.get('/export')).account.pushTokens).toEqual([
    { token: 'second' },
  ]);
});
