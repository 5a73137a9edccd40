import { randomUUID } from 'node:crypto';
import { runDueJobs } from '../src/jobs/scheduler';
import { openSession, userIdFor } from '../src/services/sessions';
import { storeChanges, withUser } from '../src/services/users';
import { startServer } from '../src/startServer';
import { apiClient } from './apiClient';
import { createTestDatabase } from './testDatabase';

interface Options {
  env?: Record<string, string>;
  /** Where the clock stands until `setTime`. Left out, it is the real one. */
  now?: string;
  /** Shares another server's database, which stays when this one stops. */
  database?: Awaited<ReturnType<typeof createTestDatabase>>;
  pagesDir?: string;
}

/** The real server on loopback, on a new database, with jobs run by hand. */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const printed: string[] = [];
  let now = options.now;
  const start = () =>
    startServer({
      env: { PORT: '0', LOG_LEVEL: 'error', ...database.env, ...options.env },
      clock: () => (now ? new Date(now) : new Date()),
      print: line => printed.push(line),
      pagesDir: options.pagesDir,
      jobs: false,
    });
  let running = await start();
  const url = () => running.url;

  return {
    database,
    printed,
    get url() {
      return running.url;
    },
    get context() {
      return running.context;
    },
    /** With no token. */
    guest: apiClient(url),
    withToken: (token: string) => apiClient(url, token),
    codeFor: (email: string) =>
      printed.findLast(line => line.includes(` ${email}: `))?.slice(-6),
    setTime(instant: string) {
      now = instant;
    },
    /** Waits for fetches that writes have started. */
    idle: () => running.idle(),
    async runJobs() {
      await running.idle();
      // This job is due each minute, and a test's clock may stand still.
      await running.context.db.query(
        `UPDATE job_leases SET finished_period = NULL WHERE name = 'settle'`,
      );
      await runDueJobs(running.context);
    },

    /** A signed-in user. `settings: null` leaves onboarding undone. */
    async newUser({
      email = `${randomUUID()}@example.com`,
      settings = { baseCurrency: 'EUR' } as object | null,
      pro = false,
    } = {}) {
      const { context } = running;
      const session = await openSession(
        context,
        await userIdFor(context, email),
      );
      const client = apiClient(url, session.token);
      if (settings) {
        await client.ok('PATCH', '/settings', settings);
      }
      if (pro) {
        await withUser(context, session.userId, user =>
          storeChanges(context, user, { profile: { proSource: 'lifetime' } }),
        );
      }
      return { ...client, ...session, email };
    },

    async restart() {
      await running.stop();
      running = await start();
    },
    async stop() {
      await running.stop();
      if (!options.database) {
        await database.remove();
      }
    },
  };
}
