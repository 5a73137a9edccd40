import { groupBy } from '../collections';
import type { Currency } from '../money/currencies';
import { roundMoney, ZERO } from '../money/decimal';
import { holdingGapsIn, missingRate, type Gap } from '../numbers/gaps';
import { baseOf, type Numbers, type ValuedHolding } from '../numbers/numbers';
import { allocationOf } from '../numbers/slices';
import { valueAndShare } from '../numbers/summary';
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
  /** Null when no holding of the group has a value. */
  total: string | null;
  sharePercent: string | null;
  /** Those without a value first, since they need a fix; then largest first. */
  rows: HoldingRow[];
}

export interface HoldingsList {
  currency: Currency;
  netWorth: string;
  count: number;
  currencyCount: number;
  groups: HoldingGroup[];
}

/** Makes the row of one holding at a time. */
export function rowsIn(numbers: Numbers) {
  const rounded = valueAndShare(numbers);
  const gapsOf = holdingGapsIn(numbers);
  return (held: ValuedHolding): HoldingRow => {
    const { holding, price, local, value } = held;
    const currency = price?.currency ?? holding.currency;
    const gap =
      price && !value
        ? missingRate(currency, ['netWorth'], holding)
        : gapsOf(held).find(({ affects }) => affects.includes('netWorth'));
    return {
      holding,
      currency,
      local: local && roundMoney(local, currency),
      ...rounded(value),
      gap: gap ?? null,
    };
  };
}

const inListOrder = (left: ValuedHolding, right: ValuedHolding) =>
  Number(!right.value) - Number(!left.value) ||
  (right.value ?? ZERO).comparedTo(left.value ?? ZERO) ||
  (left.holding.id < right.holding.id ? -1 : 1);

export function holdingsList(numbers: Numbers): HoldingsList {
  const currency = baseOf(numbers);
  const allocation = allocationOf(numbers);
  const rows = [...numbers.holdings].sort(inListOrder).map(rowsIn(numbers));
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
