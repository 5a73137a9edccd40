import type { ColumnMapping } from '@pit/core/schemas/csvImport';
import { headingCounter } from './bounds';
import { unitOf } from './currencies';
import { isUsable, mapHeadings, plainHeading } from './headings';
import { isNumber } from './numbers';
import type { FileRecord } from './records';

/** A heading row and the rows under it. A file can hold several. */
export interface Table {
  line: number;
  headings: string[];
  body: FileRecord[];
}

const ROWS_SAMPLED = 50;
const DATE_HEADING = /date|time|datum|fecha|日期|时间|дата/;
const HISTORY_HEADING =
  /^(settle(ment)?date|transaction(id|date)|order(id|number)|tradeid|buysell|transcode|buchungstag|ausfuhrungsdatum|成交日期|成交数量|买卖标志|业务名称)$/;
const HISTORY_WORD =
  /^((market|limit|you) )?(buy|sell|bought|sold|purchase|sale|dividend|withdrawal|kauf|verkauf|achat|vente|compra|venta)\b( |$)|买入|卖出/i;
const ACTION_HEADING =
  /type|action|activity|side|operation|transa|typ|art|操作|方向|类型/;

const hasHistoryHeading = (headings: string[]) =>
  headings.some(heading => HISTORY_HEADING.test(plainHeading(heading)));

function isHeadingRow(
  { cells }: FileRecord,
  count: ReturnType<typeof headingCounter>,
): boolean {
  const filled = cells.filter(Boolean);
  if (filled.length < 2 || filled.some(isNumber)) {
    return false;
  }
  count(filled);
  return isUsable(mapHeadings(filled)) || hasHistoryHeading(filled);
}

/** With no heading that is known, the table starts at the first full row. */
function unknownTable(records: FileRecord[]): Table {
  const widths = records
    .slice(0, ROWS_SAMPLED)
    .map(({ cells }) => cells.filter(Boolean).length);
  const widest = Math.max(...widths);
  const start = widths.findIndex(width => width > widest / 2);
  const { line = 1, cells = [] } = records[start] ?? {};
  if (!cells.some(isNumber)) {
    return { line, headings: cells, body: records.slice(start + 1) };
  }
  const body = records.slice(start);
  const length = Math.max(
    ...body.slice(0, ROWS_SAMPLED).map(row => row.cells.length),
  );
  return { line, headings: Array<string>(length).fill(''), body };
}

/** What stands above the first heading row is a title. */
export function findTables(records: FileRecord[]): Table[] {
  const tables: Table[] = [];
  const count = headingCounter();
  for (const record of records) {
    if (isHeadingRow(record, count)) {
      tables.push({ line: record.line, headings: record.cells, body: [] });
    } else {
      tables.at(-1)?.body.push(record);
    }
  }
  return tables.length > 0 ? tables : [unknownTable(records)];
}

export const columnOf = (rows: FileRecord[], column?: number): string[] =>
  column === undefined ? [] : rows.map(({ cells }) => cells[column] ?? '');

/** Adding up a history's rows would give wrong quantities. */
export function isHistory({ headings, body }: Table): boolean {
  const plain = headings.map(plainHeading);
  const dated = plain.some(heading => DATE_HEADING.test(heading));
  const hasActions = plain.some(
    (heading, column) =>
      ACTION_HEADING.test(heading) &&
      columnOf(body, column).some(
        cell =>
          // "Dividend" alone may be how a person sorts their shares.
          HISTORY_WORD.test(cell) &&
          (!/^dividend/i.test(cell) || plain.includes('date')),
      ),
  );
  return hasHistoryHeading(headings) || (dated && hasActions);
}

/** The roles by heading, corrected by what the cells hold. */
export function guessMapping({ headings, body }: Table): ColumnMapping {
  const mapping = mapHeadings(headings);
  const holdsCurrencies = (column: number) => {
    const cells = columnOf(body.slice(0, ROWS_SAMPLED), column).filter(Boolean);
    return cells.filter(cell => unitOf(cell)).length > cells.length / 2;
  };
  // One heading over two cells: the currency, then the amount.
  const { value, price } = mapping;
  if (value !== undefined && !headings[value + 1] && holdsCurrencies(value)) {
    mapping.currency ??= value;
    mapping.value = value + 1;
  }
  // Where every amount has its own currency column, the price's counts.
  if (price !== undefined && holdsCurrencies(price + 1)) {
    const heading = headings[price + 1];
    if (
      mapping.currency === undefined ||
      heading === headings[mapping.currency]
    ) {
      mapping.currency = price + 1;
    }
  }
  return mapping;
}
