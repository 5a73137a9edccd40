import { Refusal } from '@pit/core/refusal';
import type { FileRecord } from './records';

/** The broker translates these. English first, then Russian. */
const SECTIONS = {
  statement: /^Statement$/,
  account: /^(Account Information|Информация о счете)$/,
  positions: /^((Long |Short )?Open Positions|Открытые позиции)$/,
  cash: /^(Cash Report|Отчет о денежных средствах)$/,
  dividends: /^(Dividends|Payment In Lieu Of Dividends|Дивиденды)$/,
  tax: /^(Withholding Tax|Удерживаемый налог)$/,
  instruments:
    /^(Financial Instrument Information|Информация о финансовом инструменте)$/,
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
export type Column = keyof typeof COLUMNS;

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

export const isStatement = (records: FileRecord[]): boolean =>
  records
    .slice(0, 20)
    .some(
      ({ cells }) =>
        cells[1] === 'Header' &&
        Object.values(SECTIONS).some(name => name.test(cells[0] ?? '')),
    );

function entryOf(line: number, cells: string[], header: string[]): Entry {
  const indexOf = (column: Column) =>
    header.findIndex(heading => COLUMNS[column].includes(heading));
  const get = (column: Column) => cells[indexOf(column)] ?? '';
  return {
    line,
    cells,
    get,
    need(column) {
      if (indexOf(column) < 0) {
        throw unknownLanguage();
      }
      return get(column);
    },
  };
}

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
  const names = Object.keys(SECTIONS) as (keyof Sections)[];
  const headers = new Map<string, string[]>();
  for (const {
    line,
    cells: [title = '', kind, ...cells],
  } of records) {
    if (kind === 'Header') {
      headers.set(title, cells);
    } else if (kind === 'Data') {
      const entry = entryOf(line, cells, headers.get(title) ?? []);
      const name = names.find(key => SECTIONS[key].test(title));
      if (name) {
        sections[name].push(entry);
      } else if (entry.get('discriminator') === 'Summary') {
        // Positions under a title that is not known would go missing.
        throw unknownLanguage();
      }
    }
  }
  return sections;
}

/** The value of a row such as "Base Currency, EUR". */
export const factOf = (entries: Entry[], name: RegExp): string =>
  entries.find(({ cells }) => name.test(cells[0] ?? ''))?.cells[1] ?? '';
