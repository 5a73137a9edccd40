// Faults that users of other trackers have reported, each through the API.
import { monthMoves } from '@pit/core/history/moves';
import { computeNumbers } from '@pit/core/numbers/numbers';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startFeedStandIn } from '../test/feedStandIn';
import { cash, stock } from '../test/holdings';
import { startTestServer } from '../test/testServer';
import { loadPortfolio } from './services/portfolio';

let feed, server, user;
// Prices and rates are shared and never go back, so each case has its own years.
let year = 2030;

async function goTo(day, { time = '16:00' } = {}) {
  server.setTime(`${year}-${day}T${time}:00Z`);
  await server.runJobs();
}

beforeAll(async () => {
  feed = await startFeedStandIn();
  server = await startTestServer({
    env: feed.env,
    now: '2030-01-01T00:00:00Z',
  });
});
beforeEach(async () => {
  year += 3;
  feed.behave('ok');
  server.setTime(`${year}-03-01T12:00:00Z`);
  user = await server.newUser({
    settings: { baseCurrency: 'EUR', monthlySpending: '1500' },
  });
});
afterAll(async () => {
  await server.stop();
  await feed.stop();
});

async function summary() {
  await user.get('/market');
  return user.get('/summary');
}
const paymentsOf = async () => (await user.get('/payments')).payments;

function pays(symbol, amount, dates) {
  feed.setQuote('US', symbol, '10', 'EUR');
  feed.setEvents('US', symbol, {
    dividends: dates.map(([exDate, payDate = exDate]) => ({
      exDate,
      payDate,
      amount,
      currency: 'EUR',
    })),
  });
}
const lastFourQuarters = () =>
  ['03-20', '06-20', '09-20', '12-20'].map(day => [`${year - 1}-${day}`]);

it('leaves out cash with no rate, says so, and counts it once there is one', async () => {
  feed.setRates('EUR', { USD: '1.1' });
  await user.addHolding(cash('1000'));
  await user.addHolding(cash('8000', 'HKD'));
  expect(await summary()).toMatchObject({
    netWorth: '1000.00',
    complete: false,
  });
  feed.setRates('HKD', { EUR: '0.11' });
  await goTo('03-01', { time: '13:01' });
  expect(await summary()).toMatchObject({
    netWorth: '1880.00',
    complete: true,
  });
});

it('reads pence as pounds', async () => {
  feed.setRates('GBP', { EUR: '1.2' });
  feed.setQuote('EU', 'PENCE.L', '450', 'GBp');
  await user.addHolding(
    stock('PENCE.L', '200', { market: 'EU', currency: 'GBP' }),
  );
  expect((await summary()).netWorth).toBe('1080.00');
});

it('applies a split once, together with its price', async () => {
  feed.setQuote('US', 'SPLT', '800', 'EUR');
  await user.addHolding(stock('SPLT', '5'));
  expect((await summary()).netWorth).toBe('4000.00');
  feed.setQuote('US', 'SPLT', '200', 'EUR');
  feed.setEvents('US', 'SPLT', {
    splits: [{ date: `${year}-03-02`, oldShares: '1', newShares: '4' }],
  });
  for (const day of ['03-02', '03-03']) {
    await goTo(day);
    expect((await summary()).netWorth).toBe('4000.00');
    expect((await user.get('/holdings')).holdings[0].quantity).toBe('20');
  }
});

it('pays a dividend on the shares held when the ex-date opened', async () => {
  pays('EXDT', '0.50', [[`${year}-03-10`, `${year}-03-25`]]);
  const { id } = await user.addHolding(stock('EXDT', '100'));
  await goTo('03-11');
  await user.addHolding(stock('EXDT', '150'), id);
  await goTo('03-24');
  expect(await paymentsOf()).toEqual([]);
  await goTo('03-25');
  await goTo('03-26');
  expect(await paymentsOf()).toMatchObject([
    { amount: '50.00', payDate: `${year}-03-25`, origin: 'synced' },
  ]);
});

it('divides a year of dividends by 12, once', async () => {
  pays('QRTR', '0.90', lastFourQuarters());
  await user.addHolding(
    stock('QRTR', '100', { heldSince: `${year - 1}-01-01` }),
  );
  expect(await summary()).toMatchObject({
    monthlyIncome: '30.00',
    coveragePercent: '2.0',
  });
  expect(await paymentsOf()).toHaveLength(4);
});

