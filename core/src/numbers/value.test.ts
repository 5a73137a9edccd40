import { describe, expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { amountOf, depositOf, rentOf, shares } from '../../test/inputs';
import { holdingDetail } from '../holdings/detail';
import { holdingsList } from '../holdings/list';
import { converterTo } from '../money/rates';
import { coverageBreakdown } from './breakdowns';
import { fireOf } from './fire';
import { gapsOf } from './gaps';
import { headlineOf } from './headline';

const open = () => new TestAccount('2026-06-15');
const gapKinds = account => gapsOf(account.numbers).map(gap => gap.kind);

describe('net worth', () => {
  it("values a holding in its quote's currency", () => {
    const account = open().price('4.5', 'GBP').rates({ GBP: '1.2' });
    account.put(shares('200', { currency: 'USD' }));
    expect(account.summary.netWorth).toBe('1080.00');
    const convert = converterTo(account.portfolio.market.rates, 'EUR');
    expect(convert('GBP').toFixed()).toBe('1.2');
  });

  it('leaves out a currency without a rate, and names it', () => {
    const account = open();
    account.put(amountOf('1000'));
    const { id } = account.put(amountOf('8000', { currency: 'HKD' }));
    expect(account.summary).toMatchObject({
      netWorth: '1000.00',
      complete: false,
      holdings: [
        { sharePercent: '100.0' },
        { value: null, sharePercent: null },
      ],
    });
    expect(gapsOf(account.numbers)).toMatchObject([
      { kind: 'no_rate', currency: 'HKD', holdingId: id },
    ]);
    expect(account.rates({ HKD: '0.11' }).summary).toMatchObject({
      netWorth: '1880.00',
      complete: true,
    });
  });

  it('computes shares after conversion', () => {
    const account = open().price('100', 'USD').rates({ USD: '0.9' });
    account.put(shares('10'));
    account.put(amountOf('1000'));
    const percents = account.summary.holdings.map(row => row.sharePercent);
    expect(percents).toEqual(['47.4', '52.6']);
    expect(holdingsList(account.numbers)).toMatchObject({
      currencyCount: 2,
      groups: [
        { type: 'stock', total: '900.00', sharePercent: '47.4' },
        { type: 'cash', total: '1000.00', sharePercent: '52.6' },
      ],
    });
  });

  it('keeps symbols as text, apart by market', () => {
    const account = open()
      .price('40', 'HKD', { market: 'HK', symbol: '0005' })
      .price('1.2346', 'CNY', { market: 'CNFUND', symbol: '000001' })
      .price('11', 'CNY', { market: 'CN', symbol: '000001' })
      .rates({ HKD: '0.12', CNY: '0.13' });
    account.put(shares('100', { market: 'HK', symbol: '5' }));
    account.put(shares('1000', { market: 'CNFUND', symbol: '000001' }));
    expect(account.summary.netWorth).toBe('640.50');
  });

  it('keeps an old price and says how old it is', () => {
    const account = open().price('50');
    account.put(shares('20'));
    account.put(amountOf('500'));
    expect(headlineOf(account.on('2026-06-17').numbers, [])).toMatchObject({
      netWorth: '1500.00',
      complete: true,
      refreshedAt: '2026-06-15T12:00:00.000Z',
      gaps: { stale_price: { count: 1, name: 'Acme', date: '2026-06-15' } },
    });
  });

  it('tells an outage from an unknown symbol, and uses a manual price until a quote comes', () => {
    const account = open();
    const { id } = account.put(shares('10'));
    expect(gapKinds(account)).toEqual(['no_price', 'dividends_pending']);
    expect(gapKinds(account.feed({ unknown: true }))).toEqual([
      'unknown_symbol',
    ]);
    expect(account.summary.complete).toBe(false);
    account.put(shares('10', { manualValue: '7' }), id);
    expect(account.summary).toMatchObject({
      netWorth: '70.00',
      complete: true,
    });
    expect(gapKinds(account)).toEqual(['manual_price']);
    account.price('8', 'EUR', { unknown: false });
    expect(account.summary.netWorth).toBe('80.00');
  });

  it('has no share of a net worth of 0, and no figure without a base', () => {
    const account = open();
    account.put(amountOf('0'));
    expect(account.summary.holdings[0].sharePercent).toBeNull();
    expect(headlineOf(account.numbers, []).allocation[0].percent).toBeNull();
    account.portfolio.settings.baseCurrency = null;
    expect(account.summary).toMatchObject({ netWorth: null, currency: null });
  });

  it('gives the gain against a cost in another currency', () => {
    const account = open().price('100', 'USD').rates({ USD: '0.9' });
    const { id } = account.put(shares('10', { cost: '60' }));
    expect(holdingDetail(account.numbers, id).gain).toEqual({
      amount: '300.00',
      currency: 'EUR',
      percent: '50.0',
    });
  });
});

describe('coverage', () => {
  it('adds the three terms', () => {
    const account = open().price('100');
    account.set({ monthlySpending: '1500' });
    account.put(depositOf('12000', '3'));
    expect(account.summary.coveragePercent).toBe('2.0');
    account.put(shares('10'));
    account.put(amountOf('700'));
    account.pay(rentOf('800', '2026-06-01'));
    expect(account.summary).toMatchObject({
      netWorth: '13700.00',
      monthlyIncome: '830.00',
    });
  });

  it('is unknown while spending has no rate', () => {
    const account = open();
    account.set({ monthlySpending: '100', spendingCurrency: 'CHF' });
    expect(account.summary).toMatchObject({
      coveragePercent: null,
      complete: false,
      fire: { target: null },
    });
    expect(gapsOf(account.numbers, 'coverage')[0].currency).toBe('CHF');
  });

  it('reaches a milestone only on the unrounded figure', () => {
    const account = open();
    account.set({ monthlySpending: '1000' });
    account.pay(rentOf('249.60', '2026-06-01'));
    expect(coverageBreakdown(account.numbers)).toMatchObject({
      percent: '25.0',
      next: { percent: 25, amount: '0.40' },
    });
  });
});

describe('FIRE', () => {
  it.each([
    ['300000', '0.05', '14.3', 'on_the_way'],
    ['384000', '0.25', '2.0', 'on_the_way'],
    ['599999.99', '0.05', '0.1', 'on_the_way'],
    ['600000', '-0.05', '0.0', 'reached'],
    ['300000', '0', null, 'not_reachable'],
    ['0', '0.05', null, 'not_reachable'],
  ])(
    'with %s at %s is %s years away',
    (worth, expectedReturn, years, status) => {
      const account = open();
      account.set({ monthlySpending: '2000', expectedReturn });
      account.put(amountOf(worth));
      expect(fireOf(account.numbers)).toMatchObject({
        target: '600000.00',
        yearsToGo: years,
        status,
      });
    },
  );
});
