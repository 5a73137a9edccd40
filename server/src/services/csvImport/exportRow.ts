import { normalizeSymbol } from '@pit/core/holdings/symbols';
import { holdingTypeSchema, isTradable } from '@pit/core/schemas/holding';
import { marketSchema } from '@pit/core/schemas/market';
import type { Cells } from './cells';
import { currencyOf, unitOf } from './currencies';
import type { RowFields } from './outcome';

/** A row of our own export, in which nothing needs guessing; else null. */
export function exportRow(cells: Cells): RowFields | null {
  const type = holdingTypeSchema.safeParse(
    cells.text('type').toLowerCase(),
  ).data;
  const market = marketSchema.safeParse(
    cells.text('market').toUpperCase(),
  ).data;
  if (!type || (isTradable(type) && !market)) {
    return null;
  }
  const written = cells.text('symbol');
  // A spreadsheet that saves the file again may drop a code's leading zeros.
  const symbol =
    market?.startsWith('CN') && /^\d+$/.test(written)
      ? written.padStart(6, '0')
      : written;
  return {
    type,
    market,
    symbol: market && normalizeSymbol(market, symbol),
    name: cells.text('name'),
    quantity: cells.number('quantity')?.toFixed(),
    currency: currencyOf(unitOf(cells.text('currency'))),
    manualValue: cells.number(isTradable(type) ? 'price' : 'value')?.toFixed(),
    cost: cells.number('cost')?.toFixed(),
    doubts: [],
  };
}
