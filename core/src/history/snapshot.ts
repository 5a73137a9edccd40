import isEqual from 'fast-deep-equal';
import { entriesOf } from '../collections';
import type { Currency } from '../money/currencies';
import { Dec } from '../money/decimal';
import { addTo, currenciesIn, type Purse, type Purses } from '../money/purse';
import { unitsIn } from '../money/rates';
import { baseOf, computeNumbers, type Numbers } from '../numbers/numbers';
import type { Portfolio } from '../portfolio';
import type { RateTable } from '../schemas/market';
import type { Snapshot } from '../schemas/snapshot';
import { laterOf } from '../time/calendar';
import { markOf, moveSince, type Mark } from './marks';

type Figures = Snapshot['rates'];

/** More than a cross rate keeps, so that a snapshot converts as today does. */
const RATE_DIGITS = 30;
const AMOUNT_PLACES = 18;

const figuresOf = (purse: Purse, divisor = 1): Figures =>
  Object.fromEntries(
    entriesOf(purse).map(([currency, amount]) => [
      currency,
      amount.div(divisor).toDecimalPlaces(AMOUNT_PLACES).toFixed(),
    ]),
  );

const nestedFigures = (purses: Purses<string>, divisor = 1) =>
  Object.fromEntries(
    entriesOf<string, Purse>(purses).map(([key, purse]) => [
      key,
      figuresOf(purse, divisor),
    ]),
  );

/** Units of `currency` per 1 of `anchor`, by a table that has both. */
function unitsPer(
  anchor: Currency,
  currency: Currency,
  table: RateTable | null,
) {
  const units = unitsIn(table, currency);
  const anchorUnits = unitsIn(table, anchor);
  return units && anchorUnits ? new Dec(units).div(anchorUnits) : null;
}

const rateFigure = (rate: Dec) =>
  rate.toSignificantDigits(RATE_DIGITS).toFixed();

/**
 * The snapshot with a rate for a new base currency. That day's own rate is not
 * known, so today's rate against that day's base stands in.
 */
export function withRateFor<Taken extends Pick<Snapshot, 'rates'>>(
  snapshot: Taken,
  currency: Currency,
  table: RateTable | null,
): Taken {
  if (snapshot.rates[currency]) {
    return snapshot;
  }
  const baseFirst = entriesOf(snapshot.rates).sort(
    ([, left], [, right]) => Number(right === '1') - Number(left === '1'),
  );
  for (const [anchor, units] of baseFirst) {
    const rate = unitsPer(anchor, currency, table)?.times(units);
    if (rate) {
      const rates = { ...snapshot.rates, [currency]: rateFigure(rate) };
      return { ...snapshot, rates };
    }
  }
  return snapshot;
}

const byHolding = (marks: readonly Mark[]) =>
  new Map(marks.map(mark => [mark.holdingId, mark]));

/** Today's snapshot as it would be taken now, following `latest`. */
export function snapshotOf(
  numbers: Numbers,
  latest: Snapshot | undefined,
): Snapshot {
  // A move to a zone further west must not write behind the latest snapshot.
  const date = laterOf(numbers.today, latest?.date ?? '');
  const base = baseOf(numbers);
  const { worthByType, earnedByKind, recall } = numbers;
  const moves: Purse = {};
  const marks: Mark[] = [];
  const before = recall(byHolding, latest?.marks ?? []);
  const used = new Set([
    ...entriesOf(latest?.rates ?? {}).map(([code]) => code),
    ...currenciesIn(worthByType),
    ...currenciesIn(earnedByKind),
  ]);
  if (latest?.date === date) {
    entriesOf(latest.priceMoves).forEach(([code, move]) =>
      addTo(moves, code, move),
    );
  }
  for (const held of numbers.holdings) {
    const mark = recall(markOf, held);
    if (mark) {
      marks.push(mark);
      const move = recall(moveSince, mark, before.get(mark.holdingId), held);
      if (move && !move.isZero()) {
        addTo(moves, mark.currency, move);
      }
    }
  }
  const rates: Figures = {};
  for (const currency of used) {
    const rate = unitsPer(base, currency, numbers.portfolio.market.rates);
    if (rate) {
      rates[currency] = rateFigure(rate);
    }
  }
  return {
    date,
    complete: numbers.complete,
    rates: { ...rates, [base]: '1' },
    values: nestedFigures(worthByType),
    monthlyIncome: nestedFigures(earnedByKind, 12),
    priceMoves: figuresOf(moves),
    marks,
  };
}

/**
 * The snapshot to store for today, over any taken earlier today. Null when
 * nothing has changed, or when there has never been anything to record.
 */
export function takeSnapshot(
  portfolio: Portfolio,
  latest: Snapshot | undefined,
  now: Date,
): Snapshot | null {
  const numbers = computeNumbers(portfolio, now);
  const empty = numbers.holdings.length + numbers.income.length === 0;
  if (!numbers.currency || (empty && !latest)) {
    return null;
  }
  const snapshot = snapshotOf(numbers, latest);
  snapshot.marks?.sort((left, right) =>
    left.holdingId < right.holdingId ? -1 : 1,
  );
  const unchanged = (Object.keys(snapshot) as (keyof Snapshot)[]).every(key =>
    isEqual(snapshot[key], latest?.[key]),
  );
  return unchanged ? null : snapshot;
}
