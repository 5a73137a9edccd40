import { expect, type Locator, type Page } from '@playwright/test';
import { openTab } from './signIn';

interface TypedHolding {
  type: 'stock' | 'fund' | 'crypto' | 'cash' | 'deposit' | 'property';
  name?: string;
  currency?: string;
  amount?: string;
  rate?: string;
  market?: string;
  symbol?: string;
  quantity?: string;
  /** For a symbol that no source prices. */
  price?: string;
}

export async function openHoldingForm(page: Page) {
  await openTab(page, 'Holdings');
  await page.getByTestId('add-holding').click();
  await page.getByTestId('add-manual').click();
}

async function chooseCurrency(page: Page, currency: string) {
  await page.getByTestId('currency').click();
  await page.getByTestId('currency-search').fill(currency);
  await page.getByTestId(`currency-${currency}`).click();
}

/** Fills the open form. A symbol is typed by hand. */
export async function fillHolding(page: Page, holding: TypedHolding) {
  const field = (id: string) =>
    page.getByTestId('holding-form').getByTestId(id);
  await field(`type-${holding.type}`).click();
  if (holding.symbol) {
    if (await field('symbol-by-hand').isVisible()) {
      await field('symbol-by-hand').click();
    }
    if (holding.market && holding.type !== 'crypto') {
      await field(`market-${holding.market}`).click();
    }
    await field('more-fields').click();
  }
  for (const id of [
    'symbol',
    'name',
    'quantity',
    'amount',
    'rate',
    'price',
  ] as const) {
    const text = holding[id];
    if (text !== undefined) {
      await field(id).fill(text);
    }
  }
  if (holding.currency) {
    await chooseCurrency(page, holding.currency);
  }
}

/** Saves the open form, and waits until it has closed. */
export async function saveForm(page: Page) {
  await page.getByTestId('save').click();
  await page.getByTestId('save').waitFor({ state: 'detached' });
}

/** Adds a holding from any tab, and ends on Holdings. */
export async function addHolding(page: Page, holding: TypedHolding) {
  await openHoldingForm(page);
  await fillHolding(page, holding);
  await saveForm(page);
}

export const holdingRow = (page: Page, name: string) =>
  page.getByTestId('holding-row').filter({ hasText: name });

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const [right, middle] = [x + width - 44, y + height / 2];
  await page.mouse.move(right, middle);
  await page.mouse.down();
  await page.mouse.move(right - 140, middle, { steps: 12 });
  await page.mouse.up();
}

/** Swipes a row, and taps the Delete that it uncovers. */
export async function swipeToDelete(page: Page, row: Locator) {
  await swipeLeft(page, row);
  await page.getByTestId('swipe-delete').click();
}

type User = { get(path: string): Promise<{ holdings: object[] }> };

export const expectStored = (user: User, holdings: object[]) =>
  expect
    .poll(async () => (await user.get('/holdings')).holdings)
    .toMatchObject(holdings);

export const back = (page: Page) =>
  page.getByRole('button', { name: 'Back' }).first().click();
