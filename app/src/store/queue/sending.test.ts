import { Refusal } from '@pit/core/refusal';
import { signedInApp } from '../../../test/signedInApp';
import {
  idle,
  netWorthOf,
  notSavedOf,
  putCash,
  putStock,
  relaunch,
  save,
} from '../../../test/storeSteps';
import { StorageFailure } from '../../services/storage/keyValue';
import { flushQueue, refreshAll, saveWrites } from '../actions';
import { selectHolding } from '../selectors/portfolio';
import {
  selectOffline,
  selectSessionStatus,
  selectStorageFailed,
} from '../selectors/session';
import { selectQueueSize, selectUnsaved } from '../selectors/unsaved';

const writesSent = app =>
  app.standIn.requests.filter(r => r.path === '/writes').map(r => r.body);

test('a write made offline shows at once, survives a kill and arrives with its day', async () => {
  let app = await signedInApp({ now: '2026-03-15T12:00:00Z' });
  app.standIn.setReachable(false);
  const write = putStock('ACME', '7');
  await save(app, write);
  expect(netWorthOf(app)).toBe('70.00');
  expect(selectUnsaved(app.store.getState(), write.id)).toEqual({
    status: 'waiting',
  });

  app.setTime('2026-03-20T12:00:00Z');
  app = await relaunch(app);
  expect(netWorthOf(app)).toBe('70.00');
  expect(await app.store.dispatch(flushQueue())).toBe(false);

  app.standIn.setReachable(true);
  app.report('connected');
  await idle();
  expect(app.account.portfolio().holdings).toMatchObject([
    { positions: [{ date: '2026-03-15', typedOn: '2026-03-15' }] },
  ]);
  expect(app.store.getState().queue).toEqual([]);
  expect(selectOffline(app.store.getState())).toBe(false);
});

test('a write whose reply was lost is retried with the same ids and stored once', async () => {
  const app = await signedInApp();
  app.standIn.failNext('loseReply', 'POST /writes');
  await save(app, putCash('100'));
  app.fireTimers();
  await idle();
  const [first, second] = writesSent(app);
  expect(second).toEqual(first);
  expect(app.account.portfolio().holdings).toMatchObject([{ revision: 1 }]);
  expect(selectQueueSize(app.store.getState())).toBe(0);
});

test('a write whose result synced before its reply is not laid over it again', async () => {
  const held = putStock('ACME', '10');
  const app = await signedInApp({ writes: [held] });
  app.standIn.failNext('loseReply', 'POST /writes');
  await save(app, putStock('ACME', '15', held.id));
  app.account.apply(putStock('ACME', '20', held.id));

  app.standIn.failNext('drop', 'POST /writes');
  await app.store.dispatch(refreshAll());
  expect(selectQueueSize(app.store.getState())).toBe(1);
  expect(selectHolding(app.store.getState(), held.id)).toEqual(
    app.account.portfolio().holdings[0],
  );

  await app.store.dispatch(refreshAll());
  expect(netWorthOf(app)).toBe('200.00');
  expect(notSavedOf(app)).toEqual([]);
});

test('an accepted write stays on screen through a kill that comes before the sync', async () => {
  let app = await signedInApp();
  app.standIn.failNext('drop', 'GET /sync');
  await save(app, putCash('100'));
  app.standIn.setReachable(false);
  app = await relaunch(app);
  expect(netWorthOf(app)).toBe('100.00');
  expect(selectQueueSize(app.store.getState())).toBe(0);
});

test('a double tap makes one write', async () => {
  const app = await signedInApp();
  const write = { ...putCash('100'), baseRevision: 0 };
  await Promise.all([save(app, write), save(app, write)]);
  expect(writesSent(app)).toHaveLength(1);
});

test('queued writes go in order, each on the revision that the one before made', async () => {
  const app = await signedInApp();
  app.standIn.setReachable(false);
  const { id } = putCash('1');
  await save(app, putCash('1', id));
  await save(app, { op: 'deleteHolding', id });
  await save(app, { op: 'undoHolding', id });
  await save(app, putCash('4', id));
  app.standIn.setReachable(true);
  app.standIn.requests.length = 0;
  expect(await app.store.dispatch(flushQueue())).toBe(true);
  expect(writesSent(app).map(write => write.baseRevision)).toEqual([
    0, 1, 2, 3,
  ]);
  expect(netWorthOf(app)).toBe('4.00');
});

test.each([
  ['a timeout', 'drop'],
  ['a 429', new Refusal('rate_limited', 'Slow down.')],
  ['a 500', new Refusal('internal', 'Failed.')],
  ['a proxy’s 401', { status: 401, text: '<html>Log in</html>' }],
  ['a Wi-Fi portal’s 200', { status: 200, text: '<html>Welcome</html>' }],
])(
  '%s is neither a refusal nor a sign-out, and backs off',
  async (_name, fault) => {
    const app = await signedInApp();
    [1, 2, 3].forEach(() => app.standIn.failNext(fault, 'POST /writes'));
    await save(app, putCash('100'));
    for (const delay of [1000, 2000, 4000]) {
      expect(app.delays()).toContain(delay);
      expect(notSavedOf(app)).toEqual([]);
      app.fireTimers();
      await idle();
    }
    expect(selectSessionStatus(app.store.getState())).toBe('signedIn');
    expect(app.account.portfolio().holdings).toHaveLength(1);
  },
);

test('a list is saved whole or not at all', async () => {
  const app = await signedInApp();
  const list = Array.from({ length: 16 }, (_, index) => putStock(`S${index}`));
  await expect(save(app, ...list)).rejects.toMatchObject({
    code: 'free_limit',
  });
  expect(netWorthOf(app)).toBe('0.00');
  await save(app, ...list.slice(1));
  expect(app.account.portfolio().holdings).toHaveLength(15);
});

test('a full disk fails the save and is reported until there is room', async () => {
  const app = await signedInApp();
  app.device.beforeWrite = () => {
    throw new Error('disk full');
  };
  const write = putCash('100');
  await expect(save(app, write)).rejects.toBeInstanceOf(StorageFailure);
  expect(netWorthOf(app)).toBe('0.00');
  expect(selectStorageFailed(app.store.getState())).toBe(true);

  app.device.beforeWrite = () => {};
  await save(app, write);
  expect(netWorthOf(app)).toBe('100.00');
  expect(selectStorageFailed(app.store.getState())).toBe(false);
});

test('the queue refuses to outgrow what a phone can read back', async () => {
  const app = await signedInApp();
  const list = Array.from({ length: 2500 }, () => putCash('1'));
  await expect(app.store.dispatch(saveWrites(list))).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(selectStorageFailed(app.store.getState())).toBe(false);
});

test('two tabs keep each other’s writes and send each once', async () => {
  const app = await signedInApp();
  const tab = app.device.launch(app.standIn.transport);
  await tab.started;
  app.standIn.setReachable(false);
  await Promise.all([save(app, putCash('1')), save(tab, putCash('20'))]);
  expect([netWorthOf(app), netWorthOf(tab)]).toEqual(['21.00', '21.00']);

  app.standIn.setReachable(true);
  [app, tab].forEach(each => each.report('connected'));
  await idle();
  expect(app.account.portfolio().holdings).toMatchObject([
    { revision: 1 },
    { revision: 1 },
  ]);
  await save(tab, putCash('300'));
  expect([netWorthOf(app), netWorthOf(tab)]).toEqual(['321.00', '321.00']);
  app.standIn.setReachable(false);
  expect(netWorthOf(await relaunch(app))).toBe('321.00');
});
