import type { Page } from '@playwright/test';
import { enterCode } from './signIn';

export async function openImportPage(
  ...[page, server, email]: Parameters<typeof enterCode>
) {
  await enterCode(page, { ...server, url: `${server.url}/import` }, email);
  await page.getByText('Drop a CSV file here').waitFor();
}

export const uploadCsv = (page: Page, buffer: Buffer) =>
  page
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'positions.csv', mimeType: 'text/csv', buffer });

export const importButton = (page: Page) =>
  page.getByRole('button', { name: 'Import', exact: true });
