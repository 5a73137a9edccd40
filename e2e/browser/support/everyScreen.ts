import { expect, type Page } from '@playwright/test';
import { cash, deposit, rent, stock } from '../../../server/test/holdings';
import { saySentence } from './capture';
import { chooseExport } from './files';
import { holdingRow } from './ledger';
import { cutOffApi } from './signIn';
import { walker, type Check } from './walker';

const LONG_NAME = 'A company with a long name, class B shares';

/** Another account's export, with more stocks than the free plan holds. */
async function overfullExport(server) {
  const user = await server.newUser({ pro: true });
  for (let number = 1; number <= 16; number++) {
    await user.addHolding(stock(`S${number}`, '1', { manualValue: '10' }));
  }
  const buffer = Buffer.from(JSON.stringify(await user.get('/export')));
  return { name: 'export.json', buffer };
}

async function fill(user) {
  await user.addHolding(
    stock('ACME', '1200.5', {
      name: LONG_NAME,
      currency: 'USD',
      manualValue: '240.15',
    }),
  );
  await user.addHolding(cash('1234567890123.45'));
  await user.addHolding(deposit('480000', '3', { heldSince: '2025-01-15' }));
  await user.addPayment(rent('1780', '2025-01-05', { name: 'Studio' }));
}

/** Walks a new account through the app, and calls `check` on each screen. */
export async function visitEveryScreen(page: Page, server, feed, check: Check) {
  const { shown, tap, see, leave, visit } = walker(page, check);
  feed.setRates('EUR', { USD: '1.25' });
  feed.setQuote('US', 'ACME', '240.15', 'USD');
  feed.setHits('acme', [
    {
      market: 'US',
      symbol: 'ACME',
      name: LONG_NAME,
      type: 'stock',
      currency: 'USD',
    },
  ]);
  const user = await server.newUser({ settings: null });
  await page.goto(server.url);
  await see('Sign-in', 'email');
  await shown('email').fill(user.email);
  await tap('send-code');
  await see('Code', 'code');
  await shown('code').fill(server.codeFor(user.email));
  await tap('verify-code');
  await see('First currency', 'currency-EUR');
  await tap('currency-EUR', 'continue');
  await see('First spending', 'spending');
  await shown('spending').fill('12400');
  await tap('finish');

  await page.getByText('Add your first holding').waitFor();
  await see('Home empty', 'net-worth');
  await tap('tab-Holdings');
  await see('Holdings empty', 'no-holdings');
  await tap('tab-Income');
  await see('Income empty', 'no-income');

  await fill(user);
  await page.reload();
  await see('Home', 'allocation');
  await visit('Net worth', 'net-worth', 'breakdown-total');
  await visit('Passive income', 'monthly-income', 'breakdown-total');
  await visit('Coverage', 'coverage', 'edit-spending');

  await tap('tab-Holdings');
  await see('Holdings', 'holding-row');
  await holdingRow(page, 'ACME').click();
  await see('Holding', 'holding-value');
  await visit('Change size', 'edit-size', 'quantity');
  await tap('delete-holding');
  await see('Delete holding', 'mistake');
  await tap('dialog-cancel');
  await leave();
  await tap('add-holding');
  await see('Add menu', 'add-manual');
  await tap('add-manual');
  await shown('symbol-search').fill('acme');
  await see('Symbol search', 'symbol-hit');
  await tap('symbol-hit', 'more-fields');
  await see('Holding form', 'withholding');
  await tap('type-deposit', 'save');
  await see('Holding form with errors', 'rate');
  await page.reload();
  await tap('tab-Holdings', 'add-holding', 'add-voice');
  await see('Voice', 'record');
  await shown('record').hover();
  await page.mouse.down();
  await expect(shown('record-hint')).toContainText('Let go');
  await see('Recording', 'record');
  await page.reload();
  await page.mouse.up();
  await tap('tab-Holdings', 'add-holding', 'add-voice');
  await saySentence(page, '10 shares of TSLA');
  await see('Review', 'review-row');
  await tap('edit-row');
  await see('Review row', 'row-quantity');
  await page.reload();

  await tap('tab-Income');
  await see('Income', 'payment-row');
  await page
    .getByTestId('payment-row')
    .filter({ hasText: 'Studio' })
    .first()
    .click();
  await see('Edit payment', 'scope-one');
  await tap('remove-payment');
  await see('Remove payment', 'dialog');
  await tap('dialog-cancel');
  await leave();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await see('Upcoming', 'recurring-row');
  await visit('Payment form', 'add-income', 'amount');
  await tap('tab-Plan');
  await see('Plan', 'fire-target');

  await tap('tab-Assistant');
  await see('Notes', 'write-note');
  await page.getByRole('tab', { name: 'Ask', exact: true }).click();
  await page.getByText('What is my net worth made of?').click();
  await see('Ask', 'wording');
  await page.reload();

  await tap('open-settings');
  await see('Settings', 'plan-card');
  for (const [screen, row, search] of [
    ['Currencies', 'base-currency', 'currency-search'],
    ['Time zones', 'time-zone', 'zone-search'],
  ] as const) {
    await tap(row);
    await see(screen, search);
    await leave('Close');
  }
  await visit('Spending', 'open-spending', 'save');
  await tap('open-restore');
  await see('Restore', 'choose-file');
  await chooseExport(page, await overfullExport(server));
  await see('Restore preview', 'over-limit');
  await tap('untick-tradables', 'confirm-restore');
  await see('Restored', 'restore-done');
  await leave();
  await visit('Family', 'open-family', 'create-invite');
  const partner = await server.newUser({
    settings: { baseCurrency: 'EUR', monthlySpending: '900' },
  });
  const { code } = await partner.ok('POST', '/family/invite');
  await user.ok('POST', '/family/accept', { code });
  await visit('Family linked', 'open-family', 'family-net-worth');
  await tap('delete-all');
  await see('Delete all', 'delete-word');
  await tap('dialog-cancel', 'open-paywall');
  await see('Paywall', 'buy');
  await tap('buy');
  await expect(shown('plan-card')).toContainText('Unlimited');
  await leave();
  await tap('tab-Holdings', 'add-holding');
  await visit('Screenshot import', 'add-screenshot', 'choose-image');

  // Another phone changes the same holding first.
  await holdingRow(page, 'Cash in EUR').click();
  await tap('edit-holding');
  await shown('name').fill('Wallet');
  const { holdings } = await user.get('/holdings');
  const { id, revision } = holdings.find(({ type }) => type === 'cash');
  await user.ok('PUT', `/holdings/${id}`, {
    ...cash('5'),
    baseRevision: revision,
  });
  await tap('save');
  await shown('holding-detail').waitFor();
  await leave();
  await tap('not-saved-row');
  await see('Not saved', 'keep-mine');

  await cutOffApi(page);
  await page.reload();
  await see('Home offline', 'offline-badge');
  await tap('tab-Holdings');
  await see('Holdings offline', 'not-saved-row');
  await tap('tab-Income');
  await see('Income offline', 'payment-row');
}
