import { expect, type Page } from '@playwright/test';

export type Check = (screen: string) => Promise<void>;

/** The steps of a walk through the app, which calls `check` on each screen. */
export function walker(page: Page, check: Check) {
  const shown = (id: string) =>
    page.getByTestId(id).filter({ visible: true }).last();
  async function tap(...ids: string[]) {
    for (const id of ids) {
      await shown(id).click();
    }
  }
  async function see(screen: string, landmark: string) {
    await shown(landmark).waitFor();
    await expect(shown('shimmer')).toHaveCount(0);
    // A sheet gets its role once it has faded in.
    await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    await check(screen);
  }
  const leave = (name = 'Back') =>
    page.getByRole('button', { name, exact: true }).last().click();
  async function visit(screen: string, opener: string, landmark: string) {
    await tap(opener);
    await see(screen, landmark);
    await leave();
  }
  return { shown, tap, see, leave, visit };
}
