import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { startFeedStandIn } from '../../server/test/feedStandIn';
import { cash, stock } from '../../server/test/holdings';
import { PHONE } from './support/browser';
import { expect, startPagesServer, test as base } from './support/fixtures';
import {
  addHolding,
  fillHolding,
  holdingRow,
  openHoldingForm,
  saveForm,
  swipeLeft,
  swipeToDelete,
} from './support/ledger';
import { cutOffApi, openTab, signIn } from './support/signIn';

type Feed = Awaited<ReturnType<typeof startFeedStandIn>>;
type User = { get(path: string): Promise<{ holdings: object[] }> };

const test = base.extend<object, { feed: Feed }>({
  feed: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const feed = await startFeedStandIn();
      feed.setRates('EUR', { USD: '1.25', GBP: '0.8' });
      await provide(feed);
      await feed.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ feed }, provide) => {
      const server = await startPagesServer(feed.env);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const expectStored = (user: User, holdings: object[]) =>
  expect
    .poll(async () => (await user.get('/holdings')).holdings)
    .toMatchObject(holdings);

const back = (page: Page) =>
  page.getByRole('button', { name: 'Back' }).first().click();

async function resize(page: Page, name: string, field: string, text: string) {
  await holdingRow(page, name).click();
  await page.getByTestId('edit-size').click();
  await page.getByTestId(field).fill(text);
}

test('a stock, cash, a deposit and a flat in three currencies add up', async ({
  page,
  server,
  feed,
  openAs,
}) => {
  feed.setQuote('US', 'ACME', '125', 'USD');
  feed.setHits('acme', [
    {
      market: 'US',
      symbol: 'ACME',
      name: 'Acme Corp',
      type: 'stock',
      currency: 'USD',
    },
  ]);
  const user = await server.newUser();
  await openAs(user);

  await openHoldingForm(page);
  await page.getByTestId('symbol-search').fill('acme');
  await page.getByTestId('symbol-hit').click();
  await expect(page.getByTestId('lookup')).toContainText('US$125.00');
  await page.getByTestId('quantity').fill('10');
  await saveForm(page);
  await addHolding(page, {
    type: 'cash',
    name: 'Wallet',
    amount: '800',
    currency: 'GBP',
  });
  await addHolding(page, {
    type: 'deposit',
    name: 'Savings',
    amount: '12.000,00',
    rate: '3',
  });
  await addHolding(page, { type: 'property', name: 'Flat', amount: '186,000' });

  await expect(page.getByTestId('holdings-total')).toHaveText('€200,000.00');
  await expect(holdingRow(page, 'Acme Corp')).toContainText(
    /10 shares.*€1,000.00.*0.5%/,
  );
  await expect(holdingRow(page, 'Wallet')).toContainText(/£800.00.*€1,000.00/);
  await expect(holdingRow(page, 'Flat')).toContainText('93.0%');
  await expect
    .poll(() => user.get('/summary'))
    .toMatchObject({ netWorth: '200000.00', monthlyIncome: '30.00' });
});

test('acceptance 4: the 16th stock opens the Paywall, and cash still saves', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  for (let count = 1; count <= 15; count++) {
    await user.addHolding(stock(`FREE${count}`, '1', { manualValue: '10' }));
  }
  await openAs(user);
  await openHoldingForm(page);
  await fillHolding(page, {
    type: 'stock',
    market: 'US',
    symbol: 'FREE16',
    quantity: '7',
    price: '10',
  });
  await page.getByTestId('save').click();

  await expect(page.getByTestId('paywall')).toBeVisible();
  await back(page);
  await expect(page.getByTestId('quantity')).toHaveValue('7');
  await fillHolding(page, { type: 'cash', name: 'Wallet', amount: '50' });
  await saveForm(page);

  await expect(page.getByTestId('holdings-total')).toHaveText('€200.00');
  await expect(page.getByTestId('free-slots')).toHaveText(
    '15 of 15 free slots used',
  );
  await expect
    .poll(async () => (await user.get('/holdings')).holdings)
    .toHaveLength(16);
});

