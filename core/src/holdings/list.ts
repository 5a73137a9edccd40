import { groupBy } from '../collections';
import type { Currency } from '../money/currencies';
import { roundMoney, sharesOf } from '../money/decimal';
import { holdingGapsIn, missingRate, type Gap } from '../numbers/gaps';
import { baseOf, type Numbers, type ValuedHolding } from '../numbers/numbers';
import { allocationOf } from '../numbers/slices';
import {
  HOLDING_TYPES,
  type Holding,
  type HoldingType,
} from '../schemas/holding';

export interface HoldingRow {
  holding: Holding;
  /** The currency that it is valued in, which a quote decides. */
  currency: Currency;
  /** In `currency`. Null without a price. */
  local: string | null;
  /** In the base currency. Null without a price or a rate. */
  value: string | null;
  sharePercent: string | null;
  /** What is missing, stale or manual about its value. */
  gap: Gap | null;
}

export interface HoldingGroup {
  type: HoldingType;
  /** The sum of its rows as shown. Null when no holding of the group has a value. */
  total: string | null;
  sharePercent: string | null;
  /** Largest first. */
  rows: HoldingRow[];
}

export interface HoldingsList {
  currency: Currency;
  netWorth: string;
  count: number;
  currencyCount: number;
  groups: HoldingGroup[];
}

function rowOf(
  { holding, price, local, value }: ValuedHolding,
  base: Currency,
  sharePercent: string | null,
  gap: Gap | undefined,
): HoldingRow {
  const currency = price?.currency ?? holding.currency;
  return {
    holding,
    currency,
    local: local && roundMoney(local, currency),
    value: value && roundMoney(value, base),
    sharePercent,
    gap:
      price && !value
        ? missingRate(currency, ['netWorth'], holding)
        : (gap ?? null),
  };
}

/** Makes the row of one holding at a time. */
export function rowsIn(numbers: Numbers) {
  const base = baseOf(numbers);
  const shareOf = sharesOf(numbers.netWorth);
  const gapsOf = holdingGapsIn(numbers);
  return (held: ValuedHolding): HoldingRow =>
    numbers.recall(
      rowOf,
      held,
      base,
      held.value && shareOf(held.value),
      gapsOf(held).find(({ affects }) => affects.includes('netWorth')),
    );
}

/** Those without a value come first, since they need a fix. */
const inListOrder = (rows: HoldingRow[]) =>
  rows
    .map(row => ({ row, size: Number(row.value ?? Infinity) }))
    .sort(
      (left, right) =>
        right.size - left.size ||
        (left.row.holding.id < right.row.holding.id ? -1 : 1),
    )
    .map(({ row }) => row);

export function holdingsList(numbers: Numbers): HoldingsList {
  const currency = baseOf(numbers);
  const allocation = allocationOf(numbers);
  const rows = inListOrder(numbers.holdings.map(rowsIn(numbers)));
  const ofType = groupBy(rows, ({ holding }) => holding.type);
  return {
    currency,
    netWorth: roundMoney(numbers.netWorth, currency),
    count: rows.length,
    currencyCount: new Set(rows.map(row => row.currency)).size,
    groups: HOLDING_TYPES.filter(type => ofType.has(type)).map(type => {
      const slice = allocation.find(({ key }) => key === type);
      return {
        type,
        total: slice?.amount ?? null,
        sharePercent: slice?.percent ?? null,
        rows: ofType.get(type) ?? [],
      };
    }),
  };
}
