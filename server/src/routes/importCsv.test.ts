import { planDividends } from '@pit/core/imports/dividends';
import { inputOf } from '@pit/core/holdings/toInput';
import { planReview, writesOf } from '@pit/core/imports/review';
import { LIMITS } from '@pit/core/limits';
import { csvPreviewSchema } from '@pit/core/schemas/csvImport';
import { afterAll, expect, test } from 'vitest';
import { csvOf, csvSample } from '../../test/csvFiles';
import { startFeedStandIn } from '../../test/feedStandIn';
import { cash, deposit, stock } from '../../test/holdings';
import { startTestServer } from '../../test/testServer';

const feed = await startFeedStandIn();
const server = await startTestServer({
  env: feed.env,
  now: '2027-01-05T12:00:00Z',
});
afterAll(async () => {
  await server.stop();
  await feed.stop();
});

type User = Awaited<ReturnType<typeof server.newUser>>;

async function importFile(user: User, file: Buffer, afterTax = false) {
  const preview = csvPreviewSchema.parse(
    await user.ok('POST', '/import/csv', file),
  );
  const { holdings } = await user.get('/holdings');
  const plan = planReview(preview.rows, {}, { holdings, tier: 'pro' });
  const dividends = planDividends(preview.payments, plan, {
    held: true,
    others: false,
    afterTax,
  });
  const writes = [...writesOf(plan), ...dividends.writes];
  await user.ok('POST', '/writes/batch', { writes });
  return writes;
}

test('a preview needs a token and saves nothing', async () => {
  const user = await server.newUser();
  const file = csvSample('ibkr-activity');
  expect((await server.guest.send('POST', '/import/csv', file)).status).toBe(
    401,
  );
  expect((await user.ok('POST', '/import/csv', file)).rows).toHaveLength(8);
  expect((await user.get('/holdings')).holdings).toEqual([]);
});

test('neither a resend nor a second import adds anything', async () => {
  const user = await server.newUser();
  const writes = await importFile(user, csvSample('ibkr-activity'), true);
  await user.ok('POST', '/writes/batch', { writes });
  const { payments } = await user.get('/payments');
  expect(payments).toMatchObject([{ amount: '210.00' }, { amount: '13.26' }]);
  expect((await user.get('/holdings')).holdings).toHaveLength(8);

  await user.ok('DELETE', `/payments/${payments[0].id}`);
  expect(await importFile(user, csvSample('ibkr-activity'))).toEqual([]);
});

test('our own export comes back unchanged', async () => {
  const [owner, other] = [
    await server.newUser({ pro: true }),
    await server.newUser(),
  ];
  for (const holding of [
    stock('KO', '1.234', {
      name: '=SUM(1; "2")',
      cost: '60.5',
      heldSince: '2024-01-02',
      withholdingPercent: '15',
    }),
    stock('KO', '3', {
      name: 'Total',
      manualValue: '70',
      manualValueOn: '2026-12-01',
    }),
    stock('700', '100', { market: 'HK', name: '腾讯', currency: 'HKD' }),
    stock('000001', '1000', { type: 'fund', market: 'CNFUND', name: '000001' }),
    stock('BTC', '0.000000000000000001', {
      type: 'crypto',
      market: 'CRYPTO',
      name: 'N/A',
    }),
    { ...cash('0', 'JPY'), name: "'Spare'" },
    deposit('12000', '3.125', { maturity: '2028-02-03' }),
    { type: 'property', name: '-', currency: 'GBP', manualValue: '250000' },
  ]) {
    await owner.addHolding(holding);
  }
  const file = Buffer.from(await owner.get('/export/holdings.csv'));
  expect(await importFile(owner, file)).toEqual([]);

  await importFile(other, file);
  const fieldsOf = async (user: User) =>
    new Set(
      [...(await user.get('/holdings')).holdings].map(holding => ({
        ...inputOf(holding),
        source: null,
      })),
    );
  expect(await fieldsOf(other)).toEqual(await fieldsOf(owner));
});

test('an ISIN becomes the listing in its currency, or stays with its price', async () => {
  const listing = { market: 'EU', name: 'Munich Re', type: 'stock' };
  feed.setHits('DE0008430026', [
    { ...listing, symbol: 'MUV2.SW', currency: 'CHF' },
    { ...listing, symbol: 'MUV2.DE', currency: 'EUR' },
  ]);
  const user = await server.newUser();
  expect(
    (await user.ok('POST', '/import/csv', csvSample('german-cp1252'))).rows,
  ).toMatchObject([
    { symbol: 'MUV2.DE', doubts: [] },
    { symbol: 'IE00BK5BQT80', manualValue: '140', doubts: ['symbol'] },
  ]);
});

test('a refusal carries the columns, and the query corrects the reading', async () => {
  const user = await server.newUser();
  const file = csvOf('Papier;Hoeveel;Sinds', '700;1.200;2030-01-01');
  expect(await user.send('POST', '/import/csv', file)).toMatchObject({
    status: 422,
    body: { columns: [{ heading: 'Papier', sample: '700' }, {}, {}] },
  });
  const query =
    'mapping=symbol:0,quantity:1,heldSince:2&decimalMark=,&currency=HKD&encoding=latin1';
  expect(
    (await user.ok('POST', `/import/csv?${query}`, file)).rows,
  ).toMatchObject([
    {
      symbol: '0700',
      quantity: '1200',
      heldSince: null,
      doubts: ['heldSince'],
    },
  ]);
});

test.each([
  ['an empty file', '', Buffer.alloc(0), 422],
  ['an oversized file', '', Buffer.alloc(LIMITS.uploadBytes + 1), 413],
  ['an unknown role', '?mapping=colour:1', csvOf('a,b'), 400],
  ['an unknown encoding', '?encoding=runes', csvOf('a,b'), 422],
])('%s is refused', async (_name, query, file, status) => {
  const user = await server.newUser();
  expect((await user.send('POST', `/import/csv${query}`, file)).status).toBe(
    status,
  );
});
