import type { ChartRange, HistoryChart } from '@pit/core/history/chart';
import type { Currency } from '@pit/core/money/currencies';
import { addDays, daysBetween } from '@pit/core/time/calendar';
import { formatDate, formatMoney, formatPercent } from './format';
import type { ChartWords } from './homeWords';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'home');

/** Dates at even steps from `first`, as precise as the span calls for. */
function axisOf(first: string, days: number): string[] {
  const steps = days < 8 ? 1 : 4;
  const style =
    days < 150 ? 'short' : days < 400 ? 'monthShort' : 'monthShortYear';
  const dates = Array.from({ length: steps }, (_, step) =>
    formatDate(addDays(first, Math.round((days * step) / steps)), style),
  );
  return [...dates, t('now')];
}

/** Null until there are two days to draw a line between. */
export function wordChart(
  range: ChartRange,
  { points, gainPercent }: HistoryChart,
  currency: Currency,
): ChartWords | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) {
    return null;
  }
  return {
    range,
    label: t(`range.${range}`),
    change: gainPercent
      ? {
          text: formatPercent(gainPercent, { signed: true }),
          falling: gainPercent.startsWith('-'),
        }
      : null,
    summary: t('chartSummary', {
      start: formatMoney(first.value, currency),
      date: formatDate(first.date),
      end: formatMoney(last.value, currency),
    }),
    points: points.map(({ date, value }) => [
      daysBetween(first.date, date),
      Number(value),
    ]),
    axis: axisOf(first.date, daysBetween(first.date, last.date)),
  };
}
