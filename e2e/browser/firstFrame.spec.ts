import { deposit, rent } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { cutOffApi, openTab, loadAllScreens } from './support/signIn';

const NUMBERS = '€12,000.00 €830.00 55.3%';

test.beforeEach(async ({ page, server, openAs }) => {
  const settings = { baseCurrency: 'EUR', monthlySpending: '1500' };
  const user = await server.newUser({ settings });
  await user.addHolding(deposit('12000', '3'));
  await user.addPayment(rent('800', '2020-01-01'));
  await openAs(user);
  await page.waitForFunction(() => localStorage.getItem('first-frame'));
  await cutOffApi(page);
});

/** Reloads, and holds back all code but the first frame's until released. */
async function launchWithoutTheRest(page) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/assets/LiveApp-*.js', route =>
    released.then(() => route.continue()),
  );
  await page.reload();
  await page.getByTestId('next-payments').waitFor();
  return release;
}

test('nothing shows before the cached numbers, and they never leave or move', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.seen = new Set();
    const textOf = id =>
      document.querySelector(`[data-testid=${id}]`)?.textContent;
    new MutationObserver(() => {
      if (document.querySelector('#root > *')) {
        const numbers = ['net-worth', 'monthly-income', 'coverage']
          .map(textOf)
          .join(' ');
        window.seen.add(
          document.querySelector('[role=progressbar], input')
            ? 'waiting'
            : numbers,
        );
      }
    }).observe(document, {
      childList: true,
      subtree: true,
      characterData: true,
    });
  });
  const release = await launchWithoutTheRest(page);
  await page.evaluate(() => document.fonts.ready);
  const places = () =>
    Promise.all(
      ['net-worth', 'coverage', 'next-payments', 'tab-Plan'].map(id =>
        page.getByTestId(id).boundingBox(),
      ),
    );
  const before = await places();
  release();
  await page.getByTestId('offline-badge').waitFor();

  expect(await page.evaluate(() => [...window.seen])).toEqual([NUMBERS]);
  expect(await places()).toEqual(before);
});

test('a scroll made before the app has loaded is kept', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  const release = await launchWithoutTheRest(page);
  await page.getByTestId('home').evaluate(home => (home.scrollTop = 180));
  await page.waitForTimeout(200);
  release();
  await page.getByTestId('offline-badge').waitFor();
  expect(await page.getByTestId('home').evaluate(home => home.scrollTop)).toBe(
    180,
  );
});

test('a tap that is held while the app loads is carried out', async ({
  page,
}) => {
  const release = await launchWithoutTheRest(page);
  await page.getByTestId('coverage').hover();
  await page.mouse.down();
  release();
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(page.getByTestId('breakdown-total')).toHaveText('55.3%');
});

test('an open page keeps all its screens when the connection goes', async ({
  page,
  context,
}) => {
  await loadAllScreens(page);
  await context.setOffline(true);
  await openTab(page, 'Holdings');
  await expect(page.getByTestId('holding-row')).toContainText('Fixed deposit');
  await openTab(page, 'Home');
  await page.getByTestId('net-worth').click();
  await expect(page.getByTestId('breakdown-total')).toHaveText('€12,000.00');
});
