import { describe, expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { amountOf, depositOf, rentOf } from '../../test/inputs';
import { upcomingPayments } from './upcoming';

describe('interest', () => {
  function depositor(more = {}) {
    const account = new TestAccount('2026-01-01');
    return { account, id: account.put(depositOf('12000', '3', more)).id };
  }

  it('is booked on each 1st after opening, through maturity', () => {
    const { account } = depositor({ maturity: '2026-03-01' });
    expect(account.on('2026-03-01').summary.monthlyIncome).toBe('30.00');
    account.on('2026-06-15').runJobs();
    expect(account.paidLines).toEqual(['2026-02-01 30.00', '2026-03-01 30.00']);
    expect(account.on('2026-03-02').summary).toMatchObject({
      monthlyIncome: '0.00',
      netWorth: '12000.00',
    });
  });

  it('takes a new rate from the day typed, and a correction from the start', () => {
    const { account, id } = depositor();
    account
      .on('2026-03-05')
      .put(depositOf('12000', '6', { typedOn: '2026-02-20' }), id);
    expect(account.paidLines).toEqual(['2026-02-01 30.00', '2026-03-01 60.00']);
    account.put(depositOf('12000', '5', { correction: true }), id);
    expect(account.paidLines).toEqual(['2026-02-01 30.00', '2026-03-01 50.00']);
  });

  it('books nothing between maturity and renewal', () => {
    const { account, id } = depositor({ maturity: '2026-02-01' });
    account.on('2026-05-10').put(depositOf('12000', '3'), id);
    account.on('2026-06-01').runJobs();
    expect(account.paidLines).toEqual(['2026-02-01 30.00', '2026-06-01 30.00']);
  });

  it.each([
    ['renewed', '2025-06-15', 3],
    ['mistyped', '2024-06-15', 10],
  ])('tells a deposit added after maturity as %s', (_, maturity, count) => {
    const account = new TestAccount('2026-01-06');
    const held = { heldSince: '2025-03-15' };
    const { id } = account.put(depositOf('12000', '3', { ...held, maturity }));
    account.put(
      depositOf('12000', '3', { ...held, maturity: '2027-01-06' }),
      id,
    );
    expect(account.payments).toHaveLength(count);
  });

  it('is kept, and stops, while a deposit is cash', () => {
    const { account, id } = depositor();
    account.on('2026-02-10').put(amountOf('12000'), id);
    account.on('2026-04-10').put(depositOf('12000', '4'), id);
    account.on('2026-05-01').runJobs();
    expect(account.paidLines).toEqual(['2026-02-01 30.00', '2026-05-01 40.00']);
  });

  it("follows the user's time zone and the currency's places", () => {
    const { account } = depositor({ currency: 'JPY', rate: '0.25' });
    account.set({ timeZone: 'Pacific/Auckland' });
    account.on('2026-01-31').runJobs();
    expect(account.paidLines).toEqual(['2026-02-01 3']);
  });
});

describe('a recurring entry', () => {
  it('falls on the last day of a short month, and ends', () => {
    const account = new TestAccount('2026-01-10');
    account.pay(rentOf('800', '2026-01-31', { endDate: '2026-03-31' }));
    expect(account.summary.monthlyIncome).toBe('0.00');
    const days = upcomingPayments(account.numbers).map(next => next.payDate);
    expect(days).toEqual(['2026-01-31', '2026-02-28', '2026-03-31']);
    expect(account.on('2026-03-31').summary.monthlyIncome).toBe('800.00');
    expect(account.on('2026-04-01').summary.monthlyIncome).toBe('0.00');
    expect(account.runJobs().map(booked => booked.payDate)).toEqual(days);
  });

  it('is edited from this month on, and keeps its past when deleted', () => {
    const account = new TestAccount('2026-01-10');
    const id = account.pay(rentOf('800', '2026-01-05'));
    account.on('2026-03-20').pay(rentOf('999', '2026-01-05'), id);
    account.pay(rentOf('850', '2026-01-05'), id);
    account.on('2026-04-06').write({ op: 'deletePayment', id });
    account.on('2026-08-01').runJobs();
    expect(account.paidLines).toEqual([
      '2026-01-05 800.00',
      '2026-02-05 800.00',
      '2026-03-05 850.00',
      '2026-04-05 850.00',
    ]);
    expect(account.summary.monthlyIncome).toBe('0.00');
  });

  it('goes on counting when its day is moved to later in the month', () => {
    const account = new TestAccount('2026-03-10');
    const id = account.pay(rentOf('800', '2026-01-05'));
    account.pay(rentOf('850', '2026-03-20'), id);
    expect(account.summary.monthlyIncome).toBe('850.00');
  });

  it('leaves an edited or removed occurrence alone', () => {
    const account = new TestAccount('2026-02-10');
    const id = account.pay(rentOf('800', '2026-01-05'));
    const [january, february] = account.payments;
    account.write({ op: 'deletePayment', id: january.id });
    account.pay(rentOf('400', '2026-01-31'), february.id);
    account.pay(rentOf('900', '2026-01-05'), id);
    expect(account.runJobs()).toEqual([]);
    expect(account.paidLines).toEqual(['2026-01-31 400.00']);
  });
});
