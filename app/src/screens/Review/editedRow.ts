import { guessInstrument } from '@pit/core/imports/guessInstrument';
import { isTradable } from '@pit/core/schemas/holding';
import type { ReviewRow } from '@pit/core/schemas/review';
import { typedAmount } from '../../i18n/typedAmount';
import { valuesOf, type HoldingValues } from '../HoldingForm/values';

/** The fields of a row that the user has changed, as typed. */
export type Edits = Partial<HoldingValues>;

/** What a row's editor shows. A missing market or currency follows the symbol. */
export function editedValues(
  row: ReviewRow,
  edits: Edits,
  today: string,
): HoldingValues {
  const name = row.name === row.symbol ? '' : row.name;
  const values = { ...valuesOf({ ...row, name }, today), ...edits };
  const { type, symbol, manualValue, cost } = values;
  if (!isTradable(type)) {
    return values;
  }
  const exchange = edits.market ?? row.market ?? undefined;
  const guess = guessInstrument({ symbol, type, exchange });
  // A price or a cost was read in the row's currency, and stays in it.
  const moved = guess.market !== row.market && !manualValue && !cost;
  return {
    ...values,
    market: exchange ?? guess.market,
    currency:
      edits.currency ?? (moved ? undefined : row.currency) ?? guess.currency,
  };
}

/** The row as edited. A field that was changed is no longer in doubt. */
export function editedRow(
  row: ReviewRow,
  edits: Edits,
  values: HoldingValues,
): ReviewRow {
  const { type, market } = values;
  const symbol = values.symbol.trim().toUpperCase();
  const tradable = isTradable(type);
  return {
    id: row.id,
    source: row.source,
    type,
    name: values.name.trim() || (tradable ? symbol : ''),
    currency: values.currency ?? undefined,
    manualValue: typedAmount(values.manualValue),
    ...(tradable && {
      market,
      symbol,
      quantity: typedAmount(values.quantity),
      cost: typedAmount(values.cost),
    }),
    ...(type === 'deposit' && {
      rate: typedAmount(values.rate),
      maturity: values.maturity || null,
    }),
    doubts: row.doubts.filter(name => !(name in edits)),
  };
}
