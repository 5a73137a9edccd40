import { expect, test } from 'vitest';
import { feedServerForFile } from '../../../test/feedServer';
import { readRatesOn } from './read';

const world = feedServerForFile();

const ratesOf = async user => (await user.get('/market')).rates;

async function saver() {
  const user = await world.server.newUser();
  await user.addHolding({
    type: 'cash',
    name: 'Cash',
    currency: 'HKD',
    manualValue: '8000',
  });
  await world.server.idle();
  return user;
}

test('a currency that the source lacks has no rate, never the bundled one', async () => {
  world.feed.setRates('EUR', { USD: '1.1', HKD: '0', XYZ: '3' });
  const user = await saver();
  expect(Object.keys((await ratesOf(user)).rates).sort()).toEqual([
    'EUR',
    'USD',
  ]);
  expect((await user.get('/summary')).complete).toBe(false);
});

test('a source that has never answered gives no table', async () => {
  world.feed.behave('fail');
  expect(await ratesOf(await saver())).toBeNull();
});

test('each currency keeps its last good rate and time, also on another base', async () => {
  world.feed.setRates('EUR', { USD: '1.25', HKD: '10' });
  const user = await saver();
  const first = world.now();
  world.pass(60);
  world.feed.setRates('USD', { EUR: '0.9' });
  expect(await ratesOf(user)).toEqual({
    base: 'USD',
    origin: 'feed',
    fetchedAt: world.now(),
    rates: {
      USD: { rate: '1', asOf: world.now() },
      EUR: { rate: '0.9', asOf: world.now() },
      HKD: { rate: '8', asOf: first },
    },
  });
});

test('older rates are ignored', async () => {
  world.feed.setRates('EUR', { HKD: '10' });
  const user = await saver();
  const before = await ratesOf(user);
  world.pass(60);
  world.feed.setRates('EUR', { HKD: '5' }, '2026-02-01T10:00:00Z');
  expect(await ratesOf(user)).toEqual(before);
});

test('each day keeps its rates', async () => {
  for (const rate of ['10', '11']) {
    world.feed.setRates('EUR', { HKD: rate });
    await world.server.runJobs();
    world.passDays(2);
  }
  const days = ['2026-03-01', '2026-03-03', '2026-03-04'];
  const tables = await readRatesOn(world.server.context, days);
  expect(days.map(day => tables.get(day).rates.HKD.rate)).toEqual([
    '10',
    '10',
    '11',
  ]);
});
