import type { Page } from '@playwright/test';
import { axeFaults } from './support/axeFaults';
import { visitEveryScreen } from './support/everyScreen';
import { expect } from './support/fixtures';
import { setTextScale } from './support/largeText';
import { layoutFaults } from './support/layoutFaults';
import { test } from './support/standIns';

const SMALL_PHONE = { width: 320, height: 640 };

test.use({
  viewport: SMALL_PHONE,
  actionTimeout: 15_000,
  permissions: ['microphone'],
  serverEnv: ({ ai, feed }, provide) =>
    provide({ ...ai.speechEnv, ...feed.env }),
});
test.describe.configure({ timeout: 300_000 });

/** Set SCREENSHOTS to a folder to keep a tall picture of each screen. */
async function keepPicture(page: Page, name: string) {
  if (process.env.SCREENSHOTS) {
    await page.setViewportSize({ ...SMALL_PHONE, height: 1300 });
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
    await page.setViewportSize(SMALL_PHONE);
  }
}

for (const scale of [1, 2]) {
  test(`every screen passes axe and fits 320 points, with text at ${scale * 100}%`, async ({
    page,
    server,
    feed,
  }) => {
    await setTextScale(page, scale);
    await visitEveryScreen(page, server, feed, async screen => {
      if (screen === 'Sign-in') {
        await expect(page.getByTestId('email')).toHaveCSS(
          'font-size',
          `${16 * scale}px`,
        );
      }
      expect.soft(await axeFaults(page), screen).toEqual([]);
      expect.soft(await layoutFaults(page), screen).toEqual([]);
      await keepPicture(page, `${scale * 100} ${screen}`);
    });
    // Hidden tabs may still be fetching their scripts.
    await page.unrouteAll({ behavior: 'wait' });
  });
}
