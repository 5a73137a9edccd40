import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { depositOf, shares } from '../../test/inputs';
import { holdingDetail } from '../holdings/detail';
import { gapsOf } from './gaps';
import { headlineOf } from './headline';

const open = () => new TestAccount('2026-06-15');

it.each([null, '2026-01-01T12:00:00.000Z', '2026-06-15T12:00:00.000Z'])(
  'says that no dividends come when no source has them (fetched %s)',
  eventsFetchedAt => {
    const account = open().price('50');
    account.feed({ noDividendSource: true, eventsFetchedAt }).put(shares('1'));
    expect(gapsOf(account.numbers)).toMatchObject([
      { kind: 'no_dividend_source', affects: ['income', 'coverage'] },
    ]);
  },
);

it('dates the dividends once they were last fetched over three days ago', () => {
  const account = open().price('50').price('9', 'EUR', { market: 'CRYPTO' });
  const { id } = account.put(shares('1'));
  account.put(shares('1', { type: 'crypto', market: 'CRYPTO' }));
  const gapsOn = day => gapsOf(account.on(day).numbers, 'income');
  expect(gapsOn('2026-06-18')).toEqual([]);
  expect(gapsOn('2026-06-19')).toMatchObject([
    { kind: 'stale_dividends', holdingId: id, date: '2026-06-15' },
  ]);
});

it('explains the fall in income for 30 days after a deposit matures', () => {
  const account = open();
  const maturity = '2026-06-30';
  const { id } = account.put(depositOf('12000', '3', { maturity }));
  account.put(depositOf('500', '0', { maturity }));
  const homeOn = day => {
    const { monthlyIncome, gaps } = headlineOf(account.on(day).numbers, []);
    return [monthlyIncome, gaps.matured];
  };
  const said = expect.objectContaining({
    holdingId: id,
    date: maturity,
    count: 1,
  });
  expect(homeOn('2026-06-30')).toEqual(['30.00', undefined]);
  expect(homeOn('2026-07-01')).toEqual(['0.00', said]);
  expect(homeOn('2026-07-30')).toEqual(['0.00', said]);
  expect(homeOn('2026-07-31')).toEqual(['0.00', undefined]);
  expect(holdingDetail(account.numbers, id).matured).toBe(true);
});
