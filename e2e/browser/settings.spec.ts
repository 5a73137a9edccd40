import { cash, deposit } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { cutOffApi } from './support/signIn';

test('settings reach the server, and a new base currency leaves coverage', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(deposit('12000', '3'));
  await openAs(user);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('open-spending').click();
  await page.getByTestId('monthly-spending').fill('1,500');
  await page.getByTestId('save').click();
  await page.getByTestId('base-currency').click();
  await page.getByTestId('currency-USD').click();
  await page.getByTestId('time-zone').click();
  await page.getByTestId('zone-search').fill('hong k');
  await page.getByTestId('zone-Asia/Hong_Kong').click();
  await page.getByRole('switch', { name: 'Dividends' }).click();

  await expect
    .poll(() => user.get('/settings'))
    .toMatchObject({
      baseCurrency: 'USD',
      monthlySpending: '1500',
      spendingCurrency: 'EUR',
      timeZone: 'Asia/Hong_Kong',
      remindDividends: false,
    });
  expect((await user.get('/summary')).coveragePercent).toBe('2.0');
});

test('sign-out warns of a change that has not been sent', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(cash('5'));
  await openAs(user);
  await page.getByTestId('open-settings').click();
  await cutOffApi(page);
  await page.getByRole('switch', { name: 'Dividends' }).click();
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('dialog')).toContainText('1 change has not');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('email')).toBeVisible();
});
