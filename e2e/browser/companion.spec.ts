import type { Page } from '@playwright/test';
import { startFeedStandIn } from '../../server/test/feedStandIn';
import { cash, rent, stock } from '../../server/test/holdings';
import { expect, startPagesServer, test } from './support/fixtures';
import { openTab, signIn } from './support/signIn';

const spending = (monthlySpending: string) => ({
  settings: { baseCurrency: 'EUR', monthlySpending },
});

const day = (fromToday: number) =>
  new Date(Date.now() + fromToday * 86_400_000).toISOString().slice(0, 10);

/** Puts a recording STAND-IN in the place of the browser's notifications. */
async function recordNotifications(page: Page) {
  const shown: string[] = [];
  await page.exposeFunction('recordNotification', (text: string) =>
    shown.push(text),
  );
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { recordNotification(title + ' ' + body); }
    close() {}
  }`);
  return shown;
}

test('acceptance 8: the FIRE target follows the rate slider', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser(spending('2000'));
  await openAs(user);
  await openTab(page, 'Plan');
  await expect(page.getByTestId('fire-target')).toHaveText('€600,000.00');
  for (let tenths = 0; tenths < 10; tenths++) {
    await page
      .getByRole('slider', { name: 'Withdrawal rate' })
      .press('ArrowRight');
  }
  await expect(page.getByTestId('withdrawal-rate-value')).toHaveText('5%');
  await expect(page.getByTestId('fire-target')).toHaveText('€480,000.00');
  await expect
    .poll(async () => (await user.get('/summary')).fire.target)
    .toBe('480000.00');
});

test('acceptance 9: a partner sees combined totals and no holdings', async ({
  page,
  server,
  openAs,
}) => {
  const anna = await server.newUser(spending('2000'));
  await anna.addHolding({ ...cash('100000'), name: 'Nest egg' });
  await anna.addPayment(rent('300', day(0)));
  const ben = await server.newUser(spending('1200'));
  await ben.addHolding(cash('60000'));
  await ben.addPayment(rent('600', day(0)));
  const { code } = await anna.ok('POST', '/family/invite');

  await openAs(ben);
  await page.getByTestId('open-settings').click();
  await expect(page.getByTestId('open-family')).toContainText('Not linked');
  await page.getByTestId('open-family').click();
  await expect(page.getByText(/by subtracting/)).toBeVisible();
  await page.getByTestId('partner-code').fill(code.toLowerCase());
  await page.getByTestId('accept-invite').click();
  await expect(page.getByTestId('family-net-worth')).toHaveText('€160,000.00');
  await expect(page.getByTestId('family-income')).toHaveText('€900.00');
  await expect(page.getByTestId('family-coverage')).toHaveText('28.1%');
  await expect(page.getByText('Nest egg')).toHaveCount(0);
  expect(
    (await ben.send('GET', `/holdings?userId=${anna.userId}`)).status,
  ).toBe(403);

  await page.getByTestId('leave-family').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('create-invite')).toBeVisible();
  expect((await anna.send('GET', '/family')).status).toBe(404);
});

test('acceptance 10: a dividend reminder has no digits, and comes once', async ({
  page,
}) => {
  const feed = await startFeedStandIn();
  const server = await startPagesServer(feed.env);
  try {
    const shown = await recordNotifications(page);
    const user = await server.newUser();
    const nextRound = () => page.waitForResponse('**/api/notifications');
    const registered = page.waitForResponse('**/api/notifications/token');
    await signIn(page, server, user.email);
    await registered;

    feed.setQuote('US', 'PAYS', '10', 'EUR');
    feed.setEvents('US', 'PAYS', {
      dividends: [
        { exDate: day(-10), payDate: day(0), amount: '1.25', currency: 'EUR' },
      ],
      splits: [],
    });
    await user.addHolding(stock('PAYS', '100', { heldSince: day(-30) }));
    await server.idle();
    await page.reload();
    await expect.poll(() => shown.length).toBe(1);
    expect(shown[0]).toContain('A dividend was paid');
    expect(shown[0]).not.toMatch(/\d|PAYS/);

    await user.ok('PATCH', '/settings', { monthlySpending: '10' });
    await Promise.all([nextRound(), page.reload()]);
    await expect
      .poll(() => shown)
      .toEqual([shown[0], expect.stringContaining('milestone')]);
  } finally {
    await Promise.all([server.stop(), feed.stop()]);
  }
});

test('an answer is a draft until it is saved, and an unanswered question is free', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(cash('5000'));
  await openAs(user);
  await page.getByTestId('tab-Assistant').click();
  await page.getByRole('tab', { name: 'Ask', exact: true }).click();
  await page.getByTestId('question').fill('Should I buy gold?');
  await page.getByTestId('send-question').click();
  await expect(page.getByTestId('no-result')).toContainText('cannot answer');
  await page.getByText('What is my net worth made of?').click();
  await expect(page.getByTestId('wording')).toContainText('€5,000.00');
  await expect(page.getByTestId('questions-left')).toContainText('4 of 5');
  expect((await user.get('/assistant')).questions).toEqual([]);

  await page.getByTestId('save-draft').click();
  await page.getByTestId('delete-saved').waitFor();
  expect((await user.get('/assistant')).questions).toHaveLength(1);
  await page.getByTestId('delete-saved').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('wording')).toHaveCount(0);
});
