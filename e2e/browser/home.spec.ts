import { startFeedStandIn } from '../../server/test/feedStandIn';
import { cash, deposit, stock } from '../../server/test/holdings';
import { axeFaults } from './support/axeFaults';
import { expect, startPagesServer, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { addHolding, holdingRow } from './support/ledger';
import { enterCode, openTab, signIn } from './support/signIn';

test('acceptance 1: a new account starts empty, with the add prompt', async ({
  page,
  server,
}) => {
  await enterCode(page, server, 'new@example.com');
  await expect(page.getByRole('radio').first()).toContainText('GBP');
  await page.getByTestId('currency-search').fill('euro');
  await page.getByTestId('currency-EUR').click();
  await page.getByTestId('continue').click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByTestId('net-worth')).toHaveText('€0.00');
  await expect(page.getByTestId('coverage')).toHaveText('—');
  await expect(page.getByText('Enter monthly spending')).toBeVisible();
  await page.getByRole('button', { name: 'Add your first holding' }).click();
  await expect(page.getByTestId('add-manual')).toBeVisible();
});

test('acceptance 2: 12,000 at 3% is 30.00 a month, 2.0% of 1,500', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await server.newUser());
  await addHolding(page, {
    type: 'deposit',
    name: 'Savings',
    amount: '12,000',
    rate: '3',
  });
  await openTab(page, 'Home');
  await page.getByText('Enter monthly spending').click();
  await page.getByTestId('monthly-spending').fill('1,500');
  await page.getByTestId('save').click();

  await expect(page.getByTestId('monthly-income')).toHaveText('€30.00');
  await expect(page.getByTestId('coverage')).toHaveText('2.0%');
  await page.getByTestId('coverage').click();
  await expect(
    page.getByText('€345.00 more a month takes you to 25%'),
  ).toBeVisible();
});

test('acceptance 3: shares of assets are taken after conversion', async ({
  page,
}) => {
  const feed = await startFeedStandIn();
  feed.setRates('USD', { EUR: '0.9' });
  feed.setQuote('US', 'ACME', '100', 'USD');
  const server = await startPagesServer(feed.env);
  try {
    await signIn(page, server, (await server.newUser()).email);
    await addHolding(page, {
      type: 'stock',
      market: 'US',
      symbol: 'ACME',
      name: 'Acme',
      quantity: '10',
    });
    await addHolding(page, { type: 'cash', name: 'Wallet', amount: '1000' });

    await expect(holdingRow(page, 'Acme')).toContainText('47.4%');
    await expect(holdingRow(page, 'Wallet')).toContainText('52.6%');
    await openTab(page, 'Home');
    await expect(page.getByTestId('net-worth')).toHaveText('€1,900.00');
    await expect(page.getByTestId('home').getByTestId('refresh')).toContainText(
      'Prices at',
    );
  } finally {
    await server.stop();
    await feed.stop();
  }
});

test('a missing price is fixed from Home in one tap', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(stock('UNLISTED', '4'));
  await openAs(user);
  await expect(page.getByText('Incomplete')).toBeVisible();
  await page.getByRole('button', { name: 'Enter price' }).click();
  await page.getByTestId('price').fill('25');
  await page.getByTestId('save').click();

  await expect(page.getByTestId('net-worth')).toHaveText('€100.00');
  await expect(page.getByText('Incomplete')).toBeHidden();
  await expect(page.getByTestId('caveat-manual_price')).toBeVisible();
});

test('Home and its breakdowns fit 13-digit income and spending into 320 points', async ({
  page,
  server,
  openAs,
}) => {
  const settings = { baseCurrency: 'EUR', monthlySpending: '1234567890123' };
  const user = await server.newUser({ settings });
  await user.addHolding(deposit('9999999999999', '3'));
  await user.addHolding(cash('500', 'USD'));
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(user);
  async function check() {
    expect(await axeFaults(page)).toEqual([]);
    expect(await layoutFaults(page)).toEqual([]);
  }
  await check();
  for (const number of ['net-worth', 'monthly-income', 'coverage']) {
    await page.getByTestId(number).click();
    await page.getByTestId('breakdown-total').waitFor();
    await check();
    await page.getByLabel('Back').click();
  }
});
