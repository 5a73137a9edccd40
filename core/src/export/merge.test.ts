import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  after,
  contentOf,
  EMPTY_LEDGER,
  NO_MARKET,
  putDeposit,
  putRent,
  putStock,
} from '../../test/exportedLedger';
import { idNumber } from '../../test/inputs';
import { byId, overlaid } from '../collections';
import { movesOver } from '../history/moves';
import { takeSnapshot } from '../history/snapshot';
import { timelineOf } from '../history/timeline';
import { dueBookings } from '../income/bookings';
import { computeNumbers } from '../numbers/numbers';
import { isLive } from '../records';
import { Refusal } from '../refusal';
import { findFlaw } from './integrity';
import { checkRestoreLimits } from './limits';
import { mergeExport } from './merge';
import { changesNothing, freeLimitOf, previewOf, replyOf } from './preview';

const day = (number: number) =>
  `2026-02-${String(number).padStart(2, '0')}T09:00:00.000Z`;

const targetOf = (ledger, more = {}) => ({
  ...ledger,
  historyStart: '2026-01-01',
  today: '2026-02-28',
  textIds: new Set(),
  ...more,
});

const merge = (from, into, leftOut = []) =>
  mergeExport(contentOf(from, day(28)), targetOf(into), new Set(leftOut));

/** The account after the merge, and after the booking that follows it. */
function restored(from, into) {
  const changes = merge(from, into);
  const merged = {
    settings: changes.settings ?? into.settings,
    holdings: overlaid(into.holdings, changes.holdings),
    series: overlaid(into.series, changes.series),
    payments: overlaid(into.payments, changes.payments),
  };
  const due = dueBookings({ ...merged, market: NO_MARKET }, new Date(day(28)));
  return { ...merged, payments: overlaid(merged.payments, due) };
}

const remove = (op: string, index: number, more = {}) => ({
  op,
  id: idNumber(index),
  ...more,
});

const start = after(EMPTY_LEDGER, day(1), putStock(1), putDeposit(2));

describe('a merge', () => {
  it('keeps the later edit, on whichever side it is', () => {
    const early = after(start, day(2), putStock(1, '20'), putStock(1, '21'));
    const late = after(start, day(3), putStock(1, '30'));
    expect(merge(early, late).holdings).toEqual([]);
    expect(merge(late, early).holdings).toMatchObject([
      { quantity: '30', revision: 4 },
    ]);
  });

  it('never deletes, and brings back what was deleted since', () => {
    const sold = after(start, day(2), remove('deleteHolding', 1));
    expect(merge(sold, start).holdings).toEqual([]);
    expect(merge(start, sold).holdings).toMatchObject([
      { id: idNumber(1), deletedAt: null, deletedOn: null, revision: 3 },
    ]);
  });

  it('lets the user’s edit or removal of a booked Payment stand', () => {
    const { id, payDate } = start.payments[0];
    const input = { kind: 'interest', amount: '29', currency: 'EUR', payDate };
    const edited = after(start, day(2), { op: 'putPayment', id, input });
    const removed = after(start, day(2), { op: 'deletePayment', id });
    const rebooked = after(start, day(3), {
      ...putDeposit(2),
      input: { ...putDeposit(2, '24000').input, correction: true },
    });
    expect(merge(edited, rebooked).payments).toMatchObject([
      { amount: '29.00' },
    ]);
    expect(merge(rebooked, edited).payments.map(paid => paid.id)).not.toContain(
      id,
    );
    expect(merge(start, removed).payments).toEqual([]);
  });

  it('brings no Payment back under a holding that stays a mistake', () => {
    const paid = after(
      start,
      day(2),
      putRent(3, { holdingId: idNumber(1), recurring: false }),
    );
    const [sold, mistaken] = [false, true].map(mistake =>
      after(paid, day(3), remove('deleteHolding', 1, { mistake })),
    );
    expect(merge(sold, mistaken).payments).toEqual([]);
  });

  it('does not count a Payment beside the series that it became', () => {
    const once = after(start, day(2), putRent(3, { recurring: false }));
    const monthly = after(once, day(3), putRent(3));
    expect(changesNothing(replyOf(merge(once, monthly)))).toBe(true);
    expect(changesNothing(replyOf(merge(monthly, once)))).toBe(true);
  });

  it('leaves an unticked holding’s income out with it', () => {
    const full = after(start, day(2), putRent(3, { holdingId: idNumber(2) }));
    expect(merge(full, EMPTY_LEDGER, [idNumber(2)])).toMatchObject({
      holdings: [{ id: idNumber(1) }],
      series: [],
      payments: [],
    });
  });

  it('joins two histories so that the step between them is no gain', () => {
    const history = (...states) =>
      states.reduce((days, [ledger, at]) => {
        const portfolio = { ...ledger, market: NO_MARKET };
        return [...days, takeSnapshot(portfolio, days.at(-1), new Date(at))];
      }, []);
    const risen = after(start, day(2), putStock(1, '10', '110'));
    const own = after(EMPTY_LEDGER, day(3), putStock(7, '1', '50'));
    const file = {
      ...contentOf(risen, day(4)),
      snapshots: history([start, day(1)], [risen, day(2)], [risen, day(4)]),
    };
    const target = targetOf(own, { historyStart: '2026-02-03' });
    const { snapshots } = mergeExport(file, target, new Set());
    expect(snapshots.map(each => each.date)).toEqual([
      '2026-02-01',
      '2026-02-02',
    ]);

    const portfolio = { ...restored(risen, own), market: NO_MARKET };
    const days = timelineOf(computeNumbers(portfolio, new Date(day(5))), [
      ...snapshots,
      ...history([own, day(3)]),
    ]);
    const alone = timelineOf(
      computeNumbers({ ...risen, market: NO_MARKET }, new Date(day(5))),
      file.snapshots,
    );
    expect(movesOver(days)).toMatchObject({
      start: '13000.00',
      end: '13150.00',
      change: '150.00',
      gain: movesOver(alone).gain,
    });
  });

  it('takes no history from the future', () => {
    const file = contentOf(start, '2030-01-01T00:00:00.000Z');
    const target = targetOf(EMPTY_LEDGER, { historyStart: null });
    expect(mergeExport(file, target, new Set()).snapshots).toEqual([]);
  });

  it('of any two ledgers loses nothing, is sound, and is done after once', () => {
    const index = (from: number) => fc.integer({ min: from, max: from + 1 });
    const amount = fc.integer({ min: 1, max: 5 }).map(n => `${n}000`);
    const write = fc.oneof(
      fc.tuple(index(1), amount).map(([at, size]) => putStock(at, size)),
      fc.tuple(index(2), amount).map(([at, size]) => putDeposit(at, size)),
      fc
        .record({
          amount,
          recurring: fc.boolean(),
          holdingId: fc.option(index(1).map(idNumber)),
        })
        .chain(more => index(5).map(at => putRent(at, more))),
      fc
        .tuple(index(1), fc.boolean())
        .map(([at, mistake]) => remove('deleteHolding', at, { mistake })),
      index(1).map(at => remove('undoHolding', at)),
      index(5).map(at => remove('deletePayment', at)),
    );
    const writes = fc.array(write, { maxLength: 8 });
    const play = (from, list, firstDay) =>
      list.reduce((ledger, each, at) => {
        try {
          return after(ledger, day(firstDay + at), each);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
          return ledger;
        }
      }, from);

    fc.assert(
      fc.property(writes, writes, writes, (shared, here, there) => {
        const common = play(start, shared, 2);
        const own = play(common, here, 11);
        const file = play(common, there, 11);
        const result = restored(file, own);

        expect(findFlaw(contentOf(file, day(28)))).toBeNull();
        expect(findFlaw(contentOf(result, day(28)))).toBeNull();
        expect(changesNothing(replyOf(merge(file, result)))).toBe(true);
        const changes = merge(file, own);
        for (const list of ['holdings', 'series', 'payments']) {
          const before = byId(own[list]);
          for (const record of changes[list].filter(each =>
            before.has(each.id),
          )) {
            expect(isLive(record)).toBe(true);
            expect(record.revision).toBeGreaterThan(
              before.get(record.id).revision,
            );
          }
        }
      }),
      { seed: 5, numRuns: 400 },
    );
  });
});

