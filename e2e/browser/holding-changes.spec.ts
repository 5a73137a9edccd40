import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { cash, stock } from '../../server/test/holdings';
import { PHONE } from './support/browser';
import { expect, test } from './support/fixtures';
import {
  back,
  expectStored,
  holdingRow,
  saveForm,
  swipeLeft,
  swipeToDelete,
} from './support/ledger';
import { cutOffApi, openTab, signIn } from './support/signIn';

async function resize(page: Page, name: string, field: string, text: string) {
  await holdingRow(page, name).click();
  await page.getByTestId('edit-size').click();
  await page.getByTestId(field).fill(text);
}

test('a swipe deletes after a question, and undo brings the same holding back', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  const { id } = await user.addHolding(cash('5000'));
  await openAs(user);
  await openTab(page, 'Holdings');

  await swipeToDelete(page, holdingRow(page, 'Cash in EUR'));
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('holdings-total')).toHaveText('€0.00');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('holdings-total')).toHaveText('€5,000.00');
  await expectStored(user, [{ id, revision: 3 }]);
});

test('a size edit is a dated trade, or rewrites a mistake', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(
    stock('SIZE', '100', {
      heldSince: '2020-01-15',
      cost: '8',
      manualValue: '10',
    }),
  );
  await openAs(user);
  await openTab(page, 'Holdings');

  await resize(page, 'SIZE Inc.', 'quantity', '1500');
  await page.getByTestId('effective-date').fill('2021-03-11');
  await saveForm(page);
  await page.getByTestId('edit-size').click();
  await page.getByTestId('quantity').fill('150');
  await page.getByTestId('reason-mistake').click();
  await saveForm(page);

  await expect(page.getByTestId('holding-value')).toHaveText('€1,500.00');
  await expect(page.getByTestId('fact-gain')).toContainText('+€300.00+25.0%');
  await expect(page.getByTestId('log-row')).toHaveText([
    'Bought11 Mar 202150 shares',
    'Opened15 Jan 2020100 shares',
  ]);
  await expectStored(user, [
    {
      quantity: '150',
      positions: [{ change: '100' }, { date: '2021-03-11', change: '50' }],
    },
  ]);
});

test('two browsers edit one holding, and the user picks between both values', async ({
  page,
  browser,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(cash('100'));
  const other = await browser.newPage(PHONE);
  await openAs(user);
  await signIn(other, server, user.email);
  await cutOffApi(page);

  for (const [device, amount] of [
    [page, '110'],
    [other, '220'],
  ] as const) {
    await openTab(device, 'Holdings');
    await resize(device, 'Cash in EUR', 'amount', amount);
    await saveForm(device);
    await back(device);
  }
  await expectStored(user, [{ manualValue: '220' }]);
  await other.close();
  await page.unrouteAll();
  await page.getByTestId('refresh').filter({ visible: true }).last().click();

  await expect(page.getByTestId('holdings-total')).toHaveText('€220.00');
  await page.getByTestId('not-saved-row').click();
  await expect(page.getByTestId('mine')).toContainText('€110.00');
  await expect(page.getByTestId('theirs')).toContainText('€220.00');
  await page.getByTestId('keep-mine').click();
  await expectStored(user, [{ manualValue: '110' }]);
});

test('a long list draws only what is near, and no recycled row stays swiped', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  const writes = Array.from({ length: 300 }, (_, index) => ({
    op: 'putHolding',
    id: randomUUID(),
    input: cash(`${index + 1}`),
  }));
  await user.ok('POST', '/writes/batch', { writes });
  await openAs(user);
  await openTab(page, 'Holdings');
  const rows = page.getByTestId('holding-row');
  const leftEdges = () =>
    rows.evaluateAll(all => [
      ...new Set(all.map(row => Math.round(row.getBoundingClientRect().x))),
    ]);

  await swipeLeft(page, rows.first());
  await expect.poll(leftEdges).toHaveLength(2);
  await page.mouse.wheel(0, 100_000);

  await expect(holdingRow(page, '€2.00')).toBeVisible();
  await expect.poll(leftEdges).toHaveLength(1);
  expect(await rows.count()).toBeLessThan(60);
});
