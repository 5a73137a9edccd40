import { randomUUID } from 'node:crypto';
import { readExport } from '@pit/core/export/read';
import { addDays } from '@pit/core/time/calendar';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dumpTables } from '../../test/everyTable';
import { startFeedStandIn } from '../../test/feedStandIn';
import { cash, deposit, rent, stock } from '../../test/holdings';
import { recordsOf } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';

let feed, server;
beforeAll(async () => {
  feed = await startFeedStandIn();
  feed.setRates('EUR', { USD: '1.25', JPY: '160', HKD: '8' });
  server = await startTestServer({ env: feed.env });
});
afterAll(async () => {
  await server.stop();
  await feed.stop();
});

async function passTo(date: string) {
  server.setTime(`${date}T12:00:00Z`);
  await server.runJobs();
}

const numbersOf = async user => {
  const summary = await user.get('/summary');
  summary.holdings.sort((a, b) => a.id.localeCompare(b.id));
  return summary;
};

describe('an export', () => {
  it('carries a split and a dividend to a server that has no feed', async () => {
    await passTo('2026-01-05');
    feed.setQuote('US', 'SPLIT', '800', 'EUR');
    const user = await server.newUser();
    await user.addHolding(stock('SPLIT', '5', { manualValue: '800' }));
    await server.idle();
    feed.setQuote('US', 'SPLIT', '200', 'EUR');
    feed.setEvents('US', 'SPLIT', {
      splits: [{ date: '2026-01-07', oldShares: '1', newShares: '4' }],
      dividends: [{ exDate: '2026-01-08', amount: '3', currency: 'EUR' }],
    });
    await passTo('2026-01-10');
    const file = await user.get('/export');

    const other = await startTestServer({ now: '2026-01-10T13:00:00Z' });
    try {
      const moved = await other.newUser();
      const { instruments, rates } = await dumpTables(other.context.db);
      await moved.ok('POST', '/restore', file);
      expect(await dumpTables(other.context.db)).toMatchObject({
        instruments,
        rates,
      });
      await other.runJobs();
      expect((await moved.get('/holdings')).holdings).toMatchObject([
        { quantity: '20' },
      ]);
      expect((await moved.get('/payments')).payments).toMatchObject([
        { amount: '60.00', origin: 'synced' },
      ]);
      expect(await moved.get('/summary')).toMatchObject({
        netWorth: '4000.00',
        monthlyIncome: '5.00',
      });
    } finally {
      await other.stop();
    }

    const twin = await server.newUser();
    await twin.ok('POST', '/restore', file);
    await passTo('2026-01-11');
    expect(await numbersOf(twin)).toEqual(await numbersOf(user));
    expect((await twin.get('/payments')).payments).toHaveLength(1);
  });

  it('holds each of many Payments once, oldest first', async () => {
    await passTo('2026-01-12');
    const user = await server.newUser();
    await user.addPayment(rent('1', '1970-01-05'));
    await user.addPayment(rent('2', '1990-01-03'));
    const { payments } = readExport(JSON.stringify(await user.get('/export')));
    const dates = payments.map(payment => payment.payDate);
    expect(dates).toHaveLength(56 * 12 + 1 + 36 * 12 + 1);
    expect(dates).toEqual([...new Set(dates)].sort());
    await user.ok('DELETE', '/account', { confirm: 'DELETE' });
  });

  it('is of one moment, whatever is written meanwhile', async () => {
    const user = await server.newUser();
    const addDeposit = () =>
      user.addHolding(deposit('1200', '1', { heldSince: '2025-12-15' }));
    const files = [];
    for (let round = 0; round < 10; round++) {
      const [file] = await Promise.all([
        user.get('/export'),
        addDeposit(),
        addDeposit(),
      ]);
      files.push(readExport(JSON.stringify(file)));
    }
    expect(files.map(file => file.payments.length)).toEqual(
      files.map(file => file.holdings.length),
    );
  });

  it('gives the same records and numbers after delete-all and a restore', async () => {
    let today = '2026-02-01';
    feed.setQuote('US', 'PAYS', '40', 'USD');
    feed.setEvents('US', 'PAYS', {
      dividends: Array.from({ length: 40 }, (_, month) => ({
        exDate: addDays('2025-06-10', month * 30),
        payDate: addDays('2025-06-20', month * 30),
        amount: '0.37',
        currency: 'USD',
      })),
    });
    const decimal = fc
      .tuple(
        fc.integer({ min: 1, max: 99_999 }),
        fc.stringMatching(/^(\.\d{1,18})?$/),
      )
      .map(parts => parts.join(''));
    const common = {
      name: fc
        .string({ unit: 'grapheme', maxLength: 9 })
        .map(text => `a${text}z`),
      currency: fc.constantFrom('EUR', 'USD', 'JPY'),
    };
    const holding = fc
      .tuple(
        fc.oneof(
          decimal.map(amount => cash(amount)),
          decimal.map(amount =>
            deposit(amount, '2.75', { heldSince: '2025-10-20' }),
          ),
          decimal.map(size => stock('PAYS', size, { heldSince: '2025-09-01' })),
          decimal.map(size => stock('UNKNOWN', size, { manualValue: size })),
        ),
        fc.record(common),
      )
      .map(([kind, more]) => ({ ...kind, ...more }));
    const income = fc
      .tuple(decimal, fc.record({ ...common, recurring: fc.boolean() }))
      .map(([amount, more]) => rent(amount, '2025-12-31', more));
    const ids = Array.from({ length: 6 }, () => randomUUID());
    const at = (list, from, count) =>
      fc.constantFrom(
        ...ids.slice(from, from + count).map(id => `/${list}/${id}`),
      );
    const step = fc.oneof(
      {
        weight: 4,
        arbitrary: fc.tuple(fc.constant('PUT'), at('holdings', 0, 4), holding),
      },
      fc.tuple(fc.constant('PUT'), at('payments', 4, 2), income),
      fc.tuple(
        fc.constant('DELETE'),
        fc.oneof(at('holdings', 0, 4), at('payments', 4, 2)),
      ),
      fc.integer({ min: 1, max: 25 }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 6, maxLength: 12 }),
        async steps => {
          await passTo(today);
          const user = await server.newUser({
            settings: { baseCurrency: 'USD', monthlySpending: '2000' },
          });
          for (const each of steps) {
            if (typeof each === 'number') {
              await passTo((today = addDays(today, each)));
            } else {
              expect((await user.send(...each)).status).toBeLessThan(500);
            }
          }
          await server.runJobs();
          const file = await user.get('/export');
          const numbers = await numbersOf(user);
          await user.ok('DELETE', '/account', { confirm: 'DELETE' });

          const again = await server.newUser({ email: user.email });
          await again.ok('POST', '/restore', file);
          await server.runJobs();
          expect(recordsOf(await again.get('/export'))).toEqual(
            recordsOf(file),
          );
          expect(await numbersOf(again)).toEqual(numbers);
          await again.ok('DELETE', '/account', { confirm: 'DELETE' });
        },
      ),
      { seed: 5, numRuns: 12 },
    );
  });
});
