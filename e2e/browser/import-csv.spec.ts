import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { csvOf, csvSample, longCsv } from '../../server/test/csvFiles';
import { stock } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { importButton, openImportPage, uploadCsv } from './support/importPage';

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(
    await page.evaluate('document.documentElement.scrollWidth - innerWidth'),
  ).toBeLessThanOrEqual(0);
}

test.use({ viewport: { width: 320, height: 700 } });

test('a statement is reviewed and imported once, though a reply is lost', async ({
  page,
  server,
}) => {
  const user = await server.newUser();
  await user.addHolding(
    stock('KO', '5', { currency: 'USD', withholdingPercent: '15' }),
  );
  await page.goto(`${server.url}/import`);
  await expectAccessible(page);
  await openImportPage(page, server, user.email);
  await expectAccessible(page);

  await uploadCsv(page, csvSample('ibkr-activity'));
  await expect(page.getByTestId('skipped-row')).toHaveText([
    /short position/,
    /KO 19MAR27/,
  ]);
  await expect(page.getByLabel('You already hold COCA-COLA')).toContainText(
    'Update (was 5)',
  );
  await page.getByRole('checkbox', { name: /TENCENT/ }).uncheck();
  await page.getByRole('button', { name: 'Edit TESCO' }).click();
  await page.getByLabel('Quantity').fill('many');
  await expect(page.getByText('Enter a number.')).toBeVisible();
  await expect(importButton(page)).toBeDisabled();
  await expectAccessible(page);
  await page.getByLabel('Quantity').fill('1,250');

  await page.route(
    '**/writes/batch',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await importButton(page).click();
  await expect(page.getByRole('alert')).toContainText('Nothing is saved twice');
  await importButton(page).click();
  await expect(
    page.getByText('6 new holdings, 1 updated holding, 2 dividends.'),
  ).toBeVisible();
  await expectAccessible(page);

  const { holdings } = await user.get('/holdings');
  expect(holdings).toHaveLength(7);
  expect(holdings).toContainEqual(
    expect.objectContaining({ symbol: 'TSCO.L', quantity: '1250' }),
  );
  expect(holdings).toContainEqual(
    expect.objectContaining({
      symbol: 'KO',
      quantity: '40.5',
      withholdingPercent: '15',
    }),
  );
});

test('unknown columns are mapped, and an ambiguous number is asked about', async ({
  page,
  server,
}) => {
  const user = await server.newUser();
  await openImportPage(page, server, user.email);
  await uploadCsv(page, csvOf('Papier;Hoeveel', 'ASML.AS;1.200'));
  await expect(page.getByRole('alert')).toContainText('needs a column');
  await expectAccessible(page);
  await page.getByLabel('Symbol', { exact: true }).selectOption('Papier');
  await page.getByLabel('Quantity').selectOption('Hoeveel');
  await expect(page.getByRole('alert')).toContainText('could be 1200 or 1.200');
  await page.getByLabel('Decimal mark').selectOption(',');
  await importButton(page).click();
  await page.getByRole('heading', { name: 'Imported' }).waitFor();
  expect((await user.get('/holdings')).holdings).toMatchObject([
    { symbol: 'ASML.AS', quantity: '1200', currency: 'EUR' },
  ]);
});

test('the free limit is explained, and a second import adds nothing', async ({
  page,
  server,
}) => {
  const user = await server.newUser();
  await openImportPage(page, server, user.email);
  await uploadCsv(page, longCsv(60));
  await expect(
    page.getByText('You have room for 15 and this adds 60.'),
  ).toBeVisible();
  await expect(importButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByTestId('import-row')).toHaveCount(10);
  await page.getByRole('button', { name: 'Untick the last 45' }).click();
  await importButton(page).click();

  await page.getByRole('button', { name: 'Import another file' }).click();
  await uploadCsv(page, longCsv(15));
  await expect(
    page.getByText('Everything ticked is already up to date.'),
  ).toBeVisible();
  expect((await user.get('/holdings')).holdings).toHaveLength(15);
});

test('a dropped history is refused by its cause', async ({ page, server }) => {
  await openImportPage(page, server, (await server.newUser()).email);
  const dataTransfer = await page.evaluateHandle(`(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Date,Action,Symbol,Shares\\n2026-01-02,Buy,KO,1'], 'trades.csv'));
    return transfer;
  })()`);
  await page
    .getByText('Drop a CSV file here')
    .dispatchEvent('drop', { dataTransfer });
  await expect(page.getByRole('alert')).toContainText('transaction history');
});

test('edits outlast the end of a session', async ({ page, server }) => {
  const user = await server.newUser();
  await openImportPage(page, server, user.email);
  await uploadCsv(page, longCsv(2));
  await page.getByRole('checkbox', { name: /Company 0/ }).uncheck();
  await user.ok('POST', '/auth/sign-out', { everywhere: true });
  await importButton(page).click();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await page.getByLabel('Email').fill(user.email);
  await page.keyboard.press('Enter');
  const code = page.getByLabel('6-digit code');
  await code.waitFor();
  await code.fill(server.codeFor(user.email) ?? '');
  await page.keyboard.press('Enter');
  await importButton(page).click();
  await expect(page.getByText('1 new holding.')).toBeVisible();
});
