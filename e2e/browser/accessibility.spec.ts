import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { visitEveryScreen } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { setTextScale } from './support/largeText';
import { layoutFaults } from './support/layoutFaults';

const SMALL_PHONE = { width: 320, height: 640 };

test.use({ viewport: SMALL_PHONE, actionTimeout: 15_000 });

async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Set SCREENSHOTS to a folder to keep a tall picture of each screen. */
async function keepPicture(page: Page, name: string) {
  if (process.env.SCREENSHOTS) {
    await page.setViewportSize({ ...SMALL_PHONE, height: 1300 });
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
    await page.setViewportSize(SMALL_PHONE);
  }
}

test('every screen passes axe and fits 320 points', async ({
  page,
  server,
}) => {
  await visitEveryScreen(page, server, async screen => {
    expect.soft(await axeFaults(page), screen).toEqual([]);
    expect.soft(await layoutFaults(page), screen).toEqual([]);
    await keepPicture(page, `100 ${screen}`);
  });
});

test('every screen fits 320 points with text at 200%', async ({
  page,
  server,
}) => {
  await setTextScale(page, 2);
  await visitEveryScreen(page, server, async screen => {
    if (screen === 'Sign-in') {
      await expect(page.getByTestId('email')).toHaveCSS('font-size', '32px');
    }
    expect.soft(await layoutFaults(page), screen).toEqual([]);
    await keepPicture(page, `200 ${screen}`);
  });
  // Hidden tabs may still be fetching their scripts.
  await page.unrouteAll({ behavior: 'wait' });
});
