import { expect, test } from './support/fixtures';
import { cutOffApi, signIn } from './support/signIn';

test('acceptance 12: lifetime shows Pro, and is restored on a reinstall (local billing)', async ({
  page,
  browser,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('open-paywall').click();
  await expect(page.getByTestId('product-lifetime')).toContainText(
    'Test purchase',
  );
  await page.getByTestId('product-lifetime').click();
  await page.getByTestId('buy').click();
  await expect(page.getByTestId('plan-card')).toContainText('Unlimited');
  expect((await user.get('/settings')).tier).toBe('pro');

  const reinstalled = await browser.newPage();
  await reinstalled.goto(server.url);
  await signIn(reinstalled, server, user.email);
  await reinstalled.getByTestId('open-settings').click();
  await reinstalled.getByTestId('restore-purchase').click();
  await expect(reinstalled.getByTestId('snackbar')).toContainText(
    'Pro is restored',
  );
  await reinstalled.getByTestId('open-paywall').click();
  await expect(reinstalled.getByTestId('paywall-detail')).toContainText(
    'Lifetime',
  );
  await reinstalled.close();
});

test('offline, the Paywall says so and sells nothing', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await server.newUser());
  await page.getByTestId('open-settings').click();
  await page.getByTestId('restore-purchase').click();
  await expect(page.getByTestId('snackbar')).toContainText(
    'No current purchase',
  );
  await cutOffApi(page);
  await page.getByTestId('open-paywall').click();
  await expect(page.getByTestId('paywall')).toContainText('needs a connection');
  await expect(page.getByTestId('buy')).toHaveCount(0);
});
