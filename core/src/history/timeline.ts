import { entriesOf } from '../collections';
import type { Currency } from '../money/currencies';
import { Dec, ZERO } from '../money/decimal';
import { pooled, worthOf, type Purse } from '../money/purse';
import { converterFrom, type Converter } from '../money/rates';
import { baseOf, type Numbers } from '../numbers/numbers';
import type { RateTable } from '../schemas/market';
import type { Snapshot } from '../schemas/snapshot';
import { compareDates } from '../time/calendar';
import { snapshotOf, withRateFor } from './snapshot';

/** A snapshot in the base currency, and what led to it from the one before. */
export interface Day {
  snapshot: Snapshot;
  base: Currency;
  convert: Converter;
  held: Purse;
  netWorth: Dec;
  follows: Snapshot | undefined;
  prices: Dec;
  rates: Dec;
  /** What prices and rates multiplied the capital by. */
  growth: Dec;
}

const ONE = new Dec(1);

/**
 * Prices move at the old rates, and rates then move the repriced amounts. A
 * currency that lacks either rate moves nothing: its return is no gain.
 */
function movesFrom(before: Day, snapshot: Snapshot, convert: Converter) {
  let prices = ZERO;
  let rates = ZERO;
  const currencies = entriesOf({ ...snapshot.priceMoves, ...before.held });
  for (const [currency] of currencies) {
    const oldRate = before.convert(currency);
    const newRate = convert(currency);
    if (oldRate && newRate) {
      const move = snapshot.priceMoves[currency] ?? ZERO;
      const repriced = (before.held[currency] ?? ZERO).plus(move);
      prices = prices.plus(oldRate.times(move));
      rates = rates.plus(repriced.times(newRate.minus(oldRate)));
    }
  }
  return { prices, rates };
}

function dayOf(
  snapshot: Snapshot,
  before: Day | undefined,
  base: Currency,
  table: RateTable | null,
): Day {
  const units = withRateFor(snapshot, base, table).rates;
  const convert = converterFrom(currency => units[currency], base);
  const held = pooled(snapshot.values);
  const netWorth = worthOf(held, convert).total;
  const { prices, rates } = before
    ? movesFrom(before, snapshot, convert)
    : { prices: ZERO, rates: ZERO };
  const gain = prices.plus(rates);
  // What was added that day took part in the move, so it counts as capital.
  const capital = Dec.max(before?.netWorth ?? ZERO, netWorth.minus(gain));
  const growth = capital.gt(0) ? gain.div(capital).plus(1) : ONE;
  const follows = before?.snapshot;
  return {
    snapshot,
    base,
    convert,
    held,
    netWorth,
    follows,
    prices,
    rates,
    growth,
  };
}

/** Stored snapshots never change, so years of them are converted only once. */
const converted = new WeakMap<Snapshot, Day>();

/** Every day of the history, oldest first. The last one is now. */
export function timelineOf(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
): Day[] {
  const base = baseOf(numbers);
  const table = numbers.portfolio.market.rates;
  const stored = [...snapshots].sort((a, b) => compareDates(a.date, b.date));
  const current = snapshotOf(numbers, stored.at(-1));
  const past = stored.filter(({ date }) => date < current.date);
  const days: Day[] = [];
  for (const snapshot of [...past, current]) {
    const before = days.at(-1);
    let day = converted.get(snapshot);
    if (day?.base !== base || day.follows !== before?.snapshot) {
      day = dayOf(snapshot, before, base, table);
      // A rate borrowed from today's table may be another tomorrow.
      if (snapshot.rates[base] && (!before || before.snapshot.rates[base])) {
        converted.set(snapshot, day);
      }
    }
    days.push(day);
  }
  return days;
}

/**
 * The days that span a period: the last one before `from`, or else the first on
 * record, up to the last one before `until`.
 */
export function spanOf(days: readonly Day[], from: string, until = '9'): Day[] {
  const ended = days.filter(({ snapshot }) => snapshot.date < until);
  const first = ended.findIndex(({ snapshot }) => snapshot.date >= from);
  return first < 0 ? [] : ended.slice(Math.max(0, first - 1));
}
