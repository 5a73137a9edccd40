import { signedInApp } from '../../../test/signedInApp';
import {
  idle,
  netWorthOf,
  putCash,
  relaunch,
  save,
} from '../../../test/storeSteps';
import { refreshAll } from '../actions';
import { selectLoaded } from '../selectors/portfolio';
import { selectOffline, selectStorageFailed } from '../selectors/session';
import { cut } from './pieces';

const manyHoldings = (count, pageRecords?) =>
  signedInApp({
    pageRecords,
    writes: Array.from({ length: count }, () => putCash('1')),
  });

const cacheKeysOf = ({ device }) =>
  [...device.disk.keys()].filter(key => key.startsWith('cache.'));

test('with no server the app opens on its cache and says that it is offline', async () => {
  let app = await manyHoldings(3);
  app.standIn.setReachable(false);
  app = await relaunch(app);
  expect(netWorthOf(app)).toBe('3.00');
  expect(selectOffline(app.store.getState())).toBe(true);
});

test('a change rewrites one piece and the index, and leaves nothing over', async () => {
  const app = await relaunch(await manyHoldings(600));
  const before = cacheKeysOf(app);
  await save(app, putCash('2', app.account.portfolio().holdings[300].id));
  const after = cacheKeysOf(app);
  expect([before.length, after.length]).toEqual([4, 4]);
  expect(after.filter(key => !before.includes(key))).toHaveLength(1);
});

test('large records make smaller pieces, in order', () => {
  const list = Array.from({ length: 300 }, (_, at) => `${at}`.padEnd(9000));
  const pieces = [
    ...cut(
      list,
      [],
      () => true,
      () => 'key',
    ),
  ];
  expect(Math.max(...pieces.map(({ text }) => text.length))).toBeLessThan(
    300_001,
  );
  expect(pieces.flatMap(({ text }) => JSON.parse(text))).toEqual(list);
});

test.each([
  ['cut short', (disk, key) => disk.set(key, disk.get(key).slice(0, 50))],
  ['missing', (disk, key) => disk.delete(key)],
  ['emptied', (disk, key) => disk.set(key, '[]')],
])(
  'a cache with any part %s shows no numbers, and is rebuilt with the queue',
  async (_how, damage) => {
    for (const part of [0, 1]) {
      let app = await manyHoldings(3);
      app.standIn.setReachable(false);
      await save(app, putCash('100'));
      damage(app.device.disk, cacheKeysOf(app)[part]);

      app = await relaunch(app);
      expect(netWorthOf(app)).toBeUndefined();
      expect(app.device.firstFrame().words.netWorth).toContain('103');
      await expect(save(app, putCash('1'))).rejects.toMatchObject({
        code: 'unavailable',
      });

      app.standIn.setReachable(true);
      await app.store.dispatch(refreshAll());
      expect(netWorthOf(app)).toBe('103.00');
      expect(cacheKeysOf(app)).toHaveLength(2);
    }
  },
);

test('a kill at any write to the disk leaves the old numbers or the new', async () => {
  const seen = new Set();
  for (let writes = 0; writes < 6; writes += 1) {
    let app = await manyHoldings(260);
    const { holdings } = app.account.portfolio();
    [0, 259].forEach(at => app.account.apply(putCash('2', holdings[at].id)));
    let left = writes;
    app.device.beforeWrite = () => left-- === 0 && app.kill();
    app.report('foreground');
    await idle();

    app.device.beforeWrite = () => {};
    app.standIn.setReachable(false);
    app = await relaunch(app);
    seen.add(netWorthOf(app));
    app.standIn.setReachable(true);
    await app.store.dispatch(refreshAll());
    expect(netWorthOf(app)).toBe('262.00');
  }
  expect([...seen]).toEqual(['260.00', '262.00']);
});

test('a sync that stops between pages shows nothing, then goes on from there', async () => {
  let app = await manyHoldings(10, 4);
  const frame = app.device.firstFrame();
  cacheKeysOf(app).forEach(key => app.device.disk.delete(key));
  app.standIn.failNext(Promise.resolve(), 'GET /sync');
  app.standIn.failNext('drop', 'GET /sync');
  app = await relaunch(app);
  expect(selectLoaded(app.store.getState())).toBe(false);
  expect(app.device.firstFrame()).toEqual(frame);

  app.standIn.requests.length = 0;
  await app.store.dispatch(refreshAll());
  expect(netWorthOf(app)).toBe('10.00');
  expect(app.standIn.calls()).toEqual(['GET /sync', 'GET /sync']);
});

test('a cache that does not fit is reported, and the old one and the write stay', async () => {
  let app = await manyHoldings(3);
  const before = cacheKeysOf(app);
  app.device.beforeWrite = ([key]) => {
    if (key === `cache.v1:${app.account.id}`) {
      throw new Error('disk full');
    }
  };
  await save(app, putCash('100'));
  expect(selectStorageFailed(app.store.getState())).toBe(true);
  expect(cacheKeysOf(app)).toEqual(before);
  app.standIn.setReachable(false);
  app = await relaunch(app);
  expect(netWorthOf(app)).toBe('103.00');
});
