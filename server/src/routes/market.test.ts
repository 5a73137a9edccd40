import { marketReplySchema } from '@pit/core/schemas/market';
import { expect, test, vi } from 'vitest';
import { feedServerForFile } from '../../test/feedServer';
import { POSTGRES_URL } from '../../test/testDatabase';
import { startTestServer } from '../../test/testServer';

const world = feedServerForFile();

const lookup = async (market, symbol) =>
  (await world.server.newUser()).get(
    `/market/lookup?${new URLSearchParams({ market, symbol })}`,
  );
const search = async q =>
  (await world.server.newUser()).get(
    `/market/search?${new URLSearchParams({ q })}`,
  );

test.each([
  '/market',
  '/market/search?q=a',
  '/market/lookup?market=US&symbol=A',
])('%s needs a token', async path => {
  expect((await world.server.guest.send('GET', path)).status).toBe(401);
});

test('a caller gets the instruments of their own holdings alone', async () => {
  world.feed.setQuote('US', 'A', '1.000000000000000001', 'USD');
  await world.holder('B');
  const reply = await (await world.holder('A')).get('/market');
  expect(marketReplySchema.parse(reply).instruments).toMatchObject([
    { symbol: 'A', quote: { price: '1.000000000000000001' } },
  ]);
});

test('a lookup takes any spelling of a Hong Kong symbol, and serves the holding', async () => {
  world.feed.setQuote('HK', '0700', '400', 'HKD');
  for (const typed of ['700', '00700', '0700.hk']) {
    expect(await lookup('HK', typed)).toMatchObject({
      status: 'priced',
      instrument: { symbol: '0700', quote: { price: '400' } },
    });
  }
  await world.holder('700', { market: 'HK' });
  expect([world.feed.calls('quotes'), world.feed.calls('events')]).toEqual([
    1, 1,
  ]);
});

test('a lookup tells an unknown symbol from an outage', async () => {
  expect((await lookup('US', 'NOPE')).status).toBe('unknown');
  world.feed.behave('junk');
  expect((await lookup('US', 'OTHER')).status).toBe('unreachable');
});

test.each(['BTC', 'ZAc'])('a price in %s is not guessed at', async currency => {
  world.feed.setQuote('US', 'A', '5', currency);
  expect(await lookup('US', 'A')).toMatchObject({
    status: 'unknown',
    instrument: { quote: null },
  });
});

test('symbols and search text reach the source as typed', async () => {
  await lookup('US', 'A&B=C/D');
  await search('腾讯 & co?#');
  expect(world.feed.requests.map(each => each.query)).toEqual(
    expect.arrayContaining([
      { market: 'US', symbols: 'A&B=C/D' },
      { q: '腾讯 & co?#' },
    ]),
  );
});

test.each(['A,B', '..'])('the symbol %s is sent nowhere', async symbol => {
  expect((await lookup('US', symbol)).status).toBe('unknown');
  expect(world.feed.calls('quotes') + world.feed.calls('events')).toBe(0);
});

test('a search gives usable hits in the stored spelling, and is asked once', async () => {
  const hit = { market: 'HK', name: 'Sample', type: 'stock', currency: 'HKD' };
  world.feed.setHits('XX0000000001', [
    { ...hit, symbol: '00005' },
    { ...hit, symbol: '5' },
    { ...hit, symbol: '6', type: 'option' },
    { ...hit, market: 'EU', symbol: 'smp.l', currency: 'GBp' },
    { ...hit, symbol: '7', currency: 'XYZ' },
  ]);
  await search('xx0000000001');
  expect(await search('XX0000000001')).toEqual({
    status: 'ok',
    results: [
      { ...hit, symbol: '0005' },
      { ...hit, market: 'EU', symbol: 'SMP.L', currency: 'GBP' },
      { ...hit, symbol: '0007', currency: null },
    ],
  });
  expect(world.feed.calls('search')).toBe(1);
});

test('a failed search says so and is not remembered', async () => {
  world.feed.behave('fail');
  expect(await search('x')).toEqual({ status: 'unreachable', results: [] });
  world.feed.behave('ok');
  expect(await search('x')).toEqual({ status: 'ok', results: [] });
});

test.runIf(POSTGRES_URL)('two instances share one upstream call', async () => {
  const { feed, server } = world;
  feed.setQuote('US', 'A', '50', 'EUR');
  const user = await world.holder('A');
  world.pass(60);
  const second = await startTestServer({
    env: feed.env,
    database: server.database,
    now: world.now(),
  });
  feed.setQuote('US', 'A', '55', 'EUR');
  feed.requests.length = 0;
  feed.behave('hang');
  const asking = Promise.all(
    [user, second.withToken(user.token)].map(each => each.get('/market')),
  );
  await vi.waitUntil(() => feed.calls('quotes') > 0, 10_000);
  feed.behave('ok');
  const replies = await asking;
  await second.stop();
  expect(replies.map(each => each.instruments[0].quote.price)).toEqual([
    '55',
    '55',
  ]);
  expect([feed.calls('quotes'), feed.calls('fx')]).toEqual([1, 1]);
});
