import { expect, test } from 'vitest';
import { readScreen } from './readScreen';

/**
 * Words as OCR gives them, from a picture in text. A blank line is a wide gap,
 * and a word that ends in `?` was read with little confidence.
 */
const read = picture =>
  readScreen(
    picture.split('\n').map((line, row) =>
      [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word.replace(/\?$/, ''),
        confidence: word.endsWith('?') ? 40 : 95,
        left: index * 10,
        right: (index + word.length) * 10,
        top: row * 30,
        bottom: row * 30 + 15,
      })),
    ),
  );

test('a table gives the column under its heading, and no total', () => {
  expect(
    read(`
Symbol   Name           Price    Quantity       Value
TSLA     TESLA INC.    251.20          14    3,516.80
T        AT&T INC.      22.41       2,300   51,543.00
Total                               2,314   55,059.80`),
  ).toMatchObject([
    {
      symbol: 'TSLA',
      name: 'TESLA INC.',
      quantity: '14',
      manualValue: '251.2',
      doubts: [],
    },
    { symbol: 'T', quantity: '2300', manualValue: '22.41', doubts: [] },
  ]);
});

test('a column that stacks two figures gives the one that its heading names', () => {
  expect(
    read(`
名称/代码            市值/数量          盈亏

中国平安         24,100.00      +31.40
601318             500

汇丰控股         56,120.00      -12.00
00005              800`),
  ).toMatchObject([
    { symbol: '601318', name: '中国平安', quantity: '500', doubts: [] },
    { symbol: '00005', name: '汇丰控股', quantity: '800', doubts: [] },
  ]);
});

test('a list keeps each symbol with its own quantity', () => {
  expect(
    read(`
KO                       $4,270.61
Coca-Cola
61 shares     VAY?          +1.10%

Bitcoin                 $30,000.00
0.5 BTC

Cash                     $1,250.00`),
  ).toMatchObject([
    {
      symbol: 'KO',
      name: 'Coca-Cola',
      quantity: '61',
      currency: 'USD',
      doubts: [],
    },
    { symbol: 'BTC', name: 'Bitcoin', quantity: '0.5' },
    { type: 'cash', manualValue: '1250', currency: 'USD' },
  ]);
});

test('the screen’s other numbers decide what 1.200 means', () => {
  expect(read('SAP     1.200 Stk.     241.320,00 €')).toMatchObject([
    { quantity: '1200', currency: 'EUR', doubts: [] },
  ]);
  expect(read('SAP     1.200 shares   $241.32')[0].quantity).toBe('1.2');
});

test.each([
  ['an unsure quantity', 'SAP     12? shares', 'quantity'],
  ['a number with two readings', 'SAP     1.200 shares', 'quantity'],
  [
    'a lost decimal point',
    'SAP     125 shares    $200.00    $2,500.00',
    'quantity',
  ],
  [
    'a figure under no heading',
    'SAP    12    $200.00    $2,400.00',
    'quantity',
  ],
  ['an unsure symbol', 'SAP?    12 shares', 'symbol'],
  ['a zero for an O', '0       12 shares', 'symbol'],
  ['a name with no symbol', 'Allianz    12 shares', 'symbol'],
])('%s is marked', (_, picture, field) => {
  expect(read(picture)[0].doubts).toEqual([field]);
});

test('a watchlist has no holdings', () => {
  expect(
    read(`
Symbol     Price     Change
TSLA      251.20     +1.20%`),
  ).toEqual([]);
});
