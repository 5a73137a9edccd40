import { PRICE_MAX_AGE_MS } from '../limits';
import type { Currency } from '../money/currencies';
import { isTradable, type Holding } from '../schemas/holding';
import { addDays, earlierOf } from '../time/calendar';
import type { Numbers, ValuedHolding } from './numbers';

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
  | 'estimated';

export type NumberName = 'netWorth' | 'income' | 'coverage';

/** A reason why a number may not be right, with what a screen needs to fix it. */
export interface Gap {
  kind: GapKind;
  affects: NumberName[];
  /** For `no_rate`, the first holding in that currency, if there is one. */
  holdingId: string | null;
  name: string | null;
  currency: Currency | null;
  /** The day of the stale, manual or bundled figure. */
  date: string | null;
}

/** One refresh may be late without alarming anyone. */
const STALE_AFTER_MS = 2 * PRICE_MAX_AGE_MS;
/** Longer than any exchange's holiday. */
const STALE_AFTER_DAYS = 12;

const INCOME: NumberName[] = ['income', 'coverage'];

function stalenessAt({ now, today }: Numbers) {
  const fetchedBy = now.getTime() - STALE_AFTER_MS;
  const datedBy = addDays(today, -STALE_AFTER_DAYS);
  return (asOf: string, fetchedAt: string) =>
    asOf < datedBy || Date.parse(fetchedAt) < fetchedBy;
}

/** Finds the gaps of one holding at a time. */
export function holdingGapsIn(numbers: Numbers) {
  const { quotedMarkets } = numbers.portfolio.market;
  const isStale = stalenessAt(numbers);
  const estimated = new Set(
    numbers.income.filter(line => line.estimated).map(line => line.holdingId),
  );
  return ({ holding, instrument, price }: ValuedHolding): Gap[] => {
    const gaps: Gap[] = [];
    if (!isTradable(holding.type) || !holding.market) {
      return gaps;
    }
    const { id: holdingId, name } = holding;
    const add = (kind: GapKind, affects: NumberName[], date?: string | null) =>
      gaps.push({
        kind,
        affects,
        holdingId,
        name,
        currency: null,
        date: date?.slice(0, 10) ?? null,
      });
    const quoted = quotedMarkets.includes(holding.market);
    if (!price) {
      const absent = quoted ? 'no_price' : 'no_price_source';
      add(instrument?.unknown ? 'unknown_symbol' : absent, ['netWorth']);
    } else if (!price.quote) {
      add('manual_price', ['netWorth'], holding.manualValueOn);
    } else if (isStale(price.quote.asOf, price.quote.fetchedAt)) {
      add('stale_price', ['netWorth'], price.quote.asOf);
    }
    if (holding.type !== 'crypto' && !instrument?.eventsFetchedAt) {
      const expected = quoted && !instrument?.unknown;
      add(expected ? 'dividends_pending' : 'no_dividend_source', INCOME);
    }
    if (estimated.has(holdingId)) {
      add('estimated', INCOME);
    }
    return gaps;
  };
}

/** The numbers that each foreign currency is converted for. */
function usesOfRates({ holdings, income, portfolio, currency: base }: Numbers) {
  const uses = new Map<Currency, Set<NumberName>>();
  const note = (currency: Currency | null | undefined, names: NumberName[]) => {
    if (currency && currency !== base) {
      const known = uses.get(currency) ?? new Set();
      names.forEach(name => known.add(name));
      uses.set(currency, known);
    }
  };
  holdings.forEach(({ price }) => note(price?.currency, ['netWorth']));
  income.forEach(line => note(line.currency, INCOME));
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

export function gapsOf(numbers: Numbers, affecting?: NumberName): Gap[] {
  return [
    ...rateGaps(numbers),
    ...numbers.holdings.flatMap(holdingGapsIn(numbers)),
  ].filter(({ affects }) => !affecting || affects.includes(affecting));
}
