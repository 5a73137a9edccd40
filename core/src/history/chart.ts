import type { Recall } from '../memory';
import { roundMoney, roundPercent } from '../money/decimal';
import { addDays, addMonths } from '../time/calendar';
import { movesOver, totalsOver } from './moves';
import { spanOf, type Day } from './timeline';

export const CHART_RANGES = ['3M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const MAX_POINTS = 48;

export interface HistoryChart {
  /** Oldest first, ending now. There is only one on the first day. */
  points: { date: string; value: string }[];
  /** From prices and rates alone. Null on the first day. */
  gain: string | null;
  /** Compounded day by day, so that money added or taken out does not count. */
  gainPercent: string | null;
}

function chartOf(span: readonly Day[], recall: Recall): HistoryChart {
  const count = Math.min(span.length, MAX_POINTS);
  const stride = (span.length - 1) / Math.max(1, count - 1);
  const points = Array.from({ length: count }, (_, index) => {
    const { snapshot, netWorth, base } = span[Math.round(index * stride)]!;
    return { date: snapshot.date, value: roundMoney(netWorth, base) };
  });
  const totals = totalsOver(span, recall);
  const gain = movesOver(span, totals)?.gain ?? null;
  const grown = totals.growth.minus(1).times(100);
  return { points, gain, gainPercent: gain && roundPercent(grown) };
}

export function chartsOf(
  days: readonly Day[],
  today: string,
  recall: Recall,
): Record<ChartRange, HistoryChart> {
  const lastMonths = (months: number) =>
    chartOf(spanOf(days, addDays(addMonths(today, -months), 1)), recall);
  return {
    '3M': lastMonths(3),
    '1Y': lastMonths(12),
    All: chartOf(days, recall),
  };
}
