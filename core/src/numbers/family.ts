import type { Currency } from '../money/currencies';
import { roundMoney, roundPercent, sum } from '../money/decimal';
import { converterTo } from '../money/rates';
import type { RateTable } from '../schemas/market';
import type { Totals } from '../schemas/summary';
import { percentOf } from './numbers';

/** All that is read of a member to make the family's figures. Unrounded. */
export interface MemberTotals {
  currency: Currency;
  netWorthBase: string;
  monthlyIncomeBase: string;
  spending: string | null;
  complete: boolean;
}

/** A member whose currency has no rate is left out, and the result says so. */
export function combineTotals(
  members: readonly MemberTotals[],
  rates: RateTable | null,
  currency: Currency,
): Totals {
  const convert = converterTo(rates, currency);
  const converted = (name: 'netWorthBase' | 'monthlyIncomeBase' | 'spending') =>
    members.flatMap(member => {
      const amount = member[name];
      return (amount !== null && convert(member.currency)?.times(amount)) || [];
    });
  const income = sum(converted('monthlyIncomeBase'));
  const spending = converted('spending');
  const coverage =
    spending.length === members.length
      ? percentOf(income, sum(spending))
      : null;
  return {
    currency,
    netWorth: roundMoney(sum(converted('netWorthBase')), currency),
    monthlyIncome: roundMoney(income, currency),
    coveragePercent: coverage && roundPercent(coverage),
    complete: members.every(
      member => member.complete && convert(member.currency) !== null,
    ),
  };
}
