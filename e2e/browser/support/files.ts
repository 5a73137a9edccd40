import type { Page } from '@playwright/test';

/** Taps a button that opens the file picker, and picks a file. */
export async function pickFile(
  page: Page,
  testId: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(testId).click();
  await (await chooser).setFiles(file);
}

export const chooseExport = (
  page: Page,
  file: { name: string; buffer: Buffer },
) => pickFile(page, 'choose-file', { ...file, mimeType: 'application/json' });
