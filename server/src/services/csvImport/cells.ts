import type { Dec } from '@pit/core/money/decimal';
import type {
  ColumnMapping,
  ColumnRole,
  CsvOptions,
} from '@pit/core/schemas/csvImport';
import { currencyOf, unitIn, unitOf, type Unit } from './currencies';
import { provenOrder, readDate } from './dates';
import { isOwnExport } from './headings';
import { isBlank, provenMark, readNumber } from './numbers';
import type { FileRecord } from './records';
import { columnOf, type Table } from './tables';

const NUMBER_ROLES = [
  'quantity',
  'price',
  'value',
  'cost',
  'totalCost',
  'rate',
  'withholding',
] as const;
const DATE_ROLES = ['priceDate', 'heldSince', 'maturity'] as const;
export type NumberRole = (typeof NUMBER_ROLES)[number];
type DateRole = (typeof DATE_ROLES)[number];

/** One row of a table, read by role. */
export interface Cells {
  text(role: ColumnRole): string;
  number(role: NumberRole): Dec | null;
  date(role: DateRole): string | null;
  /** The currency that an amount's own cell, neighbour or heading states. */
  unit(role: NumberRole): Unit | undefined;
}

/** Settles a table's number and date formats once, from all of its rows. */
export function cellReader(
  { headings, body }: Table,
  mapping: ColumnMapping,
  options: CsvOptions,
): (record: FileRecord) => Cells {
  const cellsOf = (role: ColumnRole) => columnOf(body, mapping[role]);
  const numbers = NUMBER_ROLES.flatMap(cellsOf);
  const exported = isOwnExport(headings);
  const isUntouchedExport =
    exported && !numbers.some(cell => cell.includes(','));
  const tableMark =
    options.decimalMark ?? (isUntouchedExport ? '.' : provenMark(numbers));
  const marks = new Map(
    NUMBER_ROLES.map(role => [role, tableMark ?? provenMark(cellsOf(role))]),
  );
  const order = options.dateOrder ?? provenOrder(DATE_ROLES.flatMap(cellsOf));
  const headingUnits = headings.map(heading =>
    unitIn(heading, options.currency),
  );
  const currencyHeading = headings[mapping.currency ?? -1];

  return ({ line, cells }) => {
    const text = (role: ColumnRole) => {
      const cell = cells[mapping[role] ?? -1] ?? '';
      // "NA" is a ticker, and in an export "-" is what the user typed.
      const literal = exported || (role === 'symbol' && cell === 'NA');
      return !literal && isBlank(cell) ? '' : cell;
    };
    return {
      text,
      number: role => readNumber(text(role), marks.get(role), line),
      date: role => (text(role) ? readDate(text(role), order, line) : null),
      unit(role) {
        const column = mapping[role];
        if (column === undefined) {
          return undefined;
        }
        const paired =
          currencyHeading && headings[column + 1] === currencyHeading;
        return (
          unitIn(
            text(role),
            currencyOf(unitOf(text('currency'))) ?? options.currency,
          ) ??
          headingUnits[column] ??
          (paired ? unitOf(cells[column + 1] ?? '') : undefined)
        );
      },
    };
  };
}
