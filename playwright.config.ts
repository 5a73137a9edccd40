import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './e2e/browser/support/browser';

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: { ...PHONE, launchOptions: { executablePath: chromiumPath() } },
});
