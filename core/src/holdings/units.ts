/**
 * A split changes what one share is, so every quantity and unit price is "in
 * the units of" some day. These functions carry them from one day to another.
 */
import { Dec } from '../money/decimal';
import type { Holding } from '../schemas/holding';
import type { Instrument, Quote, Split } from '../schemas/market';
import { addDays, compareDates, daysBetween, laterOf } from '../time/calendar';

/** Later than every split: the units that all of them lead to. */
export const LATEST = '9999-12-31';

const QUANTITY_PLACES = 18;
const CHINA_OFFSET_MS = 8 * 60 * 60 * 1000;
/** A source may move a split by a few days. It is still the same split. */
const SAME_SPLIT_DAYS = 7;

export function quantityIn(
  quantity: Dec,
  from: string,
  to: string,
  splits: readonly Split[],
): Dec {
  let result = quantity;
  for (const { date, oldShares, newShares } of splits) {
    if (from < date && date <= to) {
      result = result.times(newShares).div(oldShares);
    } else if (to < date && date <= from) {
      result = result.times(oldShares).div(newShares);
    }
  }
  return result;
}

export const priceIn = (
  price: Dec,
  from: string,
  to: string,
  splits: readonly Split[],
): Dec => quantityIn(price, to, from, splits);

/** A bonus issue's shares do not earn the dividend that goes ex with them. */
export const unitsAtOpen = (day: string, splits: readonly Split[]): string =>
  splits.some(({ date }) => date === day) ? addDays(day, -1) : day;

/** Cuts a quantity or unit price to the places that a record keeps. */
export const storable = (value: Dec): Dec =>
  value.toDecimalPlaces(QUANTITY_PLACES);

/** The trading day of a quote. China's day starts before the UTC date does. */
export function quoteDay({ market }: Instrument, { asOf }: Quote): string {
  const inChina = market === 'HK' || market === 'CN' || market === 'CNFUND';
  return (
    inChina && asOf.slice(11, 13) >= '16'
      ? new Date(Date.parse(asOf) + CHINA_OFFSET_MS).toISOString()
      : asOf
  ).slice(0, 10);
}

/** The day whose units a holding's quantity, cost and manual price are in. */
export function unitsDay(holding: Holding): string {
  let day = holding.manualValueOn ?? '';
  for (const { typedOn } of holding.positions) {
    day = laterOf(day, typedOn);
  }
  return laterOf(day, holding.splits.at(-1)?.date ?? '');
}

const isSameSplit = (left: Split, right: Split) =>
  left.date === right.date ||
  (Math.abs(daysBetween(left.date, right.date)) <= SAME_SPLIT_DAYS &&
    new Dec(left.newShares)
      .times(right.oldShares)
      .eq(new Dec(right.newShares).times(left.oldShares)));

export const oldestFirst = (splits: readonly Split[]): Split[] =>
  [...splits].sort((left, right) => compareDates(left.date, right.date));

export const unappliedSplits = (
  holding: Holding,
  instrument: Instrument,
): Split[] =>
  instrument.splits.filter(
    split => !holding.splits.some(applied => isSameSplit(applied, split)),
  );

/** The splits that the holding or its instrument knows, each once. */
export const knownSplits = (
  holding: Holding,
  instrument: Instrument | undefined,
): readonly Split[] =>
  instrument?.splits.length
    ? oldestFirst([...holding.splits, ...unappliedSplits(holding, instrument)])
    : holding.splits;
