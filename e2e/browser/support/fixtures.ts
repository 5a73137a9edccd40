import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../../server/test/testServer';
import { PAGES_DIR } from './browser';
import { signIn } from './signIn';

type Server = Awaited<ReturnType<typeof startTestServer>>;
type User = Awaited<ReturnType<Server['newUser']>>;

export const startPagesServer = (env: Record<string, string>) =>
  startTestServer({ env, pagesDir: PAGES_DIR });

/** `server` is the real one, shared by a worker's tests, set up by `serverEnv`. */
export const test = base.extend<
  { openAs(user: User): Promise<void>; noPageErrors: void },
  { server: Server; serverEnv: Record<string, string> }
>({
  serverEnv: [{}, { scope: 'worker' }],
  server: [
    async ({ serverEnv }, provide) => {
      const server = await startPagesServer(serverEnv);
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
