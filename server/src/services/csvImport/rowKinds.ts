import { unitOf } from './currencies';
import type { HoldingType } from '@pit/core/schemas/holding';
import type { Cells } from './cells';

type RowKind = HoldingType | 'total' | 'bond' | 'derivative';

/** The first that fits a type cell counts: a "Bond ETF" is a fund. */
const TYPE_WORDS: [RowKind, RegExp][] = [
  ['fund', /fund|fonds|\bET[FCNP]s?\b|基金|фонд/i],
  ['derivative', /option|future|warrant|\bCFDs?\b|опцион|фьючерс/i],
  ['bond', /bond|fixed income|treasur|anleihe|obligation|债券|облигац/i],
  ['crypto', /crypto|krypto|coin|крипто/i],
  ['deposit', /deposit|festgeld|存款/i],
  ['cash', /cash|savings|现金/i],
  ['property', /property|real estate|immobilie|房产/i],
  ['stock', /stock|equit|share|aktie|股票|акции/i],
];

const TOTAL_WORD =
  /\b(sub-?)?totals?\b|^(gesamt|summe|totaal|totale|итого)|合计|总计|合計/i;
const ONLY_TOTAL =
  /^((account|grand|portfolio|sub)[- ]?)?(totals?|sum|gesamt\w*|summe|totaal|totale|итого|合计|总计|合計):?$/i;
const CASH_NAME =
  /\bcash\b|money market|\b(checking|savings)\b|konto|guthaben|liquidit|现金|可用资金/i;
const BOND_NAME =
  /treasury (bill|note|bond)|\bT[- ]?bill|\bCPN\b|\d\s?%.*\d\d[-/.]\d\d/i;
const CUSIP = /^\d{3}[0-9A-Z]{5}\d$/;
const OPTION_SYMBOL = /\d{6}[CP]\d+|\d (C|P|CALL|PUT)$/i;

export const kindCalled = (text: string): RowKind | undefined =>
  TYPE_WORDS.find(([, words]) => words.test(text))?.[0];

/** The currency of a symbol such as `$USD`. */
export const cashUnitOf = (symbol: string) =>
  unitOf(symbol.replace(/^\$(?=.)/, ''));

/** What a row is, where it says so. `label` is its first filled cell. */
export function kindOf(cells: Cells, label: string): RowKind | undefined {
  const symbol = cells.text('symbol') || cells.text('isin');
  const name = cells.text('name');
  const quantity = cells.number('quantity');
  const counted = quantity !== null && !quantity.isZero();
  const stated = kindCalled(cells.text('type'));
  const labels = symbol ? [symbol] : [name, label];
  if (
    labels.some(text => (counted ? ONLY_TOTAL : TOTAL_WORD).test(text)) &&
    (!stated || !counted)
  ) {
    return 'total';
  }
  // A type such as "Cash" or "Real Estate" beside a security is its account's or sector's.
  const isSecurity = symbol !== '' && counted;
  if (stated === 'cash' || stated === 'deposit' || stated === 'property') {
    if (!isSecurity && (!symbol || cells.text('value'))) {
      return stated;
    }
  } else if (stated) {
    return stated;
  }
  const atPar = cells.number('price')?.eq(1) ?? true;
  // `USD` and `CASH` are also the tickers of real securities.
  const isCash =
    cashUnitOf(symbol) || /^cash$/i.test(symbol)
      ? !counted || atPar
      : CASH_NAME.test(`${symbol} ${name}`) &&
        (quantity === null || (!symbol && atPar));
  if (isCash) {
    return 'cash';
  }
  if (OPTION_SYMBOL.test(symbol)) {
    return 'derivative';
  }
  const namedBond =
    BOND_NAME.test(name) &&
    kindCalled(name) !== 'fund' &&
    !/^[A-Z]{1,5}$/.test(symbol);
  return namedBond || CUSIP.test(symbol) || cells.text('price').endsWith('%')
    ? 'bond'
    : undefined;
}
