import { drawScreen, THREE_POSITIONS } from '../../server/test/captureFiles';
import {
  chooseImage,
  openCapture,
  untickOneAndConfirm,
} from './support/capture';
import { expect } from './support/fixtures';
import { test } from './support/standIns';

test.use({
  serverEnv: ({ ai }, provide) => provide({ ...ai.aiEnv, ...ai.speechEnv }),
});

test.beforeEach(({ ai }) => {
  ai.reset();
  ai.reply = JSON.stringify({
    rows: [
      { symbol: 'TSLA', quantity: '14' },
      { symbol: 'SPY', quantity: '102.25', doubts: ['quantity'] },
      { symbol: 'PEP', quantity: '2300' },
    ],
  });
});

test('acceptance 5: against a stand-in AI endpoint', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser({ pro: true });
  await openAs(user);
  await openCapture(page, 'screenshot');
  await chooseImage(page, await drawScreen(THREE_POSITIONS));
  await expect(page.getByTestId('review-row')).toHaveCount(3);
  await expect(page.getByTestId('doubts')).toContainText('quantity');
  await untickOneAndConfirm(page, user);
});

test('a hanging endpoint is cancelled and junk is retried, for one import', async ({
  page,
  server,
  openAs,
  ai,
}) => {
  const user = await server.newUser({ pro: true });
  const left = async () =>
    (await user.get('/quota')).quota.screenshots.remaining;
  const image = await drawScreen(THREE_POSITIONS);
  await openAs(user);
  await openCapture(page, 'screenshot');

  ai.behaviour = 'hang';
  await chooseImage(page, image);
  await expect(
    page.getByTestId('slow-call').getByTestId('shimmer').first(),
  ).toBeVisible();
  await expect.poll(() => ai.hanging).toBe(1);
  await page.getByTestId('cancel-call').click();
  await expect.poll(() => ai.hanging).toBe(0);
  await expect.poll(left).toBe(100);

  ai.behaviour = 'junk';
  await chooseImage(page, image);
  await expect(page.getByTestId('capture-failure')).toContainText(
    'could not be used',
  );
  ai.behaviour = 'answer';
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('review-row')).toHaveCount(3);
  expect(await left()).toBe(99);
});

test('holding the button records from the fake microphone', async ({
  page,
  context,
  server,
  openAs,
  ai,
}) => {
  ai.transcript = 'Half a bitcoin';
  ai.reply =
    '{"rows": [{"type": "crypto", "symbol": "BTC", "quantity": "0.5"}]}';
  const user = await server.newUser();
  await context.grantPermissions(['microphone']);
  await openAs(user);
  await openCapture(page, 'voice');

  await page.getByTestId('record').click();
  await expect(page.getByTestId('record-hint')).toContainText('Keep holding');
  expect(ai.requests).toEqual([]);

  await page.mouse.down();
  await expect(page.getByTestId('record-hint')).toHaveText(/^[1-9]\d? of 60/);
  await page.mouse.up();
  await page.getByTestId('confirm-review').click();
  await expect
    .poll(async () => (await user.get('/holdings')).holdings)
    .toMatchObject([{ symbol: 'BTC', quantity: '0.5', source: 'voice' }]);
  expect(ai.requests[0].file?.originalname).toBe('recording.webm');
  expect(ai.requests[0].file?.size).toBeGreaterThan(500);
});

test('a blocked microphone says how to allow it', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await server.newUser());
  await openCapture(page, 'voice');
  await page.getByTestId('record').hover();
  await page.mouse.down();
  await expect(page.getByTestId('capture-failure')).toContainText(
    'microphone is blocked',
  );
});
