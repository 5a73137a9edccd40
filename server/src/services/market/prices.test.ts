import { expect, test, vi } from 'vitest';
import { feedServerForFile } from '../../../test/feedServer';

const world = feedServerForFile();

const worthOf = async user => (await user.get('/summary')).netWorth;

async function holderAt50() {
  world.feed.setQuote('US', 'A', '50', 'EUR');
  return world.holder('A');
}

test('a new symbol is fetched at once, with its events and the rates', async () => {
  const user = await holderAt50();
  expect(await worthOf(user)).toBe('500.00');
  expect(world.feed.requests.map(each => each.kind).sort()).toEqual([
    'events',
    'fx',
    'quotes',
  ]);
});

test('GET /market refetches a price at 60 minutes, and not before', async () => {
  const user = await holderAt50();
  world.feed.setQuote('US', 'A', '55', 'EUR');
  world.pass(59);
  expect((await user.instrument()).quote.price).toBe('50');
  expect((await user.get('/sync')).marketDue).toBeUndefined();
  world.pass(1);
  expect((await user.get('/sync')).marketDue).toBe(true);
  expect((await user.instrument()).quote).toMatchObject({
    price: '55',
    fetchedAt: world.now(),
  });
  expect(await worthOf(user)).toBe('550.00');
});

test('the jobs refresh once an hour and let no price get older', async () => {
  world.pass(1);
  await holderAt50();
  const ages = [];
  world.pass(4);
  for (let run = 0; run < 36; run++) {
    const before = world.feed.calls('quotes');
    await world.server.runJobs();
    if (world.feed.calls('quotes') > before) {
      ages.push(world.now().slice(11, 16));
    }
    world.pass(5);
  }
  expect(ages).toEqual(['11:00', '12:00', '13:00']);
});

test('all users’ symbols are asked for once, in batches', async () => {
  const symbols = Array.from({ length: 60 }, (_, index) => `S${index}`);
  symbols.forEach(symbol => world.feed.setQuote('US', symbol, '1', 'EUR'));
  const writes = symbols.map(symbol => ({
    op: 'putHolding',
    id: crypto.randomUUID(),
    input: {
      type: 'stock',
      market: 'US',
      symbol,
      name: symbol,
      quantity: '1',
      currency: 'EUR',
    },
  }));
  for (let count = 0; count < 2; count++) {
    const user = await world.server.newUser({ pro: true });
    await user.ok('POST', '/writes/batch', { writes });
  }
  await world.server.idle();
  world.feed.requests.length = 0;
  world.pass(60);
  await world.server.runJobs();
  const asked = world.feed.requests.flatMap(each => each.query.symbols ?? []);
  expect(asked).toHaveLength(2);
  expect(asked.join().split(',').sort()).toEqual(symbols.sort());
});

test('many callers share one upstream call, and all get its result', async () => {
  const user = await holderAt50();
  world.feed.setQuote('US', 'A', '55', 'EUR');
  world.feed.requests.length = 0;
  world.feed.behave('hang');
  world.pass(60);
  const asking = Promise.all(Array.from({ length: 5 }, user.instrument));
  await vi.waitUntil(() => world.feed.calls('quotes') > 0, 10_000);
  world.feed.behave('ok');
  expect((await asking).map(each => each.quote.price)).toEqual(
    Array(5).fill('55'),
  );
  expect([world.feed.calls('quotes'), world.feed.calls('fx')]).toEqual([1, 1]);
});

test('a hanging source leaves the old price, and its late reply still counts', async () => {
  const user = await holderAt50();
  const before = await user.instrument();
  world.feed.setQuote('US', 'A', '55', 'EUR');
  world.feed.behave('hang');
  world.pass(60);
  expect(await user.instrument()).toEqual(before);
  expect(await worthOf(user)).toBe('500.00');
  world.feed.behave('ok');
  await world.server.idle();
  expect(await worthOf(user)).toBe('550.00');
});

test.each(['fail', 'rateLimit', 'junk', 'errorWith200'])(
  '%s leaves the last good price and rates with their true time',
  async behaviour => {
    const user = await holderAt50();
    const before = await user.get('/market');
    const version = await world.version();
    world.feed.behave(behaviour);
    world.passDays(1);
    await world.server.runJobs();
    expect(await user.get('/market')).toEqual(before);
    expect(await world.version()).toBe(version);
  },
);

test.each([
  ['zero', '0', undefined],
  ['negative', '-3', undefined],
  ['wordy', 'NaN', undefined],
  ['older', '51', '2026-03-01T10:00:00Z'],
])('a %s quote is ignored', async (_kind, price, asOf) => {
  const user = await holderAt50();
  const before = await user.instrument();
  world.feed.setQuote('US', 'A', price, 'EUR', asOf);
  world.pass(60);
  expect(await user.instrument()).toEqual(before);
});

test('a quote dated far ahead does not block the next', async () => {
  world.feed.setQuote('US', 'A', '50', 'EUR', '2126-03-02T10:00:00Z');
  const user = await world.holder('A');
  world.pass(60);
  world.feed.setQuote('US', 'A', '51', 'EUR', world.now());
  expect((await user.instrument()).quote.price).toBe('51');
});

test('failures are retried ever more slowly, and an outage is not "unknown"', async () => {
  world.feed.behave('fail');
  const user = await holderAt50();
  for (let second = 0; second < 12; second++) {
    expect(await user.instrument()).toMatchObject({
      quote: null,
      unknown: false,
    });
    world.pass(1 / 60);
  }
  expect(world.feed.calls('quotes')).toBe(3);
  world.feed.behave('ok');
  world.pass(1);
  expect((await user.instrument()).quote.price).toBe('50');
});

test('after a 429 the source is left alone, also for other symbols', async () => {
  world.feed.behave('rateLimit');
  const user = await holderAt50();
  world.feed.behave('ok');
  world.pass(0.5);
  await world.holder('B');
  expect(world.feed.calls('quotes')).toBe(1);
  world.pass(0.5);
  expect((await user.instrument()).quote.price).toBe('50');
});

test('pence become pounds once', async () => {
  world.feed.setRates('GBP', { EUR: '1.2' });
  world.feed.setQuote('EU', 'VOD.L', '450', 'GBp');
  const user = await world.holder('VOD.L', { market: 'EU', quantity: '200' });
  world.pass(60);
  await world.server.runJobs();
  expect(await worthOf(user)).toBe('1080.00');
});

test('the same run twice raises no version', async () => {
  const user = await holderAt50();
  world.passDays(1);
  await world.server.runJobs();
  const { cursor } = await user.get('/sync');
  const version = await world.version();
  world.pass(30);
  await world.server.runJobs();
  expect(await world.version()).toBe(version);
  await world.holder('OTHER');
  expect((await user.get(`/sync?cursor=${cursor}`)).market).toBeUndefined();
});

test('a symbol that nobody holds any more is forgotten', async () => {
  const user = await holderAt50();
  await user.get('/market/lookup?market=US&symbol=LOOKED');
  world.pass(65);
  await world.server.runJobs();
  expect(
    await world.server.context.db.query('SELECT symbol FROM instruments'),
  ).toEqual([{ symbol: 'A' }]);
});
