import type { Page } from '@playwright/test';
import { cash, deposit } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { addHolding, holdingRow } from './support/ledger';
import { cutOffApi, openTab, loadAllScreens } from './support/signIn';

const WALLET = { type: 'cash', name: 'Wallet', amount: '250' } as const;

const SLOW_LINK = {
  offline: false,
  latency: 400,
  downloadThroughput: 200_000,
  uploadThroughput: 50_000,
};

const badge = (page: Page) => page.getByTestId('offline-badge');

async function expectNetWorth(page: Page, text: string) {
  await openTab(page, 'Home');
  await expect(page.getByTestId('net-worth')).toContainText(text);
}

const reconnect = async (page: Page) => {
  await page.unrouteAll();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
};

for (const lost of ['request', 'reply']) {
  test(`acceptance 6: a save that times out with its ${lost} lost is retried and leaves one record`, async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.newUser();
    await openAs(user);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Network.emulateNetworkConditions', SLOW_LINK);
    const tries: unknown[] = [];
    await page.route('**/api/writes', async route => {
      // The first try never gets an answer, so the app's own timeout ends it.
      if (tries.push(route.request().postDataJSON()) > 1) {
        await route.continue();
      } else if (lost === 'reply') {
        await route.fetch();
      }
    });

    const retried = page.waitForResponse('**/api/writes');
    await addHolding(page, WALLET);
    await expectNetWorth(page, '250');
    expect(await (await retried).json()).toMatchObject({ appliedRevision: 1 });

    expect(tries).toEqual([tries[0], tries[0]]);
    expect((await user.get('/holdings')).holdings).toMatchObject([
      { name: 'Wallet', revision: 1 },
    ]);
    await page.reload();
    await expectNetWorth(page, '250');
    await openTab(page, 'Holdings');
    await expect(holdingRow(page, 'Wallet')).toHaveCount(1);
  });
}

test('acceptance 7: with no server the app opens on cached numbers and the badge, with no dialog', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser({
    settings: { baseCurrency: 'EUR', monthlySpending: '1500' },
  });
  await user.addHolding(deposit('12000', '3'));
  await openAs(user);
  await expectNetWorth(page, '12,000');
  await openTab(page, 'Holdings');
  await expect(holdingRow(page, 'Fixed deposit')).toBeVisible();

  await cutOffApi(page);
  await page.reload();
  await expect(badge(page)).toBeVisible();
  await expect(page.getByTestId('net-worth')).toContainText('12,000');
  await expect(page.getByTestId('monthly-income')).toContainText('30.00');
  await expect(page.getByTestId('coverage')).toContainText('2.0%');
  await expect(
    page.getByRole('dialog').or(page.getByRole('alertdialog')),
  ).toHaveCount(0);
  await openTab(page, 'Holdings');
  await expect(holdingRow(page, 'Fixed deposit')).toBeVisible();
});

test('writes made offline in two tabs outlive both and arrive once', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  const tab = await context.newPage();
  await Promise.all([cutOffApi(page), cutOffApi(tab)]);
  await tab.goto(server.url);
  await addHolding(page, WALLET);
  await addHolding(tab, { ...WALLET, name: 'Jar', amount: '30' });
  await expectNetWorth(page, '280');
  await tab.close();

  await page.reload();
  await expect(badge(page)).toBeVisible();
  await expectNetWorth(page, '280');
  await reconnect(page);
  await expect(badge(page)).toBeHidden();
  await expect
    .poll(async () => (await user.get('/summary')).netWorth)
    .toBe('280.00');
  expect((await user.get('/holdings')).holdings).toHaveLength(2);
});

test('with the connection lost a holding can be added, and both sides’ changes then meet', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await loadAllScreens(page);
  await context.setOffline(true);
  await expect(badge(page)).toBeVisible();
  await user.addHolding(cash('75'));
  await addHolding(page, WALLET);
  await expectNetWorth(page, '250');
  await context.setOffline(false);
  await expect(badge(page)).toBeHidden();
  await expectNetWorth(page, '325');
});

test('an account deleted elsewhere leaves nothing in the browser', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await cutOffApi(page);
  await addHolding(page, WALLET);
  await user.ok('DELETE', '/account', { confirm: 'DELETE' });
  await reconnect(page);
  await expect(page.getByTestId('email')).toBeVisible();
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true })),
    )
    .not.toMatch(new RegExp(`Wallet|${user.userId}`));
});
