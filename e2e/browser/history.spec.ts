import { cash } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import {
  fillHolding,
  holdingRow,
  openHoldingForm,
  saveForm,
} from './support/ledger';
import { openTab } from './support/signIn';

const WALLET = { type: 'cash', name: 'Wallet', amount: '250' } as const;

test('Back and Forward move between screens, and the address names no record', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(cash('75'));
  await openAs(user);
  await openTab(page, 'Holdings');
  await holdingRow(page, 'Cash').click();
  await expect(page.getByTestId('holding-detail')).toBeVisible();
  expect(page.url()).toBe(`${server.url}/?screen=HoldingDetail`);

  await page.goBack();
  await expect(page.getByTestId('holding-detail')).toBeHidden();
  await page.goForward();
  await expect(page.getByTestId('holding-value')).toContainText('75');
  await page.goBack();
  await expect(page.getByTestId('holdings-total')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('net-worth')).toBeVisible();
});

test('Back asks before it drops typed text, and Forward saves nothing twice', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await openHoldingForm(page);
  await fillHolding(page, WALLET);
  await page.goBack();
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByTestId('amount')).toHaveValue('250');

  await saveForm(page);
  await expect(holdingRow(page, 'Wallet')).toBeVisible();
  await page.goForward();
  await expect(page.getByTestId('quantity')).toHaveValue('');
  await page.goBack();
  await expect(page.getByTestId('holdings-total')).toHaveText('€250.00');
});
