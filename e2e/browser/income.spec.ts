import { addMonths, firstOfMonth } from '../../core/src/time/calendar';
import { deposit, rent } from '../../server/test/holdings';
import { expect, test } from './support/fixtures';
import { saveForm } from './support/ledger';
import { openTab } from './support/signIn';

const firstOf = (months: number) =>
  addMonths(firstOfMonth(new Date().toISOString().slice(0, 10)), months);

type User = { get(path: string): Promise<{ payments: { amount: string }[] }> };

const expectPaid = (user: User, amounts: string[]) =>
  expect
    .poll(async () =>
      (await user.get('/payments')).payments.map(({ amount }) => amount),
    )
    .toEqual(amounts);

test('rent is added once, and repeats until its end date', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await openTab(page, 'Income');
  await expect(page.getByTestId('no-income')).toBeVisible();

  await page.getByTestId('add-income').click();
  await page.getByTestId('amount').fill('800');
  await page.getByTestId('name').fill('Studio');
  await page.getByTestId('pay-date').fill(firstOf(-2));
  await page.getByTestId('end-date').fill(firstOf(-3));
  await page.getByTestId('save').click();
  await expect(page.getByTestId('end-date-error')).toHaveText(
    'Must not be before the first payment',
  );
  await page.getByTestId('end-date').fill(firstOf(2));
  await page.getByTestId('save').dblclick();

  await expect(page.getByTestId('income-average')).toHaveText('€800.00');
  await expect(page.getByTestId('payment-row')).toHaveCount(3);
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(page.getByTestId('recurring-row')).toContainText('Studio');
  await expect(
    page.getByTestId('upcoming-row').filter({ visible: true }),
  ).toHaveCount(2);
  await expectPaid(user, ['800.00', '800.00', '800.00']);
});

test('an occurrence is changed alone, or with its series from this month on', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addPayment(rent('800', firstOf(-2)));
  await openAs(user);
  await openTab(page, 'Income');
  const rows = page.getByTestId('payment-row');

  await rows.nth(2).click();
  await page.getByTestId('amount').fill('400');
  await saveForm(page);
  await expect(page.getByTestId('income-average')).toHaveText('€800.00');

  await rows.filter({ hasText: '€800.00' }).first().click();
  await page.getByTestId('amount').fill('850');
  await page.getByTestId('scope-series').click();
  await saveForm(page);

  await expect(page.getByTestId('income-average')).toHaveText('€850.00');
  await expectPaid(user, ['850.00', '800.00', '400.00']);
});

test('a removed interest payment is not booked again', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await user.addHolding(deposit('12000', '3', { heldSince: firstOf(-2) }));
  await openAs(user);
  await openTab(page, 'Income');

  await page.getByTestId('payment-row').first().click();
  await page.getByTestId('remove-payment').click();
  await page.getByTestId('dialog-confirm').click();

  await expect(page.getByTestId('payment-row')).toHaveCount(1);
  await expectPaid(user, ['30.00']);
  await server.runJobs();
  await expectPaid(user, ['30.00']);
});
