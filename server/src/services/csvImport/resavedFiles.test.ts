import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readCsv } from './readCsv';

const INSTRUMENTS = [
  { symbol: 'KO', name: 'Coca-Cola, "The"', currency: 'USD', sign: '$' },
  { symbol: 'MUV2.DE', name: 'Münchener Rück', currency: 'EUR', sign: '€' },
  { symbol: '0700', name: 'Tencent', currency: 'HKD', sign: 'HK$' },
  { symbol: '000858', name: 'Wuliangye', currency: 'CNY', sign: 'CNY ' },
];
const HEADINGS = [
  ['Symbol', 'Name', 'Quantity', 'Price', 'Currency'],
  ['TICKER', 'Description', 'Qty.', 'Last Price', 'CCY'],
  ['Kürzel', 'Bezeichnung', 'Stück', 'Kurs', 'Währung'],
];

const position = fc.record({
  instrument: fc.constantFrom(...INSTRUMENTS),
  thousandths: fc.integer({ min: 1, max: 9e8 }),
  cents: fc.integer({ min: 1, max: 9e6 }),
});
const saving = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  encoding: fc.constantFrom('utf8', 'utf16le', 'utf16be'),
  addBOM: fc.boolean(),
  quoted: fc.boolean(),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
  useGrouping: fc.boolean(),
  signs: fc.boolean(),
  headings: fc.constantFrom(...HEADINGS),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  titles: fc.subarray([['My positions'], ['Account', '1234'], []]),
  total: fc.boolean(),
});

test('a list gives the same rows however it is saved', () => {
  const property = fc.property(
    fc.array(position, { minLength: 1, maxLength: 12 }),
    saving,
    (positions, way) => {
      const spell = (value: number, minimumFractionDigits: number) =>
        value.toLocaleString(way.locale, {
          useGrouping: way.useGrouping,
          minimumFractionDigits,
        });
      const table = [
        way.headings,
        ...positions.map(({ instrument, thousandths, cents }) => [
          instrument.symbol,
          instrument.name,
          spell(thousandths / 1000, 0),
          (way.signs ? instrument.sign : '') + spell(cents / 100, 2),
          instrument.currency,
        ]),
        ...(way.total ? [['Total', '', '', '', '']] : []),
      ].map(cells => way.order.map(column => cells[column]));
      const text = stringify([...way.titles, ...table], {
        delimiter: way.delimiter,
        record_delimiter: way.lineEnd,
        quoted: way.quoted,
      });
      const addBOM = way.addBOM || way.encoding !== 'utf8';

      expect(
        readCsv(iconv.encode(text, way.encoding, { addBOM })).rows,
      ).toMatchObject(
        positions.map(
          ({ instrument: { symbol, name, currency }, thousandths, cents }) => ({
            symbol,
            name,
            currency,
            quantity: String(thousandths / 1000),
            manualValue: String(cents / 100),
          }),
        ),
      );
    },
  );
  fc.assert(property, { seed: 6, numRuns: 400 });
});
