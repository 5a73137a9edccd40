/** The lines behind each of the three numbers. With its `rounding`, each list adds up to it. */
import { byId, entriesOf } from '../collections';
import { movesOver, type Moves } from '../history/moves';
import { spanOf, timelineOf } from '../history/timeline';
import { nameOf } from '../income/shown';
import { apportion } from '../money/apportion';
import type { Currency } from '../money/currencies';
import { roundMoney, roundPercent, sharesOf } from '../money/decimal';
import { pooled } from '../money/purse';
import type { HoldingType } from '../schemas/holding';
import type { PaymentKind } from '../schemas/payment';
import type { Snapshot } from '../schemas/snapshot';
import { firstOfMonth } from '../time/calendar';
import { gapsOf, type Gap } from './gaps';
import {
  MILESTONES,
  milestonesReached,
  nextMilestone,
  type Milestone,
  type NextMilestone,
} from './milestones';
import { baseOf, percentOf, type Numbers, type ValuedHolding } from './numbers';
import {
  allocationOf,
  groupsOf,
  incomeByKind,
  largestFirst,
  roundingOf,
  sliceOf,
  sourceOf,
  totalShown,
  worthParts,
  type Slice,
} from './slices';

export interface NetWorthBreakdown {
  currency: Currency;
  total: string;
  byType: Slice<HoldingType>[];
  /** `local` is the amount in that currency. */
  byCurrency: (Slice<Currency> & { local: string })[];
  /** `key` is the holding's id. */
  byHolding: (Slice<string> & { name: string; type: HoldingType })[];
  /** What each of the three lists lacks of `total`, if anything. */
  rounding: string | null;
  /** This month's. Null on the first day. */
  moves: Moves | null;
  gaps: Gap[];
}

export function netWorthBreakdown(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
): NetWorthBreakdown {
  const currency = baseOf(numbers);
  const days = timelineOf(numbers, snapshots);
  const parts = worthParts(numbers);
  const byType = allocationOf(numbers);
  const held = pooled(numbers.worthByType);
  const purses = Object.fromEntries(
    entriesOf(held).map(([code, amount]) => [code, { [code]: amount }]),
  );
  const shareOf = sharesOf(numbers.netWorth);
  return {
    currency,
    total: roundMoney(numbers.netWorth, currency),
    byType,
    byCurrency: groupsOf<Currency, ValuedHolding>(
      numbers,
      purses,
      parts,
      ({ price }) => price?.currency ?? currency,
    ).map(group => ({
      ...sliceOf(group),
      local: roundMoney(held[group.key] ?? 0, group.key),
    })),
    byHolding: largestFirst(parts).map(({ item, exact, amount }) => {
      const { id, name, type } = item.holding;
      return { key: id, name, type, amount, percent: shareOf(exact) };
    }),
    rounding: roundingOf(numbers.netWorth, byType, currency),
    moves: movesOver(spanOf(days, firstOfMonth(numbers.today))),
    gaps: gapsOf(numbers, 'netWorth'),
  };
}

/** A holding's dividends or interest, or a recurring entry. */
export interface IncomeSource {
  key: string;
  amount: string;
  kind: PaymentKind;
  holdingId: string | null;
  seriesId: string | null;
  /** Null for an entry with neither a label nor a holding. */
  name: string | null;
  estimated: boolean;
}

export interface IncomeKind extends Slice<PaymentKind> {
  yearly: string;
}

export interface IncomeBreakdown {
  currency: Currency;
  total: string;
  yearly: string;
  /** A kind's sources add up to its amount. */
  byKind: (IncomeKind & { sources: IncomeSource[] })[];
  recorded: string;
  estimated: string;
  /** What the kinds, or `recorded` and `estimated`, lack of `total`. */
  rounding: string | null;
  gaps: Gap[];
}

type KindGroup = ReturnType<typeof incomeByKind>[number];

const kindOf = (group: KindGroup, base: Currency): IncomeKind => ({
  ...sliceOf(group),
  yearly: roundMoney(group.exact, base),
});

export function incomeBreakdown(numbers: Numbers): IncomeBreakdown {
  const currency = baseOf(numbers);
  const holdings = numbers.recall(byId, numbers.portfolio.holdings);
  const kinds = incomeByKind(numbers);
  const totalOf = (estimated: boolean) =>
    roundMoney(
      totalShown(
        kinds.flatMap(({ parts }) =>
          parts.filter(({ item }) => item.estimated === estimated),
        ),
      ),
      currency,
    );
  return {
    currency,
    total: roundMoney(numbers.monthlyIncome, currency),
    yearly: roundMoney(numbers.yearlyIncome, currency),
    byKind: kinds.map(group => ({
      ...kindOf(group, currency),
      sources: largestFirst(group.parts).map(({ item, amount }) => {
        const { kind, holdingId, seriesId, estimated } = item;
        const named = { key: sourceOf(item), name: nameOf(item, holdings) };
        return { amount, kind, holdingId, seriesId, estimated, ...named };
      }),
    })),
    recorded: totalOf(false),
    estimated: totalOf(true),
    rounding: roundingOf(numbers.monthlyIncome, kinds, currency),
    gaps: gapsOf(numbers, 'income'),
  };
}

export interface CoverageBreakdown {
  currency: Currency;
  /** Null without spending, as are `spending` and each `covers`. */
  percent: string | null;
  monthlyIncome: string;
  spending: string | null;
  /** Each `covers` is a percent of spending; they add up to `percent`. */
  byKind: (IncomeKind & { covers: string | null })[];
  /** What the kinds lack of `monthlyIncome`, if anything. */
  rounding: string | null;
  milestones: { percent: Milestone; reached: boolean }[];
  next: NextMilestone | null;
  gaps: Gap[];
}

export function coverageBreakdown(numbers: Numbers): CoverageBreakdown {
  const { spending, coveragePercent } = numbers;
  const currency = baseOf(numbers);
  const kinds = incomeByKind(numbers);
  const aYear = spending && spending.times(12);
  const parts = kinds.flatMap(({ exact }) => percentOf(exact, aYear) ?? []);
  const covers = coveragePercent ? apportion(parts, 1, coveragePercent) : [];
  const reached = milestonesReached(numbers);
  return {
    currency,
    percent: coveragePercent && roundPercent(coveragePercent),
    monthlyIncome: roundMoney(numbers.monthlyIncome, currency),
    spending: spending && roundMoney(spending, currency),
    byKind: kinds.map((group, index) => ({
      ...kindOf(group, currency),
      covers: covers[index] ?? null,
    })),
    rounding: roundingOf(numbers.monthlyIncome, kinds, currency),
    milestones: MILESTONES.map(percent => ({
      percent,
      reached: reached.includes(percent),
    })),
    next: nextMilestone(numbers),
    gaps: gapsOf(numbers, 'coverage'),
  };
}
