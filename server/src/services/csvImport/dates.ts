import { Refusal } from '@pit/core/refusal';
import type { CsvOptions } from '@pit/core/schemas/csvImport';
import * as field from '@pit/core/schemas/fields';
import { addDays } from '@pit/core/time/calendar';

type DateOrder = CsvOptions['dateOrder'];

const YEAR_FIRST =
  /^(\d{4})(?:[-/.年](\d\d?)[-/.月](\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)[-. ]+(\p{L}{3,})[-., ]+(\d{4}|\d\d)(?!\d)/u;
const NAME_THEN_DAY = /^(\p{L}{3,})[. ]+(\d\d?)[, ]+(\d{4})/u;

/** How a spreadsheet saves a date whose cell has lost its format. */
const DAY_NUMBER = /^[2-7]\d{4}(\.\d+)?$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const MONTH_NAMES = ['en', 'de', 'fr', 'ru'].flatMap(locale => {
  const names = new Intl.DateTimeFormat(locale, {
    month: 'long',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, month) =>
    names.format(Date.UTC(2000, month)).toLowerCase(),
  );
});

function monthCalled(name = ''): number {
  const index = MONTH_NAMES.findIndex(full =>
    full.startsWith(name.toLowerCase()),
  );
  return index < 0 ? 0 : (index % 12) + 1;
}

function dateOf(...parts: (string | number | undefined)[]): string | null {
  const [year = '', month, day] = parts.map(part =>
    String(part).padStart(2, '0'),
  );
  const century = year.length > 2 ? '' : year < '70' ? '20' : '19';
  return field.date.safeParse(`${century}${year}-${month}-${day}`).data ?? null;
}

/** The order that a day past the 12th proves. */
export function provenOrder(cells: Iterable<string>): DateOrder {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = YEAR_LAST.exec(cell) ?? [];
    if (Number(first) > 12 || Number(second) > 12) {
      orders.add(Number(first) > 12 ? 'dmy' : 'mdy');
    }
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Null for a cell that holds no date. One with two readings is refused. */
export function readDate(
  cell: string,
  order: DateOrder,
  line: number,
): string | null {
  if (DAY_NUMBER.test(cell)) {
    return addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(cell)));
  }
  let parts = YEAR_FIRST.exec(cell);
  if (parts) {
    return dateOf(parts[1], parts[2] ?? parts[4], parts[3] ?? parts[5]);
  }
  if ((parts = DAY_THEN_NAME.exec(cell))) {
    return dateOf(parts[3], monthCalled(parts[2]), parts[1]);
  }
  if ((parts = NAME_THEN_DAY.exec(cell))) {
    return dateOf(parts[3], monthCalled(parts[1]), parts[2]);
  }
  const [, first, mark, second, year] = YEAR_LAST.exec(cell) ?? [];
  const dayFirst = dateOf(year, second, first);
  const monthFirst = dateOf(year, first, second);
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
    return dayFirst ?? monthFirst;
  }
  if (!order && mark !== '.') {
    throw new Refusal(
      'unreadable',
      `The date format is ambiguous: “${cell}” in row ${line} could be ${dayFirst} or ${monthFirst}. Choose the file’s date order.`,
    );
  }
  return order === 'mdy' ? monthFirst : dayFirst;
}
