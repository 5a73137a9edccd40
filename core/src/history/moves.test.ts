import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { amountOf, rentOf, shares } from '../../test/inputs';
import { split } from '../../test/market';
import { headlineOf } from '../numbers/headline';
import { addDays } from '../time/calendar';
import { monthMoves } from './moves';
import { takeSnapshot } from './snapshot';

/** 10 shares at 100 USD and 0.9, recorded on the last day of May. */
function investor() {
  const account = new TestAccount('2026-05-31');
  account.price('100', 'USD').rates({ USD: '0.9' }).put(shares('10'));
  account.runJobs();
  return account.on('2026-06-01');
}

const june = account =>
  monthMoves(account.numbers, account.snapshots, '2026-06');

it('splits a change into prices and rates, however often today is retaken', () => {
  const account = investor();
  account.price('104', 'USD').runJobs();
  account.price('110', 'USD').rates({ USD: '0.8' });
  const moves = {
    change: '-20.00',
    prices: '90.00',
    rates: '-110.00',
    edits: '0.00',
  };
  expect(june(account).netWorth).toMatchObject(moves);
  account.runJobs();
  expect(june(account.on('2026-08-01')).netWorth).toMatchObject(moves);
});

it('counts a new flat and its rent as edits, not as a gain', () => {
  const account = investor().price('110', 'USD');
  account.put(amountOf('200000', { type: 'property' }));
  account.pay(rentOf('800', '2026-06-01'));
  expect(headlineOf(account.numbers, account.snapshots).changeThisMonth).toBe(
    '90.00',
  );
  expect(june(account)).toMatchObject({
    netWorth: { edits: '200000.00' },
    byType: [
      { key: 'stock', change: '90.00' },
      { key: 'property', change: '200000.00' },
    ],
    byKind: [{ key: 'rent', start: '0.00', end: '800.00' }],
  });
});

it('sees no gain in a split, a first price or a first rate', () => {
  const account = investor();
  account.put(shares('1', { symbol: 'LATE' }));
  account.put(amountOf('100', { currency: 'GBP' }));
  account.runJobs();
  account.on('2026-06-02').rates({ USD: '0.9', GBP: '1.2' });
  account.price('25', 'USD', { splits: [split('2026-06-02', '4')] });
  account.price('7', 'EUR', { symbol: 'LATE' });
  expect(june(account).netWorth).toMatchObject({
    gain: '0.00',
    edits: '127.00',
  });
});

it('carries the history into a new base currency', () => {
  const account = investor().rates({ USD: '0.9', GBP: '1.2' });
  account.set({ baseCurrency: 'GBP' });
  expect(june(account).netWorth).toMatchObject({
    start: '750.00',
    change: '0.00',
  });
});

it('takes no snapshot of nothing, or of nothing new', () => {
  const empty = new TestAccount('2026-06-01');
  expect(takeSnapshot(empty.portfolio, undefined, empty.now)).toBeNull();
  const { portfolio, snapshots, now } = investor().on('2026-05-31');
  expect(takeSnapshot(portfolio, snapshots[0], now)).toBeNull();
});

it('charts a bounded number of points, from the first day to now', () => {
  const account = investor();
  for (let day = 0; day < 200; day++) {
    account.on(addDays('2026-06-01', day)).runJobs();
  }
  account.price('110', 'USD');
  const { history } = headlineOf(account.numbers, account.snapshots);
  expect(history.All).toMatchObject({ gain: '90.00', gainPercent: '10.0' });
  expect(history.All.points).toHaveLength(48);
  expect(history['1Y'].points[0]).toEqual({
    date: '2026-05-31',
    value: '900.00',
  });
  expect(history['3M'].points[0].date).toBe('2026-09-17');
  expect(history['3M'].points.at(-1).value).toBe('990.00');
});
