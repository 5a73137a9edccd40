import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,import-page,e2e}/**/*.test.ts'],
    maxWorkers: '100%',
    // Loading the server and compiling the embedded database take seconds, so
    // a worker keeps its modules from one file to the next.
    isolate: false,
    setupFiles: 'server/test/eachFile.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
