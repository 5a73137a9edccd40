import type { Page } from '@playwright/test';

interface Server {
  url: string;
  codeFor(email: string): string | undefined;
}

/** Opens the app and signs in by email code, as a person does. */
export async function enterCode(page: Page, server: Server, email: string) {
  await page.goto(server.url);
  await page.getByTestId('email').fill(email);
  await page.getByTestId('send-code').click();
  await page.getByTestId('code').waitFor();
  await page.getByTestId('code').fill(server.codeFor(email) ?? '');
  await page.getByTestId('verify-code').click();
}

/** Signs in a user whose base currency is set, and waits for Home. */
export async function signIn(page: Page, server: Server, email: string) {
  await enterCode(page, server, email);
  await page.getByTestId('net-worth').waitFor();
}

export const openTab = (
  page: Page,
  name: 'Home' | 'Holdings' | 'Income' | 'Plan',
) => page.getByTestId(`tab-${name}`).click();

/** The page is still served, but the API does not answer. */
export const cutOffApi = (page: Page) =>
  page.route('**/api/**', route => route.abort());

/** Reloads, and waits for the last of the scripts that load in the background. */
export async function loadAllScreens(page: Page) {
  // Leaving first keeps a response to the page before from being counted.
  const address = page.url();
  await page.goto('about:blank');
  const lastScreen = page.waitForResponse('**/assets/SignIn-*.js');
  await page.goto(address);
  await (await lastScreen).finished();
}
