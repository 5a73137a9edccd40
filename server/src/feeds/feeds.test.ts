import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { cash, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';
import { feedsCheckCommand } from '../commands/feedsCheck';
import { SetupError } from '../config/config';
import { recordFeedSetup } from '../services/market/setup';
import { loadFeeds } from './feeds';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pit-test-'));
const FEEDS_FILE = path.join(folder, 'feeds.json');
const KEY = 'made-up/key';

/** A stand-in for sources of any layout: made-up bodies by first path part. */
let bodies,
  requests,
  origin,
  server,
  day = 1;
const standIn = http.createServer((request, response) => {
  requests.push(request);
  const [, name, rest] = /^\/(\w+)\/?(.*)/.exec(request.url);
  const body = bodies[name];
  const reply = typeof body === 'function' ? body(rest, response) : body;
  if (!response.headersSent) {
    response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  }
});

const load = (sources, env = {}) => {
  fs.writeFileSync(FEEDS_FILE, `\ufeff${JSON.stringify({ sources })}`);
  return loadFeeds({ FEEDS_FILE }, env);
};
const nextDay = () =>
  server.setTime(new Date(Date.UTC(2026, 2, ++day)).toISOString());

async function serve(replies, ...sources) {
  [bodies, requests] = [replies, []];
  const placed = sources.map(each => ({
    ...each,
    url: `${origin}/${each.url}`,
  }));
  server.context.feeds = await load(placed, { KEY });
  nextDay();
}

async function marketOf(...holdings) {
  const user = await server.newUser();
  const writes = holdings.map(input => ({
    op: 'putHolding',
    id: crypto.randomUUID(),
    input,
  }));
  await user.ok('POST', '/writes/batch', { writes });
  await server.idle();
  return () => user.get('/market');
}

const quoteList = (symbols, price = 5) => ({
  quoteResponse: {
    result: symbols
      .split(',')
      .map(symbol => ({ symbol, regularMarketPrice: price, currency: 'USD' })),
  },
});
const listAt = (name, more = {}) => ({
  layout: 'quote-list-json',
  url: `${name}/{symbols}`,
  ...more,
});
const pricesIn = async market =>
  (await market()).instruments.map(each => each.quote?.price ?? each.unknown);

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${standIn.address().port}`;
  server = await startTestServer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await server.stop();
  standIn.closeAllConnections();
  standIn.close();
  fs.rmSync(folder, { recursive: true });
});

test('with no setting there is no source, and the bundled rates serve', async () => {
  const user = await server.newUser();
  expect(await user.get('/market')).toMatchObject({
    quotedMarkets: [],
    rates: { origin: 'bundled' },
  });
  expect((await user.get('/market/search?q=a')).status).toBe('no_source');
  expect((await user.get('/market/lookup?market=US&symbol=A')).status).toBe(
    'no_source',
  );
});

test('phones learn of a change of sources, once', async () => {
  const user = await server.newUser();
  const before = await user.get('/sync');
  await serve({}, listAt('list', { markets: ['HK'] }));
  await recordFeedSetup(server.context);
  const { cursor, market } = await user.get(`/sync?cursor=${before.cursor}`);
  expect(market.quotedMarkets).toEqual(['HK']);
  await recordFeedSetup(server.context);
  expect((await user.get(`/sync?cursor=${cursor}`)).cursor).toBe(cursor);
});

test('a source that names no fund serves only those known to be in yuan', async () => {
  const names = { '000001': '样本混合', '000002': '样本(QDII)美元' };
  const Datas = Object.entries(names).map(([FCODE, SHORTNAME]) => ({
    FCODE,
    SHORTNAME,
    NAV: '1.5',
    NAVCHGRT: '0.1',
    PDATE: '2026-02-26',
  }));
  const payout = { FSRQ: '2026-01-05', FHFCZ: '0.02', FHFCBZ: '0' };
  await serve(
    {
      batch: { ErrCode: 0, Datas },
      history: code => ({
        ErrCode: 0,
        Data: {
          SYType: code === '000003' ? '每万份收益' : null,
          LSJZList: [{ FSRQ: '2026-02-27', DWJZ: '1.6' }],
        },
      }),
      payouts: { ErrCode: 0, Datas: { FHINFO: [payout] } },
    },
    { layout: 'fund-batch-json', url: 'batch/{symbols}' },
    { layout: 'fund-history-json', url: 'history/{symbol}' },
    { layout: 'fund-payouts-json', url: 'payouts/{symbol}' },
  );
  const market = await marketOf(
    ...['000001', '000002', '000003'].map(code =>
      stock(code, '1', { type: 'fund', market: 'CNFUND' }),
    ),
  );
  const [yuan, dollars] = (await market()).instruments;
  expect(yuan.dividends).toMatchObject([{ amount: '0.02', currency: 'CNY' }]);
  expect(dollars).toMatchObject({ dividends: [], noDividendSource: true });
  expect(await pricesIn(market)).toEqual(['1.5', true, '1']);
  bodies.batch = { ErrCode: 0, Datas: [] };
  nextDay();
  expect(await pricesIn(market)).toEqual(['1.6', true, '1']);
});

test('a later source is asked for what the earlier lacks, in its own spelling', async () => {
  await serve(
    { first: quoteList('0001.HK', 1), second: rest => quoteList(rest, 2) },
    listAt('first'),
    listAt('second', { aliases: { '0002': 'two' } }),
  );
  const market = await marketOf(
    ...['1', '2'].map(each => stock(each, '1', { market: 'HK' })),
  );
  expect(await pricesIn(market)).toEqual(['1', '2']);
  expect(requests.map(each => each.url)).toEqual([
    '/first/0001.HK,0002.HK',
    '/second/two',
  ]);
});

test.each([
  ['SLOW', (_rest, response) => response.write('{')],
  ['HUGE', rest => JSON.stringify(quoteList(rest)).padEnd(6e6)],
  [
    'MOVED',
    (_rest, response) => response.writeHead(302, { Location: '/none/x' }).end(),
  ],
])(
  'a %s reply is an outage, even if the next source has no such symbol',
  async (symbol, bad) => {
    await serve(
      { bad, none: quoteList('OTHER') },
      listAt('bad', { timeoutMs: 500 }),
      listAt('none'),
    );
    expect(await pricesIn(await marketOf(stock(symbol, '1')))).toEqual([false]);
    expect(requests).toHaveLength(2);
  },
);

test('a symbol that spoils its batch costs the others nothing', async () => {
  const picky = (rest, response) =>
    rest.includes('ODD') ? response.writeHead(400).end() : quoteList(rest);
  await serve({ picky }, listAt('picky'));
  const market = await marketOf(
    ...['B1', 'B2', 'ODD'].map(each => stock(each, '1')),
  );
  expect(await pricesIn(market)).toEqual(['5', '5', false]);
});

test('a spaced source gets one request at a time, and rests when it is down', async () => {
  await serve(
    { down: (_rest, response) => response.writeHead(503).end() },
    listAt('down', { batchSize: 1, spacingMs: 20 }),
  );
  await marketOf(...[...'123456'].map(each => stock(`D${each}`, '1')));
  expect(requests).toHaveLength(3);
});

test('with no source of events, a jump is accepted', async () => {
  await serve({ list: quoteList('J') }, listAt('list'));
  const market = await marketOf(stock('J', '1'));
  bodies.list = quoteList('J', 50);
  nextDay();
  expect(await pricesIn(market)).toEqual(['50']);
});

test('adjusted dividends are stored as declared, and older history is kept', async () => {
  const header = 'ex_dividend_date,payment_date,amount\n';
  const split = (ticker, date) => ({
    ticker,
    execution_date: date,
    split_from: 1,
    split_to: 4,
  });
  await serve(
    {
      paid: `${header}2025-12-01,None,0.3\n2025-03-01,None,0.25\n`,
      split: {
        status: 'OK',
        results: [
          split('E', '2025-06-10'),
          split('E', '2025-06-03'),
          split('OTHER', '2025-09-01'),
        ],
      },
    },
    { layout: 'dividend-table-csv', url: 'paid/{symbol}', splitAdjusted: true },
    { layout: 'split-list-json', url: 'split/{symbol}' },
  );
  const market = await marketOf(stock('E', '1'));
  bodies.paid = `${header}2025-12-01,None,0.31\n`;
  nextDay();
  expect((await market()).instruments).toMatchObject([
    {
      dividends: [{ amount: '1' }, { amount: '0.31' }],
      splits: [{ date: '2025-06-10' }],
    },
  ]);
});

test('a later source of rates fills the gaps, whichever way round it quotes', async () => {
  await serve(
    {
      columns: {
        result: { records: [{ end_of_day: '2026-03-01', usd: 8, eur: 10 }] },
      },
      pair: 'timestamp,close\n2026-02-27,32\n',
    },
    { layout: 'rate-columns-json', url: 'columns' },
    {
      layout: 'pair-bars-csv',
      url: 'pair/{base}{quote}',
      currencies: ['EUR', 'TWD'],
    },
  );
  expect((await (await marketOf(cash('1')))()).rates).toMatchObject({
    base: 'HKD',
    rates: { USD: { rate: '0.125' }, EUR: { rate: '0.1' }, TWD: { rate: '4' } },
  });
  expect(requests.map(each => each.url)).toEqual(['/columns', '/pair/USDTWD']);
});

test('a secret reaches the source, and neither the log, the app nor a check', async () => {
  await serve(
    { echo: { finance: { error: { description: `Bad key ${KEY}` } } } },
    listAt('echo', {
      name: 'mine',
      url: 'echo/{symbols}?key=${KEY}',
      headers: { 'X-Key': '${KEY}' },
    }),
  );
  const warn = vi.spyOn(server.context.log, 'warn');
  const reply = await (await marketOf(stock('K', '1')))();
  expect([requests[0].url, requests[0].headers['x-key']]).toEqual([
    '/echo/K?key=made-up%2Fkey',
    KEY,
  ]);
  expect(warn.mock.calls).toEqual([
    [{ source: 'mine', reason: 'refused' }, 'A market source failed'],
  ]);
  expect(JSON.stringify(reply)).not.toMatch(/made-up|mine/);

  const log = vi.spyOn(console, 'log').mockReturnValue();
  Object.entries({ FEEDS_FILE, KEY }).forEach(each => vi.stubEnv(...each));
  await feedsCheckCommand.parseAsync([], { from: 'user' });
  expect(log.mock.calls).toEqual([
    ['mine (quotes): error\n  ! The reply is an error: "Bad key [secret]"'],
  ]);
  expect(process.exitCode).toBe(1);
  process.exitCode = 0;
  vi.unstubAllEnvs();
});

test.each([
  [{ layout: 'nope' }, 'layout: must be one of plain, '],
  [{ layout: undefined }, 'valid: is required'],
  [{ url: undefined }, 'url: is required'],
  [{ url: 'file:///{symbols}' }, 'url must be an http'],
  [{ url: 'http://{symbol}.localhost/' }, 'url must be an http'],
  [{ url: 'http://localhost/' }, 'url needs the placeholder {symbols}'],
  [
    { url: 'http://localhost/{symbols}{isin}' },
    'url has the unknown placeholder {isin}',
  ],
  [{ headers: { Key: '${UNSET}' } }, 'headers.Key needs UNSET'],
  [{ batchsize: 3 }, 'batchsize is not a field'],
  [{ markets: ['MARS'] }, 'markets.0: '],
  [{ charset: 'runes' }, 'charset: '],
  [{ quotes: 'rows[' }, 'quotes: is not valid JSONata'],
  [{ kinds: ['rates'] }, 'kinds: '],
  [
    { layout: 'dividend-table-csv', splitAdjusted: true },
    'splitAdjusted needs a source of splits for US',
  ],
])('the source %j is refused by name and field', async (fields, message) => {
  const loading = load([
    {
      name: 'mine',
      layout: 'quote-list-json',
      url: 'http://localhost/{symbols}',
      ...fields,
    },
  ]);
  await expect(loading).rejects.toThrow(SetupError);
  await expect(loading).rejects.toThrow(`"mine": ${message}`);
});

test('a file that is missing or is not JSON is named', async () => {
  fs.writeFileSync(FEEDS_FILE, '{"sources": [,]}');
  await expect(loadFeeds({ FEEDS_FILE }, {})).rejects.toThrow('must be JSON');
  await expect(loadFeeds({ FEEDS_FILE: `${FEEDS_FILE}x` }, {})).rejects.toThrow(
    'Cannot read FEEDS_FILE',
  );
});
