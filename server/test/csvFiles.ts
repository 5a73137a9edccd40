import fs from 'node:fs';
import path from 'node:path';

/** A made-up file from `csv/`, in the layout of a real export. */
export const csvSample = (
  name: 'ibkr-activity' | 'german-cp1252' | 'chinese-gbk',
): Buffer =>
  fs.readFileSync(path.join(__dirname, 'csv', `made-up-${name}.csv`));

export const csvOf = (...lines: string[]): Buffer =>
  Buffer.from(lines.join('\n'));

/** A list of `count` made-up stocks. */
export const longCsv = (count: number): Buffer =>
  csvOf(
    'Symbol,Name,Quantity,Price,Currency',
    ...Array.from(
      { length: count },
      (_, at) => `S${at},Company ${at},${at + 1},12.5,USD`,
    ),
  );
