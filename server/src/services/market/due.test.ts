import { expect, test, vi } from 'vitest';
import { feedServerForFile } from '../../../test/feedServer';
import { stock } from '../../../test/holdings';

const world = feedServerForFile();

const isDue = async user => (await user.get('/sync')).marketDue ?? false;

/** The price is 20 minutes older than the rates, so it falls due alone. */
async function holder() {
  world.feed.setQuote('US', 'A', '50', 'EUR');
  const user = await world.holder('A');
  await world.server.context.db.query(
    `UPDATE market_state SET rates_asked = jsonb_set(rates_asked, '{at}', $1)`,
    [JSON.stringify(new Date(Date.parse(world.now()) + 20 * 60_000))],
  );
  return user;
}

test('a sync says that a price is due from its 60th minute on', async () => {
  const user = await holder();
  const dueAt = [];
  for (let minute = 0; minute <= 61; minute++) {
    if (await isDue(user)) {
      dueAt.push(minute);
    }
    world.pass(1);
  }
  expect(dueAt).toEqual([60, 61]);
});

test('a symbol that was added since the last sync counts too', async () => {
  const user = await holder();
  expect(await isDue(user)).toBe(false);
  world.feed.behave('fail');
  await user.addHolding(stock('B', '1'));
  await world.server.idle();
  world.pass(1);
  expect(await isDue(user)).toBe(true);
});

test('a sync with nothing new reads no holding', async () => {
  const user = await holder();
  const { cursor } = await user.get('/sync');
  world.pass(10);
  const query = vi.spyOn(world.server.context.db, 'query');
  await user.get(`/sync?cursor=${cursor}`);
  expect(query).toHaveBeenCalled();
  expect(query.mock.calls.join()).not.toContain('holdings');
  query.mockRestore();
});
