/**
 * A holding or a source of income is rounded on its own, so it reads the same
 * wherever it is shown, and a group is the sum of its members as shown.
 */
import { entriesOf, groupBy } from '../collections';
import type { IncomeLine } from '../income/lines';
import { placesOf, type Currency } from '../money/currencies';
import { roundMoney, sharesOf, sum, type Dec } from '../money/decimal';
import { worthOf, type Purses } from '../money/purse';
import type { Converter } from '../money/rates';
import type { HoldingType } from '../schemas/holding';
import type { PaymentKind } from '../schemas/payment';
import { baseOf, type Numbers, type ValuedHolding } from './numbers';

export interface Share<Key> {
  key: Key;
  /** Rounded on its own. Null when the total is 0. */
  percent: string | null;
}

/** A line of a breakdown. */
export interface Slice<Key> extends Share<Key> {
  amount: string;
}

/** A holding's value, or a source's monthly income, in the base currency. */
export interface Part<Item> {
  item: Item;
  exact: Dec;
  shown: Dec;
  amount: string;
  /** For ordering only. */
  size: number;
}

function partOf<Item>(item: Item, exact: Dec, base: Currency): Part<Item> {
  const shown = exact.toDecimalPlaces(placesOf(base));
  const amount = roundMoney(shown, base);
  return { item, exact, shown, amount, size: Number(amount) };
}

export const largestFirst = <Item>(parts: readonly Part<Item>[]) =>
  [...parts].sort((left, right) => right.size - left.size);

export const totalShown = (parts: readonly Part<unknown>[]): Dec =>
  sum(parts.map(({ shown }) => shown));

/** What a total has over its lines as shown; null when they add up to it. */
export function roundingOf(
  total: Dec,
  lines: Slice<unknown>[],
  base: Currency,
) {
  const rest = total
    .toDecimalPlaces(placesOf(base))
    .minus(sum(lines.map(({ amount }) => amount)));
  return rest.isZero() ? null : roundMoney(rest, base);
}

/** Null for a holding that the totals leave out. */
const worthPart = (held: ValuedHolding, base: Currency) =>
  held.value && partOf(held, held.value, base);

export function worthParts(numbers: Numbers): Part<ValuedHolding>[] {
  const base = baseOf(numbers);
  return numbers.holdings
    .map(held => numbers.recall(worthPart, held, base))
    .filter(part => part !== null);
}

/** `lines` are those of one source. Null when none of them has a rate. */
function incomePart(lines: IncomeLine[], convert: Converter, base: Currency) {
  const yearly = lines.flatMap(
    line => convert(line.currency)?.times(line.yearly) ?? [],
  );
  return yearly.length > 0
    ? partOf(lines[0]!, sum(yearly).div(12), base)
    : null;
}

export const sourceOf = ({
  kind,
  seriesId,
  holdingId,
  estimated,
}: IncomeLine) => `${kind}:${seriesId ?? holdingId ?? ''}:${estimated}`;

function incomeParts(numbers: Numbers): Part<IncomeLine>[] {
  const { income, convert, recall } = numbers;
  const base = baseOf(numbers);
  return [...groupBy(income, sourceOf).values()]
    .map(lines => recall(incomePart, lines, convert, base))
    .filter(part => part !== null);
}

/** Largest first. A purse with no rate for any of its currencies has no share. */
export function sharesIn<Key extends string>(
  purses: Purses<Key>,
  convert: Converter,
): (Share<Key> & { exact: Dec })[] {
  const counted = entriesOf(purses).flatMap(([key, purse]) => {
    const { total, missing } = worthOf(purse, convert);
    return missing.length < Object.keys(purse).length
      ? { key, exact: total }
      : [];
  });
  const shareOf = sharesOf(sum(counted.map(({ exact }) => exact)));
  return counted
    .sort((left, right) => right.exact.comparedTo(left.exact))
    .map(({ key, exact }) => ({ key, exact, percent: shareOf(exact) }));
}

/** The shares of `purses`, each with the parts that it is made of. */
export function groupsOf<Key extends string, Item>(
  numbers: Numbers,
  purses: Purses<Key>,
  parts: readonly Part<Item>[],
  keyOf: (item: Item) => Key,
) {
  const members = groupBy(parts, ({ item }) => keyOf(item));
  return sharesIn(purses, numbers.convert).map(share => {
    const own = members.get(share.key) ?? [];
    const amount = roundMoney(totalShown(own), baseOf(numbers));
    return { ...share, amount, parts: own };
  });
}

export const sliceOf = <Key>({ key, amount, percent }: Slice<Key>) => ({
  key,
  amount,
  percent,
});

export const allocationOf = (numbers: Numbers): Slice<HoldingType>[] =>
  groupsOf(
    numbers,
    numbers.worthByType,
    worthParts(numbers),
    ({ holding }) => holding.type,
  ).map(sliceOf);

export const incomeByKind = (numbers: Numbers) =>
  groupsOf<PaymentKind, IncomeLine>(
    numbers,
    numbers.earnedByKind,
    incomeParts(numbers),
    ({ kind }) => kind,
  );
