import { expect, test } from 'vitest';
import { csvSample } from '../../../test/csvFiles';
import { readCsv } from './readCsv';

const STATEMENT = csvSample('ibkr-activity').toString();
const read = (text: string) => readCsv(Buffer.from(text));
const without = (lines: RegExp) =>
  STATEMENT.split('\n')
    .filter(line => !lines.test(line))
    .join('\n');

test('positions and cash, with the statement’s dated prices', () => {
  const { format, rows, skipped } = read(STATEMENT);
  expect(format).toBe('ibkr');
  expect(
    rows.map(row =>
      [
        row.symbol ?? row.type,
        row.quantity,
        row.manualValue,
        row.currency,
      ].join(' '),
    ),
  ).toEqual([
    'ALV.DE 14 360 EUR',
    'TSCO.L 1200 4.5 GBP',
    '0700 200 410 HKD',
    'BRK.B 6 490 USD',
    'KO 40.5 70 USD',
    'cash 1 1250.5 EUR',
    'cash 1 4500 HKD',
    'cash 1 1600 USD',
  ]);
  expect(rows[0]).toMatchObject({
    market: 'EU',
    name: 'ALLIANZ SE-REG',
    cost: '250',
    manualValueOn: '2026-12-31',
  });
  expect(skipped.map(({ why }) => why)).toEqual(['short', 'derivative']);
});

test('dividends are net of reversals and keep their ids', () => {
  const { rows, payments } = read(STATEMENT);
  expect(payments).toMatchObject([
    {
      holdingId: rows[4]?.id,
      amount: '15.6',
      withheld: '2.34',
      payDate: '2026-04-01',
    },
    { holdingId: rows[0]?.id, amount: '210', withheld: '0', currency: 'EUR' },
    { holdingId: null, name: 'IBM', amount: '17' },
  ]);
  expect(read(STATEMENT).payments.map(({ id }) => id)).toEqual(
    payments.map(({ id }) => id),
  );
});

test('a later correction goes to its dividend, or is reported', () => {
  const { payments, skipped } = read(
    `${STATEMENT}Withholding Tax,Data,USD,2026-09-01,KO(US1912161007) Refund,1,\n` +
      'Dividends,Data,USD,2026-07-01,IBM(US4592001014) Reversal,-17\n' +
      'Dividends,Data,USD,2026-07-01,F(US3453708600) In Lieu,-15\n',
  );
  expect(payments).toMatchObject([{ withheld: '1.34' }, { amount: '210' }]);
  expect(skipped.at(-1)).toMatchObject({ what: 'F', why: 'correction' });
});

test('an account in one currency has its cash in the summary', () => {
  const { rows } = read(without(/Ending Cash,[A-Z]{3},/));
  expect(rows.slice(5)).toMatchObject([
    { currency: 'EUR', manualValue: '3185.5' },
  ]);
});

test('the case and spacing of headings do not matter', () => {
  const changed = STATEMENT.replace(/^.*,Header,.*$/gm, line =>
    line.replace('DataD', 'Data D').toUpperCase(),
  );
  expect(read(changed).rows).toHaveLength(8);
});

test.each([
  ['Open Positions', 'Offene Positionen'],
  ['Ending Cash', 'Endbarsaldo'],
  ['Quantity', 'Menge'],
  ['Open Positions,Data', 'Open Positions,Daten'],
])('with %s as %s, nothing is imported in part', (english, translated) => {
  expect(() => read(STATEMENT.replaceAll(english, translated))).toThrow(
    /language or layout/,
  );
});

test('a report with no positions says so', () => {
  expect(() => read(without(/^Open Positions|Ending Cash,[A-Z]{3},/))).toThrow(
    /nothing to import/,
  );
});
