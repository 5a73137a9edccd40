import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bases,
  forAccounts,
  steps,
  take,
  TODAY,
} from '../../test/someAccounts';
import { monthMoves } from '../history/moves';
import { holdingDetail } from '../holdings/detail';
import { holdingsList } from '../holdings/list';
import { Dec, roundPercent, sum } from '../money/decimal';
import { holdingSchema } from '../schemas/holding';
import { paymentSchema } from '../schemas/payment';
import { snapshotSchema } from '../schemas/snapshot';
import { addDays } from '../time/calendar';
import {
  coverageBreakdown,
  incomeBreakdown,
  netWorthBreakdown,
} from './breakdowns';
import { percentOf } from './numbers';

const expectSum = (parts, total) =>
  expect(sum(parts).toFixed()).toBe(new Dec(total).toFixed());
const amounts = lines => lines.map(line => line.amount);

it('has shares that add up to 100% before rounding', () =>
  forAccounts(fc.constant(0), ({ numbers }) => {
    const percents = numbers.holdings.map(({ value }) =>
      percentOf(value, numbers.netWorth),
    );
    expect(sum(percents).toDecimalPlaces(30).toFixed()).toBe('100');
  }));

it('has breakdowns that add up to their headlines', () =>
  forAccounts(fc.constant(0), ({ numbers, summary }) => {
    const worth = netWorthBreakdown(numbers, []);
    for (const lines of [worth.byType, worth.byCurrency, worth.byHolding]) {
      expectSum([...amounts(lines), worth.rounding ?? 0], summary.netWorth);
    }
    const income = incomeBreakdown(numbers);
    const rounding = income.rounding ?? 0;
    expectSum([...amounts(income.byKind), rounding], summary.monthlyIncome);
    expectSum(
      [income.recorded, income.estimated, rounding],
      summary.monthlyIncome,
    );
    income.byKind.forEach(kind =>
      expectSum(amounts(kind.sources), kind.amount),
    );
    const covers = coverageBreakdown(numbers).byKind.map(kind => kind.covers);
    expectSum(covers, summary.coveragePercent);
  }));

it('shows one value and one share for a holding, wherever it is listed', () =>
  forAccounts(fc.constant(0), ({ numbers, summary }) => {
    const { byHolding, byType } = netWorthBreakdown(numbers, []);
    const { groups } = holdingsList(numbers);
    for (const { type, total, rows } of groups) {
      expectSum(
        rows.map(row => row.value),
        total,
      );
      expect(byType.find(({ key }) => key === type).amount).toBe(total);
    }
    const rows = groups.flatMap(group => group.rows);
    summary.holdings.forEach(({ id, ...shown }, index) => {
      const exact = percentOf(numbers.holdings[index].value, numbers.netWorth);
      expect(shown.sharePercent).toBe(roundPercent(exact));
      expect(rows.find(row => row.holding.id === id)).toMatchObject(shown);
      expect(holdingDetail(numbers, id)).toMatchObject(shown);
      expect(byHolding.find(({ key }) => key === id)).toMatchObject({
        amount: shown.value,
        percent: shown.sharePercent,
      });
    });
  }));

it('keeps coverage when the base currency changes', () =>
  forAccounts(bases, (account, baseCurrency) => {
    const before = account.summary;
    account.set({ baseCurrency });
    expect(account.summary.coveragePercent).toBe(before.coveragePercent);
    expect(account.summary.fire.yearsToGo).toBe(before.fire.yearsToGo);
  }));

it('has the same numbers after the jobs, and a second run changes nothing', () =>
  forAccounts(steps, (account, all) => {
    for (const step of all) {
      take(account, step);
      const before = account.summary;
      account.runJobs();
      const { snapshots } = account;
      expect(account.summary).toEqual(before);
      expect(account.runJobs()).toEqual([]);
      expect(account.snapshots).toBe(snapshots);
    }
    account.portfolio.holdings.forEach(record => holdingSchema.parse(record));
    account.portfolio.payments.forEach(record => paymentSchema.parse(record));
    account.snapshots.forEach(record => snapshotSchema.parse(record));
  }));

it('explains a month by prices and rates alone when the user edits nothing', () =>
  forAccounts(steps, (account, all) => {
    account.runJobs();
    account.on(addDays(TODAY, 1));
    for (const step of all) {
      if (['price', 'rate', 'split'].includes(step.act)) {
        take(account, { ...step, days: step.days % 3 });
        account.runJobs();
      }
    }
    const moves = monthMoves(
      account.numbers,
      account.snapshots,
      '2026-06',
    ).netWorth;
    expectSum(
      [moves.start, moves.prices, moves.rates],
      account.summary.netWorth,
    );
    expect(Number(moves.edits)).toBe(0);
  }));
