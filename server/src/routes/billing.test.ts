import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { stock } from '../../test/holdings';
import { startStoresStandIn } from '../../test/storesStandIn';
import { startTestServer } from '../../test/testServer';
import { recheckPurchases } from '../services/billing/recheck';

const MONTHLY = { product: 'monthly', expires: '2027-02-01T00:00:00Z' };

let stores, server, env;
beforeAll(async () => {
  stores = await startStoresStandIn();
  env = {
    ...stores.env,
    STORE_TESTERS: 'play@example.com, app-store@example.com',
  };
  server = await startTestServer({ env });
});
beforeEach(() => {
  stores.down = false;
  server.setTime('2027-01-01T00:00:00Z');
});
afterAll(() => Promise.all([server.stop(), stores.stop()]));

const tierOf = async user => (await user.get('/settings')).tier;

async function tierAfterCheck(user, day) {
  server.setTime(`${day}T01:00:00Z`);
  await recheckPurchases(server.context);
  return tierOf(user);
}

async function buy(store, details = {}, email?) {
  const user = await server.newUser({ email });
  const { sale, body } = await stores.sell(store, details);
  const { status } = await user.send('POST', '/billing/store', body);
  return { user, sale, body, result: [status, await tierOf(user)] };
}

describe.each(['app-store', 'play'])('a purchase from %s', store => {
  it.each([
    ['lifetime', {}, 200, 'pro'],
    ['monthly', MONTHLY, 200, 'pro'],
    [
      'expired',
      { ...MONTHLY, expires: '2026-12-31T00:00:00Z', over: true },
      200,
      'free',
    ],
    ['refunded', { refunded: true }, 200, 'free'],
    ['forged', { forged: true }, 400, 'free'],
    ['for another app', { app: 'app.other' }, 400, 'free'],
    ['a free test', { test: true }, 403, 'free'],
    ['a free test subscription', { ...MONTHLY, test: true }, 403, 'free'],
  ])('that is %s', async (_, details, status, tier) => {
    expect((await buy(store, details)).result).toEqual([status, tier]);
  });

  it('counts for a tester when it is a free test', async () => {
    const { result } = await buy(store, { test: true }, `${store}@example.com`);
    expect(result).toEqual([200, 'pro']);
  });

  it('serves one account at a time', async () => {
    const { user, body } = await buy(store);
    const other = await server.newUser();
    expect((await other.send('POST', '/billing/store', body)).status).toBe(409);
    await other.ok('POST', '/billing/store', { ...body, move: true });
    expect([await tierOf(user), await tierOf(other)]).toEqual(['free', 'pro']);
  });

  it('outlasts an outage, renews, and ends when the store says so', async () => {
    const { user, sale } = await buy(store, MONTHLY);
    stores.down = true;
    expect((await buy(store)).result).toEqual([502, 'free']);
    expect(await tierAfterCheck(user, '2027-02-02')).toBe('pro');
    stores.down = false;
    sale.expires = '2027-03-01T00:00:00Z';
    expect(await tierAfterCheck(user, '2027-02-20')).toBe('pro');
    sale.over = true;
    expect(await tierAfterCheck(user, '2027-03-01')).toBe('free');
  });

  it.each([{}, MONTHLY])('ends with a later refund: %o', async details => {
    const { user, sale } = await buy(store, details);
    sale.refunded = true;
    expect(await tierAfterCheck(user, '2027-01-02')).toBe('free');
  });
});

describe('a local purchase', () => {
  it('expires, which keeps every holding and blocks only adding', async () => {
    const user = await server.newUser();
    await user.ok('POST', '/billing/local', { product: 'monthly' });
    for (let count = 0; count < 16; count++) {
      await user.addHolding(stock(`S${count}`, '1', { manualValue: '1' }));
    }
    server.setTime('2027-02-01T00:00:00Z');
    const { holdings } = await user.get('/holdings');
    expect(holdings).toHaveLength(16);
    await expect(
      user.addHolding(stock('MORE', '1', { manualValue: '1' })),
    ).rejects.toThrow('402');
    await user.addHolding(
      stock(holdings[0].symbol, '2', { manualValue: '1' }),
      holdings[0].id,
    );
  });

  it('ranks lifetime first, and stops counting where the stores bill', async () => {
    const user = await server.newUser();
    await user.ok('POST', '/billing/local', { product: 'lifetime' });
    const reply = await user.ok('POST', '/billing/local', {
      product: 'yearly',
    });
    expect(reply.entitlement.product).toBe('lifetime');
    const paying = await buy('play');

    env.BILLING = 'stores';
    await server.restart();
    await server.runJobs();
    expect([await tierOf(user), await tierOf(paying.user)]).toEqual([
      'free',
      'pro',
    ]);
    const again = await user.send('POST', '/billing/local', {
      product: 'yearly',
    });
    expect(again.status).toBe(403);
  });
});
