import { guessInstrument, isIsin } from '@pit/core/imports/guessInstrument';
import type { DecimalMark } from '@pit/core/money/typedNumber';
import { Refusal } from '@pit/core/refusal';
import type { CsvLayout, CsvOptions } from '@pit/core/schemas/csvImport';
import type { ReviewRow } from '@pit/core/schemas/review';
import { currencyOf, unitOf } from './currencies';
import { readDate } from './dates';
import { readDividends } from './ibkrDividends';
import {
  factOf,
  isSummary,
  readSections,
  unknownLanguage,
  type Sections,
} from './ibkrSections';
import { figureOf, provenMark, readNumber } from './numbers';
import { Outcome } from './outcome';
import type { FileRecord } from './records';
import { kindCalled } from './rowKinds';

const ENDING_CASH = /^(Ending Cash|Остаток средств на конец периода)$/i;
const NUMBER_COLUMNS = [
  'quantity',
  'cost',
  'price',
  'total',
  'amount',
] as const;

/** Gives the rows by the broker's symbol and by ISIN. */
function readPositions(
  sections: Sections,
  mark: DecimalMark,
  outcome: Outcome,
) {
  const period = factOf(sections.statement, /^Period$/);
  const pricedOn = readDate(period.split(' - ').at(-1) ?? '', 'mdy', 0);
  const instruments = new Map(
    sections.instruments.flatMap(entry =>
      // A renamed instrument lists all of its symbols.
      entry
        .get('symbol')
        .split(', ')
        .map(symbol => [symbol, entry] as const),
    ),
  );
  const rows = new Map<string, ReviewRow>();
  for (const entry of sections.positions) {
    if (!isSummary(entry.need('discriminator'))) {
      continue;
    }
    const { line } = entry;
    const symbol = entry.need('symbol');
    const kind = kindCalled(entry.need('category'));
    const currency = currencyOf(unitOf(entry.need('currency')));
    const quantity = readNumber(entry.need('quantity'), mark, line);
    if (kind !== 'stock' && kind !== 'fund' && kind !== 'crypto') {
      outcome.skip(line, symbol, kind === 'bond' ? kind : 'derivative');
    } else if (!currency) {
      outcome.skip(line, symbol, 'currency');
    } else if (!quantity?.gt(0)) {
      outcome.skip(line, symbol, quantity?.lt(0) ? 'short' : 'no-quantity');
    } else {
      const about = instruments.get(symbol);
      const isin = about?.get('isin') ?? '';
      const instrument = guessInstrument({
        // A lower-case ending, as in `ALVd`, marks the exchange.
        symbol: symbol.replace(/(?<=[A-Z\d.])[a-z]$/, ''),
        type: kindCalled(about?.get('type') ?? '') === 'fund' ? 'fund' : kind,
        currency,
        exchange: about?.get('exchange'),
      });
      const [price, cost] = (['price', 'cost'] as const).map(column => {
        const number = readNumber(entry.get(column), mark, line);
        return number?.gt(0) ? figureOf(number) : undefined;
      });
      const row = outcome.add({
        ...instrument,
        isin: isIsin(isin) ? isin : undefined,
        name: about?.get('description') || instrument.symbol,
        quantity: figureOf(quantity),
        manualValue: price,
        manualValueOn: price && pricedOn,
        cost,
      });
      rows.set(symbol, row).set(isin || symbol, row);
    }
  }
  return rows;
}

function readCash(
  sections: Sections,
  mark: DecimalMark,
  outcome: Outcome,
): void {
  const balances = sections.cash.filter(({ cells }) =>
    ENDING_CASH.test(cells[0] ?? ''),
  );
  if (sections.cash.length > 0 && balances.length === 0) {
    throw unknownLanguage();
  }
  const perCurrency = balances.filter(
    entry => entry.need('currency').length === 3,
  );
  // An account that has one currency lists only the base-currency summary.
  const summaryIsCash =
    perCurrency.length === 0 && sections.positions.length > 0;
  const base = factOf(sections.account, /^(Base Currency|Базовая валюта)$/);
  for (const entry of summaryIsCash ? balances : perCurrency) {
    const code = summaryIsCash ? base : entry.get('currency');
    const name = `Interactive Brokers cash ${code}`;
    const currency = currencyOf(unitOf(code));
    const amount = readNumber(entry.need('total'), mark, entry.line);
    if (!amount) {
      outcome.skip(
        entry.line,
        name,
        'unreadable',
        'Its amount cannot be read.',
      );
    } else if (!currency || amount.lt(0)) {
      outcome.skip(entry.line, name, currency ? 'debt' : 'currency');
    } else if (amount.gt(0)) {
      outcome.add({
        type: 'cash',
        name,
        quantity: '1',
        currency,
        manualValue: figureOf(amount),
        doubts: [],
      });
    }
  }
}

/** The Interactive Brokers Activity Statement. */
export function readStatement(records: FileRecord[], options: CsvOptions) {
  const sections = readSections(records);
  const numbers = [sections.positions, sections.cash, sections.dividends]
    .flat()
    .flatMap(entry => NUMBER_COLUMNS.map(entry.get));
  // The broker writes a point in every language; a spreadsheet may not.
  const mark = options.decimalMark ?? provenMark(numbers) ?? '.';
  const outcome = new Outcome();
  const rows = readPositions(sections, mark, outcome);
  readCash(sections, mark, outcome);
  const payments = readDividends(sections, rows, {
    mark,
    dateOrder: options.dateOrder,
    outcome,
  });
  if (sections.positions.length + outcome.rows.length === 0) {
    throw new Refusal(
      'unreadable',
      'There is nothing to import: this Interactive Brokers report has no Open Positions section. Export an Activity Statement in English.',
    );
  }
  const layout: CsvLayout = { format: 'ibkr', columns: [], mapping: {} };
  return { layout, outcome, payments };
}
