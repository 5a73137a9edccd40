import { describe, expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { paid, shares } from '../../test/inputs';
import { dividend, split } from '../../test/market';
import { incomeBreakdown } from '../numbers/breakdowns';
import { addDays } from '../time/calendar';
import { incomeChart, paymentsByMonth } from './months';
import { upcomingPayments } from './upcoming';

const quarterly = amount =>
  ['03', '06', '09', '12'].map(month =>
    dividend(`2026-${month}-01`, `2026-${month}-15`, amount),
  );

/** 100 shares, with 0.50 a share going ex on 10 March and paid on the 25th. */
function holder(more = {}) {
  const account = new TestAccount('2026-01-05').price('10', 'EUR', {
    dividends: [dividend('2026-03-10', '2026-03-25', '0.5')],
  });
  return { account, id: account.put(shares('100', more)).id };
}

describe('a dividend', () => {
  it.each([
    ['150', '2026-03-11', '50.00'],
    ['150', '2026-03-10', '50.00'],
    ['150', '2026-03-09', '75.00'],
    ['40', '2026-03-10', '50.00'],
    ['40', '2026-03-09', '20.00'],
  ])('with a total of %s from %s pays %s', (total, effectiveDate, amount) => {
    const { account, id } = holder();
    account.on('2026-04-01').runJobs();
    account.put(shares(total, { effectiveDate }), id);
    expect(account.paidLines).toEqual([`2026-03-25 ${amount}`]);
  });

  it('is paid after a sale, but no longer counts as income', () => {
    const { account, id } = holder();
    account.on('2026-03-10').write({ op: 'deleteHolding', id });
    account.on('2026-03-25').runJobs();
    expect(account.paidLines).toEqual(['2026-03-25 50.00']);
    expect(account.summary.monthlyIncome).toBe('0.00');
  });

  it('bears withholding, and falls on the ex-date without a pay date', () => {
    const { account } = holder({ withholdingPercent: '15' });
    account.feed({ dividends: [dividend('2026-03-10', null, '0.5')] });
    expect(account.on('2026-03-10').runJobs()).toMatchObject([
      { amount: '42.50', payDate: '2026-03-10', payDateAssumed: true },
    ]);
  });

  it('is not earned by the bonus shares of its own ex-date', () => {
    const { account } = holder();
    account
      .on('2026-04-01')
      .price('5', 'EUR', { splits: [split('2026-03-10', '2')] })
      .runJobs();
    expect(account.paidLines).toEqual(['2026-03-25 50.00']);
    expect(upcomingPayments(account.numbers)[0].amount).toBe('50.00');
  });

  it.each([
    ['2026-05-09', ['2026-05-09 49.00']],
    ['2026-05-10', ['2026-03-10 50.00', '2026-05-10 49.00']],
    ['2026-02-27', ['2026-02-27 49.00', '2026-03-10 50.00']],
  ])('with no pay date, and one entered for %s, gives %j', (day, lines) => {
    const { account, id } = holder();
    account
      .on('2026-06-01')
      .feed({ dividends: [dividend('2026-03-10', null, '0.5')] });
    account.pay(paid('49', day, { holdingId: id }));
    expect(account.paidLines).toEqual(lines);
  });

  it('stays as the user edited or removed it', () => {
    const { account, id } = holder();
    const [booked] = account.on('2026-04-01').rates({ USD: '0.5' }).runJobs();
    account.pay(paid('48', '2026-03-26', { currency: 'USD' }), booked.id);
    account.put(shares('999', { correction: true }), id);
    expect(account.paidLines).toEqual(['2026-03-26 48.00']);
    expect(account.summary.monthlyIncome).toBe('2.00');
    account.write({ op: 'deletePayment', id: booked.id });
    expect(account.runJobs()).toEqual([]);
    expect(account.summary.monthlyIncome).toBe('0.00');
  });

  it('gives way to a hand-entered one within 10 days, and comes back', () => {
    const { account, id } = holder();
    account.on('2026-04-10').runJobs();
    const typed = account.pay(paid('36', '2026-04-04', { holdingId: id }));
    expect(account.paidLines).toEqual(['2026-04-04 36.00']);
    expect(account.summary.monthlyIncome).toBe('3.00');
    account.pay(paid('36', '2026-04-05', { holdingId: id }), typed);
    expect(account.paidLines).toEqual(['2026-03-25 50.00', '2026-04-05 36.00']);
  });

  it.each([
    ['loses its events', []],
    ['moves the ex-date', [dividend('2026-03-11', '2026-03-25', '0.5')]],
    ['moves it far', [dividend('2026-03-19', '2026-03-25', '0.5')]],
    ['changes its currency', [dividend('2026-03-10', null, '1', 'USD')]],
  ])('stays booked once when the feed %s', (_, dividends) => {
    const { account } = holder();
    account.on('2026-04-01').runJobs();
    expect(account.feed({ dividends }).runJobs()).toEqual([]);
    expect(account.summary.monthlyIncome).toBe('4.17');
  });

  it('is announced, then listed before the job runs, then estimated', () => {
    const { account } = holder();
    expect(upcomingPayments(account.numbers)).toMatchObject([
      {
        status: 'announced',
        payDate: '2026-03-25',
        value: '50.00',
        name: 'Acme',
      },
    ]);
    const { numbers } = account.on('2026-04-01');
    expect(paymentsByMonth(numbers)).toMatchObject([
      { month: '2026-03', total: '50.00', rows: [{ stored: false }] },
    ]);
    expect(incomeChart(numbers).bars.at(-2).total).toBe('50.00');
    expect(upcomingPayments(numbers)).toMatchObject([
      { status: 'estimated', payDate: '2027-03-25', amount: '50.00' },
    ]);
  });
});

describe('monthly dividend income', () => {
  it('is the last 12 months divided by 12', () => {
    const account = new TestAccount('2026-12-20');
    account
      .feed({ dividends: quarterly('0.9') })
      .set({ monthlySpending: '1500' });
    account.put(shares('100', { heldSince: '2026-01-01' }));
    expect(account.summary).toMatchObject({
      monthlyIncome: '30.00',
      coveragePercent: '2.0',
    });
  });

  it('is estimated on day one, with no Payments', () => {
    const account = new TestAccount('2026-12-20');
    const { id } = account
      .feed({ dividends: quarterly('0.3') })
      .put(shares('100'));
    expect(account.runJobs()).toEqual([]);
    expect(incomeBreakdown(account.numbers)).toMatchObject({
      total: '10.00',
      estimated: '10.00',
      recorded: '0.00',
    });
    account.pay(paid('42', '2026-12-16', { holdingId: id }));
    expect(incomeBreakdown(account.numbers)).toMatchObject({
      estimated: '7.50',
      recorded: '3.50',
    });
  });

  const drifts = [-15, -3, 0, 3, 15].flatMap(drift =>
    ['2026-05-20', '2027-02-27', '2028-02-29'].flatMap(first =>
      [true, false].map(booked => ({ drift, first, booked })),
    ),
  );

  it.each(drifts)(
    'holds steady for a yearly payer: %o',
    ({ drift, first, booked }) => {
      const anniversary = `${Number(first.slice(0, 4)) + 1}${first.slice(4)}`;
      const next = addDays(anniversary.replace('02-29', '02-28'), drift);
      const account = new TestAccount(addDays(first, 100)).feed({
        dividends: [first, next].map(day =>
          dividend(addDays(day, -2), day, '12'),
        ),
      });
      account.put(shares('100', booked ? { heldSince: '2026-01-01' } : {}));
      for (let days = 340; days < 390; days++) {
        account.on(addDays(first, days));
        expect(account.summary.monthlyIncome, account.today).toBe('100.00');
        account.runJobs();
      }
    },
  );

  it.each(['edited', 'entered'])(
    'holds steady when the true pay date was %s, weeks after the feed’s',
    how => {
      const { account, id: holdingId } = holder();
      const dividends = ['2026-03-10', '2027-03-09'].map(day =>
        dividend(day, null, '12'),
      );
      const [booked] = account.on('2026-04-20').feed({ dividends }).runJobs();
      account.pay(
        paid('1200', '2026-04-15', { holdingId }),
        how === 'edited' ? booked.id : undefined,
      );
      for (let days = 0; days < 70; days++) {
        account.on(addDays('2027-03-01', days));
        expect(account.summary.monthlyIncome, account.today).toBe('100.00');
      }
    },
  );

  it('waits 15 days for a dividend that never comes', () => {
    const { account } = holder();
    expect(account.on('2027-04-08').summary.monthlyIncome).toBe('4.17');
    expect(account.on('2027-04-09').summary.monthlyIncome).toBe('0.00');
  });

  it('counts 52 payments of a weekly payer on every day', () => {
    const dividends = Array.from({ length: 70 }, (_, week) =>
      dividend(addDays('2026-01-01', 7 * week), null, '0.12'),
    );
    const account = new TestAccount('2025-12-01').feed({ dividends });
    account.put(shares('100'));
    for (let days = 400; days < 430; days++) {
      account.on(addDays('2026-01-01', days));
      expect(account.summary.monthlyIncome, account.today).toBe('52.00');
    }
  });

  it('drops a hand-entered one on this day next year', () => {
    const account = new TestAccount('2026-05-20');
    account.pay(paid('120', '2026-05-20'));
    expect(account.on('2027-05-19').summary.monthlyIncome).toBe('10.00');
    expect(account.on('2027-05-20').summary.monthlyIncome).toBe('0.00');
  });
});
