import {
  CURRENCIES,
  placesOf,
  type Currency,
} from '@pit/core/money/currencies';
import type { DecimalMark } from '@pit/core/money/typedNumber';
import type { HoldingFields, HoldingType } from '@pit/core/schemas/holding';
import type { Market } from '@pit/core/schemas/market';

export const TYPE_NAMES: Record<HoldingType, string> = {
  stock: 'Stock',
  fund: 'Fund',
  crypto: 'Crypto',
  cash: 'Cash',
  deposit: 'Deposit',
  property: 'Property',
};

export const MARKET_NAMES: Record<Market, string> = {
  US: 'US',
  HK: 'Hong Kong',
  CN: 'China A-shares',
  EU: 'Europe',
  CNFUND: 'Chinese funds',
  CRYPTO: 'Crypto',
};

const FIELD_NAMES: Record<keyof HoldingFields, string> = {
  type: 'Type',
  market: 'Market',
  symbol: 'Symbol',
  name: 'Name',
  quantity: 'Quantity',
  currency: 'Currency',
  manualValue: 'Amount',
  manualValueOn: 'Price date',
  rate: 'Interest rate %',
  maturity: 'Maturity',
  cost: 'Cost per unit',
  heldSince: 'Held since',
  withholdingPercent: 'Withholding %',
  source: 'Source',
};

export const fieldName = (
  name: keyof HoldingFields,
  tradable: boolean,
): string => (name === 'manualValue' && tradable ? 'Price' : FIELD_NAMES[name]);

export const DECIMAL_MARK: DecimalMark = (0.5).toLocaleString().includes(',')
  ? ','
  : '.';

const plain = new Intl.NumberFormat(undefined, { maximumFractionDigits: 18 });
const money = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 8,
});

export const isFigure = (text?: string | null): text is `${number}` =>
  /^-?\d+(\.\d+)?$/.test(text ?? '');

export const formatNumber = (figure?: string | null): string =>
  isFigure(figure) ? plain.format(figure) : '—';

export function formatAmount(
  figure?: string | null,
  currency?: Currency,
): string {
  if (!isFigure(figure)) {
    return '—';
  }
  const format = currency && placesOf(currency) === 0 ? plain : money;
  return `${format.format(figure)}\u00a0${currency ?? ''}`;
}

export const counted = (count: number, noun: string): string =>
  `${plain.format(count)} ${noun}${count === 1 ? '' : 's'}`;

export const CURRENCY_OPTIONS = Object.fromEntries(
  CURRENCIES.map(code => [code, code]),
) as Record<Currency, string>;
