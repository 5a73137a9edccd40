import { isLedgerFull } from '../income/bookings';
import { hasMatured } from '../income/schedules';
import type { Currency } from '../money/currencies';
import { currenciesIn } from '../money/purse';
import { isTradable, type Holding } from '../schemas/holding';
import { addDays, earlierOf } from '../time/calendar';
import type { Numbers, ValuedHolding } from './numbers';
import { dividendsStaleBefore, stalenessAt } from './staleness';

/** The first four leave something out of a total; the rest qualify one. */
export type GapKind =
  | 'no_price'
  | 'unknown_symbol'
  | 'no_price_source'
  | 'no_rate'
  | 'stale_price'
  | 'stale_rate'
  | 'manual_price'
  | 'bundled_rates'
  | 'dividends_pending'
  | 'no_dividend_source'
  | 'stale_dividends'
  | 'estimated'
  | 'matured'
  | 'ledger_full';

export type NumberName = 'netWorth' | 'income' | 'coverage';

/** A reason why a number may not be right, with what a screen needs to fix it. */
export interface Gap {
  kind: GapKind;
  affects: NumberName[];
  /** For `no_rate`, the first holding in that currency, if there is one. */
  holdingId: string | null;
  name: string | null;
  currency: Currency | null;
  /** The day of the stale, manual or bundled figure, or of maturity. */
  date: string | null;
}

/** How long the end of a deposit's interest is news. */
const MATURED_FOR_DAYS = 30;

const NET_WORTH: NumberName[] = ['netWorth'];
const INCOME: NumberName[] = ['income', 'coverage'];

/** Finds the gaps of one holding at a time. */
export function holdingGapsIn(numbers: Numbers) {
  const { portfolio, now, today } = numbers;
  const isStale = stalenessAt(numbers);
  const dividendsBy = dividendsStaleBefore(now);
  const maturedBy = addDays(today, -MATURED_FOR_DAYS);
  const estimated = new Set(
    numbers.income.filter(line => line.estimated).map(line => line.holdingId),
  );
  return ({ holding, instrument, price }: ValuedHolding): Gap[] => {
    const gaps: Gap[] = [];
    const { id: holdingId, name, maturity } = holding;
    const add = (kind: GapKind, affects: NumberName[], date?: string | null) =>
      gaps.push({
        kind,
        affects,
        holdingId,
        name,
        currency: null,
        date: date?.slice(0, 10) ?? null,
      });
    if (
      hasMatured(holding, today) &&
      !hasMatured(holding, maturedBy) &&
      Number(holding.rate) > 0
    ) {
      add('matured', INCOME, maturity);
    }
    if (!isTradable(holding.type) || !holding.market) {
      return gaps;
    }
    const quoted = portfolio.market.quotedMarkets.includes(holding.market);
    if (!price) {
      const absent = quoted ? 'no_price' : 'no_price_source';
      add(instrument?.unknown ? 'unknown_symbol' : absent, NET_WORTH);
    } else if (!price.quote) {
      add('manual_price', NET_WORTH, holding.manualValueOn);
    } else if (isStale(price.quote.asOf, price.quote.fetchedAt)) {
      add('stale_price', NET_WORTH, price.quote.asOf);
    }
    if (holding.type !== 'crypto') {
      const fetchedAt = instrument?.eventsFetchedAt;
      if (instrument?.noDividendSource) {
        add('no_dividend_source', INCOME);
      } else if (!fetchedAt) {
        const expected = quoted && !instrument?.unknown;
        add(expected ? 'dividends_pending' : 'no_dividend_source', INCOME);
      } else if (fetchedAt < dividendsBy) {
        add('stale_dividends', INCOME, fetchedAt);
      }
    }
    if (estimated.has(holdingId)) {
      add('estimated', INCOME);
    }
    return gaps;
  };
}

/** The numbers that each foreign currency is converted for. */
function usesOfRates(numbers: Numbers) {
  const { worthByType, earnedByKind, portfolio, currency: base } = numbers;
  const uses = new Map<Currency, Set<NumberName>>();
  const note = (currency: Currency | null, names: NumberName[]) => {
    if (currency && currency !== base) {
      const known = uses.get(currency) ?? new Set();
      names.forEach(name => known.add(name));
      uses.set(currency, known);
    }
  };
  currenciesIn(worthByType).forEach(code => note(code, NET_WORTH));
  currenciesIn(earnedByKind).forEach(code => note(code, INCOME));
  const { monthlySpending, spendingCurrency } = portfolio.settings;
  note(Number(monthlySpending) > 0 ? spendingCurrency : null, ['coverage']);
  return uses;
}

export const missingRate = (
  currency: Currency,
  affects: NumberName[],
  holding: Holding | undefined,
): Gap => ({
  kind: 'no_rate',
  affects,
  holdingId: holding?.id ?? null,
  name: holding?.name ?? null,
  currency,
  date: null,
});

function rateGaps(numbers: Numbers): Gap[] {
  const table = numbers.portfolio.market.rates;
  const isStale = stalenessAt(numbers);
  const gaps: Gap[] = [];
  let bundled: Gap | undefined;
  for (const [currency, names] of usesOfRates(numbers)) {
    const affects = [...names];
    if (!table || !numbers.convert(currency)) {
      const first = numbers.holdings.find(
        ({ price }) => price?.currency === currency,
      )?.holding;
      gaps.push(missingRate(currency, affects, first));
      continue;
    }
    const asOf = [currency, numbers.currency]
      .map(code => (code && table.rates[code]?.asOf) ?? table.fetchedAt)
      .reduce(earlierOf);
    const dated = {
      holdingId: null,
      name: null,
      affects,
      date: asOf.slice(0, 10),
    };
    if (table.origin === 'bundled') {
      const all = [...new Set([...(bundled?.affects ?? []), ...affects])];
      bundled = {
        kind: 'bundled_rates',
        ...dated,
        affects: all,
        currency: null,
      };
    } else if (isStale(asOf, table.fetchedAt)) {
      gaps.push({ kind: 'stale_rate', ...dated, currency });
    }
  }
  return bundled ? [...gaps, bundled] : gaps;
}

const LEDGER_FULL: Gap = {
  kind: 'ledger_full',
  affects: ['income'],
  holdingId: null,
  name: null,
  currency: null,
  date: null,
};

export function gapsOf(numbers: Numbers, affecting?: NumberName): Gap[] {
  const gaps = rateGaps(numbers);
  const gapsOfHolding = holdingGapsIn(numbers);
  numbers.holdings.forEach(held => gaps.push(...gapsOfHolding(held)));
  if (isLedgerFull(numbers.portfolio.payments)) {
    gaps.push(LEDGER_FULL);
  }
  return affecting
    ? gaps.filter(({ affects }) => affects.includes(affecting))
    : gaps;
}
