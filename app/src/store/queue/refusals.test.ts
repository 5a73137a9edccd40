import { v4 } from 'uuid';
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
import { discardChange, refreshAll, resendChange } from '../actions';
import { selectQueueSize } from '../selectors/unsaved';

const id = v4();
const dividend = {
  op: 'putPayment',
  id: v4(),
  input: {
    holdingId: id,
    kind: 'dividend',
    amount: '5',
    currency: 'EUR',
    payDate: '2026-01-05',
  },
};

/** Another phone takes the last free place while this one adds a stock. */
async function refusedThen(...later) {
  const held = Array.from({ length: 14 }, (_, index) => putStock(`S${index}`));
  const app = await signedInApp({ writes: held });
  app.standIn.setReachable(false);
  for (const write of [putStock('MINE', '100', id), ...later]) {
    await save(app, write);
  }
  app.account.apply(putStock('THEIRS'));
  app.standIn.setReachable(true);
  await app.store.dispatch(refreshAll());
  return app;
}

test('a refused write stays visible outside the totals, and later ones go on', async () => {
  const app = await relaunch(await refusedThen(putCash('1')));
  expect(netWorthOf(app)).toBe('151.00');
  expect(notSavedOf(app)).toMatchObject([
    {
      key: id,
      status: 'refused',
      code: 'free_limit',
      mine: { holding: { symbol: 'MINE' } },
    },
  ]);
  expect(selectQueueSize(app.store.getState())).toBe(1);
});

test('an upgrade sends it, with the writes that depend on it', async () => {
  const app = await refusedThen(putStock('MINE', '200', id), dividend);
  expect(notSavedOf(app).map(({ key }) => key)).toEqual([id, dividend.id]);
  app.account.grant({ proSource: 'lifetime', proExpiresAt: null });
  await app.store.dispatch(refreshAll());
  await idle();
  expect(netWorthOf(app)).toBe('2150.00');
  expect(app.account.portfolio().payments).toHaveLength(1);
  expect(app.store.getState().queue).toEqual([]);
});

test('it can be retried once there is room', async () => {
  const app = await refusedThen();
  await save(app, {
    op: 'deleteHolding',
    id: app.account.portfolio().holdings[0].id,
  });
  await app.store.dispatch(resendChange(id));
  await idle();
  expect(netWorthOf(app)).toBe('1140.00');
  expect(app.store.getState().queue).toEqual([]);
});

test('an edit replaces it, ahead of the Payment that names it', async () => {
  const app = await refusedThen(dividend);
  await save(app, putCash('7', id));
  expect(netWorthOf(app)).toBe('157.00');
  expect(app.account.portfolio().payments).toHaveLength(1);
});

test('discarding it leaves its Payment for the user to decide on', async () => {
  const app = await refusedThen(putStock('MINE', '200', id), dividend);
  await app.store.dispatch(discardChange(id));
  await idle();
  expect(notSavedOf(app)).toMatchObject([
    { key: dividend.id, status: 'refused' },
  ]);
  expect(netWorthOf(app)).toBe('150.00');
});

test('nothing is said about a holding that the user has deleted since', async () => {
  const app = await refusedThen({ op: 'deleteHolding', id });
  expect(app.store.getState().queue).toEqual([]);
});
