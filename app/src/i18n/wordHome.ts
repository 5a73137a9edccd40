import { CHART_RANGES } from '@pit/core/history/chart';
import type { UpcomingPayment } from '@pit/core/income/upcoming';
import type { Currency } from '@pit/core/money/currencies';
import type { Figures, Headline } from '@pit/core/numbers/headline';
import { shallowEqual } from 'react-redux';
import {
  formatDate,
  formatMoney,
  formatPercent,
  formatTime,
  isSameDay,
} from './format';
import type { FigureWords, HomeWords } from './homeWords';
import { i18n } from './i18n';
import { wordChart } from './wordChart';
import { wordGap } from './wordGap';

const t = i18n.getFixedT(null, ['home', 'common']);

const LABELS = t('labels', { returnObjects: true });

export const TAB_LABELS = t('common:tabs', { returnObjects: true });

function pricesAsSeenAt(now: Date, { refreshedAt, rates }: Headline): string {
  if (refreshedAt) {
    const key = isSameDay(refreshedAt, now) ? 'pricesAt' : 'pricesFrom';
    return t(key, { time: formatTime(refreshedAt, now) });
  }
  return rates
    ? t('ratesFrom', { date: formatDate(rates.date) })
    : t('labels.refresh');
}

function wordPayment(payment: UpcomingPayment, base: Currency) {
  const { kind, value } = payment;
  const kindName = t(`common:paymentKind.${kind}`);
  const [amount, currency] = value
    ? [value, base]
    : [payment.amount, payment.currency];
  return {
    kind,
    title: payment.name ?? kindName,
    detail:
      payment.status === 'estimated'
        ? t('estimate', { kind: kindName })
        : payment.name
          ? kindName
          : '',
    amount: formatMoney(amount, currency, { signed: true }),
    date: formatDate(payment.payDate, 'short'),
  };
}

function wordSpending({ spending, currency, gaps }: Headline): string | null {
  if (spending) {
    return t('ofSpending', { amount: formatMoney(spending, currency) });
  }
  return gaps.no_rate?.affects.join() === 'coverage'
    ? t('spendingUnconverted')
    : null;
}

export function wordFigures(figures: Figures): FigureWords {
  const { currency, coveragePercent } = figures;
  return {
    netWorth: formatMoney(figures.netWorth, currency),
    incomplete: figures.complete ? null : t('incomplete'),
    income: formatMoney(figures.monthlyIncome, currency),
    coverage: formatPercent(coveragePercent),
    coverageSize: Number(coveragePercent),
  };
}

/** The very same words, if they already have these figures. */
export function withFigures(words: HomeWords, figures: FigureWords) {
  const newer = { ...words, ...figures };
  return shallowEqual(newer, words) ? words : newer;
}

export function wordHome(
  headline: Headline,
  { sample, now }: { sample: boolean; now: Date },
): HomeWords {
  const { currency, changeThisMonth } = headline;
  // An estimate is marked beside the income, and explained in its breakdown.
  const { estimated, ...gaps } = headline.gaps;
  const midnight = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + 1,
  );
  return {
    ...wordFigures(headline),
    labels: LABELS,
    tabs: TAB_LABELS,
    validUntil: midnight.getTime(),
    date: formatDate(headline.today, 'weekday'),
    sample: sample ? t('common:sampleData') : null,
    change:
      changeThisMonth && Number(changeThisMonth) !== 0
        ? {
            text: t('thisMonth', {
              change: formatMoney(changeThisMonth, currency, { signed: true }),
            }),
            falling: changeThisMonth.startsWith('-'),
          }
        : null,
    prices: {
      today: pricesAsSeenAt(now, headline),
      later: pricesAsSeenAt(midnight, headline),
    },
    incomeNote: t(estimated ? 'aMonthEstimated' : 'aMonth'),
    incomeParts: headline.incomeByKind.map(({ key, percent }) => ({
      kind: key,
      size: Number(percent),
    })),
    spending: wordSpending(headline),
    caveats: Object.values(gaps).map(gap => wordGap(gap, gap.count)),
    empty: headline.holdingCount === 0,
    charts: CHART_RANGES.flatMap(
      range => wordChart(range, headline.history[range], currency) ?? [],
    ),
    allocation: headline.allocation.map(({ key, percent }) => ({
      type: key,
      label: t(`common:holdingTypes.${key}`),
      share: formatPercent(percent),
      size: Number(percent),
    })),
    payments: headline.nextPayments.map(payment =>
      wordPayment(payment, currency),
    ),
  };
}
