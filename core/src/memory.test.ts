import { expect, it, vi } from 'vitest';
import { paid } from '../test/inputs';
import { forAccounts, steps, take } from '../test/someAccounts';
import { holdingDetail } from './holdings/detail';
import { holdingsList } from './holdings/list';
import { inputOf } from './holdings/toInput';
import { incomeChart, paymentsByMonth } from './income/months';
import { upcomingPayments } from './income/upcoming';
import { newMemory } from './memory';
import {
  coverageBreakdown,
  incomeBreakdown,
  netWorthBreakdown,
} from './numbers/breakdowns';
import { headlineOf } from './numbers/headline';
import { computeNumbers } from './numbers/numbers';
import { planReminders } from './reminders/plan';

it('computes again only for a record whose arguments changed', () => {
  const recall = newMemory();
  const scaled = vi.fn(({ size }, [factor]) => size * factor);
  const [one, two] = [{ size: 1 }, { size: 2 }];
  const calls = [
    [one, 3],
    [two, 3],
    [one, 3],
    [two, 4],
    [one, 3],
  ];
  const results = calls.map(([record, by]) => recall(scaled, record, [by]));
  expect(results).toEqual([3, 6, 3, 8, 3]);
  expect(scaled).toHaveBeenCalledTimes(3);
});

const read = rows =>
  rows.map(({ payment, name, value, stored }) => [
    payment,
    name,
    value,
    stored,
  ]);

function everyView(numbers, snapshots) {
  const months = paymentsByMonth(numbers);
  const detail = holdingDetail(numbers, numbers.holdings[0].holding.id);
  return JSON.stringify(
    [
      headlineOf(numbers, snapshots),
      holdingsList(numbers),
      { ...detail, payments: read(detail.payments) },
      netWorthBreakdown(numbers, snapshots),
      incomeBreakdown(numbers),
      coverageBreakdown(numbers),
      months.map(month => ({ ...month, rows: read(month.rows) })),
      incomeChart(numbers, months),
      upcomingPayments(numbers),
      planReminders(numbers),
    ],
    null,
    1,
  );
}

/** Changes that take no time: a name, the base currency, a payment to come. */
function edit(account, size) {
  const { holding } = account.numbers.holdings[0];
  if (size % 4 === 0) {
    account.put({ ...inputOf(holding), name: `No. ${size}` }, holding.id);
  } else if (size % 4 === 1) {
    account.set({ baseCurrency: size % 8 === 1 ? 'USD' : 'JPY' });
  } else if (size % 4 === 2) {
    account.pay(paid(String(size), '2026-10-01', { kind: 'other' }));
  } else {
    account.runJobs();
  }
}

it('gives every view as it is worked out afresh, whatever changed before', () =>
  forAccounts(
    steps,
    (account, all) => {
      const memory = newMemory();
      const expectSame = () => {
        const { portfolio, now, snapshots } = account;
        expect(
          everyView(computeNumbers(portfolio, now, memory), snapshots),
        ).toBe(everyView(account.numbers, structuredClone(snapshots)));
      };
      account.set({ remindDividends: true });
      expectSame();
      for (const step of all) {
        take(account, { ...step, days: step.days % 2 ? step.days : 0 });
        expectSame();
        edit(account, step.size);
        expectSame();
      }
    },
    15,
  ));
