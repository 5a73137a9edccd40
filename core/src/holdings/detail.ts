import { paymentRows, type PaymentRow } from '../income/months';
import { hasMatured } from '../income/schedules';
import { upcomingPayments, type UpcomingPayment } from '../income/upcoming';
import type { Currency } from '../money/currencies';
import { Dec, roundMoney, roundPercent, sum } from '../money/decimal';
import { addTo, worthOf, type Purse } from '../money/purse';
import { converterTo } from '../money/rates';
import { holdingGapsIn, type Gap } from '../numbers/gaps';
import {
  baseOf,
  percentOf,
  type Numbers,
  type ValuedHolding,
} from '../numbers/numbers';
import { isTradable } from '../schemas/holding';
import type { Split } from '../schemas/market';
import { rowsIn, type HoldingRow } from './list';
import { openedOn } from './positions';
import { storable } from './units';

export interface HoldingDetail extends HoldingRow {
  baseCurrency: Currency;
  openedOn: string;
  /** Per unit in `currency`; null for cash, deposits and property too. */
  price: {
    amount: string;
    /** The market's time, or null for a manual price. */
    asOf: string | null;
    manualOn: string | null;
  } | null;
  /** Against the cost, in the cost's currency. No percent on a cost of 0. */
  gain: { amount: string; currency: Currency; percent: string | null } | null;
  /** Its part of passive income, in the base currency. */
  monthlyIncome: string;
  yearlyIncome: string;
  /** A year's income as a percent of its value. Null without either. */
  yieldPercent: string | null;
  /** A deposit that no longer earns. */
  matured: boolean;
  /** The latest split that was applied, for the notice. */
  split: Split | null;
  gaps: Gap[];
  /** Newest first. */
  payments: PaymentRow[];
  received: string;
  upcoming: UpcomingPayment[];
}

function gainOf(
  { portfolio }: Numbers,
  { holding, price, local }: ValuedHolding,
) {
  const { cost, currency, quantity } = holding;
  const factor =
    price && converterTo(portfolio.market.rates, currency)(price.currency);
  if (!cost || !factor || !local) {
    return null;
  }
  const paid = new Dec(cost).times(quantity);
  const gain = local.times(factor).minus(paid);
  const percent = percentOf(gain, paid);
  return {
    amount: roundMoney(gain, currency),
    currency,
    percent: percent && roundPercent(percent),
  };
}

/** Null for a holding that is deleted or not the user's. */
export function holdingDetail(
  numbers: Numbers,
  id: string,
): HoldingDetail | null {
  const held = numbers.holdings.find(({ holding }) => holding.id === id);
  if (!held) {
    return null;
  }
  const { holding, price, value } = held;
  const baseCurrency = baseOf(numbers);
  const earned: Purse = {};
  numbers.income
    .filter(({ holdingId }) => holdingId === id)
    .forEach(line => addTo(earned, line.currency, line.yearly));
  const { total: yearly, missing } = worthOf(earned, numbers.convert);
  const known = missing.length === 0 && !yearly.isZero();
  const yieldPercent = known ? percentOf(yearly, value) : null;
  const payments = paymentRows(numbers, id);
  const row = rowsIn(numbers)(held);
  const gaps = holdingGapsIn(numbers)(held);
  return {
    ...row,
    baseCurrency,
    openedOn: openedOn(holding),
    price:
      price && isTradable(holding.type)
        ? {
            amount: storable(price.amount).toFixed(),
            asOf: price.quote?.asOf ?? null,
            manualOn: price.quote ? null : holding.manualValueOn,
          }
        : null,
    gain: gainOf(numbers, held),
    monthlyIncome: roundMoney(yearly.div(12), baseCurrency),
    yearlyIncome: roundMoney(yearly, baseCurrency),
    yieldPercent: yieldPercent && roundPercent(yieldPercent),
    matured: hasMatured(holding, numbers.today),
    split: holding.splits.at(-1) ?? null,
    gaps: row.gap?.kind === 'no_rate' ? [row.gap, ...gaps] : gaps,
    payments,
    received: roundMoney(
      sum(payments.map(paid => paid.value ?? 0)),
      baseCurrency,
    ),
    upcoming: upcomingPayments(numbers, { limit: 3, holdingId: id }),
  };
}