test('bad input is named on its field and stores nothing', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await openHoldingForm(page);
  await fillHolding(page, {
    type: 'stock',
    market: 'US',
    symbol: 'NOSUCH',
    quantity: '0',
  });
  await expect(page.getByTestId('lookup')).toContainText('No price source');
  await page.getByTestId('save').click();
  await expect(page.getByTestId('quantity-error')).toHaveText(
    'Must be more than 0',
  );
  await expect(page.getByTestId('quantity')).toBeFocused();
  await expect(page.getByTestId('price-error')).toHaveText('Fill this in');

  await fillHolding(page, {
    type: 'deposit',
    name: 'Savings',
    amount: '1,2,3',
    rate: '101',
  });
  await page.getByTestId('maturity').pressSequentially('03');
  await page.getByTestId('save').click();
  await expect(page.getByTestId('amount-error')).toContainText(
    'Enter a number',
  );
  await expect(page.getByTestId('rate-error')).toHaveText(
    'Must be between 0 and 100',
  );
  await expect(page.getByTestId('maturity-error')).toHaveText(
    'Enter a whole date',
  );

  await back(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('rate')).toHaveValue('101');
  await back(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('no-holdings')).toBeVisible();
  await expectStored(user, []);
});

test('a swipe deletes after a question, and undo brings the same holding back', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  const { id } = await user.addHolding(cash('5000'));
  await openAs(user);
  await openTab(page, 'Holdings');

  await swipeToDelete(page, holdingRow(page, 'Cash in EUR'));
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('holdings-total')).toHaveText('€0.00');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('holdings-total')).toHaveText('€5,000.00');
  await expectStored(user, [{ id, revision: 3 }]);
});

test('a size edit is a dated trade, or rewrites a mistake', async ({
  page,
  server,
  feed,
  openAs,
}) => {
  feed.setQuote('US', 'SIZE', '10', 'EUR');
  const user = await server.newUser();
  await user.addHolding(
    stock('SIZE', '100', { heldSince: '2020-01-15', cost: '8' }),
  );
  await server.idle();
  await openAs(user);
  await openTab(page, 'Holdings');

  await resize(page, 'SIZE Inc.', 'quantity', '1500');
  await page.getByTestId('effective-date').fill('2021-03-11');
  await saveForm(page);
  await page.getByTestId('edit-size').click();
  await page.getByTestId('quantity').fill('150');
  await page.getByTestId('reason-mistake').click();
  await saveForm(page);

  await expect(page.getByTestId('holding-value')).toHaveText('€1,500.00');
  await expect(page.getByTestId('fact-gain')).toContainText('+€300.00+25.0%');
  await expect(page.getByTestId('log-row')).toHaveText([
    'Bought11 Mar 202150 shares',
    'Opened15 Jan 2020100 shares',
  ]);
  await expectStored(user, [
    {
      quantity: '150',
      positions: [{ change: '100' }, { date: '2021-03-11', change: '50' }],
    },
  ]);
});

test('two browsers edit one holding, and the user picks between both values', async ({
  page,
  browser,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(cash('100'));
  const other = await browser.newPage(PHONE);
  await openAs(user);
  await signIn(other, server, user.email);
  await cutOffApi(page);

  for (const [device, amount] of [
    [page, '110'],
    [other, '220'],
  ] as const) {
    await openTab(device, 'Holdings');
    await resize(device, 'Cash in EUR', 'amount', amount);
    await saveForm(device);
    await back(device);
  }
  await expectStored(user, [{ manualValue: '220' }]);
  await other.close();
  await page.unrouteAll();
  await page.getByTestId('refresh').filter({ visible: true }).last().click();

  await expect(page.getByTestId('holdings-total')).toHaveText('€220.00');
  await page.getByTestId('not-saved-row').click();
  await expect(page.getByTestId('mine')).toContainText('€110.00');
  await expect(page.getByTestId('theirs')).toContainText('€220.00');
  await page.getByTestId('keep-mine').click();
  await expectStored(user, [{ manualValue: '110' }]);
});

test('a long list draws only what is near, and no recycled row stays swiped', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  const writes = Array.from({ length: 300 }, (_, index) => ({
    op: 'putHolding',
    id: randomUUID(),
    input: cash(`${index + 1}`),
  }));
  await user.ok('POST', '/writes/batch', { writes });
  await openAs(user);
  await openTab(page, 'Holdings');
  const rows = page.getByTestId('holding-row');
  const leftEdges = () =>
    rows.evaluateAll(all => [
      ...new Set(all.map(row => Math.round(row.getBoundingClientRect().x))),
    ]);

  await swipeLeft(page, rows.first());
  await expect.poll(leftEdges).toHaveLength(2);
  await page.mouse.wheel(0, 100_000);

  await expect(holdingRow(page, '€2.00')).toBeVisible();
  await expect.poll(leftEdges).toHaveLength(1);
  expect(await rows.count()).toBeLessThan(60);
});
