import { guessInstrument, isIsin } from '@pit/core/imports/guessInstrument';
import type { Currency } from '@pit/core/money/currencies';
import type { Dec } from '@pit/core/money/decimal';
import type { SkippedRow } from '@pit/core/schemas/csvImport';
import type { SearchHit } from '@pit/core/schemas/market';
import type { Cells, NumberRole } from './cells';
import { currencyOf, unitIn, unitOf, type Unit } from './currencies';
import { figureOf } from './numbers';
import type { RowFields } from './outcome';
import { cashUnitOf } from './rowKinds';

/** A row's fields, or why it is skipped. */
export type Reading = RowFields | SkippedRow['why'];

const OPTIONAL_DATES = [
  ['priceDate', 'manualValueOn'],
  ['heldSince', 'heldSince'],
  ['maturity', 'maturity'],
] as const;
const OPTIONAL_NUMBERS = [
  ['rate', 'rate'],
  ['withholding', 'withholdingPercent'],
] as const;

/** Adds the dates and percentages. A cell that cannot be read is a doubt. */
export function withDetails(fields: RowFields, cells: Cells): RowFields {
  const read = [
    ...OPTIONAL_DATES.map(
      ([role, name]) => [role, name, cells.date(role)] as const,
    ),
    ...OPTIONAL_NUMBERS.map(
      ([role, name]) => [role, name, cells.number(role)?.toFixed()] as const,
    ),
  ];
  const row = { ...fields, doubts: [...fields.doubts] };
  for (const [role, name, value] of read) {
    if (value) {
      row[name] = value;
    } else if (cells.text(role)) {
      row.doubts.push(name);
    }
  }
  return row;
}

/** Cash, a deposit or a property. */
export function amountRow(
  type: 'cash' | 'deposit' | 'property',
  cells: Cells,
  fallback?: Currency,
): Reading {
  const role = cells.text('value') ? 'value' : 'quantity';
  const symbol = cells.text('symbol');
  const name = cells.text('name') || (cashUnitOf(symbol) ? '' : symbol);
  const unit =
    cells.unit(role) ??
    unitOf(cells.text('currency'), fallback) ??
    cashUnitOf(symbol) ??
    unitIn(name, fallback) ??
    fallback;
  const amount = cells.number(role)?.div(unit === 'GBX' ? 100 : 1);
  if (amount?.lte(0)) {
    return amount.isZero() ? 'zero-quantity' : 'debt';
  }
  const currency = currencyOf(unit);
  return {
    type,
    name: name || `Cash ${currency ?? ''}`.trim(),
    quantity: '1',
    currency,
    manualValue: amount && figureOf(amount),
    doubts: [],
  };
}

/** The price and cost of one unit, from amounts in the row's currency alone. */
function pricesOf(cells: Cells, quantity: Dec | null, unit?: Unit) {
  const amount = (role: NumberRole) => {
    const own = cells.unit(role) ?? unit;
    const number =
      currencyOf(own) === currencyOf(unit) ? cells.number(role) : null;
    return number?.gt(0) ? number.div(own === 'GBX' ? 100 : 1) : undefined;
  };
  const perUnit = (role: NumberRole) =>
    quantity ? amount(role)?.div(quantity).toSignificantDigits(12) : undefined;
  const price = amount('price');
  // London quotes in pence, and a list may say "GBP" all the same.
  const inPence =
    (unit ?? 'GBP') === 'GBP' &&
    price &&
    perUnit('value')?.div(price).minus('0.01').abs().lt('0.0002');
  const scale = inPence ? 100 : 1;
  return {
    price: price?.div(scale) ?? perUnit('value'),
    cost: amount('cost')?.div(scale) ?? perUnit('totalCost'),
  };
}

/** A stock, fund or coin. */
export function tradableRow(
  type: SearchHit['type'] | undefined,
  cells: Cells,
  fallback?: Currency,
): Reading {
  const quantity = cells.number('quantity');
  if (!cells.text('quantity')) {
    return 'no-quantity';
  }
  if (quantity?.lte(0)) {
    return quantity.isZero() ? 'zero-quantity' : 'short';
  }
  const codes = [cells.text('symbol'), cells.text('isin')].map(code =>
    code.toUpperCase().replace(/^\$|\*+$/g, ''),
  );
  const symbol = codes.find(Boolean);
  const name = cells.text('name');
  const unit =
    cells.unit('price') ??
    unitOf(cells.text('currency'), fallback) ??
    cells.unit(cells.text('price') ? 'price' : 'value') ??
    fallback;
  const currency = currencyOf(unit);
  const exchange = cells.text('market');
  const instrument = symbol
    ? guessInstrument({ symbol, name, type, currency, exchange })
    : {
        type: type ?? 'stock',
        currency,
        symbol: null,
        market: null,
        doubts: [],
      };
  const { price, cost } = pricesOf(
    cells,
    quantity,
    unit ?? instrument.currency,
  );

  const doubts = new Set<RowFields['doubts'][number]>(instrument.doubts);
  const column = currencyOf(unitOf(cells.text('currency'), fallback));
  if (unit ? column && column !== currency : instrument.market === 'US') {
    doubts.add('currency');
  }
  const mayBePence =
    !unit && instrument.currency === 'GBP' && !cells.text('value');
  if (cells.text('price') && (!cells.number('price') || mayBePence)) {
    doubts.add('manualValue');
  }
  if (cells.text('cost') && !cells.number('cost')) {
    doubts.add('cost');
  }
  return {
    ...instrument,
    isin: codes.find(isIsin),
    name: name || (instrument.symbol ?? ''),
    quantity: quantity ? figureOf(quantity) : undefined,
    manualValue: price && figureOf(price),
    cost: cost && figureOf(cost),
    doubts: [...doubts],
  };
}
