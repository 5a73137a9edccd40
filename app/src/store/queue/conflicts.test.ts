import { dueBookings } from '@pit/core/income/bookings';
import { addMonths } from '@pit/core/time/calendar';
import { v4 } from 'uuid';
import { signedInApp } from '../../../test/signedInApp';
import {
  idle,
  netWorthOf,
  notSavedOf,
  putCash,
  save,
} from '../../../test/storeSteps';
import { discardChange, refreshAll, resendChange } from '../actions';
import { selectPortfolio, selectSettings } from '../selectors/portfolio';

const id = v4();
const patch = (input, baseRevision?) => ({
  op: 'patchSettings',
  input,
  baseRevision,
});

/** The form opened on revision 1, and another phone's write then synced in. */
async function afterTheirs(theirs, mine) {
  const app = await signedInApp({ writes: [putCash('100', id)] });
  app.account.apply(theirs);
  await app.store.dispatch(refreshAll());
  await save(app, { ...mine, baseRevision: 1 });
  return app;
}

async function choose(app, action, key = id) {
  await app.store.dispatch(action(key));
  await idle();
}

test('an edit made while another phone’s synced in shows both values', async () => {
  const app = await afterTheirs(putCash('200', id), putCash('300', id));
  expect(notSavedOf(app)).toMatchObject([
    {
      key: id,
      status: 'conflict',
      mine: { holding: { manualValue: '300' } },
      theirs: { holding: { manualValue: '200' } },
    },
  ]);
  expect(netWorthOf(app)).toBe('200.00');
});

test.each([
  ['mine', resendChange, '300'],
  ['theirs', discardChange, '200'],
])('keeping %s settles a conflict', async (_side, action, value) => {
  const app = await afterTheirs(putCash('200', id), putCash('300', id));
  await choose(app, action);
  expect(app.account.portfolio().holdings[0].manualValue).toBe(value);
  expect(app.store.getState().queue).toEqual([]);
});

test('an edit of a holding deleted elsewhere revives it only when the user says so', async () => {
  const app = await afterTheirs(
    { op: 'deleteHolding', id },
    putCash('300', id),
  );
  expect(notSavedOf(app)).toMatchObject([
    { code: 'deleted', mine: { holding: { manualValue: '300' } } },
  ]);
  expect(netWorthOf(app)).toBe('0.00');
  await choose(app, resendChange);
  expect(app.account.portfolio().holdings).toMatchObject([
    { id, deletedAt: null, manualValue: '300' },
  ]);
});

test('keeping an edit of a Payment deleted elsewhere adds it anew', async () => {
  const payment = amount => ({
    op: 'putPayment',
    id,
    input: { kind: 'other', amount, currency: 'EUR', payDate: '2026-01-05' },
  });
  const app = await signedInApp({ writes: [payment('10')] });
  app.account.apply({ op: 'deletePayment', id });
  await save(app, payment('20'));
  await choose(app, resendChange);
  const live = app.account.portfolio().payments.filter(p => !p.deletedAt);
  expect(live.map(({ amount }) => Number(amount))).toEqual([20]);
});

test('a second edit on top of a conflicting one does not slip past the other phone’s', async () => {
  const app = await signedInApp({ writes: [putCash('100', id)] });
  app.standIn.setReachable(false);
  await save(app, putCash('101', id));
  await save(app, putCash('102', id));
  await save(app, putCash('5'));
  app.account.apply(putCash('200', id));
  app.standIn.setReachable(true);
  await app.store.dispatch(refreshAll());
  expect(netWorthOf(app)).toBe('205.00');
  expect(notSavedOf(app)).toMatchObject([
    { mine: { holding: { manualValue: '102' } } },
  ]);
});

test('a form that was open during this phone’s own write is no conflict', async () => {
  const app = await signedInApp({ writes: [putCash('100', id)] });
  await save(app, putCash('200', id));
  await save(app, { ...putCash('300', id), baseRevision: 1 });
  expect(app.account.portfolio().holdings[0].manualValue).toBe('300');
});

