import { describe, expect, it } from 'vitest';
import { emptyPortfolio, TestAccount } from '../../test/account';
import { amountOf, idNumber, paid, rentOf, shares } from '../../test/inputs';
import { noonOf } from '../../test/market';
import { LIMITS } from '../limits';
import { openDraft } from './draft';

const open = () => new TestAccount('2026-06-15');
const refusal = code => expect.objectContaining({ code });

describe('revisions', () => {
  it('refuses a write on an outdated revision, with the current record', () => {
    const account = open();
    const { id } = account.put(shares('5'));
    account.put(shares('20'), id);
    expect(() =>
      account.write({
        op: 'putHolding',
        id,
        input: shares('10'),
        baseRevision: 1,
      }),
    ).toThrow(
      expect.objectContaining({
        code: 'conflict',
        extra: {
          holding: expect.objectContaining({ quantity: '20', revision: 2 }),
        },
      }),
    );
  });

  it('revives a deleted holding by undo alone, and repeats change nothing', () => {
    const account = open();
    const { id } = account.put(amountOf('5000'));
    const twice = op =>
      [0, 1].map(() => account.write({ op, id }).appliedRevision);
    expect(twice('deleteHolding')).toEqual([2, 2]);
    expect(account.summary).toMatchObject({ netWorth: '0.00', holdings: [] });
    expect(() => account.put(amountOf('1'), id)).toThrow(refusal('deleted'));
    expect(twice('undoHolding')).toEqual([3, 3]);
    expect(account.summary.holdings).toMatchObject([{ id, value: '5000.00' }]);
  });
});

describe('deleting a holding', () => {
  it.each([
    [false, ['2026-05-01 800.00', '2026-06-01 800.00']],
    [true, []],
  ])('with mistake %s ends its rent until undone', (mistake, left) => {
    const account = open();
    const { id } = account.put(amountOf('90000', { type: 'property' }));
    account.pay(rentOf('800', '2026-04-01', { holdingId: id }));
    account.write({ op: 'deletePayment', id: account.payments[0].id });
    account.write({ op: 'deleteHolding', id, mistake });
    account.on('2026-07-02').runJobs();
    expect(account.paidLines).toEqual(left);
    expect(account.summary.monthlyIncome).toBe('0.00');
    account.write({ op: 'undoHolding', id });
    expect(account.paidLines).toEqual(
      ['05', '06', '07'].map(month => `2026-${month}-01 800.00`),
    );
    expect(account.summary.monthlyIncome).toBe('800.00');
  });
});

describe('limits', () => {
  it('block only the writes that raise the count on the free plan', () => {
    const account = open();
    const held = Array.from({ length: 16 }, () => account.put(shares('1')).id);
    account.tier = 'free';
    const cash = account.put(amountOf('1')).id;
    expect(account.put(shares('2'), held[0]).quantity).toBe('2');
    account.write({ op: 'deleteHolding', id: held[1] });
    for (const raise of [
      () => account.put(shares('1')),
      () => account.put(shares('1'), cash),
      () => account.write({ op: 'undoHolding', id: held[1] }),
    ]) {
      expect(raise).toThrow(refusal('free_limit'));
    }
  });

  it.each([
    [{ holdings: LIMITS.holdings }, { op: 'putHolding', input: amountOf('1') }],
    [
      { payments: LIMITS.payments - 1000 },
      { op: 'putPayment', input: rentOf('1', '1900-01-01') },
    ],
    [
      { series: LIMITS.series },
      { op: 'putPayment', input: rentOf('1', '2030-01-01') },
    ],
  ])('refuse a write past %o and change nothing', (used, write) => {
    const counts = {
      holdings: 0,
      tradables: 0,
      payments: 0,
      series: 0,
      ...used,
    };
    const draft = openDraft(emptyPortfolio(), { tier: 'pro', counts });
    expect(() =>
      draft.apply({ ...write, id: idNumber(1) }, noonOf('2026-06-15')),
    ).toThrow(refusal('too_large'));
    expect(draft.changes()).toEqual({ holdings: [], payments: [], series: [] });
  });

  it('let an account that is past the limit edit and delete its entries', () => {
    const account = new TestAccount('2026-06-15');
    const id = account.pay(rentOf('1', '2030-01-01'));
    const counts = { holdings: 0, tradables: 0, payments: 0, series: 9000 };
    const draft = openDraft(account.portfolio, { tier: 'pro', counts });
    const input = rentOf('2', '2030-01-01');
    draft.apply({ op: 'putPayment', id, input }, account.now);
    draft.apply({ op: 'deletePayment', id }, account.now);
    expect(draft.changes().series).toMatchObject([
      { amount: '2', revision: 3 },
    ]);
    expect(() =>
      draft.apply({ op: 'putPayment', id: idNumber(9), input }, account.now),
    ).toThrow('An account can have at most 5,000 recurring entries.');
  });
});

describe('invalid writes', () => {
  it.each([
    ['effectiveDate', shares('200', { effectiveDate: '2026-06-16' })],
    ['heldSince', shares('100', { heldSince: '2026-06-16' })],
    ['typedOn', shares('200', { typedOn: '2026-06-17' })],
    ['effectiveDate', shares('50', { effectiveDate: '2026-02-01' })],
    ['effectiveDate', shares('99', { effectiveDate: '2025-12-01' })],
    [
      'quantity',
      shares('1', { correction: true, effectiveDate: '2025-12-01' }),
    ],
  ])('name %s', (field, input) => {
    const account = new TestAccount('2026-01-01');
    const { id } = account.put(shares('10'));
    account.on('2026-06-15').put(shares('100'), id);
    expect(() => account.put(input, id)).toThrow(new RegExp(`^${field}: `));
  });

  it('do not include a phone that is a day ahead', () => {
    const ahead = { typedOn: '2026-06-16', heldSince: '2026-06-16' };
    expect(open().put(shares('1', ahead)).addedOn).toBe('2026-06-15');
  });

  it("include a Payment of a holding that is not the user's", () => {
    const input = paid('5', '2026-06-01', { holdingId: idNumber(99) });
    expect(() => open().pay(input)).toThrow(/^holdingId: /);
  });
});

it('rewrites the latest entry of the log on a correction', () => {
  const account = new TestAccount('2026-01-01');
  const { id } = account.put(shares('10'));
  account.on('2026-03-01').put(shares('150'), id);
  const fix = total =>
    account.on('2026-04-01').put(shares(total, { correction: true }), id)
      .positions;
  expect(fix('15')).toMatchObject([
    { date: '2026-01-01', change: '10' },
    { date: '2026-03-01', change: '5' },
  ]);
  expect(fix('10')).toHaveLength(1);
});

it('keeps spending in the base currency of the moment it was set', () => {
  const account = open();
  account.set({ monthlySpending: '1500' });
  expect(account.set({ baseCurrency: 'USD' }).spendingCurrency).toBe('EUR');
  expect(account.set({ monthlySpending: '1600' }).spendingCurrency).toBe('USD');
});
