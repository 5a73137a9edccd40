import type { CsvOptions } from '@pit/core/schemas/csvImport';
import { expect, test } from 'vitest';
import { csvOf, csvSample, longCsv } from '../../../test/csvFiles';
import { readCsv } from './readCsv';

const read = (...lines: string[]) => readCsv(csvOf(...lines));
const rowsWith = (options: CsvOptions, ...lines: string[]) =>
  readCsv(csvOf(...lines), options).rows;

test('a German list with titles, ISINs and decimal commas', () => {
  expect(readCsv(csvSample('german-cp1252'))).toMatchObject({
    rows: [
      {
        name: 'Münchener Rück',
        symbol: 'DE0008430026',
        quantity: '7',
        manualValue: '550.2',
        cost: '410',
        currency: 'EUR',
      },
      { type: 'fund', isin: 'IE00BK5BQT80', quantity: '1153.417' },
    ],
    skipped: [{ line: 8, what: 'Gesamtwert', why: 'total' }],
  });
});

test('a Chinese list keeps its leading zeros', () => {
  expect(readCsv(csvSample('chinese-gbk')).rows).toMatchObject([
    {
      symbol: '600519',
      name: '贵州茅台',
      manualValue: '1523',
      currency: 'CNY',
    },
    { symbol: '000858', market: 'CN', quantity: '300' },
    { symbol: '510300', type: 'fund', quantity: '12000' },
  ]);
});

test('every row is imported or skipped with its reason', () => {
  const { rows, skipped } = read(
    'Symbol,Description,Qty,Price,Market Value,Cost Basis',
    'TTE,TotalEnergies,4,$60.00,$240.00,$200.00',
    'CASH,Pathward,2,$70.00,$140.00,--',
    'Cash & Cash Investments,--,--,--,"$1,500.25",--',
    '912797XY1,T-BILL,"10,000",$99.50,"$9,950.00",--',
    'KO 270319C75,Call,1,$0.90,$90.00,--',
    'F,Ford,(100),$11.00,"($1,100.00)",--',
    'GE,Sold,0,$9.00,$0.00,--',
    'KO,Cola,1,200,$70.00,$84.00,--',
    'Account Total,--,--,--,"$10,820.25",--',
  );
  expect(rows).toMatchObject([
    { symbol: 'TTE', cost: '50', doubts: [] },
    { symbol: 'CASH', type: 'stock' },
    { type: 'cash', currency: 'USD', manualValue: '1500.25' },
  ]);
  expect(skipped.map(({ why }) => why)).toEqual([
    'bond',
    'derivative',
    'short',
    'zero-quantity',
    'unreadable',
    'total',
  ]);
});

test('one heading over a currency and an amount', () => {
  const { rows } = read(
    'Product,Symbol/ISIN,Amount,Closing,Local value,,Value in EUR',
    'Cash (CHF),,,,CHF,"20,50","22,00"',
    'Tesco,GB00BLGZ9862,100,"450,00",GBX,"45000,00","540,00"',
  );
  expect(rows).toMatchObject([
    { type: 'cash', currency: 'CHF', manualValue: '20.5' },
    { quantity: '100', currency: 'GBP', manualValue: '4.5' },
  ]);
});

test('a price in pence is known by the row’s value', () => {
  const { rows } = read('Symbol,Shares,Price,Value (£)', 'VOD.L,200,72.5,145');
  expect(rows).toMatchObject([{ currency: 'GBP', manualValue: '0.725' }]);
});

test('an amount in another currency is not taken for the row’s', () => {
  const { rows } = read('Symbol,Shares,Currency,Value in EUR', 'KO,10,USD,630');
  expect(rows).toMatchObject([{ currency: 'USD', manualValue: undefined }]);
});

test('an assumed currency and an unreadable cell are doubts', () => {
  const lines = ['Symbol,Shares,Price', 'KO,10,#VALUE!'];
  expect(rowsWith({}, ...lines)[0]?.doubts).toEqual([
    'currency',
    'manualValue',
  ]);
  expect(rowsWith({ currency: 'USD' }, ...lines)[0]?.doubts).toEqual([
    'manualValue',
  ]);
});

test('every table of positions is read, and a table of trades is not', () => {
  const { rows, skipped } = read(
    'Symbol,Shares',
    'KO,10',
    '',
    'Shares,Ticker',
    '3,KO',
    '',
    'Date,Action,Symbol,Shares',
    '2026-01-02,Buy,KO,13',
  );
  expect(rows.map(({ quantity }) => quantity)).toEqual(['10', '3']);
  expect(skipped).toMatchObject([{ line: 7, why: 'transactions' }]);
});

test('figures above the known headings are reported, not dropped', () => {
  const { skipped } = read(
    'Papier,Hoeveel,Per stuk',
    'F,2,11',
    'Symbol,Shares',
    'KO,1',
  );
  expect(skipped).toMatchObject([{ line: 2, what: 'F' }]);
});

test('a date that lost its format in a spreadsheet', () => {
  expect(
    read('Symbol,Shares,Held since', 'KO,1,45366').rows[0]?.heldSince,
  ).toBe('2024-03-15');
});

test('the options settle what is ambiguous or unknown', () => {
  const lines = ['Papier;Hoeveel;Sinds', 'KO;1.234;01/02/2024'];
  const mapping = { symbol: 0, quantity: 1, heldSince: 2 };
  expect(
    rowsWith({ mapping, decimalMark: ',', dateOrder: 'dmy' }, ...lines),
  ).toMatchObject([{ quantity: '1234', heldSince: '2024-02-01' }]);
  expect(
    rowsWith({ mapping, decimalMark: '.', dateOrder: 'mdy' }, ...lines),
  ).toMatchObject([{ quantity: '1.234', heldSince: '2024-01-02' }]);
});

test('a file with no headings loses no row', () => {
  expect(
    rowsWith({ mapping: { symbol: 0, quantity: 1 } }, 'KO,1', 'F,2'),
  ).toHaveLength(2);
});

test.each([
  [
    'a history',
    csvOf('Time,Action,Ticker,Shares', '2026-01-02,Market buy,KO,1'),
    /transaction history/,
  ],
  [
    'an ambiguous number',
    csvOf('Symbol;Shares', 'KO;1.234'),
    /“1.234” in row 2 could be 1234 or 1.234/,
  ],
  [
    'an ambiguous date',
    csvOf('Symbol,Shares,Held since', 'KO,1,01/02/2024'),
    /date format is ambiguous/,
  ],
  ['unknown headings', csvOf('a,b', 'KO,1'), /needs a column/],
  [
    'an open quote',
    csvOf('Symbol,Shares', '"KO,1', 'F,2'),
    /Row 2 has a quotation mark/,
  ],
  ['a spreadsheet', Buffer.from('504b0304140006', 'hex'), /spreadsheet/],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    /not a CSV file/,
  ],
  ['an empty file', csvOf(' ', ',,'), /empty/],
  ['headings alone', csvOf('Symbol,Shares'), /no rows/],
  ['5,001 holdings', longCsv(5001), /limit of 5,000/],
])('%s is refused by its cause', (_name, file, cause) => {
  expect(() => readCsv(file)).toThrow(cause);
});
