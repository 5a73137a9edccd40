import { signedInApp, TEST_EMAIL } from '../../../test/signedInApp';
import {
  idle,
  netWorthOf,
  putCash,
  putStock,
  relaunch,
  save,
} from '../../../test/storeSteps';
import { Unreachable } from '../../services/backend/errors';
import {
  deleteAccount,
  refreshAll,
  saveWrites,
  signIn,
  signOut,
} from '../actions';
import { selectHomeWords } from '../selectors/numbers';
import {
  selectDeleting,
  selectEndedBy,
  selectSessionStatus,
} from '../selectors/session';

const statusOf = app => selectSessionStatus(app.store.getState());

async function signInAs(app, email) {
  await app.store.dispatch(signIn(app.standIn.openSession(email)));
  await idle();
}

async function withUnsentWrite() {
  const app = await signedInApp({ writes: [putCash('500')] });
  app.standIn.failNext('drop');
  await save(app, putCash('7'));
  return app;
}

function expectWiped(app) {
  expect(statusOf(app)).toBe('signedOut');
  expect([...app.device.disk.keys(), app.device.token]).toEqual([null]);
}

test('the first-frame record has the numbers when a save resolves, and the cards after the paint', async () => {
  const { device, standIn, account, kill } = await signedInApp({
    writes: [putCash('500')],
  });
  kill();
  standIn.setReachable(false);
  let paint;
  const painted = new Promise(resolve => (paint = resolve));
  const app = device.launch(standIn.transport, { afterPaint: () => painted });
  await app.started;
  await idle();

  await app.store.dispatch(saveWrites([putStock('X')]));
  expect(device.firstFrame()).toMatchObject({
    userId: account.id,
    words: { netWorth: expect.stringContaining('510') },
  });
  paint();
  await idle();
  expect(device.firstFrame().words).toEqual(
    selectHomeWords(app.store.getState()),
  );
});

test.each([
  ['never answers', () => new Promise(() => {})],
  ['is locked', () => Promise.reject(new Error('locked'))],
])('a keychain that %s keeps no number off the screen', async (_how, read) => {
  const { device, standIn, kill } = await signedInApp({
    writes: [putCash('500')],
  });
  kill();
  const app = device.launch(standIn.transport, { keychain: { read } });
  await app.started;
  await idle();
  expect([statusOf(app), netWorthOf(app)]).toEqual(['signedIn', '500.00']);
});

test('a 401 keeps the queue for that user, and for no other', async () => {
  const app = await withUnsentWrite();
  app.standIn.revokeAll();
  await app.store.dispatch(refreshAll());
  expect(selectEndedBy(app.store.getState())).toBe('expired');
  expect([...app.device.disk.keys()]).toEqual([`queue.v1:${app.account.id}`]);

  await signInAs(app, 'other@example.com');
  expect(
    app.standIn.accountFor('other@example.com').portfolio().holdings,
  ).toEqual([]);
  await signInAs(app, TEST_EMAIL);
  expect(netWorthOf(app)).toBe('507.00');
  expect(app.account.portfolio().holdings).toHaveLength(2);
});

test('sign-out revokes the token, and clears the cache, queries and others’ files', async () => {
  const { device, standIn, kill } = await signedInApp({
    writes: [putCash('500')],
  });
  kill();
  const cleanUp = jest.fn(async () => {});
  const app = device.launch(standIn.transport, { cleanups: [cleanUp] });
  await app.started;
  const { token } = device.token;
  const clear = jest.spyOn(app.store.queryClient, 'clear');
  await app.store.dispatch(signOut());
  expectWiped({ ...app, device });
  expect([cleanUp.mock.calls.length, clear.mock.calls.length]).toEqual([1, 1]);
  expect(
    await standIn.transport({ method: 'GET', path: '/sync', token }),
  ).toMatchObject({ status: 401 });
});

test('a reply that comes after sign-out is dropped', async () => {
  const app = await signedInApp();
  const reply = app.account.changesSince();
  let answer;
  app.standIn.routes['GET /sync'] = () => new Promise(done => (answer = done));
  app.report('foreground');
  await idle();
  await app.store.dispatch(signOut());
  answer(reply);
  await idle();
  expect(app.store.getState().copy).toBeNull();
  expectWiped(app);
});

test('another tab follows a sign-out and a sign-in', async () => {
  const app = await signedInApp({ writes: [putCash('500')] });
  const tab = app.device.launch(app.standIn.transport);
  await tab.started;
  await app.store.dispatch(signOut());
  await idle();
  expect(statusOf(tab)).toBe('signedOut');
  await signInAs(app, TEST_EMAIL);
  expect(netWorthOf(tab)).toBe('500.00');
});

test('an account deleted elsewhere is wiped, queue and all, wherever a kill falls', async () => {
  for (let writes = 0; writes < 6; writes += 1) {
    const app = await withUnsentWrite();
    const { token } = app.device.token;
    await app.standIn.transport({
      method: 'DELETE',
      path: '/account',
      body: { confirm: 'DELETE' },
      token,
    });
    let left = writes;
    app.device.beforeWrite = () => left-- === 0 && app.kill();
    app.report('foreground');
    await idle();
    app.device.beforeWrite = () => {};
    expectWiped(await relaunch(app));
  }
});

test('delete-all wipes the device', async () => {
  const app = await withUnsentWrite();
  expect(await app.store.dispatch(deleteAccount())).toBe('deleted');
  expectWiped(app);
});

test('delete-all with no server begins nothing', async () => {
  const app = await signedInApp({ writes: [putCash('500')] });
  app.standIn.failNext('drop');
  await expect(app.store.dispatch(deleteAccount())).rejects.toBeInstanceOf(
    Unreachable,
  );
  expect(netWorthOf(await relaunch(app))).toBe('500.00');
  expect(app.standIn.calls()).not.toContain('DELETE /account');
});

test.each(['loseReply', 'drop'])(
  'a delete-all with no answer (%s) is finished after a kill',
  async fault => {
    const app = await signedInApp({ writes: [putCash('500')] });
    app.standIn.failNext(fault, 'DELETE /account');
    expect(await app.store.dispatch(deleteAccount())).toBe('pending');
    expect(selectDeleting(app.store.getState())).toBe(true);
    expect(app.device.firstFrame()).toBeNull();
    expectWiped(await relaunch(app));
    expect(app.standIn.accountFor(TEST_EMAIL).id).not.toBe(app.account.id);
  },
);
