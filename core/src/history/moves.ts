import { afresh, type Recall } from '../memory';
import { apportionMoney } from '../money/apportion';
import { Dec, roundMoney, sum, ZERO } from '../money/decimal';
import { worthOf } from '../money/purse';
import type { Numbers } from '../numbers/numbers';
import { HOLDING_TYPES, type HoldingType } from '../schemas/holding';
import { PAYMENT_KINDS, type PaymentKind } from '../schemas/payment';
import type { Snapshot } from '../schemas/snapshot';
import { addMonths } from '../time/calendar';
import { spanOf, timelineOf, type Day } from './timeline';

/** What moved net worth. `prices`, `rates` and `edits` add up to `change`. */
export interface Moves {
  from: string;
  to: string;
  start: string;
  end: string;
  change: string;
  prices: string;
  rates: string;
  /** What the user added, removed or revalued, and what got its first price. */
  edits: string;
  /** Prices and rates together: the only part that is a gain or a loss. */
  gain: string;
}

type Totals = Pick<Day, 'prices' | 'rates' | 'growth'>;

const together = (days: readonly Totals[]): Totals => ({
  prices: sum(days.map(day => day.prices)),
  rates: sum(days.map(day => day.rates)),
  growth: days.reduce((total, day) => total.times(day.growth), new Dec(1)),
});

/** What prices and rates did over a span. Only its last day can still change. */
export const totalsOver = (span: readonly Day[], recall: Recall): Totals =>
  together([recall(together, span.slice(1, -1)), ...span.slice(1).slice(-1)]);

/** Null unless the span has two days. */
export function movesOver(
  span: readonly Day[],
  totals = totalsOver(span, afresh),
): Moves | null {
  const [first, ...rest] = span;
  const last = rest.at(-1);
  if (!first || !last) {
    return null;
  }
  const round = (amount: Dec) => roundMoney(amount, last.base);
  const start = round(first.netWorth);
  const end = round(last.netWorth);
  const { prices: exactPrices, rates: exactRates } = totals;
  const exactEdits = last.netWorth
    .minus(first.netWorth)
    .minus(exactPrices.plus(exactRates));
  const change = new Dec(end).minus(start);
  const [prices = '0', rates = '0', edits = '0'] = apportionMoney(
    [exactPrices, exactRates, exactEdits],
    last.base,
    change,
  );
  return {
    from: first.snapshot.date,
    to: last.snapshot.date,
    start,
    end,
    change: round(change),
    prices,
    rates,
    edits,
    gain: round(sum([prices, rates])),
  };
}

export interface Change<Key> {
  key: Key;
  start: string;
  end: string;
  change: string;
}

/** What moved net worth and monthly income within a calendar month. */
export interface MonthMoves {
  netWorth: Moves;
  byType: Change<HoldingType>[];
  income: Change<'all'>;
  byKind: Change<PaymentKind>[];
  /** False when a missing price or rate left something out at either end. */
  complete: boolean;
}

/**
 * `month` is `YYYY-MM`; the current one runs up to now. Null when the history
 * has no two days to compare.
 */
export function monthMoves(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
  month: string,
): MonthMoves | null {
  const from = `${month}-01`;
  const span = spanOf(timelineOf(numbers, snapshots), from, addMonths(from, 1));
  const netWorth = movesOver(span);
  const first = span[0];
  const last = span.at(-1);
  if (!netWorth || !first || !last) {
    return null;
  }
  const changeOf = <Key>(
    key: Key,
    pursesOf: (snapshot: Snapshot) => (Snapshot['rates'] | undefined)[],
  ): Change<Key> => {
    const [start = ZERO, end = ZERO] = [first, last].map(day =>
      sum(
        pursesOf(day.snapshot).map(
          purse => worthOf(purse ?? {}, day.convert).total,
        ),
      ),
    );
    return {
      key,
      start: roundMoney(start, last.base),
      end: roundMoney(end, last.base),
      change: roundMoney(end.minus(start), last.base),
    };
  };
  const present = ({ start, end }: Change<string>) =>
    Number(start) !== 0 || Number(end) !== 0;
  return {
    netWorth,
    byType: HOLDING_TYPES.map(type =>
      changeOf(type, ({ values }) => [values[type]]),
    ).filter(present),
    income: changeOf('all', taken => Object.values(taken.monthlyIncome)),
    byKind: PAYMENT_KINDS.map(kind =>
      changeOf(kind, ({ monthlyIncome }) => [monthlyIncome[kind]]),
    ).filter(present),
    complete: first.snapshot.complete && last.snapshot.complete,
  };
}
