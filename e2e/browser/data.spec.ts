import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { tablesThatMention } from '../../server/test/everyTable';
import { cash, deposit, rent, stock } from '../../server/test/holdings';
import { PHONE } from './support/browser';
import { chooseExport } from './support/files';
import { expect, test } from './support/fixtures';
import { addHolding } from './support/ledger';
import { cutOffApi, enterCode, signIn } from './support/signIn';

const SAVINGS = { ...cash('700'), name: 'Rainy day savings' };

async function filledUser(server, options = {}) {
  const user = await server.newUser(options);
  await user.addHolding(stock('ACME', '10', { manualValue: '100' }));
  await user.addHolding(SAVINGS);
  await user.addHolding(deposit('12000', '3', { heldSince: '2025-01-15' }));
  await user.addPayment(rent('800', '2025-01-05'));
  return user;
}

/** Everything that the page keeps in the browser, as one text. */
const storedIn = (page: Page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then(state => JSON.stringify(state));

async function openSettings(page: Page, row?: string) {
  await page.getByTestId('tab-Home').click();
  await page.getByTestId('open-settings').click();
  if (row) {
    await page.getByTestId(row).click();
  }
}

async function confirmDelete(page: Page) {
  await page.getByTestId('delete-word').fill('DELETE');
  await page.getByTestId('dialog-confirm').click();
}

async function download(page: Page, testId: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(testId).click(),
  ]);
  const buffer = fs.readFileSync(await file.path());
  return { name: file.suggestedFilename(), buffer };
}

async function restoreAndGoHome(page: Page) {
  await page.getByTestId('confirm-restore').click();
  await page.getByTestId('see-numbers').click();
}

async function signInAsNew(page: Page, server, email: string) {
  await enterCode(page, server, email);
  await page.getByTestId('currency-EUR').click();
  await page.getByTestId('continue').click();
  await page.getByTestId('spending').fill('1000');
  await page.getByTestId('finish').click();
  await expect(page.getByTestId('net-worth')).toHaveText('€0.00');
}

async function expectWiped(page: Page, user) {
  await expect(page.getByTestId('email')).toBeVisible({ timeout: 60_000 });
  for (const trace of [user.userId, user.email, SAVINGS.name, '13,700']) {
    await expect.poll(() => storedIn(page)).not.toContain(trace);
  }
}

test('acceptance 11: after DELETE and signing back in, the app is empty', async ({
  page,
  server,
  openAs,
}) => {
  const user = await filledUser(server);
  await openAs(user);
  await expect(page.getByTestId('net-worth')).toHaveText('€13,700.00');
  await expect.poll(() => storedIn(page)).toContain(SAVINGS.name);

  await openSettings(page, 'delete-all');
  await expect(page.getByTestId('dialog')).toContainText('subscription');
  await page.getByTestId('delete-word').fill('delete');
  await expect(page.getByTestId('dialog-confirm')).toBeDisabled();
  const file = await download(page, 'export-first');
  await confirmDelete(page);
  await expectWiped(page, user);
  expect(
    await tablesThatMention(server.context.db, [user.userId, user.email]),
  ).toEqual([]);

  await signInAsNew(page, server, user.email);
  await expect(page.getByText('Add your first holding')).toBeVisible();

  await openSettings(page, 'open-restore');
  await chooseExport(page, file);
  await expect(page.getByTestId('restore-holding')).toHaveCount(3);
  await restoreAndGoHome(page);
  await expect(page.getByTestId('net-worth')).toHaveText('€13,700.00');
  await expect(page.getByTestId('monthly-income')).toHaveText('€830.00');
});

