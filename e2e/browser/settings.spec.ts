import { cash, deposit } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { back } from './support/ledger';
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

test('Settings and Family ask for nothing that is refused, and show the link', async ({
  page,
  server,
  openAs,
}) => {
  const { code } = await (await server.newUser()).ok('POST', '/family/invite');
  await openAs(await server.newUser());
  const refused: string[] = [];
  page.on(
    'response',
    reply => reply.status() >= 400 && refused.push(reply.url()),
  );
  const row = page.getByTestId('open-family');

  await page.getByTestId('open-settings').click();
  await expect(row).toContainText('Not linked');
  await row.click();
  await page.getByTestId('partner-code').fill(code);
  await page.getByTestId('accept-invite').click();
  await page.getByTestId('family-net-worth').waitFor();
  await back(page);
  await expect(row).toContainText('Linked');
  expect(refused).toEqual([]);
});
