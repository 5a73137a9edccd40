import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  drawScreen,
  formWith,
  silence,
  THREE_POSITIONS,
} from '../../test/captureFiles';
import { startFeedStandIn } from '../../test/feedStandIn';
import { startTestServer } from '../../test/testServer';

let server, feed;
beforeAll(async () => {
  feed = await startFeedStandIn();
  server = await startTestServer({ env: feed.env });
});
afterAll(() => Promise.all([server.stop(), feed.stop()]));

const upload = (user, bytes) =>
  user.send('POST', '/import/screenshot', formWith('image', bytes));
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

describe('a screenshot with no AI endpoint', () => {
  test('gives its rows, uses one import and saves nothing', async () => {
    const user = await server.newUser({ pro: true });
    const { body } = await upload(user, await drawScreen(THREE_POSITIONS));
    expect(body.rows).toMatchObject([
      { symbol: 'TSLA', quantity: '14', market: 'US', currency: 'USD' },
      { symbol: 'SPY', quantity: '102.25', source: 'screenshot' },
      { symbol: 'PEP', quantity: '2300' },
    ]);
    expect(body.quota.screenshots.remaining).toBe(99);
    expect((await user.get('/holdings')).holdings).toEqual([]);
  });

  test('is read when it is dark and has decimal commas', async () => {
    const rows = [
      ['ALV.DE', '12,5 Stk.', '3.642,50 €'],
      ['SAP.DE', '1.200 Stk.', '241.320,00 €'],
    ];
    const { body } = await upload(
      await server.newUser({ pro: true }),
      await drawScreen(rows, { dark: true }),
    );
    expect(body.rows).toMatchObject([
      { symbol: 'ALV.DE', quantity: '12.5', market: 'EU', currency: 'EUR' },
      { symbol: 'SAP.DE', quantity: '1200' },
    ]);
  });

  test('needs Pro', async () => {
    const reply = await upload(await server.newUser(), await drawScreen([]));
    expect([reply.status, reply.body.error.code]).toEqual([
      402,
      'pro_required',
    ]);
  });

  test.each([
    ['text alone', () => drawScreen([])],
    ['one pixel', () => plain(1, 1).png().toBuffer()],
    ['a thin strip', () => plain(9000, 1).png().toBuffer()],
    ['a thin column', () => plain(1, 9000).png().toBuffer()],
  ])('of %s finds nothing and costs nothing', async (_, draw) => {
    const { body } = await upload(
      await server.newUser({ pro: true }),
      await draw(),
    );
    expect(body).toMatchObject({
      rows: [],
      quota: { screenshots: { remaining: 100 } },
    });
  });

  test.each([
    ['a text file', 422, /not a JPEG/, async () => Buffer.from('a,b\n1,2')],
    ['an empty file', 422, /not a JPEG/, async () => Buffer.alloc(0)],
    [
      'a drawing',
      422,
      /not a JPEG/,
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'half an image',
      422,
      /damaged/,
      async () => (await drawScreen(THREE_POSITIONS)).subarray(0, 4000),
    ],
    ['11 MB', 413, /10 MB/, async () => Buffer.alloc(11 * 2 ** 20)],
    [
      'too many pixels',
      413,
      /megapixels/,
      () => plain(8000, 7000).png().toBuffer(),
    ],
  ])('%s is refused and costs nothing', async (_, status, message, make) => {
    const user = await server.newUser({ pro: true });
    const reply = await upload(user, await make());
    expect(reply.status).toBe(status);
    expect(reply.body.error.message).toMatch(message);
    expect((await user.get('/quota')).quota.screenshots.remaining).toBe(100);
  });

  test('in no form, or under another name, names the field', async () => {
    const user = await server.newUser({ pro: true });
    for (const body of [{}, formWith('photo', Buffer.from('x'))]) {
      const reply = await user.send('POST', '/import/screenshot', body);
      expect([reply.status, reply.body.error.message]).toEqual([
        400,
        expect.stringMatching(/^image: /),
      ]);
    }
  });
});

describe('a sentence with no AI endpoint', () => {
  const say = async text =>
    (await server.newUser()).send('POST', '/import/sentence', { text });
  const hit = (symbol, name) => ({
    market: 'US',
    symbol,
    name,
    type: 'stock',
    currency: 'USD',
  });

  test('has its name looked up', async () => {
    feed.setHits('Apple', [hit('AAPL', 'Apple Inc.')]);
    expect((await say('twelve shares of Apple')).body.rows).toMatchObject([
      {
        ...hit('AAPL', 'Apple Inc.'),
        quantity: '12',
        source: 'voice',
        doubts: [],
      },
    ]);
  });

  test('marks the symbol when several fit', async () => {
    feed.setHits('Alphabet', [
      hit('GOOGL', 'Alphabet A'),
      hit('GOOG', 'Alphabet C'),
    ]);
    expect((await say('3 shares of Alphabet')).body.rows).toMatchObject([
      { symbol: 'GOOGL', doubts: ['symbol'] },
    ]);
  });

  test('leaves an unknown name for the user to complete', async () => {
    const [row] = (await say('3 shares of Nowhere')).body.rows;
    expect(row).toMatchObject({
      name: 'Nowhere',
      quantity: '3',
      doubts: ['symbol'],
    });
    expect(row.symbol).toBeUndefined();
  });

  test('leaves out a value that breaks the form’s rules', async () => {
    const [row] = (await say('a 500 euro deposit at 300 percent')).body.rows;
    expect([row.rate, row.doubts]).toEqual([undefined, ['rate']]);
  });

  test('is refused when it is empty or too long', async () => {
    expect((await say(' ')).status).toBe(400);
    expect((await say('a'.repeat(1001))).status).toBe(400);
  });

  test('is limited to 60 an hour', async () => {
    const user = await server.newUser();
    const send = () => user.send('POST', '/import/sentence', { text: 'Hello' });
    await Promise.all(Array.from({ length: 60 }, send));
    expect((await send()).body.error.code).toBe('rate_limited');
  });
});

test('a recording needs the speech endpoint', async () => {
  const user = await server.newUser();
  const reply = await user.send(
    'POST',
    '/import/voice',
    formWith('audio', silence(1)),
  );
  expect([reply.status, reply.body.error.message]).toEqual([
    503,
    'This server has no speech service.',
  ]);
});
