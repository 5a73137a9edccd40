import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { paid } from '../../test/inputs';
import { largePortfolio } from '../../test/largePortfolio';
import { split } from '../../test/market';
import { monthMoves } from '../history/moves';
import { inputOf } from '../holdings/toInput';
import { Dec, sum } from '../money/decimal';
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

const TODAY = '2026-06-01';
const bases = fc.constantFrom('EUR', 'USD', 'JPY', 'GBP');

const accounts = fc.record({
  seed: fc.nat(),
  stocks: fc.integer({ min: 1, max: 8 }),
  monthsHeld: fc.nat(16),
  baseCurrency: bases,
});

function forAccounts(extra, check) {
  fc.assert(
    fc.property(accounts, extra, ({ baseCurrency, ...options }, value) => {
      const account = new TestAccount(TODAY);
      account.portfolio = largePortfolio({
        ...options,
        today: TODAY,
        withOthers: true,
      });
      account.set({ baseCurrency });
      check(account, value);
    }),
    { seed: 3, numRuns: 40 },
  );
}

const expectSum = (parts, total) =>
  expect(sum(parts).toFixed()).toBe(new Dec(total).toFixed());
const amounts = lines => lines.map(line => line.amount);

const steps = fc.array(
  fc.record({
    days: fc.nat(9),
    act: fc.constantFrom(
      'buy',
      'type',
      'remove',
      'split',
      'price',
      'rate',
      'sell',
    ),
    size: fc.integer({ min: 1, max: 40 }),
  }),
  { maxLength: 12, size: 'max' },
);

/** Moves the calendar, then does one thing to the first holding or the market. */
function take(account, { days, act, size }) {
  const today = account.on(addDays(account.today, days)).today;
  const { holding, price, instrument } = account.numbers.holdings[0];
  const { id, symbol } = holding;
  const past = addDays(today, -size * 4);
  if (act === 'rate') {
    const USD = `0.${50 + size}`;
    account.rates({ USD, HKD: '0.1', GBP: '1.2', CNY: '0.13', JPY: '0.006' });
  } else if (act === 'type') {
    account.pay(paid(String(size), past, { holdingId: id }));
  } else if (act === 'remove' && account.payments.length > 0) {
    account.write({ op: 'deletePayment', id: account.payments.at(-1).id });
  } else if (symbol && act === 'buy') {
    const quantity = new Dec(holding.quantity).plus(size).toFixed();
    account.put({ ...inputOf(holding), quantity, effectiveDate: past }, id);
  } else if (symbol && act === 'sell') {
    account.write({ op: 'deleteHolding', id, mistake: size % 2 === 0 });
  } else if (symbol) {
    const splits = [
      ...instrument.splits,
      ...(act === 'split' && instrument.splits.length === 0
        ? [split(today, '3', '2')]
        : []),
    ];
    account.price(String(size), price.currency, { symbol, splits });
  }
}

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
      expectSum(amounts(lines), summary.netWorth);
      expectSum(
        lines.map(line => line.percent),
        100,
      );
    }
    const income = incomeBreakdown(numbers);
    expectSum(amounts(income.byKind), summary.monthlyIncome);
    expectSum([income.recorded, income.estimated], summary.monthlyIncome);
    income.byKind.forEach(kind =>
      expectSum(amounts(kind.sources), kind.amount),
    );
    const covers = coverageBreakdown(numbers).byKind.map(kind => kind.covers);
    expectSum(covers, summary.coveragePercent);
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
