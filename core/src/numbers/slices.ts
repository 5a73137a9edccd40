import { groupBy } from '../collections';
import type { IncomeLine } from '../income/lines';
import { apportion, apportionMoney } from '../money/apportion';
import { Dec, sum } from '../money/decimal';
import type { HoldingType } from '../schemas/holding';
import type { PaymentKind } from '../schemas/payment';
import { baseOf, percentOf, type Numbers, type ValuedHolding } from './numbers';

/** A line of a breakdown. Amounts add up to the total, and percents to 100. */
export interface Slice<Key> {
  key: Key;
  amount: string;
  /** Null when the total is 0. */
  percent: string | null;
}

export interface Group<Key, Item> extends Slice<Key> {
  exact: Dec;
  items: Item[];
}

/** Splits `total` among groups of items, largest first. */
export function groupsOf<Key, Item extends { value: Dec }>(
  numbers: Numbers,
  total: Dec,
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Group<Key, Item>[] {
  const groups = [...groupBy(items, keyOf)]
    .map(([key, members]) => ({
      key,
      items: members,
      exact: sum(members.map(({ value }) => value)),
    }))
    .sort((left, right) => right.exact.comparedTo(left.exact));
  const parts = groups.map(({ exact }) => exact);
  const amounts = apportionMoney(parts, baseOf(numbers), total);
  const whole = sum(parts);
  const percents = apportion(
    parts.flatMap(part => percentOf(part, whole) ?? []),
    1,
    new Dec(100),
  );
  return groups.map((group, index) => ({
    ...group,
    amount: amounts[index]!,
    percent: percents[index] ?? null,
  }));
}

export const sliceOf = <Key>({ key, amount, percent }: Slice<Key>) => ({
  key,
  amount,
  percent,
});

type Counted = ValuedHolding & { value: Dec };

/** Net worth in groups of the holdings that it counts. */
export const netWorthBy = <Key>(
  numbers: Numbers,
  keyOf: (held: Counted) => Key,
) =>
  groupsOf(
    numbers,
    numbers.netWorth,
    numbers.holdings.filter((held): held is Counted => held.value !== null),
    keyOf,
  );

export const allocationOf = (numbers: Numbers): Slice<HoldingType>[] =>
  netWorthBy(numbers, ({ holding }) => holding.type).map(sliceOf);

/** An income line with its monthly amount in the base currency. */
export type CountedLine = IncomeLine & { value: Dec };

const countedIncome = (numbers: Numbers): CountedLine[] =>
  numbers.income.flatMap(line => {
    const factor = numbers.convert(line.currency);
    return factor ? { ...line, value: line.yearly.times(factor).div(12) } : [];
  });

export const incomeByKind = (
  numbers: Numbers,
): Group<PaymentKind, CountedLine>[] =>
  groupsOf(
    numbers,
    numbers.monthlyIncome,
    countedIncome(numbers),
    line => line.kind,
  );
