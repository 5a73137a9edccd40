import { randomUUID } from 'node:crypto';
import { guessInstrument } from '@pit/core/imports/guessInstrument';
import { LIMITS } from '@pit/core/limits';
import { holdingFieldsSchema, isTradable } from '@pit/core/schemas/holding';
import type { SearchHit } from '@pit/core/schemas/market';
import type { ReviewRow } from '@pit/core/schemas/review';
import type { Context } from '../context';
import { searchMarket } from '../market/search';
import type { Reading } from './reading';

type Source = 'screenshot' | 'voice';

/** No list should set off more searches than a person would make. */
const MAX_SEARCHES = 20;

const CHECKED_FIELDS = [
  'symbol',
  'name',
  'quantity',
  'currency',
  'manualValue',
  'cost',
  'rate',
  'maturity',
] as const;

const PLAIN_NAMES = { cash: 'Cash', deposit: 'Deposit', property: 'Property' };

/** Keeps the fields that pass the form's rules, and marks the others. */
function checked(reading: Reading) {
  const fields: Partial<ReviewRow> = {};
  const doubts = [...reading.doubts];
  for (const name of CHECKED_FIELDS) {
    const result = holdingFieldsSchema.shape[name].safeParse(
      name === 'name'
        ? reading.name?.slice(0, LIMITS.nameCharacters)
        : reading[name],
    );
    if (result.success) {
      Object.assign(fields, result.data && { [name]: result.data });
    } else if (reading[name]) {
      doubts.push(name);
    }
  }
  return { fields, doubts };
}

function rowOf(reading: Reading, source: Source): ReviewRow {
  const { type, exchange } = reading;
  const { fields, doubts } = checked(reading);
  const { symbol, name, quantity, currency, manualValue, cost } = fields;
  const stamp = { id: randomUUID(), source };
  if (type && !isTradable(type)) {
    const { rate, maturity } = fields;
    return {
      ...stamp,
      ...(type === 'deposit' && { rate, maturity }),
      type,
      name: name ?? PLAIN_NAMES[type],
      quantity: '1',
      currency,
      manualValue,
      doubts,
    };
  }
  const guess = symbol
    ? guessInstrument({ symbol, name, type, currency, exchange })
    : { type: type ?? 'stock', currency, doubts: ['symbol' as const] };
  return {
    ...stamp,
    ...guess,
    name: name ?? symbol ?? 'Unnamed',
    quantity,
    manualValue,
    cost,
    doubts: [...doubts, ...guess.doubts],
  };
}

/** A search's best hit is a proposal unless it is the only one, or exact. */
function withHit(row: ReviewRow, hits: SearchHit[]): ReviewRow {
  const asked = row.name.toUpperCase();
  const fitting = hits.filter(
    hit => !row.currency || !hit.currency || hit.currency === row.currency,
  );
  const exact = fitting.filter(hit => hit.name.toUpperCase() === asked);
  const [hit, ...others] = exact.length > 0 ? exact : fitting;
  if (!hit) {
    return row;
  }
  const sure = others.length === 0 && hit.name.toUpperCase().startsWith(asked);
  return {
    ...row,
    ...hit,
    name: hit.name.slice(0, LIMITS.nameCharacters),
    currency: row.currency ?? hit.currency ?? undefined,
    doubts: row.doubts.filter(name => name !== 'symbol' || !sure),
  };
}

/** Readings as review rows. A name with no symbol is looked up, if it can be. */
export function toReviewRows(
  context: Context,
  readings: Reading[],
  source: Source,
): Promise<ReviewRow[]> {
  let searches = 0;
  return Promise.all(
    readings.map(async reading => {
      let row = rowOf(reading, source);
      const nameOnly = isTradable(row.type) && !row.symbol && reading.name;
      if (nameOnly && searches++ < MAX_SEARCHES) {
        const { results } = await searchMarket(context, row.name.slice(0, 80));
        row = withHit(row, results);
      }
      return { ...row, doubts: [...new Set(row.doubts)] };
    }),
  );
}
