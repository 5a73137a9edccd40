import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer } from '../../../server/test/testServer';
import { PAGES_DIR } from './browser';
import { signIn } from './signIn';

type Server = Awaited<ReturnType<typeof startTestServer>>;
type User = Awaited<ReturnType<Server['newUser']>>;

export const startPagesServer = (env: Record<string, string>) =>
  startTestServer({ env, pagesDir: PAGES_DIR });

const storedKeys = (page: Page) =>
  page.evaluate(`new Promise(resolve => {
    indexedDB.open('tracker').onsuccess = ({ target: { result: database } }) => {
      const keys = database.transaction('texts').objectStore('texts').getAllKeys();
      keys.onsuccess = () => resolve(keys.result);
      database.close();
    };
  })`);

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
    provide(async user => {
      await signIn(page, server, user.email);
      // Home shows a moment before the cache is whole, and a test may reload.
      await expect
        .poll(() => storedKeys(page), { intervals: [50] })
        .toContain(`cache.v1:${user.userId}`);
    }),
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
