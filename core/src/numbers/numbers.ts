import { instrumentOf } from '../holdings/instrument';
import { priceOf, type UnitPrice } from '../holdings/price';
import { withSplits } from '../holdings/splits';
import { incomeLines, type IncomeLine } from '../income/lines';
import { afresh, type Recall } from '../memory';
import type { Currency } from '../money/currencies';
import type { Dec } from '../money/decimal';
import { addTo, pooled, worthOf, type Purses } from '../money/purse';
import { converterTo, type Converter } from '../money/rates';
import type { Portfolio } from '../portfolio';
import type { Holding, HoldingType } from '../schemas/holding';
import type { Instrument, RateTable } from '../schemas/market';
import type { PaymentKind } from '../schemas/payment';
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
  /** Spares the views what they worked out for earlier numbers. */
  recall: Recall;
  /** The undeleted ones. */
  holdings: ValuedHolding[];
  /** What the priced holdings are worth, before conversion. */
  worthByType: Purses<HoldingType>;
  netWorth: Dec;
  income: IncomeLine[];
  /** A year's income, before conversion. */
  earnedByKind: Purses<PaymentKind>;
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

const converterIn = (base: Currency | null, rates: RateTable | null) =>
  base ? converterTo(rates, base) : () => null;

function valued(
  stored: Holding,
  instrument: Instrument | undefined,
  convert: Converter,
): ValuedHolding {
  const holding = withSplits(stored, instrument);
  const price = priceOf(holding, instrument);
  const local = price && price.amount.times(holding.quantity);
  const value = price && local && convert(price.currency)?.times(local);
  return { holding, instrument, price, local, value: value ?? null };
}

/** With a `newMemory()`, only what changed since its last use is worked out. */
export function computeNumbers(
  portfolio: Portfolio,
  now: Date,
  recall: Recall = afresh,
): Numbers {
  const { settings, market } = portfolio;
  const today = dayIn(now, settings.timeZone);
  const currency = settings.baseCurrency;
  const convert = recall(converterIn, currency, market.rates);

  const holdings: ValuedHolding[] = [];
  const worthByType: Purses<HoldingType> = {};
  for (const stored of portfolio.holdings) {
    if (!stored.deletedAt) {
      const instrument = instrumentOf(stored, market);
      const held = recall(valued, stored, instrument, convert);
      holdings.push(held);
      if (held.price && held.local) {
        const purse = (worthByType[stored.type] ??= {});
        addTo(purse, held.price.currency, held.local);
      }
    }
  }
  const worth = worthOf(pooled(worthByType), convert);

  const income = incomeLines(portfolio, holdings, today, recall);
  const earnedByKind: Purses<PaymentKind> = {};
  for (const line of income) {
    addTo((earnedByKind[line.kind] ??= {}), line.currency, line.yearly);
  }
  const earned = worthOf(pooled(earnedByKind), convert);

  const { monthlySpending } = settings;
  const spentIn = settings.spendingCurrency ?? currency;
  const spent = worthOf(
    spentIn && Number(monthlySpending) > 0
      ? { [spentIn]: monthlySpending }
      : {},
    convert,
  );
  const spending = spent.total.isZero() ? null : spent.total;
  const missing = new Set([worth, earned, spent].flatMap(sum => sum.missing));

  return {
    portfolio,
    now,
    today,
    currency,
    convert,
    recall,
    holdings,
    worthByType,
    netWorth: worth.total,
    income,
    earnedByKind,
    yearlyIncome: earned.total,
    monthlyIncome: earned.total.div(12),
    spending,
    coveragePercent: percentOf(earned.total, spending && spending.times(12)),
    missingRates: [...missing],
    complete: missing.size === 0 && holdings.every(({ price }) => price),
  };
}
