import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,import-page,e2e}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
