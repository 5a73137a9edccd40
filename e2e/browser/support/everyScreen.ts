import { expect, type Page } from '@playwright/test';
import { cash, deposit, rent, stock } from '../../../server/test/holdings';
import { saySentence } from './capture';
import { holdingRow } from './ledger';
import { cutOffApi } from './signIn';

async function filledUser(server) {
  const user = await server.newUser({ settings: null });
  await user.addHolding(
    stock('ACME', '1200.5', {
      name: 'A company with a long name, class B shares',
      currency: 'USD',
      manualValue: '240.15',
    }),
  );
  await user.addHolding(cash('1234567890123.45'));
  await user.addHolding(deposit('480000', '3', { heldSince: '2025-01-15' }));
  await user.addPayment(rent('1780', '2025-01-05', { name: 'Studio' }));
  return user;
}

/** Walks a new account through the app, and calls `check` on each screen. */
export async function visitEveryScreen(
  page: Page,
  server,
  check: (screen: string) => Promise<void>,
) {
  const shown = (id: string) =>
    page.getByTestId(id).filter({ visible: true }).last();
  async function tap(...ids: string[]) {
    for (const id of ids) {
      await shown(id).click();
    }
  }
  async function see(screen: string, landmark: string) {
    await shown(landmark).waitFor();
    await expect(shown('shimmer')).toHaveCount(0);
    // A sheet gets its role once it has faded in.
    await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    await check(screen);
  }
  const leave = (name = 'Back') =>
    page.getByRole('button', { name, exact: true }).last().click();
  async function visit(screen: string, opener: string, landmark: string) {
    await tap(opener);
    await see(screen, landmark);
    await leave();
  }

  const user = await filledUser(server);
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

  await see('Home', 'allocation');
  await visit('Net worth', 'net-worth', 'breakdown-total');
  await visit('Passive income', 'monthly-income', 'breakdown-total');
  await visit('Coverage', 'coverage', 'edit-spending');

  await tap('tab-Holdings');
  await see('Holdings', 'holding-row');
  await holdingRow(page, 'ACME').click();
  await see('Holding', 'holding-value');
  await visit('Change size', 'edit-size', 'quantity');
  await leave();
  await tap('add-holding');
  await see('Add menu', 'add-manual');
  await tap('add-manual', 'type-deposit', 'save');
  await see('Holding form with errors', 'rate');
  await page.reload();
  await tap('tab-Holdings', 'add-holding', 'add-voice');
  await see('Voice', 'sentence');
  await saySentence(page, '10 shares of TSLA');
  await see('Review', 'review-row');
  await tap('edit-row');
  await see('Review row', 'row-quantity');
  await page.reload();

  await tap('tab-Income');
  await see('Income', 'payment-row');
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
  await visit('Restore', 'open-restore', 'choose-file');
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
