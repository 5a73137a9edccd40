import { Refusal } from '@pit/core/refusal';
import { signedInApp } from '../../../test/signedInApp';
import {
  idle,
  netWorthOf,
  putCash,
  putStock,
  save,
} from '../../../test/storeSteps';
import { refreshAll } from '../actions';
import { selectNumbers } from '../selectors/numbers';
import { selectOffline, selectTier, selectToday } from '../selectors/session';

const NOW = '2026-03-15T12:00:00Z';

const quoted = price => ({
  quotedMarkets: ['US'],
  instruments: {
    'US:ACME': {
      market: 'US',
      symbol: 'ACME',
      quote: { price, currency: 'EUR', asOf: NOW, fetchedAt: NOW },
      unknown: false,
      dividends: [],
      splits: [],
      eventsFetchedAt: NOW,
    },
  },
});

async function callsDuring(app, act) {
  app.standIn.requests.length = 0;
  await act();
  await idle();
  return app.standIn.calls();
}

test('a sync with nothing new is one request, and computes and stores nothing', async () => {
  const app = await signedInApp({ now: NOW, writes: [putCash('1')] });
  const numbers = selectNumbers(app.store.getState());
  app.device.beforeWrite = jest.fn();
  expect(await callsDuring(app, () => app.report('foreground'))).toEqual([
    'GET /sync',
  ]);
  expect(app.device.beforeWrite).not.toHaveBeenCalled();
  expect(selectNumbers(app.store.getState())).toBe(numbers);
});

test('old prices are fetched while the app stays open', async () => {
  const app = await signedInApp({
    now: NOW,
    market: quoted('50'),
    writes: [putStock('ACME', '20')],
  });
  expect(await callsDuring(app, app.fireTimers)).toEqual([]);

  app.setTime('2026-03-15T13:01:00Z');
  app.standIn.setMarket({}, { due: true });
  app.standIn.routes['GET /market'] = () => app.standIn.setMarket(quoted('60'));
  expect(await callsDuring(app, app.fireTimers)).toEqual([
    'GET /sync',
    'GET /market',
    'GET /sync',
  ]);
  expect(netWorthOf(app)).toBe('1200.00');
});

test('a source that stays down is not asked on every sync, but is on a pull', async () => {
  const app = await signedInApp({ now: NOW });
  app.standIn.setMarket({}, { due: true });
  const pull = () => app.store.dispatch(refreshAll());
  expect(await callsDuring(app, pull)).toContain('GET /market');
  expect(await callsDuring(app, () => app.report('foreground'))).toEqual([
    'GET /sync',
  ]);
  expect(await callsDuring(app, pull)).toContain('GET /market');
});

test('a new symbol’s price shows by itself, and the looking then stops', async () => {
  const app = await signedInApp({
    now: NOW,
    market: { quotedMarkets: ['US'] },
  });
  await save(app, putStock('ACME', '2'));
  app.standIn.setMarket(quoted('50'));
  await callsDuring(app, app.fireTimers);
  expect(netWorthOf(app)).toBe('100.00');
  expect(await callsDuring(app, app.fireTimers)).toEqual([]);
});

test.each(['drop', new Refusal('unavailable', 'Busy.')])(
  'a server that fails (%s) raises the badge until it answers',
  async fault => {
    const app = await signedInApp({ writes: [putCash('500')] });
    app.standIn.failNext(fault);
    await app.store.dispatch(refreshAll());
    expect(selectOffline(app.store.getState())).toBe(true);
    expect(netWorthOf(app)).toBe('500.00');
    await callsDuring(app, app.fireTimers);
    expect(selectOffline(app.store.getState())).toBe(false);
  },
);

test('a cursor that the server does not know replaces the copy', async () => {
  const app = await signedInApp({ writes: [putCash('500')] });
  const restored = app.standIn.accountFor('restored@example.com');
  restored.apply({ op: 'patchSettings', input: { baseCurrency: 'EUR' } });
  restored.apply(putCash('7'));
  app.standIn.routes['GET /sync'] = ({ query }) =>
    restored.changesSince(query.cursor);
  await app.store.dispatch(refreshAll());
  expect(netWorthOf(app)).toBe('7.00');
});

test('the day turns at the user’s midnight and Pro ends at its expiry, offline too', async () => {
  const app = await signedInApp({
    now: '2026-03-15T14:58:00Z',
    settings: { timeZone: 'Asia/Tokyo' },
  });
  app.account.grant({
    proSource: 'monthly',
    proExpiresAt: '2026-03-15T15:01:00Z',
  });
  await app.store.dispatch(refreshAll());
  app.standIn.setReachable(false);
  const at = time => {
    app.setTime(`2026-03-15T${time}:00Z`);
    app.fireTimers();
    return [
      selectToday(app.store.getState()),
      selectTier(app.store.getState()),
    ];
  };
  expect(at('14:59')).toEqual(['2026-03-15', 'pro']);
  expect(at('15:00')).toEqual(['2026-03-16', 'pro']);
  expect(at('15:01')).toEqual(['2026-03-16', 'free']);
});
