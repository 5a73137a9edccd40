import { guessInstrument } from '@pit/core/imports/guessInstrument';
import { normalizeSymbol } from '@pit/core/holdings/symbols';
import type { Currency } from '@pit/core/money/currencies';
import { sameFigure } from '@pit/core/money/decimal';
import {
  isTradable,
  type Holding,
  type HoldingInput,
  type HoldingType,
} from '@pit/core/schemas/holding';
import type { Market, Quote, SearchHit } from '@pit/core/schemas/market';
import {
  amountText,
  typedAmount,
  understoodAmount,
} from '../../i18n/typedAmount';

export interface HoldingValues {
  type: HoldingType;
  market: Market;
  /** In the symbol search. It is never saved, but is not dropped unasked. */
  search: string;
  /** The match that filled in a new holding's symbol, name and currency. */
  hit: SearchHit | null;
  symbol: string;
  name: string;
  quantity: string;
  /** Null until it is chosen, while the form suggests one. */
  currency: Currency | null;
  manualValue: string;
  /** The amount while a price is typed, and the reverse. */
  otherValue: string;
  rate: string;
  maturity: string;
  cost: string;
  heldSince: string;
  withholdingPercent: string;
  reason: 'trade' | 'mistake';
  effectiveDate: string;
}

const MARKETS_BY_TYPE: Partial<Record<HoldingType, Market[]>> = {
  stock: ['US', 'EU', 'HK', 'CN'],
  fund: ['US', 'EU', 'HK', 'CN', 'CNFUND'],
  crypto: ['CRYPTO'],
};

export const marketsFor = (type: HoldingType) => MARKETS_BY_TYPE[type] ?? [];

export const valuesOf = (
  input: Partial<HoldingInput> & { type: HoldingType },
  today: string,
): HoldingValues => ({
  type: input.type,
  market: input.market ?? marketsFor(input.type)[0] ?? 'US',
  search: '',
  hit: null,
  symbol: input.symbol ?? '',
  name: input.name ?? '',
  quantity: isTradable(input.type) ? amountText(input.quantity) : '',
  currency: input.currency ?? null,
  manualValue: amountText(input.manualValue),
  otherValue: '',
  rate: amountText(input.rate),
  maturity: input.maturity ?? '',
  cost: amountText(input.cost),
  heldSince: input.heldSince ?? '',
  withholdingPercent: amountText(input.withholdingPercent).replace(/^0$/, ''),
  reason: input.correction ? 'mistake' : 'trade',
  effectiveDate: input.effectiveDate ?? today,
});

/** Takes back what a match filled in, but not a name typed over it. */
export const withoutHit = ({
  name,
  hit,
}: HoldingValues): Partial<HoldingValues> => ({
  hit: null,
  symbol: '',
  name: name === hit?.name ? '' : name,
  currency: null,
});

/** Another type keeps what was typed, but never reads a price as an amount. */
export function retyped(
  values: HoldingValues,
  type: HoldingType,
): Partial<HoldingValues> {
  const markets = marketsFor(type);
  const listed = markets.includes(values.market);
  return {
    type,
    market: listed ? values.market : (markets[0] ?? values.market),
    ...(values.hit && !listed && withoutHit(values)),
    ...(isTradable(type) !== isTradable(values.type) && {
      manualValue: values.otherValue,
      otherValue: values.manualValue,
    }),
  };
}

export const currencyOf = (
  { type, currency, market, symbol }: HoldingValues,
  quote: Quote | null,
  base: Currency,
): Currency =>
  currency ??
  (isTradable(type)
    ? (quote ?? guessInstrument({ symbol, exchange: market })).currency
    : base);

function differs(text: string, stored: string | null): boolean {
  const typed = understoodAmount(text);
  return typed !== null && !sameFigure(typed, stored);
}

/** Whether the edit changes what income is earned on, and so needs a date. */
export function isResized(values: HoldingValues, stored?: Holding): boolean {
  if (stored && isTradable(stored.type) && isTradable(values.type)) {
    return differs(values.quantity, stored.quantity);
  }
  return (
    stored?.type === 'deposit' &&
    values.type === 'deposit' &&
    (differs(values.manualValue, stored.manualValue) ||
      differs(values.rate, stored.rate))
  );
}

interface Setting {
  stored?: Holding;
  currency: Currency;
  today: string;
  /** Saving says that the manual price is today's, even if it is the same. */
  confirmsPrice: boolean;
}

/** What was typed, as the input of core's schema. */
export function inputFrom(
  values: HoldingValues,
  { stored, currency, today, confirmsPrice }: Setting,
) {
  const { type, market, symbol, name } = values;
  const repriced =
    confirmsPrice || differs(values.manualValue, stored?.manualValue ?? null);
  return {
    type,
    name,
    currency,
    manualValue: typedAmount(values.manualValue),
    manualValueOn: repriced ? today : stored?.manualValueOn,
    cost:
      type === 'cash' || type === 'deposit' ? null : typedAmount(values.cost),
    heldSince: values.heldSince || null,
    source: stored?.source,
    ...(isTradable(type) && {
      market,
      symbol,
      // Without a symbol, the symbol's own error is the one to show.
      name: name.trim() || normalizeSymbol(market, symbol) || market,
      quantity: typedAmount(values.quantity),
      withholdingPercent: typedAmount(values.withholdingPercent),
    }),
    ...(type === 'deposit' && {
      rate: typedAmount(values.rate),
      maturity: values.maturity || null,
    }),
    ...(isResized(values, stored) &&
      (values.reason === 'mistake'
        ? { correction: true }
        : { effectiveDate: values.effectiveDate })),
  };
}
