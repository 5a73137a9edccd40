import { isCurrency, type Currency } from '@pit/core/money/currencies';

/** A currency, or London's pence. */
export type Unit = Currency | 'GBX';

// prettier-ignore
const SPELLINGS: Record<string, Unit> = {
  GBX: 'GBX', GBp: 'GBX', CNH: 'CNY', RMB: 'CNY', 'CN¥': 'CNY', 'JP¥': 'JPY',
  US$: 'USD', HK$: 'HKD', CA$: 'CAD', C$: 'CAD', AU$: 'AUD', A$: 'AUD',
  NZ$: 'NZD', NT$: 'TWD', S$: 'SGD', R$: 'BRL', $: 'USD', '€': 'EUR', '£': 'GBP',
  '¥': 'CNY', '₹': 'INR', '₩': 'KRW', '₽': 'RUB', '₪': 'ILS', '₺': 'TRY', zł: 'PLN',
  Kč: 'CZK', 人民币: 'CNY', 港币: 'HKD', 港元: 'HKD', 美元: 'USD', 欧元: 'EUR',
  元: 'CNY', EURO: 'EUR',
};

/** The other currencies that are written with the same sign. */
const SHARED_SIGNS: Record<string, string> = {
  $: 'ARS AUD CAD CLP COP HKD MXN NZD SGD TWD',
  '¥': 'JPY',
};

/** A whole text as a currency. `preferred` settles a sign that several share. */
export function unitOf(text: string, preferred?: Currency): Unit | undefined {
  const sign = text.normalize('NFKC').trim();
  const code = sign.toUpperCase();
  const spelling = [sign, code].find(key => Object.hasOwn(SPELLINGS, key));
  if (!spelling) {
    return isCurrency(code) ? code : undefined;
  }
  return preferred && SHARED_SIGNS[spelling]?.includes(preferred)
    ? preferred
    : SPELLINGS[spelling];
}

/** The currency among a text's words, as in "Price (EUR)" or "$1,200.00". */
export function unitIn(text: string, preferred?: Currency): Unit | undefined {
  const words = text.match(/[A-Z]{0,2}[$¥]|\p{Sc}|\p{L}+/gu) ?? [];
  // In lower case, "try" and "pen" are words.
  return words
    .filter(word => !/^[A-Z]?[a-z]+$/.test(word))
    .map(word => unitOf(word, preferred))
    .find(Boolean);
}

export const currencyOf = (unit?: Unit): Currency | undefined =>
  unit === 'GBX' ? 'GBP' : unit;
