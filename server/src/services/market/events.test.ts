import { expect, test } from 'vitest';
import { feedServerForFile } from '../../../test/feedServer';
import { feedsOf } from '../../feeds/feeds';
import { sourcesOf } from '../../feeds/sources';

const world = feedServerForFile();

const dividend = (exDate, amount, payDate = exDate, currency = 'EUR') => ({
  exDate,
  payDate,
  amount,
  currency,
});
const setDividends = (...dividends) =>
  world.feed.setEvents('US', 'A', { dividends });
const fromDates = () =>
  world.feed.requests.flatMap(each => each.query.from ?? []);
const paidTo = async user =>
  (await user.get('/payments')).payments.map(each => Number(each.amount));
const worthOf = async user => (await user.get('/summary')).netWorth;

async function holderAt800(fields = {}) {
  world.feed.setQuote('US', 'A', '800', 'EUR');
  return world.holder('A', fields);
}

function splitToday() {
  world.feed.setQuote('US', 'A', '200', 'EUR');
  world.feed.setEvents('US', 'A', {
    splits: [
      { date: world.now().slice(0, 10), oldShares: '1', newShares: '4' },
    ],
  });
}

test('events are asked for once a day, from well before the income window', async () => {
  await holderAt800();
  for (let run = 0; run < 4; run++) {
    world.pass(6 * 60);
    await world.server.runJobs();
  }
  expect(fromDates()).toEqual(['2024-08-18', '2024-08-18']);
});

test('a holder from further back has the earlier events fetched at once', async () => {
  setDividends(dividend('2021-06-01', '2'));
  await holderAt800();
  const early = await holderAt800({ heldSince: '2020-01-15' });
  expect(fromDates()).toEqual(['2024-08-18', '2020-01-15']);
  expect(await paidTo(early)).toEqual([20]);
});

test('a jump is checked against the events, so a split moves no value', async () => {
  const user = await holderAt800();
  world.passDays(1);
  await world.server.runJobs();
  world.pass(60);
  splitToday();
  expect((await user.instrument()).quote.price).toBe('200');
  expect(await worthOf(user)).toBe('8000.00');
});

test.each([
  [14, '2000.00'],
  [15, '8000.00'],
])(
  'a split that a reply lacks after %i days leaves %s',
  async (days, worth) => {
    const user = await holderAt800();
    world.passDays(1);
    splitToday();
    await user.instrument();
    world.passDays(days);
    world.feed.setEvents('US', 'A', {});
    await user.instrument();
    expect(await worthOf(user)).toBe(worth);
  },
);

test('a jump waits while the events cannot be fetched', async () => {
  const user = await holderAt800();
  world.passDays(1);
  splitToday();
  world.feed.behave('fail', ['events']);
  expect((await user.instrument()).quote.price).toBe('800');
  world.feed.behave('ok');
  world.pass(1);
  expect((await user.instrument()).quote.price).toBe('200');
  expect(await worthOf(user)).toBe('8000.00');
});

test.each([
  ['the new day on the old price', '801', '2026-03-03T09:00:00Z'],
  ['the old day on an adjusted price', '200', '2026-03-02T21:00:00Z'],
])('a split moves no value when a source puts %s', async (_, price, asOf) => {
  const splits = [{ date: '2026-03-03', oldShares: '1', newShares: '4' }];
  world.feed.setEvents('US', 'A', { splits });
  const user = await holderAt800();
  world.passDays(1);
  world.feed.setQuote('US', 'A', price, 'EUR', asOf);
  await user.instrument();
  expect(await worthOf(user)).toBe('8000.00');
  world.pass(5 * 60);
  world.feed.setQuote('US', 'A', '201', 'EUR');
  await user.instrument();
  expect(await worthOf(user)).toBe('8040.00');
});

