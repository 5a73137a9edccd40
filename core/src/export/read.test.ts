import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  after,
  contentOf,
  EMPTY_LEDGER,
  putDeposit,
  putRent,
  putStock,
} from '../../test/exportedLedger';
import { idNumber } from '../../test/inputs';
import { writePhoneCopy } from './phoneCopy';
import { readExport } from './read';
import { isWholeExport, writeExport } from './write';

const NOW = '2026-02-10T09:00:00.000Z';
const ledger = after(EMPTY_LEDGER, NOW, putStock(1), putDeposit(2), putRent(3));
const content = contentOf(ledger, NOW);
const text = writeExport(content);

const reversedKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

describe('an export', () => {
  it('reads back as it was written', () => {
    expect(readExport(text)).toMatchObject({ version: 1, ...content });
  });

  it('reads the same with its keys in another order', () => {
    const reordered = JSON.stringify(JSON.parse(text, reversedKeys), null, 4);
    expect(readExport(reordered)).toEqual(readExport(text));
  });

  it('from a phone says so, and reads like any other', () => {
    const copy = { ledger, snapshots: [], account: null, notSaved: [] };
    expect(readExport(writePhoneCopy(copy, new Date(NOW)))).toMatchObject({
      origin: 'phone',
      notice: expect.stringContaining('unsent changes'),
      holdings: ledger.holdings,
    });
  });

  it('is called cut off, wherever the cut is', () => {
    expect(isWholeExport(text)).toBe(true);
    for (let length = 1; length < text.trimEnd().length; length++) {
      const part = text.slice(0, length);
      expect(() => readExport(part)).toThrow('cut off');
      expect(isWholeExport(part)).toBe(false);
    }
  });

  it('is called edited, whichever digit of a record is changed', () => {
    const from = text.indexOf('"settings"');
    const digits = [...text.matchAll(/\d/g)].filter(at => at.index > from);
    fc.assert(
      fc.property(fc.constantFrom(...digits), ({ 0: digit, index }) => {
        const other = (Number(digit) + 1) % 10;
        const edited = text.slice(0, index) + other + text.slice(index + 1);
        expect(() => readExport(edited)).toThrow('edited');
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  it.each([
    ['a lost comma', text.replace('",\n', '"\n'), 'no longer valid JSON'],
    ['no checksum', text.replace(/,\n"checksum".*/, ''), 'checksum'],
    ['a list', '[1, 2]', 'not a Passive Income Tracker export'],
    ['null', 'null', 'not a Passive Income Tracker export'],
    ['another app’s JSON', '{"version": 9}', 'not a Passive Income Tracker'],
    ['a web page', '<html>', 'not a Passive Income Tracker export'],
    ['spaces', ' \n', 'empty'],
  ])('is refused by cause for %s', (_, bad, cause) => {
    expect(() => readExport(bad)).toThrow(cause);
  });
});

describe('a record that is wrong under a right checksum', () => {
  it.each([
    ['holdings', 0, { quantity: 10 }, 'holdings.0.quantity must be a decimal'],
    ['holdings', 0, { currency: 'XXX' }, 'supported currencies'],
    ['holdings', 0, { name: 'a\0' }, 'cannot be stored'],
    ['holdings', 0, { quantity: '11' }, 'position log'],
    ['holdings', 0, { positions: [] }, 'position log'],
    ['holdings', 0, { manualValue: '-1' }, 'negative'],
    ['holdings', 0, { symbol: null }, 'symbol'],
    ['holdings', 0, { symbol: 's1' }, 'symbol'],
    ['holdings', 0, { deletedAt: NOW }, 'both deleted and not'],
    ['holdings', 0, { mistake: true }, 'both deleted and not'],
    ['holdings', 0, { revision: 2 ** 31 - 1 }, 'revision'],
    ['holdings', 0, { updatedAt: '0000-01-01T00:00:00Z' }, 'before 1900'],
    ['holdings', 1, { id: idNumber(1) }, 'holdings.1 repeats an id'],
    ['holdings', 1, { manualValue: null }, 'must have an amount'],
    ['holdings', 1, { terms: [] }, 'no rate'],
    [
      'series',
      0,
      { holdingId: idNumber(9) },
      'holding that is not in the file',
    ],
    [
      'payments',
      0,
      { holdingId: idNumber(9) },
      'holding that is not in the file',
    ],
    ['payments', 0, { seriesId: idNumber(9) }, 'entry that is not in the file'],
    ['payments', 0, { id: idNumber(3) }, 'id of a recurring entry'],
    ['payments', 0, { amount: '-30' }, 'negative'],
    ['payments', 1, { id: ledger.payments[0].id }, 'repeats an id'],
    ['snapshots', 0, { rates: { EUR: '0' } }, 'exchange rate'],
    ['snapshots', 1, content.snapshots[0], 'repeats a day'],
  ])('is refused: %s.%i with %j', (list, index, change, cause) => {
    const records = [...content[list]];
    records[index] = { ...records[index], ...change };
    const forged = writeExport({ ...content, [list]: records });
    expect(() => readExport(forged)).toThrow(cause);
  });
});
