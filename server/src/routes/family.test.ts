import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { tablesThatMention } from '../../test/everyTable';
import { startFeedStandIn } from '../../test/feedStandIn';
import { cash, rent, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';

const START = '2026-03-10T09:00:00Z';

let feed;
let server;
beforeAll(async () => {
  feed = await startFeedStandIn();
  feed.setRates('GBP', { EUR: '1.2' });
  server = await startTestServer({ env: feed.env, now: START });
  await server.runJobs();
});
beforeEach(() => server.setTime(START));
afterAll(() => Promise.all([server.stop(), feed.stop()]));

const codeOf = async user => (await user.ok('POST', '/family/invite')).code;
const accept = async (user, code) =>
  (await user.send('POST', '/family/accept', { code })).status;
const statusOf = async user => (await user.send('GET', '/family')).status;
const users = count =>
  Promise.all(Array.from({ length: count }, () => server.newUser()));

async function member(currency, worth, income, monthlySpending?) {
  const user = await server.newUser({
    settings: { baseCurrency: currency, monthlySpending },
  });
  await user.addHolding(cash(worth, currency));
  await user.addPayment(rent(income, '2026-03-01', { currency }));
  return user;
}

async function couple(other = member('GBP', '50000', '500', '1000')) {
  const pair = [await member('EUR', '100000', '300', '2000'), await other];
  expect(await accept(pair[1], await codeOf(pair[0]))).toBe(200);
  return pair;
}

it('says whether a user has a partner', async () => {
  const [anna, ben] = await couple();
  expect(await anna.get('/family/link')).toEqual({ linked: true });
  await ben.ok('DELETE', '/family');
  expect(await anna.get('/family/link')).toEqual({ linked: false });
});

describe('the combined totals', () => {
  it('are summed in each viewer’s currency, and nothing else is sent', async () => {
    const [anna, ben] = await couple();
    expect(await anna.get('/family')).toEqual({
      currency: 'EUR',
      netWorth: '160000.00',
      monthlyIncome: '900.00',
      coveragePercent: '28.1',
      complete: true,
    });
    expect(await ben.get('/family')).toEqual({
      currency: 'GBP',
      netWorth: '133333.33',
      monthlyIncome: '750.00',
      coveragePercent: '28.1',
      complete: true,
    });
  });

  it('follow the partner’s edits with no job in between', async () => {
    const [anna, ben] = await couple();
    await anna.get('/family');
    await ben.addHolding(cash('1000', 'GBP'));
    expect((await anna.get('/family')).netWorth).toBe('161200.00');
  });

  it('have no coverage unless both have set their spending', async () => {
    const [anna] = await couple(member('GBP', '50000', '500'));
    expect(await anna.get('/family')).toMatchObject({
      monthlyIncome: '900.00',
      coveragePercent: null,
    });
  });

  it('leave out a partner whose currency has no rate, and say so', async () => {
    const [anna] = await couple(member('HKD', '8000', '100', '1000'));
    expect(await anna.get('/family')).toMatchObject({
      netWorth: '100000.00',
      coveragePercent: null,
      complete: false,
    });
  });

  it('are incomplete while a partner’s holding has no price', async () => {
    const [anna, ben] = await couple();
    await ben.addHolding(stock('NOPRICE', '1'));
    expect(await anna.get('/family')).toMatchObject({
      netWorth: '160000.00',
      complete: false,
    });
  });

  it('count a partner who has not chosen a base currency', async () => {
    const [anna, ben] = await couple(server.newUser({ settings: null }));
    await ben.addHolding(cash('10', 'GBP'));
    expect((await anna.get('/family')).netWorth).toBe('100012.00');
    expect((await ben.get('/family')).netWorth).toBeNull();
  });
});

describe('a code', () => {
  it('works once, however it is typed, and never for its maker', async () => {
    const [anna, ben, carl] = await users(3);
    const code = await codeOf(anna);
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    expect(await tablesThatMention(server.context.db, [code])).toEqual([]);
    expect(await accept(anna, code)).toBe(400);
    expect(
      await accept(ben, ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase()),
    ).toBe(200);
    await ben.ok('DELETE', '/family');
    expect(await accept(carl, code)).toBe(400);
  });

  it('ends after 48 hours', async () => {
    const [anna, ben] = await users(2);
    const code = await codeOf(anna);
    server.setTime('2026-03-12T09:00:00Z');
    expect(await accept(ben, code)).toBe(400);
    server.setTime('2026-03-12T08:59:59Z');
    expect(await accept(ben, code)).toBe(200);
  });

  it('ends when it is replaced or withdrawn', async () => {
    const [anna, ben] = await users(2);
    const [first, second] = [await codeOf(anna), await codeOf(anna)];
    expect(await accept(ben, first)).toBe(400);
    await anna.ok('DELETE', '/family');
    expect(await accept(ben, second)).toBe(400);
  });

  it('is refused after ten wrong tries, even when it is right', async () => {
    const [anna, ben] = await users(2);
    for (let tries = 0; tries < 10; tries++) {
      expect(await accept(ben, 'AAAAAAAA')).toBe(400);
    }
    expect(await accept(ben, await codeOf(anna))).toBe(429);
  });

  it('never makes a family of three', async () => {
    const [anna, ben, carl] = await users(3);
    const bensCode = await codeOf(ben);
    await accept(ben, await codeOf(anna));
    expect(await accept(carl, bensCode)).toBe(400);
    expect(await accept(anna, await codeOf(carl))).toBe(409);
    expect((await anna.send('POST', '/family/invite')).status).toBe(409);
  });

  it('gives one family to people who race for it', async () => {
    const [anna, ...racers] = await users(5);
    const code = await codeOf(anna);
    const statuses = await Promise.all(
      racers.map(racer => accept(racer, code)),
    );
    expect([...statuses].sort()).toEqual([200, 400, 400, 400]);
    expect(await Promise.all(racers.map(statusOf))).toEqual(
      statuses.map(status => (status === 200 ? 200 : 404)),
    );
  });

  it('gives one family to two who accept each other’s at once', async () => {
    const [anna, ben] = await users(2);
    const codes = [await codeOf(anna), await codeOf(ben)];
    const statuses = await Promise.all([
      accept(anna, codes[1]),
      accept(ben, codes[0]),
    ]);
    expect(statuses.sort()).toEqual([200, expect.toBeOneOf([400, 409])]);
    expect([await statusOf(anna), await statusOf(ben)]).toEqual([200, 200]);
  });
});

describe('access', () => {
  it('ends for both on the next request after one leaves', async () => {
    const [anna, ben] = await couple();
    await anna.get('/family');
    await ben.ok('DELETE', '/family');
    expect([await statusOf(anna), await statusOf(ben)]).toEqual([404, 404]);
    expect((await anna.get('/export')).account).toMatchObject({
      familyLinks: [],
      familyTotals: [],
    });
  });

  it('ends with the partner’s delete-all, which never signs the viewer out', async () => {
    const [anna, ben] = await couple();
    const [during] = await Promise.all([
      statusOf(anna),
      ben.ok('DELETE', '/account', { confirm: 'DELETE' }),
    ]);
    expect([200, 404]).toContain(during);
    expect(await statusOf(anna)).toBe(404);
    expect(await tablesThatMention(server.context.db, [ben.userId])).toEqual(
      [],
    );
  });

  it('is exported without the partner, and never restored', async () => {
    const [anna, ben] = await couple();
    await anna.get('/family');
    const file = await anna.get('/export');
    expect(file.account.familyLinks).toHaveLength(1);
    expect(JSON.stringify(file)).not.toMatch(
      new RegExp(`${ben.userId}|"50000"|160000`),
    );
    const again = await server.newUser();
    await again.ok('POST', '/restore', file);
    expect(await statusOf(again)).toBe(404);
  });
});
