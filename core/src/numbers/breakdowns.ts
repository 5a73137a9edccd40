/** The lines behind each of the three numbers. Each list adds up to it. */
import { byId } from '../collections';
import { movesOver, type Moves } from '../history/moves';
import { spanOf, timelineOf } from '../history/timeline';
import { nameOf } from '../income/shown';
import { apportion } from '../money/apportion';
import type { Currency } from '../money/currencies';
import { Dec, roundMoney, roundPercent, sum } from '../money/decimal';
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
import { baseOf, percentOf, type Numbers } from './numbers';
import {
  allocationOf,
  groupsOf,
  incomeByKind,
  netWorthBy,
  sliceOf,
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
  return {
    currency,
    total: roundMoney(numbers.netWorth, currency),
    byType: allocationOf(numbers),
    byCurrency: netWorthBy(
      numbers,
      held => held.price?.currency ?? currency,
    ).map(group => ({
      ...sliceOf(group),
      local: roundMoney(
        sum(group.items.map(({ local }) => local ?? 0)),
        group.key,
      ),
    })),
    byHolding: netWorthBy(numbers, ({ holding }) => holding).map(group => {
      const { id, name, type } = group.key;
      return { ...sliceOf(group), key: id, name, type };
    }),
    moves: movesOver(spanOf(days, firstOfMonth(numbers.today))),
    gaps: gapsOf(numbers, 'netWorth'),
  };
}

/** A holding's dividends or interest, or a recurring entry. */
export interface IncomeSource extends Slice<string> {
  kind: PaymentKind;
  holdingId: string | null;
  seriesId: string | null;
  /** Null for an entry with neither a label nor a holding. */
  name: string | null;
  estimated: boolean;
}

export interface IncomeKind extends Slice<PaymentKind> {
  yearly: string;
  /** These add up to `amount`. */
  sources: IncomeSource[];
}

export interface IncomeBreakdown {
  currency: Currency;
  total: string;
  yearly: string;
  byKind: IncomeKind[];
  /** `recorded` and `estimated` add up to `total`. */
  recorded: string;
  estimated: string;
  gaps: Gap[];
}

function kindsOf(numbers: Numbers) {
  const holdings = byId(numbers.portfolio.holdings);
  return incomeByKind(numbers).map(group => {
    const sources = groupsOf(
      numbers,
      new Dec(group.amount),
      group.items,
      line =>
        [line.kind, line.seriesId ?? line.holdingId, line.estimated].join(':'),
    ).map((source): IncomeSource => {
      const line = source.items[0]!;
      const { kind, holdingId, seriesId, estimated } = line;
      const name = nameOf(line, holdings);
      return { ...sliceOf(source), kind, holdingId, seriesId, name, estimated };
    });
    const yearly = roundMoney(group.exact.times(12), baseOf(numbers));
    return { exact: group.exact, line: { ...sliceOf(group), yearly, sources } };
  });
}

export function incomeBreakdown(numbers: Numbers): IncomeBreakdown {
  const currency = baseOf(numbers);
  const byKind = kindsOf(numbers).map(({ line }) => line);
  const sources = byKind.flatMap(kind => kind.sources);
  const totalOf = (estimated: boolean) =>
    roundMoney(
      sum(
        sources.map(line => (line.estimated === estimated ? line.amount : 0)),
      ),
      currency,
    );
  return {
    currency,
    total: roundMoney(numbers.monthlyIncome, currency),
    yearly: roundMoney(numbers.yearlyIncome, currency),
    byKind,
    recorded: totalOf(false),
    estimated: totalOf(true),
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
  milestones: { percent: Milestone; reached: boolean }[];
  next: NextMilestone | null;
  gaps: Gap[];
}

export function coverageBreakdown(numbers: Numbers): CoverageBreakdown {
  const { spending, coveragePercent } = numbers;
  const currency = baseOf(numbers);
  const kinds = kindsOf(numbers);
  const parts = kinds.flatMap(({ exact }) => percentOf(exact, spending) ?? []);
  const covers = coveragePercent ? apportion(parts, 1, coveragePercent) : [];
  const reached = milestonesReached(numbers);
  return {
    currency,
    percent: coveragePercent && roundPercent(coveragePercent),
    monthlyIncome: roundMoney(numbers.monthlyIncome, currency),
    spending: spending && roundMoney(spending, currency),
    byKind: kinds.map(({ line }, index) => ({
      ...line,
      covers: covers[index] ?? null,
    })),
    milestones: MILESTONES.map(percent => ({
      percent,
      reached: reached.includes(percent),
    })),
    next: nextMilestone(numbers),
    gaps: gapsOf(numbers, 'coverage'),
  };
}
