import fc from 'fast-check';
import { writeExactly } from './exactNumber';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatTime,
} from './format';
import { currencyOfLocale } from './localCurrency';

jest.mock('./locale', () => ({ deviceLocale: () => 'en-GB' }));

test.each([
  ['1173.1', 'EUR', '€1,173.10'],
  ['1234.5', 'JPY', 'JP¥1,235'],
  ['1.0005', 'KWD', 'KWD\u00a01.001'],
  ['9999999999999.994', 'EUR', '€9,999,999,999,999.99'],
  ['123456789012345678901234.56', 'EUR', '€123,456,789,012,345,678,901,234.56'],
  ['-20', 'GBP', '−£20.00'],
  ['-0.004', 'EUR', '€0.00'],
  [null, 'EUR', '—'],
])('%s %s is written as %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency)).toBe(text);
});

test('only a gain that shows gets a plus', () => {
  const signed = amount => formatMoney(amount, 'EUR', { signed: true });
  expect(['0.05', '0.004', '-3'].map(signed)).toEqual([
    '+€0.05',
    '€0.00',
    '−€3.00',
  ]);
});

test('a quantity keeps all 18 places and drops trailing zeros', () => {
  expect(formatQuantity('1234.000000000000000001')).toBe(
    '1,234.000000000000000001',
  );
  expect(formatQuantity('90.500')).toBe('90.5');
});

test('a unit price keeps its digits below the cent', () => {
  expect(formatPrice('0.00001234', 'EUR')).toBe('€0.00001234');
  expect(formatPrice('1.2346', 'EUR')).toBe('€1.2346');
  expect(formatPrice('1234567.89', 'EUR')).toBe('€1,234,567.89');
});

test('a percentage has one place, rounded half up', () => {
  expect(formatPercent('2')).toBe('2.0%');
  expect(formatPercent('47.35')).toBe('47.4%');
  expect(formatPercent('3.25', { exact: true })).toBe('3.25%');
});

test('every locale’s layout is the one that Intl gives for the same digits', () => {
  const locales = [
    'en-US',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'en-IN',
    'zh-CN',
    'ar-EG',
    'nl-NL',
    'sv-SE',
  ];
  fc.assert(
    fc.property(
      fc.bigInt(-(10n ** 17n), 10n ** 17n),
      fc.integer({ min: 0, max: 16 }),
      fc.constantFrom(...locales),
      (digits, dropped, locale) => {
        const decimal = `${digits / 10n ** BigInt(dropped)}.07`;
        // Node's Intl, unlike that of Hermes, reads a string exactly.
        const expected = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency: 'EUR',
        }).format(decimal);
        expect(writeExactly(decimal, 'EUR', locale)).toBe(
          expected.replace('-', '−'),
        );
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});

test('a calendar date or month is written as it is, in any time zone', () => {
  expect(formatDate('2026-12-01')).toBe('1 Dec 2026');
  expect(formatDate('2027-01', 'monthYear')).toBe('January 2027');
});

test('a time from another day shows its date', () => {
  const at = new Date(2026, 10, 18, 9, 12).toISOString();
  expect(formatTime(at, new Date(2026, 10, 18, 23))).toMatch(/^0?9:12$/);
  expect(formatTime(at, new Date(2026, 10, 19, 1))).toMatch(/^18 Nov, 0?9:12$/);
  expect(formatTime(at, new Date(2027, 10, 18, 10))).toBe('18 Nov 2026');
});

test.each([
  ['de-AT', 'EUR'],
  ['de-CH', 'CHF'],
  ['en-GB', 'GBP'],
  ['zh-Hant-HK', 'HKD'],
  ['ja-JP-u-ca-japanese', 'JPY'],
  ['es-419', 'USD'],
])('the currency of %s is %s', (locale, currency) => {
  expect(currencyOfLocale(locale)).toBe(currency);
});
