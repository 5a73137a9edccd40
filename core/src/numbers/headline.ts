import { groupBy } from '../collections';
import { chartsOf, type ChartRange, type HistoryChart } from '../history/chart';
import { movesOver } from '../history/moves';
import { spanOf, timelineOf } from '../history/timeline';
import { upcomingPayments, type UpcomingPayment } from '../income/upcoming';
import type { Currency } from '../money/currencies';
import { roundMoney, roundPercent } from '../money/decimal';
import { currenciesIn, type Purses } from '../money/purse';
import type { HoldingType } from '../schemas/holding';
import type { RateTable } from '../schemas/market';
import type { PaymentKind } from '../schemas/payment';
import type { Snapshot } from '../schemas/snapshot';
import { earlierOf, firstOfMonth } from '../time/calendar';
import { gapsOf, type Gap, type GapKind } from './gaps';
import { baseOf, type Numbers } from './numbers';
import { sharesIn, type Share } from './slices';

/** The three numbers, rounded. */
export interface Figures {
  currency: Currency;
  netWorth: string;
  monthlyIncome: string;
  coveragePercent: string | null;
  complete: boolean;
}

/** All that Home draws: plain JSON, rounded, and of bounded size. */
export interface Headline extends Figures {
  /** The user's date when this was computed. */
  today: string;
  spending: string | null;
  holdingCount: number;
  /** For each kind of gap there is: the first one, and how many there are. */
  gaps: Partial<Record<GapKind, Gap & { count: number }>>;
  /** When prices were fetched. Null when nothing needs a price or a rate. */
  refreshedAt: string | null;
  /** Null when nothing is converted. */
  rates: { origin: RateTable['origin']; date: string } | null;
  /** From prices and rates alone. Null on the first day. */
  changeThisMonth: string | null;
  incomeByKind: Share<PaymentKind>[];
  allocation: Share<HoldingType>[];
  history: Record<ChartRange, HistoryChart>;
  nextPayments: UpcomingPayment[];
}

/** The rate table, if some holding or income is converted by it. */
function ratesInUse(numbers: Numbers) {
  const { worthByType, earnedByKind, portfolio, currency } = numbers;
  const used = [
    ...currenciesIn(worthByType),
    ...currenciesIn(earnedByKind),
    portfolio.settings.spendingCurrency,
  ];
  return used.some(code => code && code !== currency)
    ? portfolio.market.rates
    : null;
}

/**
 * The oldest fetch among the quotes in use, so that it never flatters; without
 * quotes, that of the rates. A symbol that is no longer listed does not count.
 */
function refreshedAt(numbers: Numbers): string | null {
  const fetches = numbers.holdings
    .map(
      ({ price, instrument }) =>
        !instrument?.unknown && price?.quote?.fetchedAt,
    )
    .filter(at => typeof at === 'string');
  if (fetches.length > 0) {
    return fetches.reduce(earlierOf);
  }
  const rates = ratesInUse(numbers);
  return rates?.origin === 'feed' ? rates.fetchedAt : null;
}

export function figuresOf(numbers: Numbers): Figures {
  const { coveragePercent, complete } = numbers;
  const currency = baseOf(numbers);
  return {
    currency,
    netWorth: roundMoney(numbers.netWorth, currency),
    monthlyIncome: roundMoney(numbers.monthlyIncome, currency),
    coveragePercent: coveragePercent && roundPercent(coveragePercent),
    complete,
  };
}

export function headlineOf(
  numbers: Numbers,
  snapshots: readonly Snapshot[],
): Headline {
  const { today, spending } = numbers;
  const currency = baseOf(numbers);
  const days = timelineOf(numbers, snapshots);
  const gaps = [...groupBy(gapsOf(numbers), gap => gap.kind)];
  const rates = ratesInUse(numbers);
  const ratesAsOf = rates?.rates[currency]?.asOf;
  const shares = <Key extends string>(purses: Purses<Key>) =>
    sharesIn(purses, numbers.convert).map(({ key, percent }) => ({
      key,
      percent,
    }));
  return {
    ...figuresOf(numbers),
    today,
    spending: spending && roundMoney(spending, currency),
    holdingCount: numbers.holdings.length,
    gaps: Object.fromEntries(
      gaps.map(([kind, all]) => [kind, { ...all[0], count: all.length }]),
    ),
    refreshedAt: refreshedAt(numbers),
    rates: rates && {
      origin: rates.origin,
      date: (ratesAsOf ?? rates.fetchedAt).slice(0, 10),
    },
    changeThisMonth: movesOver(spanOf(days, firstOfMonth(today)))?.gain ?? null,
    incomeByKind: shares(numbers.earnedByKind),
    allocation: shares(numbers.worthByType),
    history: chartsOf(days, today, numbers.recall),
    nextPayments: upcomingPayments(numbers, { limit: 3 }),
  };
}
