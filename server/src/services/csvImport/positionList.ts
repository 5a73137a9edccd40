import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';
import type {
  ColumnMapping,
  CsvLayout,
  CsvOptions,
} from '@pit/core/schemas/csvImport';
import { refusePast } from './bounds';
import { cellReader, type Cells } from './cells';
import { unitOf } from './currencies';
import { exportRow } from './exportRow';
import { isOwnExport, isUsable } from './headings';
import { isNumber } from './numbers';
import { Outcome, shortened, tooManyHoldings } from './outcome';
import {
  amountRow,
  tradableRow,
  withDetails,
  type Reading,
} from './positionRow';
import type { FileRecord } from './records';
import { kindOf } from './rowKinds';
import {
  columnOf,
  findTables,
  guessMapping,
  isHistory,
  type Table,
} from './tables';

/** Leaves room for rows that are skipped. */
const MAX_ROWS = 4 * LIMITS.holdings;

function readRow(
  cells: Cells,
  label: string,
  mapping: ColumnMapping,
  { currency }: CsvOptions,
): Reading {
  const kind = kindOf(cells, label);
  const symbol = cells.text('symbol') || cells.text('isin');
  if (kind === 'total' || kind === 'bond' || kind === 'derivative') {
    return kind;
  }
  if (cells.text('currency') && !unitOf(cells.text('currency'))) {
    return 'currency';
  }
  if (kind === 'cash' || kind === 'deposit' || kind === 'property') {
    return amountRow(kind, cells, currency);
  }
  if (!symbol && !cells.text('name')) {
    return 'no-name';
  }
  if (
    kind ||
    symbol ||
    mapping.quantity !== undefined ||
    !cells.text('value')
  ) {
    return tradableRow(kind, cells, currency);
  }
  const account = amountRow(
    cells.text('rate') ? 'deposit' : 'cash',
    cells,
    currency,
  );
  return typeof account === 'string'
    ? account
    : { ...account, doubts: ['type'] };
}

function readTable(
  table: Table,
  mapping: ColumnMapping,
  options: CsvOptions,
  outcome: Outcome,
): void {
  const cellsOf = cellReader(table, mapping, options);
  const exported = isOwnExport(table.headings);
  for (const record of table.body) {
    const cells = cellsOf(record);
    const label = record.cells.find(Boolean) ?? '';
    const reading = record.cells.slice(table.headings.length).some(Boolean)
      ? 'unreadable'
      : (exported && exportRow(cells)) ||
        readRow(cells, label, mapping, options);
    if (typeof reading === 'string') {
      outcome.skip(
        record.line,
        cells.text('symbol') || cells.text('name') || label,
        reading,
      );
    } else {
      outcome.add(withDetails(reading, cells));
    }
  }
}

const layoutOf = (table: Table, mapping: ColumnMapping): CsvLayout => ({
  format: isOwnExport(table.headings) ? 'export' : 'generic',
  columns: table.headings.map((heading, column) => ({
    heading: shortened(heading),
    sample: shortened(
      columnOf(table.body.slice(0, 20), column).find(Boolean) ?? '',
    ),
  })),
  mapping,
});

/** Any list of positions. An edited mapping serves every table like the first. */
export function readPositionList(records: FileRecord[], options: CsvOptions) {
  if (records.length > MAX_ROWS) {
    throw tooManyHoldings();
  }
  refusePast(
    'filled cells',
    records.reduce((sum, { cells }) => sum + cells.filter(Boolean).length, 0),
  );
  const tables = findTables(records);
  const histories = new Set(tables.filter(isHistory));
  const lists = tables.filter(table => !histories.has(table));
  // A summary of accounts may stand above the list of securities.
  const main =
    lists.find(table => guessMapping(table).quantity !== undefined) ?? lists[0];
  if (!main) {
    throw new Refusal(
      'unreadable',
      'This is a transaction history, not a list of current holdings. Export your positions instead.',
    );
  }
  const layout = layoutOf(main, options.mapping ?? guessMapping(main));
  const outcome = new Outcome();
  try {
    if (!isUsable(layout.mapping)) {
      throw new Refusal(
        'unreadable',
        'The file needs a column with a symbol, ISIN or name, and one with a quantity or value. Choose them, or check the separator.',
      );
    }
    records
      .filter(
        ({ line, cells }) =>
          line < (tables[0]?.line ?? 0) && cells.filter(isNumber).length > 1,
      )
      .forEach(({ line, cells }) =>
        outcome.skip(
          line,
          cells.find(Boolean) ?? '',
          'unreadable',
          'It stands above the first headings that are recognised.',
        ),
      );
    for (const table of tables) {
      const mapping =
        table.headings.join() === main.headings.join()
          ? layout.mapping
          : guessMapping(table);
      if (histories.has(table)) {
        outcome.skip(table.line, `${table.body.length} rows`, 'transactions');
      } else if (
        mapping.quantity === undefined &&
        layout.mapping.quantity !== undefined
      ) {
        outcome.skip(
          table.line,
          `${table.body.length} rows`,
          'no-quantity',
          'A table with no quantities, which may repeat the totals.',
        );
      } else {
        readTable(table, mapping, options, outcome);
      }
    }
    if (outcome.rows.length + outcome.skipped.length === 0) {
      throw new Refusal('unreadable', 'The file has headings but no rows.');
    }
  } catch (error) {
    // With the columns, the user can correct the mapping and try again.
    throw error instanceof Refusal
      ? new Refusal(error.code, error.message, layout)
      : error;
  }
  return { layout, outcome, payments: [] };
}
