import { expect, test } from 'vitest';
import { readCsv } from './readCsv';

const LIST = 'Symbol,Quantity\n';
const STATEMENT = 'Statement,Header,Field Name,Field Value\n';
const rows = (cell: string, width: number, height: number) =>
  `${`${cell},`.repeat(width)}\n`.repeat(height);

test.each([
  ['200,000 rows', () => '\r'.repeat(300_000) + LIST],
  ['500 columns', () => rows('a', 501, 3)],
  ['50,000 characters in a row', () => '"a'.repeat(30_000)],
  ['2,000,000 cells', () => LIST + rows('', 490, 5000)],
  ['2,000,000 quotation marks', () => rows('"'.repeat(20_000), 1, 101)],
  ['500,000 filled cells', () => LIST + rows('1', 490, 1100)],
  ['headings or notes', () => LIST + rows('a', 490, 110)],
  ['headings or notes', () => STATEMENT + rows('a', 490, 110)],
])('a file past the bound on %s is refused', (bound, text) => {
  expect(() => readCsv(Buffer.from(text()), { encoding: 'utf8' })).toThrow(
    bound,
  );
});
