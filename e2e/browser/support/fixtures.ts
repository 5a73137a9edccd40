import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../../server/test/testServer';
import { PAGES_DIR } from './browser';
import { signIn } from './signIn';

type Server = Awaited<ReturnType<typeof startTestServer>>;
type User = Awaited<ReturnType<Server['newUser']>>;

export const startPagesServer = (env: Record<string, string> = {}) =>
  startTestServer({ env, pagesDir: PAGES_DIR });

/**
 * `server` is the real one, shared by a worker's tests. A file that needs other
 * settings overrides it with `startPagesServer(env)`.
 */
export const test = base.extend<
  { openAs(user: User): Promise<void>; noPageErrors: void },
  { server: Server }
>({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startPagesServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  openAs: ({ page, server }, provide) =>
    provide(user => signIn(page, server, user.email)),
  noPageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
