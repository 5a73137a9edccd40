import { stock } from '../../server/test/holdings';
import { expect } from './support/fixtures';
import {
  addHolding,
  back,
  expectStored,
  fillHolding,
  holdingRow,
  openHoldingForm,
  saveForm,
} from './support/ledger';
import { test } from './support/standIns';

test.use({
  serverEnv: ({ feed }, provide) => {
    feed.setRates('EUR', { USD: '1.25', GBP: '0.8' });
    return provide(feed.env);
  },
});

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