it.each(['12', '18'])(
  'counts a yearly dividend once on every day when it drifts from the 15th to the %sth',
  async payDay => {
    const symbol = `YR${payDay}`;
    pays(symbol, '12', [[`${year - 1}-03-15`], [`${year}-03-${payDay}`]]);
    await user.addHolding(
      stock(symbol, '100', { heldSince: `${year - 2}-12-01` }),
    );
    for (let day = 10; day <= 31; day++) {
      await goTo(`03-${day}`);
      expect([day, (await summary()).monthlyIncome]).toEqual([day, '100.00']);
    }
  },
);

it('estimates the first year of a new holding, and books none of it', async () => {
  pays('DAY1', '0.30', lastFourQuarters());
  await user.addHolding(stock('DAY1', '100'));
  expect((await summary()).monthlyIncome).toBe('10.00');
  await goTo('03-02');
  expect(await paymentsOf()).toEqual([]);
});

it('goes to zero when the only holding is deleted, and back on undo', async () => {
  const { id } = await user.addHolding(cash('5000'));
  await user.ok('DELETE', `/holdings/${id}`);
  expect(await summary()).toMatchObject({ netWorth: '0.00', holdings: [] });
  await user.ok('POST', `/holdings/${id}/undo`);
  expect(await summary()).toMatchObject({
    netWorth: '5000.00',
    holdings: [{ id, sharePercent: '100.0' }],
  });
});

it('keeps the last price and its time when the refresh hangs', async () => {
  feed.setQuote('US', 'HANG', '50', 'EUR');
  await user.addHolding(stock('HANG', '20'));
  await user.addHolding(cash('500'));
  await user.get('/market');
  feed.behave('hang');
  server.setTime(`${year}-03-01T14:00:00Z`);
  expect((await user.get('/market')).instruments).toMatchObject([
    { unknown: false, quote: { fetchedAt: `${year}-03-01T12:00:00.000Z` } },
  ]);
  expect((await user.get('/summary')).netWorth).toBe('1500.00');
  feed.behave('ok');
  await server.idle();
});

it('keeps leading zeros, and tells a fund from the share with its code', async () => {
  feed.setRates('EUR', { HKD: '8.333333333333', CNY: '7.692307692308' });
  feed.setQuote('HK', '0005', '40', 'HKD');
  feed.setQuote('CNFUND', '000001', '1.2346', 'CNY');
  feed.setQuote('CN', '000001', '11.50', 'CNY');
  await user.addHolding(stock('5', '100', { market: 'HK', currency: 'HKD' }));
  await user.addHolding(
    stock('000001', '1000', {
      type: 'fund',
      market: 'CNFUND',
      currency: 'CNY',
    }),
  );
  expect(await summary()).toMatchObject({ netWorth: '640.50', complete: true });
});

it('splits a change into prices, rates and edits', async () => {
  feed.setRates('USD', { EUR: '0.9' });
  feed.setQuote('US', 'MOVE', '100', 'USD');
  await user.addHolding(stock('MOVE', '10', { currency: 'USD' }));
  await goTo('03-01');
  feed.setRates('USD', { EUR: '0.8' });
  feed.setQuote('US', 'MOVE', '110', 'USD');
  await goTo('03-02');
  const { settings, snapshots } = await user.get('/sync');
  const { context } = server;
  const portfolio = await loadPortfolio(context, { id: user.userId, settings });
  const numbers = computeNumbers(portfolio, context.clock());
  expect(monthMoves(numbers, snapshots, `${year}-03`).netWorth).toMatchObject({
    change: '-20.00',
    prices: '90.00',
    rates: '-110.00',
    edits: '0.00',
  });
});

it('turns the day in the user’s own time zone', async () => {
  await user.ok('PATCH', '/settings', { timeZone: 'Asia/Hong_Kong' });
  await user.addPayment({
    kind: 'pension',
    amount: '500',
    currency: 'EUR',
    payDate: `${year}-03-02`,
    recurring: true,
  });
  await goTo('03-01', { time: '15:59' });
  expect([(await summary()).monthlyIncome, await paymentsOf()]).toEqual([
    '0.00',
    [],
  ]);
  await goTo('03-01', { time: '16:00' });
  expect((await summary()).monthlyIncome).toBe('500.00');
  expect(await paymentsOf()).toHaveLength(1);
});

it('needs 14.3 years from 300,000 to 600,000 at 5%', async () => {
  await user.ok('PATCH', '/settings', { monthlySpending: '2000' });
  await user.addHolding(cash('300000'));
  expect((await summary()).fire).toEqual({
    target: '600000.00',
    progressPercent: '50.0',
    yearsToGo: '14.3',
  });
});
