import { afterAll, beforeAll, beforeEach } from 'vitest';
import { loadFeeds } from '../src/feeds/feeds';
import { startFeedStandIn } from './feedStandIn';
import { stock } from './holdings';
import { startTestServer } from './testServer';

const MINUTE_MS = 60_000;

/**
 * One server on the feed stand-in for a test file. Each test starts with no
 * user and no market data, at 10:00 UTC on 2 March 2026.
 */
export function feedServerForFile() {
  let now = 0;
  const world = {
    feed: {} as Awaited<ReturnType<typeof startFeedStandIn>>,
    server: {} as Awaited<ReturnType<typeof startTestServer>>,
    now: () => new Date(now).toISOString(),
    pass(minutes: number) {
      now += minutes * MINUTE_MS;
      world.server.setTime(world.now());
    },
    passDays: (days: number) => world.pass(days * 24 * 60),

    /** A new user with 10 shares of `symbol`, once its first fetch is over. */
    async holder(symbol: string, fields: object = {}) {
      const user = await world.server.newUser();
      const holding = await user.addHolding(stock(symbol, '10', fields));
      await world.server.idle();
      const instrument = async () => (await user.get('/market')).instruments[0];
      return { ...user, holding, instrument };
    },
    async version() {
      const [state] = await world.server.context.db.query<{ version: number }>(
        'SELECT version FROM market_state',
      );
      return state?.version;
    },
  };

  beforeAll(async () => {
    world.feed = await startFeedStandIn();
    world.server = await startTestServer({ env: world.feed.env });
  });
  beforeEach(async () => {
    world.feed.behave('ok');
    await world.server.idle();
    const { context } = world.server;
    await context.db.sequelize.query(`
      DELETE FROM users; DELETE FROM instruments; DELETE FROM rates;
      DELETE FROM job_leases; UPDATE market_state SET rates_asked = NULL`);
    context.feeds = await loadFeeds(context.config, {});
    world.feed.reset();
    now = Date.parse('2026-03-02T10:00:00Z');
    world.pass(0);
  });
  afterAll(async () => {
    await world.server.stop();
    await world.feed.stop();
  });
  return world;
}
