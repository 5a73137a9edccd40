import { expect, type Page } from '@playwright/test';
import { pickFile } from './files';
import { openTab } from './signIn';

export async function openCapture(page: Page, way: 'screenshot' | 'voice') {
  await openTab(page, 'Holdings');
  await page.getByTestId('add-holding').click();
  await page.getByTestId(`add-${way}`).click();
  await page
    .getByTestId(way === 'voice' ? 'sentence' : 'choose-image')
    .waitFor();
}

export const chooseImage = (page: Page, buffer: Buffer) =>
  pickFile(page, 'choose-image', {
    name: 'screen.png',
    mimeType: 'image/png',
    buffer,
  });

export async function saySentence(page: Page, text: string) {
  await page.getByTestId('sentence').fill(text);
  await page.getByTestId('read-sentence').click();
}

/** The end of acceptance check 5, from the review of `THREE_POSITIONS`. */
export async function untickOneAndConfirm(page: Page, user) {
  const held = async () =>
    (await user.get('/holdings')).holdings
      .map(({ symbol, quantity }) => `${symbol} ${quantity}`)
      .sort();
  expect(await held()).toEqual([]);
  await page.getByRole('checkbox', { name: 'Save SPY' }).click();
  await page.getByTestId('confirm-review').click();
  await expect(page.getByTestId('holding-row')).toHaveCount(2);
  await expect.poll(held).toEqual(['PEP 2300', 'TSLA 14']);
}