describe('the limits', () => {
  const stocks = (from: number, count: number) =>
    after(
      EMPTY_LEDGER,
      day(1),
      ...Array.from({ length: count }, (_, at) => putStock(from + at)),
    );
  const previewFor = (from, into) =>
    previewOf(contentOf(from, day(28)), targetOf(into), merge(from, into));

  it('count the account’s own holdings, less those unticked', () => {
    const preview = previewFor(stocks(1, 10), stocks(9, 9));
    expect(freeLimitOf(preview, 'free')).toEqual({ count: 17, over: 2 });
    expect(freeLimitOf(preview, 'free', new Set([idNumber(1)])).over).toBe(1);
    expect(freeLimitOf(preview, 'pro').over).toBe(0);
  });

  it('let an account that is past the free limit update, but not add', () => {
    const own = stocks(1, 20);
    const edited = after(own, day(2), putStock(1, '99'), putDeposit(50));
    expect(freeLimitOf(previewFor(edited, own), 'free').over).toBe(0);
    expect(freeLimitOf(previewFor(stocks(1, 21), own), 'free').over).toBe(1);
  });

  it('refuse a 5,001st holding', () => {
    const holdings = Array.from({ length: 5000 }, (_, at) => ({
      ...start.holdings[0],
      id: idNumber(100 + at),
    }));
    const own = { ...EMPTY_LEDGER, holdings };
    const file = stocks(1, 1);
    expect(() =>
      checkRestoreLimits(
        targetOf(own),
        merge(file, own),
        previewFor(file, own),
        'pro',
      ),
    ).toThrow('5001 holdings');
  });

  it('refuse a 5,001st recurring entry, unless the file alone has as many', () => {
    const own = after(
      EMPTY_LEDGER,
      day(1),
      putRent(1, { payDate: '2030-01-01' }),
    );
    const series = Array.from({ length: 5001 }, (_, at) => ({
      ...own.series[0],
      id: idNumber(100 + at),
    }));
    const file = { ...EMPTY_LEDGER, series };
    const into = account => () =>
      checkRestoreLimits(
        targetOf(account),
        merge(file, account),
        previewFor(file, account),
        'pro',
      );
    expect(into(EMPTY_LEDGER)).not.toThrow();
    expect(into(own)).toThrow('5002 recurring entries');
  });
});