test('acceptance 11: with a job running and a second phone that holds queued writes', async ({
  page,
  browser,
  server,
  openAs,
}) => {
  const user = await filledUser(server);
  const second = await (await browser.newContext(PHONE)).newPage();
  await signIn(second, server, user.email);
  await expect(second.getByTestId('net-worth')).toHaveText('€13,700.00');
  await cutOffApi(second);
  await addHolding(second, { type: 'cash', name: 'Queued', amount: '5' });
  expect(await storedIn(second)).toContain('Queued');

  await openAs(user);
  await openSettings(page, 'delete-all');
  const { db } = server.context;
  let deleted = false;
  const jobs = (async () => {
    while (!deleted) {
      // With its Payments gone, the job has rows to write on every run.
      await db.query('DELETE FROM payments WHERE user_id = $1', [user.userId]);
      await db.query('UPDATE users SET settled_on = NULL');
      await server.runJobs();
      // The embedded database answers without giving requests a turn.
      await setTimeout(20);
    }
  })();
  await confirmDelete(page);
  await expectWiped(page, user).finally(() => (deleted = true));
  await jobs;
  await signInAsNew(page, server, user.email);

  await second.unrouteAll();
  await second.reload();
  await expectWiped(second, user);
  expect(await storedIn(second)).not.toContain('Queued');
  await signIn(second, server, user.email);
  await expect(second.getByTestId('net-worth')).toHaveText('€0.00');
  expect(await tablesThatMention(db, [user.userId, 'Queued'])).toEqual([]);
  await second.context().close();
});

test('acceptance 11: a lost reply still ends with the app wiped', async ({
  page,
  server,
  openAs,
}) => {
  const user = await filledUser(server);
  await openAs(user);
  await page.route(
    '**/api/account',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openSettings(page, 'delete-all');
  await confirmDelete(page);
  await expectWiped(page, user);
});

test('offline, nothing is deleted, and the export is the phone’s copy', async ({
  page,
  server,
  openAs,
}) => {
  const user = await filledUser(server);
  await openAs(user);
  await expect(page.getByTestId('net-worth')).toHaveText('€13,700.00');
  await cutOffApi(page);
  await addHolding(page, { type: 'cash', name: 'Unsent', amount: '300' });

  await openSettings(page, 'delete-all');
  await confirmDelete(page);
  await expect(page.getByTestId('delete-problem')).toContainText(
    'needs a connection',
  );
  await page.getByTestId('dialog-cancel').click();
  expect((await user.get('/summary')).netWorth).toBe('13700.00');

  const file = await download(page, 'export-json');
  expect(file.name).toContain('phone-copy');
  await expect(page.getByTestId('export-outcome')).toContainText(
    'with its unsent changes',
  );
  const other = await server.newUser();
  await other.ok('POST', '/restore', file.buffer);
  expect(await other.get('/summary')).toMatchObject({
    netWorth: '14000.00',
    monthlyIncome: '830.00',
  });
});

test('a failing server does not stop an export', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await filledUser(server));
  await page.route('**/api/export', route =>
    route.fulfill({
      status: 503,
      json: { error: { code: 'unavailable', message: 'Down.' } },
    }),
  );
  await openSettings(page);
  const file = await download(page, 'export-json');
  expect(file.name).toContain('phone-copy');
  expect(JSON.parse(file.buffer.toString()).holdings).toHaveLength(3);
});

test('a restore past the free limit goes on once holdings are unticked', async ({
  page,
  server,
  openAs,
}) => {
  const pro = await server.newUser({ pro: true });
  for (let index = 10; index < 27; index++) {
    await pro.addHolding(stock(`S${index}`, '1', { manualValue: '10' }));
  }
  const buffer = Buffer.from(JSON.stringify(await pro.get('/export')));
  await openAs(await server.newUser());
  await openSettings(page, 'open-restore');

  await chooseExport(page, {
    name: 'cut.json',
    buffer: buffer.subarray(0, 500),
  });
  await expect(page.getByTestId('restore-failure')).toContainText('cut off');

  await chooseExport(page, { name: 'whole.json', buffer });
  await expect(page.getByTestId('over-limit')).toContainText('17 stocks');
  await expect(page.getByTestId('confirm-restore')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'S10 Inc.' }).click();
  await page.getByRole('checkbox', { name: 'S11 Inc.' }).click();
  await restoreAndGoHome(page);
  await expect(page.getByTestId('net-worth')).toHaveText('€150.00');
});

test('a CSV download keeps the mark that tells a spreadsheet it is UTF-8', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser({ pro: true });
  await user.addHolding({ ...cash('5'), name: '招商银行' });
  await openAs(user);
  await openSettings(page, 'export-csv');
  const { name, buffer } = await download(page, 'export-holdings');
  expect(name).toMatch(/holdings-.*\.csv$/);
  expect(buffer.toString()).toMatch(/^\uFEFFType,.*\r\ncash,,,招商银行,/);
});
