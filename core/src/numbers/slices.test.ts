import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { amountOf, depositOf, shares } from '../../test/inputs';
import { holdingDetail } from '../holdings/detail';
import {
  coverageBreakdown,
  incomeBreakdown,
  netWorthBreakdown,
} from './breakdowns';

const open = () => new TestAccount('2026-06-15');
const amounts = lines => lines.map(line => line.amount);

it('rounds each holding on its own, and names the cent that this costs', () => {
  const account = open()
    .price('19283.396')
    .price('22133.516', 'EUR', { symbol: 'B' });
  account.put(shares('1', { type: 'crypto' }));
  account.put(shares('1', { symbol: 'B' }));
  const worth = netWorthBreakdown(account.numbers, []);
  expect(amounts(worth.byHolding)).toEqual(['22133.52', '19283.40']);
  expect(amounts(worth.byType)).toEqual(['22133.52', '19283.40']);
  expect(worth).toMatchObject({ total: '41416.91', rounding: '-0.01' });
});

it("gives a source the income that its holding's page shows", () => {
  const account = open();
  const { id } = account.put(depositOf('1000', '1'));
  account.put(depositOf('1000', '1'));
  const { numbers } = account;
  const income = incomeBreakdown(numbers);
  expect(holdingDetail(numbers, id).monthlyIncome).toBe('0.83');
  expect(amounts(income.byKind[0].sources)).toEqual(['0.83', '0.83']);
  expect(income).toMatchObject({ total: '1.67', rounding: '0.01' });
  expect(coverageBreakdown(numbers).rounding).toBe('0.01');
});

it('rounds a share that lies half way up, and needs no line for whole cents', () => {
  const account = open();
  account.put(amountOf('1999'));
  account.put(amountOf('1'));
  const { byHolding, rounding } = netWorthBreakdown(account.numbers, []);
  expect(byHolding.map(line => line.percent)).toEqual(['100.0', '0.1']);
  expect(rounding).toBeNull();
});
