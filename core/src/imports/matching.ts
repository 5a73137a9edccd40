import { groupBy } from '../collections';
import { normalizeSymbol } from '../holdings/symbols';
import { Dec } from '../money/decimal';
import {
  isTradable,
  type Holding,
  type HoldingFields,
} from '../schemas/holding';
import type { ReviewRow } from '../schemas/review';
import { isIsin } from './guessInstrument';

type Described = Partial<HoldingFields> &
  Pick<ReviewRow, 'id' | 'type' | 'name'>;
type KeyOf<Item> = (item: Item) => string | null;

const nameOf = (item: Described) => item.name.trim().toLowerCase();

/** An instrument; or the type, currency and name of anything else. */
function identityOf(item: Described): string | null {
  if (!isTradable(item.type)) {
    return `${item.type} ${item.currency} ${nameOf(item)}`;
  }
  return item.market && item.symbol
    ? `${item.market} ${normalizeSymbol(item.market, item.symbol)}`
    : null;
}

function sizeOf(item: Described): string {
  const size = (isTradable(item.type) ? item.quantity : item.manualValue) ?? '';
  return /^\d+(\.\d+)?$/.test(size) ? new Dec(size).toString() : '';
}

function identityWith(...parts: ((item: Described) => unknown)[]) {
  const keyOf: KeyOf<Described> = item => {
    const identity = identityOf(item);
    return identity && [identity, ...parts.map(part => part(item))].join('\n');
  };
  return [keyOf, keyOf] as const;
}

/** From the surest likeness to the loosest: a row's key, and a holding's. */
const PASSES: (readonly [KeyOf<ReviewRow>, KeyOf<Holding>])[] = [
  [row => row.id, holding => holding.id],
  identityWith(
    nameOf,
    sizeOf,
    item => item.maturity,
    item => item.heldSince,
  ),
  identityWith(nameOf, sizeOf),
  identityWith(nameOf),
  identityWith(sizeOf),
  identityWith(),
  // An ISIN stands in for the symbol whenever no source could resolve it.
  [row => row.isin ?? null, holding => holding.symbol],
  [
    row => (row.isin && row.symbol === row.isin ? nameOf(row) : null),
    holding =>
      holding.symbol && !isIsin(holding.symbol) ? nameOf(holding) : null,
  ],
];

/**
 * The existing holding of each row, by row id. No holding goes to two rows, so
 * an instrument that is listed twice keeps both of its quantities.
 */
export function matchRows(
  rows: readonly ReviewRow[],
  holdings: readonly Holding[],
): Map<string, Holding> {
  const matches = new Map<string, Holding>();
  const free = new Set(holdings.filter(holding => !holding.deletedAt));
  for (const [rowKey, holdingKey] of PASSES) {
    const queues = groupBy([...free].reverse(), holdingKey);
    for (const row of free.size > 0 ? rows : []) {
      const holding =
        !matches.has(row.id) && queues.get(rowKey(row) ?? '')?.pop();
      if (holding) {
        matches.set(row.id, holding);
        free.delete(holding);
      }
    }
  }
  return matches;
}
