import { instrumentOf } from '../holdings/instrument';
import { priceOf, type UnitPrice } from '../holdings/price';
import { withSplits } from '../holdings/splits';
import { incomeLines, type IncomeLine } from '../income/lines';
import type { Currency } from '../money/currencies';
import { ZERO, type Dec } from '../money/decimal';
import { addTo, worthOf, type Purse } from '../money/purse';
import { converterTo, type Converter } from '../money/rates';
import type { Portfolio } from '../portfolio';
import type { Holding } from '../schemas/holding';
import type { Instrument } from '../schemas/market';
import { dayIn } from '../time/calendar';

export interface ValuedHolding {
  /** With its due splits applied. */
  holding: Holding;
  instrument: Instrument | undefined;
  price: UnitPrice | null;
  /** In the price's currency. */
  local: Dec | null;
  /** In the base currency. Null leaves the holding out of the totals. */
  value: Dec | null;
}

/** A portfolio's figures at one instant, unrounded. Every view starts here. */
export interface Numbers {
  portfolio: Portfolio;
  now: Date;
  today: string;
  currency: Currency | null;
  convert: Converter;
  /** The undeleted ones. */
  holdings: ValuedHolding[];
  netWorth: Dec;
  income: IncomeLine[];
  yearlyIncome: Dec;
  monthlyIncome: Dec;
  /** A month's, in the base currency. Null if unset, 0 or without a rate. */
  spending: Dec | null;
  coveragePercent: Dec | null;
  /** The currencies that a total needs and that have no rate. */
  missingRates: Currency[];
  complete: boolean;
}

export const percentOf = (part: Dec | null, whole: Dec | null): Dec | null =>
  part && whole && !whole.isZero() ? part.times(100).div(whole) : null;

/** Views need a base currency, which onboarding sets before any is shown. */
export function baseOf({ currency }: Numbers): Currency {
  if (!currency) {
    throw new Error('The base currency is not set');
  }
  return currency;
}

export function computeNumbers(portfolio: Portfolio, now: Date): Numbers {
  const { settings, market } = portfolio;
  const today = dayIn(now, settings.timeZone);
  const currency = settings.baseCurrency;
  const convert = currency ? converterTo(market.rates, currency) : () => null;
  const missingRates = new Set<Currency>();
  const inBase = (amount: Dec | string, from: Currency) => {
    const factor = convert(from);
    if (!factor) {
      missingRates.add(from);
    }
    return factor && factor.times(amount);
  };

  const holdings: ValuedHolding[] = [];
  let netWorth = ZERO;
  let priced = true;
  for (const stored of portfolio.holdings) {
    if (!stored.deletedAt) {
      const instrument = instrumentOf(stored, market);
      const holding = withSplits(stored, instrument);
      const price = priceOf(holding, instrument);
      const local = price && price.amount.times(holding.quantity);
      const value = price && local && inBase(local, price.currency);
      holdings.push({ holding, instrument, price, local, value });
      netWorth = value ? netWorth.plus(value) : netWorth;
      priced &&= price !== null;
    }
  }

  const income = incomeLines(portfolio, holdings, today);
  const earned: Purse = {};
  income.forEach(line => addTo(earned, line.currency, line.yearly));
  const { total: yearlyIncome, missing } = worthOf(earned, convert);
  missing.forEach(code => missingRates.add(code));

  const { monthlySpending } = settings;
  const spentIn = settings.spendingCurrency ?? currency;
  const spending =
    monthlySpending && spentIn && Number(monthlySpending) > 0
      ? inBase(monthlySpending, spentIn)
      : null;

  return {
    portfolio,
    now,
    today,
    currency,
    convert,
    holdings,
    netWorth,
    income,
    yearlyIncome,
    monthlyIncome: yearlyIncome.div(12),
    spending,
    coveragePercent: percentOf(yearlyIncome, spending && spending.times(12)),
    missingRates: [...missingRates],
    complete: priced && missingRates.size === 0,
  };
}