test('a phone that has synced before learns that dividends no longer come', async () => {
  const { context } = world.server;
  const full = context.feeds;
  const user = await holderAt800();
  const { cursor } = await user.get('/sync');
  const quotesOnly = {
    layout: 'plain',
    url: world.feed.url,
    kinds: ['quotes'],
  };
  context.feeds = feedsOf(sourcesOf(quotesOnly, 'part', {}));
  world.pass(61);
  await user.instrument();
  context.feeds = full;
  const { market } = await user.get(`/sync?cursor=${cursor}`);
  expect(market.instruments).toMatchObject([{ noDividendSource: true }]);
});

test.each([[['quotes']], [['quotes', 'splits']]])(
  'with sources of only %s, an instrument says that no dividends come',
  async kinds => {
    const { context } = world.server;
    const full = context.feeds;
    context.feeds = feedsOf(
      sourcesOf({ layout: 'plain', url: world.feed.url, kinds }, 'part', {}),
    );
    const user = await holderAt800();
    expect((await user.instrument()).noDividendSource).toBe(true);
    context.feeds = full;
    world.passDays(1);
    expect(await user.instrument()).not.toHaveProperty('noDividendSource');
  },
);

test.each([
  ['640', 1],
  ['639.99', 2],
  ['960.01', 2],
])('a move from 800 to %s makes %i calls for events', async (price, calls) => {
  const user = await holderAt800();
  world.pass(60);
  world.feed.setQuote('US', 'A', price, 'EUR');
  expect((await user.instrument()).quote.price).toBe(price);
  expect(world.feed.calls('events')).toBe(calls);
});

test('amounts of one ex-date add up, in pounds, and odd currencies are left out', async () => {
  setDividends(
    dividend('2026-01-05', '30', null, 'GBp'),
    dividend('2026-01-05', '0.2', '2026-02-01', 'GBP'),
    dividend('2026-01-05', '1', null, 'XYZ'),
    dividend('2025-07-07', '0'),
  );
  expect((await (await holderAt800()).instrument()).dividends).toEqual([
    dividend('2026-01-05', '0.5', '2026-02-01', 'GBP'),
  ]);
});

test('a revised or withdrawn dividend replaces the old one', async () => {
  setDividends(dividend('2026-01-05', '1'), dividend('2026-03-03', '3'));
  const user = await holderAt800({ heldSince: '2026-01-01' });
  expect(await paidTo(user)).toEqual([10]);
  setDividends(dividend('2026-01-05', '2'));
  world.passDays(1);
  await world.server.runJobs();
  expect((await user.instrument()).dividends).toHaveLength(1);
  expect(await paidTo(user)).toEqual([20]);
});

test('an unreadable row withdraws nothing', async () => {
  setDividends(dividend('2026-01-05', '1'));
  const user = await holderAt800({ heldSince: '2026-01-01' });
  setDividends(dividend('2026-01-05', 'soon'));
  world.passDays(1);
  expect((await user.instrument()).dividends).toEqual([
    dividend('2026-01-05', '1'),
  ]);
});

test('a sold holding gets a dividend that is reported late, then is left alone', async () => {
  const user = await holderAt800();
  world.passDays(5);
  await user.ok('DELETE', `/holdings/${user.holding.id}`);
  await world.server.idle();
  setDividends(dividend('2026-03-04', '1', '2026-04-01'));
  world.feed.requests.length = 0;
  for (const days of [400, 1]) {
    world.passDays(days);
    await world.server.runJobs();
  }
  expect(await paidTo(user)).toEqual([10]);
  expect([world.feed.calls('events'), world.feed.calls('quotes')]).toEqual([
    1, 0,
  ]);
});

test('years of downtime leave no gap', async () => {
  const user = await holderAt800();
  setDividends(dividend('2026-04-01', '1'), dividend('2028-04-01', '2'));
  world.passDays(3 * 365);
  await world.server.runJobs();
  expect(await paidTo(user)).toEqual([20, 10]);
});
