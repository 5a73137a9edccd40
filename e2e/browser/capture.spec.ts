import { drawScreen, THREE_POSITIONS } from '../../server/test/captureFiles';
import {
  chooseImage,
  openCapture,
  saySentence,
  untickOneAndConfirm,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { cutOffApi } from './support/signIn';

/** Local OCR is slow on a busy machine. */
const READING = { timeout: 90_000 };

test('acceptance 5: unticking 1 of 3 screenshot rows adds 2 holdings', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser({ pro: true });
  await openAs(user);
  await openCapture(page, 'screenshot');
  await expect(page.getByTestId('screenshot-quota')).toContainText(
    '100 of 100',
  );
  await chooseImage(page, await drawScreen(THREE_POSITIONS));
  await expect(page.getByTestId('review-row')).toHaveCount(3, READING);
  await untickOneAndConfirm(page, user);
});

test('a wrong file and an empty screen each say so, and cost nothing', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await server.newUser({ pro: true }));
  await openCapture(page, 'screenshot');
  for (const file of [
    Buffer.from('Symbol,Quantity'),
    (await drawScreen(THREE_POSITIONS)).subarray(0, 40),
    Buffer.alloc(11 * 2 ** 20),
  ]) {
    await chooseImage(page, file);
    await expect(page.getByTestId('capture-failure')).toContainText(
      'could not be opened as an image',
    );
  }
  await chooseImage(page, await drawScreen([]));
  await expect(page.getByTestId('nothing-found')).toContainText(
    'No holdings found; try a clearer screenshot.',
    READING,
  );
  await expect(page.getByTestId('screenshot-quota')).toContainText(
    '100 of 100',
  );
});

test('a typed sentence is completed in the review and saved', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.newUser();
  await openAs(user);
  await openCapture(page, 'voice');
  await expect(page.getByText('dictate with the microphone')).toBeVisible();
  await expect(page.getByTestId('record')).toHaveCount(0);
  await saySentence(page, 'twelve shares of Apple and 5,000 euros in cash');

  await page.getByTestId('confirm-review').click();
  await expect(page.getByTestId('review-failure')).toBeVisible();
  await page.getByTestId('row-symbol').fill('aapl');
  await page.getByTestId('confirm-review').dblclick();
  await expect(page.getByTestId('holding-row')).toHaveCount(2);
  await expect
    .poll(async () => (await user.get('/holdings')).holdings)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          symbol: 'AAPL',
          name: 'Apple',
          quantity: '12',
          currency: 'USD',
          source: 'voice',
        }),
        expect.objectContaining({ type: 'cash', manualValue: '5000' }),
      ]),
    );
});

test('offline, the sentence is kept and the reason is given', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await server.newUser());
  await openCapture(page, 'voice');
  await cutOffApi(page);
  await saySentence(page, 'half a bitcoin');
  await expect(page.getByTestId('capture-failure')).toContainText(
    'Check your connection',
  );
  await expect(page.getByTestId('sentence')).toHaveValue('half a bitcoin');
});