test('an edit of a Payment that this phone’s own write recomputed is no conflict', async () => {
  const deposit = manualValue => ({
    op: 'putHolding',
    id,
    input: {
      type: 'deposit',
      name: 'Deposit',
      currency: 'EUR',
      manualValue,
      rate: '3',
      heldSince: '2026-02-10',
      correction: true,
    },
  });
  const app = await signedInApp({
    now: '2026-03-15T12:00:00Z',
    writes: [deposit('12000')],
  });
  app.standIn.setReachable(false);
  await save(app, deposit('24000'));
  const [interest] = selectPortfolio(app.store.getState()).payments;
  await save(app, {
    op: 'putPayment',
    id: interest.id,
    input: { ...interest, amount: '59' },
  });
  app.standIn.setReachable(true);
  await app.store.dispatch(refreshAll());
  expect(notSavedOf(app)).toEqual([]);
  expect(Number(app.account.portfolio().payments[0].amount)).toBe(59);
});

test('changes to different settings merge, and spending keeps its currency', async () => {
  const app = await afterTheirs(
    patch({ baseCurrency: 'USD' }),
    patch({ withdrawalRate: '0.05' }),
  );
  app.standIn.setReachable(false);
  await save(app, patch({ monthlySpending: '1500' }));
  app.account.apply(patch({ baseCurrency: 'GBP' }));
  app.standIn.setReachable(true);
  await app.store.dispatch(refreshAll());
  expect(notSavedOf(app)).toEqual([]);
  expect(app.account.portfolio().settings).toMatchObject({
    baseCurrency: 'GBP',
    withdrawalRate: '0.05',
    monthlySpending: '1500',
    spendingCurrency: 'USD',
  });
});

test('two values for one setting conflict, also behind a write that merged', async () => {
  const app = await signedInApp();
  app.standIn.setReachable(false);
  await save(app, patch({ remindSunday: true }));
  await save(app, patch({ monthlySpending: '1500' }));
  await save(app, patch({ withdrawalRate: '0.05' }));
  app.account.apply(patch({ monthlySpending: '2000' }));
  app.standIn.setReachable(true);
  await app.store.dispatch(refreshAll());
  expect(selectSettings(app.store.getState())).toMatchObject({
    remindSunday: true,
    monthlySpending: '2000',
    withdrawalRate: '0.05',
  });
  expect(notSavedOf(app)).toMatchObject([
    { key: 'settings', mine: { settings: { monthlySpending: '1500' } } },
  ]);
  await choose(app, resendChange, 'settings');
  expect(app.account.portfolio().settings.monthlySpending).toBe('1500');
});

test('a setting changed elsewhere while its form was open is a conflict', async () => {
  const app = await afterTheirs(
    patch({ monthlySpending: '2000' }),
    patch({ monthlySpending: '1500' }),
  );
  expect(notSavedOf(app)).toMatchObject([{ status: 'conflict' }]);
});

test('keeping mine comes after this phone’s own later edit, synced or not', async () => {
  const app = await afterTheirs(putCash('200', id), putCash('300', id));
  app.standIn.failNext('drop', 'GET /sync');
  await save(app, putCash('400', id));
  app.standIn.failNext('loseReply', 'POST /writes');
  await save(app, putCash('500', id));
  await choose(app, resendChange);
  expect(app.account.portfolio().holdings[0].manualValue).toBe('300');
  expect(notSavedOf(app)).toEqual([]);
});

test.each([
  ['before', '2026-03-20', ['800.00', '800.00', '850.00']],
  ['after', '2026-03-05', ['800.00', '800.00', '800.00']],
])(
  'keeping an edit of rent that was removed elsewhere, %s this month’s was paid, repeats no past month',
  async (_, thisMonth, amounts) => {
    const rent = amount => ({
      op: 'putPayment',
      id,
      input: {
        kind: 'rent',
        amount,
        currency: 'EUR',
        payDate: addMonths(thisMonth, -2),
        recurring: true,
      },
    });
    const app = await signedInApp({
      now: '2026-03-15T12:00:00Z',
      writes: [rent('800')],
    });
    app.account.apply({ op: 'deletePayment', id });
    await save(app, rent('850'));
    await app.store.dispatch(resendChange(id));
    await app.store.dispatch(refreshAll());

    const stored = app.account.portfolio();
    const due = dueBookings(stored, new Date('2026-03-31T12:00:00Z'));
    expect([...stored.payments, ...due].map(({ amount }) => amount)).toEqual(
      amounts,
    );
    expect(stored.series.filter(({ deletedAt }) => !deletedAt)).toMatchObject([
      { amount: '850' },
    ]);
  },
);
