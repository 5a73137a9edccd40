import { placesOf } from '../money/currencies';
import { roundMoney, roundPercent, sharesOf, type Dec } from '../money/decimal';
import type { Portfolio } from '../portfolio';
import type { Summary, Totals } from '../schemas/summary';
import { fireOf } from './fire';
import { computeNumbers, type Numbers } from './numbers';

export function totalsOf(numbers: Numbers): Totals {
  const { currency, coveragePercent, complete } = numbers;
  return {
    currency,
    netWorth: currency && roundMoney(numbers.netWorth, currency),
    monthlyIncome: currency && roundMoney(numbers.monthlyIncome, currency),
    coveragePercent: coveragePercent && roundPercent(coveragePercent),
    complete,
  };
}

/** Rounds a value and its share of assets, each on its own and half up. */
export function valueAndShare({ currency, netWorth }: Numbers) {
  const places = currency ? placesOf(currency) : 0;
  const shareOf = sharesOf(netWorth);
  return (value: Dec | null) => ({
    value: value && value.toFixed(places),
    sharePercent: value && shareOf(value),
  });
}

export function summarize(portfolio: Portfolio, now: Date): Summary {
  const numbers = computeNumbers(portfolio, now);
  const { target, progressPercent, yearsToGo } = fireOf(numbers);
  const rounded = valueAndShare(numbers);
  return {
    ...totalsOf(numbers),
    fire: { target, progressPercent, yearsToGo },
    holdings: numbers.holdings.map(({ holding, value }) => ({
      id: holding.id,
      ...rounded(value),
    })),
  };
}
