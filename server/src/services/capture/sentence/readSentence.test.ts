import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSentence } from './readSentence';

const cash = (manualValue, currency) => ({
  type: 'cash',
  manualValue,
  currency,
});

test.each([
  ['twelve shares of Apple', { name: 'Apple', quantity: '12' }],
  ['half a bitcoin', { symbol: 'BTC', quantity: '0.5' }],
  ['5,000 euros in cash', cash('5000', 'EUR')],
  ['2.5m euros in cash', cash('2500000', 'EUR')],
  ['2 bn yen in cash', cash('2000000000', 'JPY')],
  ['10 lakh rupees in cash', cash('1000000', 'INR')],
  ['90 American dollars in cash', cash('90', 'USD')],
  ['3000 Egyptian pounds in cash', cash('3000', undefined)],
  ['a flat for rent worth 90,000 euros', { manualValue: '90000' }],
  [
    'a 12,000 euro deposit at 3 percent',
    { type: 'deposit', manualValue: '12000', currency: 'EUR', rate: '3' },
  ],
  [
    'I bought 10 shares of MSFT at 300 dollars.',
    { symbol: 'MSFT', quantity: '10' },
  ],
  [
    'Johnson and Johnson, 40 shares',
    { name: 'Johnson and Johnson', quantity: '40' },
  ],
  [
    'one hundred and twenty shares of Home Depot',
    { name: 'Home Depot', quantity: '120' },
  ],
  ['2 hundred shares of Capital One', { name: 'Capital One', quantity: '200' }],
  ['20 units of Vanguard S&P 500 ETF', { type: 'fund', quantity: '20' }],
  ['100 shares of 0700', { symbol: '0700', quantity: '100' }],
  ['12,5 shares of SAP', { quantity: '12.5' }],
  ['two and a half ether', { symbol: 'ETH', quantity: '2.5' }],
  ['zero point one two five bitcoin', { quantity: '0.125' }],
  ['three quarters of a bitcoin', { quantity: '0.75' }],
  ['twenty-five thousand five hundred pounds in savings', cash('25500', 'GBP')],
  ['8,000 Hong Kong dollars in cash', cash('8000', 'HKD')],
  ['my flat is worth 250k euros', { type: 'property', manualValue: '250000' }],
  ['one and a half million dollar house', { manualValue: '1500000' }],
  [
    '€900 deposit at three point five percent until 2028-01-31',
    { manualValue: '900', rate: '3.5', maturity: '2028-01-31' },
  ],
])('reads "%s"', (sentence, reading) => {
  expect(readSentence(sentence)).toMatchObject([{ ...reading, doubts: [] }]);
});

test('reads several holdings in one sentence', () => {
  expect(
    readSentence(
      '10 AAPL, 5 thousand euros in cash and a 3% deposit of 2000 euros',
    ),
  ).toMatchObject([
    { symbol: 'AAPL', quantity: '10' },
    cash('5000', 'EUR'),
    { type: 'deposit', manualValue: '2000', rate: '3' },
  ]);
});

test.each([
  ['12.000 euros in cash', 'manualValue'],
  ['500 dollars of bitcoin', 'quantity'],
  ['0700 200 shares', 'quantity'],
  ['a 2 year deposit of 5000 euros at 4 percent', 'maturity'],
  ['a 900 euro deposit at 3% until next May', 'maturity'],
])('marks what "%s" leaves open', (sentence, field) => {
  expect(readSentence(sentence)[0].doubts).toEqual([field]);
});

test.each([
  'Hello there',
  'Apple shares',
  'I sold 5 shares of Apple',
  'two three shares of Apple',
  '-5 shares of Apple',
  'my pension is 1,200 euros',
  'I earn 3000 dollars a month from my flat',
  '',
])('finds nothing in "%s"', sentence => {
  expect(readSentence(sentence)).toEqual([]);
});

test('an amount survives English grouping', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), amount => {
      expect(
        readSentence(`${amount.toLocaleString('en-US')} euros in cash`),
      ).toMatchObject([cash(String(amount), 'EUR')]);
    }),
    { seed: 1 },
  );
});

test('any run of words gives decimals or nothing', () => {
  const word = fc.constantFrom(
    ...'a and half point twenty one thousand of shares cash euros 1,5 . $ % 3 Apple ( ;'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), words => {
      for (const row of readSentence(words.join(' '))) {
        expect(row.quantity ?? row.manualValue ?? '0').toMatch(/^\d+(\.\d+)?$/);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
