import { entriesOf } from '@pit/core/collections';
import { Refusal } from '@pit/core/refusal';
import { headingCounter } from './bounds';
import { plainHeading } from './headings';
import type { FileRecord } from './records';

/** The broker translates these. English first, then Russian. */
const SECTIONS = {
  statement: ['Statement'],
  account: ['Account Information', 'Информация о счете'],
  positions: [
    'Open Positions',
    'Long Open Positions',
    'Short Open Positions',
    'Открытые позиции',
  ],
  cash: ['Cash Report', 'Отчет о денежных средствах'],
  dividends: ['Dividends', 'Payment In Lieu Of Dividends', 'Дивиденды'],
  tax: ['Withholding Tax', 'Удерживаемый налог'],
  instruments: [
    'Financial Instrument Information',
    'Информация о финансовом инструменте',
  ],
};

const COLUMNS = {
  discriminator: ['DataDiscriminator'],
  category: ['Asset Category', 'Класс актива'],
  currency: ['Currency', 'Валюта'],
  symbol: ['Symbol', 'Символ'],
  quantity: ['Quantity', 'Количество'],
  cost: ['Cost Price', 'Цена открытия'],
  price: ['Close Price', 'Цена закрытия'],
  total: ['Total', 'Всего'],
  date: ['Date', 'Дата'],
  description: ['Description', 'Описание'],
  amount: ['Amount', 'Сумма'],
  isin: ['Security ID', 'Идентификатор ценной бумаги'],
  exchange: ['Listing Exch', 'Биржа', 'Биржа листинга'],
  type: ['Type', 'Тип'],
};
type Column = keyof typeof COLUMNS;

/** A `Data` row, read by the latest header of its section. */
export interface Entry {
  line: number;
  /** The cells after the section and the kind of row. */
  cells: string[];
  get(column: Column): string;
  /** Refuses the statement when the header lacks the column. */
  need(column: Column): string;
}

export type Sections = Record<keyof typeof SECTIONS, Entry[]>;

export const unknownLanguage = () =>
  new Refusal(
    'unreadable',
    'This Interactive Brokers statement is in a language or layout that is not recognised. Export an Activity Statement in English.',
  );

function finderOf<Key extends string>(names: Record<Key, string[]>) {
  const keys = new Map(
    entriesOf(names).flatMap(([key, spellings]) =>
      spellings.map(name => [plainHeading(name), key] as const),
    ),
  );
  return (text = '') => keys.get(plainHeading(text));
}
const sectionCalled = finderOf(SECTIONS);
const columnCalled = finderOf(COLUMNS);
const rowKindCalled = finderOf({
  header: ['Header'],
  data: ['Data'],
  other: ['Total', 'SubTotal', 'Notes'],
});

export const isStatement = (records: FileRecord[]): boolean =>
  records
    .slice(0, 20)
    .some(
      ({ cells }) =>
        sectionCalled(cells[0]) && rowKindCalled(cells[1]) === 'header',
    );

type Header = (Column | undefined)[];

function entryOf(line: number, cells: string[], header: Header): Entry {
  const get = (column: Column) => cells[header.indexOf(column)] ?? '';
  return {
    line,
    cells,
    get,
    need(column) {
      if (!header.includes(column)) {
        throw unknownLanguage();
      }
      return get(column);
    },
  };
}

/** Refuses a statement of which a part would go missing. */
export function readSections(records: FileRecord[]): Sections {
  const sections: Sections = {
    statement: [],
    account: [],
    positions: [],
    cash: [],
    dividends: [],
    tax: [],
    instruments: [],
  };
  const headers = new Map<string, Header>();
  const count = headingCounter();
  for (const { line, cells: all } of records) {
    const [title = '', kindCell, ...cells] = all;
    const name = sectionCalled(title);
    const kind = rowKindCalled(kindCell);
    if (kind === 'header' || !kind) {
      count(all);
    }
    if (kind === 'header') {
      headers.set(name ?? title, cells.map(columnCalled));
    } else if (kind === 'data') {
      const entry = entryOf(line, cells, headers.get(name ?? title) ?? []);
      if (name) {
        sections[name].push(entry);
      } else if (isSummary(entry.get('discriminator'))) {
        throw unknownLanguage();
      }
    } else if (!kind && all.some(sectionCalled)) {
      throw unknownLanguage();
    }
  }
  return sections;
}

/** A position's own row. Its `Lot` rows repeat the quantity. */
export const isSummary = (discriminator: string): boolean =>
  plainHeading(discriminator) === 'summary';

/** The value of a row such as "Base Currency, EUR". */
export const factOf = (entries: Entry[], name: RegExp): string =>
  entries.find(({ cells }) => name.test(cells[0] ?? ''))?.cells[1] ?? '';
