import { afterAll, beforeAll, expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { depositOf, paid, rentOf } from '../../test/inputs';
import { LIMITS } from '../limits';
import { gapsOf } from '../numbers/gaps';
import { paymentsByMonth } from './months';

const { payments } = LIMITS;
beforeAll(() => {
  Object.assign(LIMITS, { payments: 4 });
});
afterAll(() => {
  Object.assign(LIMITS, { payments });
});

/** Interest of 30 and rent of 800, of which two months fit and four are due. */
function fullAccount() {
  const account = new TestAccount('2026-01-10');
  const { id: deposit } = account.put(depositOf('12000', '3'));
  const rent = account.pay(rentOf('800', '2026-02-05'));
  account.on('2026-03-10').runJobs();
  account.on('2026-05-10').runJobs();
  return { account, deposit, rent };
}

it('counts and lists the Payments that there is no room to store', () => {
  const { account } = fullAccount();
  expect(account.payments).toHaveLength(4);
  expect(gapsOf(account.numbers)).toMatchObject([{ kind: 'ledger_full' }]);
  expect(account.summary.monthlyIncome).toBe('830.00');
  expect(paymentsByMonth(account.numbers).map(({ total }) => total)).toEqual(
    Array(4).fill('830.00'),
  );
});

it('takes edits and deletions, and stays within the limit', () => {
  const { account, deposit, rent } = fullAccount();
  account.put(depositOf('24000', '3'), deposit);
  account.pay(rentOf('900', '2026-02-05'), rent);
  expect(account.summary).toMatchObject({
    netWorth: '24000.00',
    monthlyIncome: '960.00',
  });
  account.write({ op: 'deleteHolding', id: deposit });
  account.write({ op: 'deletePayment', id: rent });
  expect(account.payments).toHaveLength(4);
});

it('refuses a write that adds Payments of its own', () => {
  const { account, deposit } = fullAccount();
  const earlier = depositOf('12000', '3', { heldSince: '2025-01-01' });
  expect(() => account.put(earlier, deposit)).toThrow(/at most 4 payments/);
  expect(() => account.pay(paid('1', '2026-05-01'))).toThrow(/at most 4/);
});

it('books the rest once there is room', () => {
  const { account } = fullAccount();
  account.write({ op: 'deletePayment', id: account.payments[0].id });
  expect(gapsOf(account.numbers)).toEqual([]);
  expect(account.runJobs()).toHaveLength(1);
});
