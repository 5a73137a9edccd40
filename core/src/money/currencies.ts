/** Supported ISO 4217 currencies. */
// prettier-ignore
export const CURRENCIES = [
  'AED', 'ARS', 'AUD', 'BHD', 'BRL', 'CAD', 'CHF', 'CLP', 'CNY', 'COP',
  'CZK', 'DKK', 'EGP', 'EUR', 'GBP', 'HKD', 'HUF', 'IDR', 'ILS', 'INR',
  'ISK', 'JPY', 'KES', 'KRW', 'KWD', 'KZT', 'MAD', 'MOP', 'MXN', 'MYR',
  'NGN', 'NOK', 'NZD', 'PEN', 'PHP', 'PKR', 'PLN', 'QAR', 'RON', 'RSD',
  'RUB', 'SAR', 'SEK', 'SGD', 'THB', 'TRY', 'TWD', 'UAH', 'USD', 'VND',
  'ZAR',
] as const;

export type Currency = (typeof CURRENCIES)[number];

const UNUSUAL_PLACES: Partial<Record<Currency, number>> = {
  BHD: 3,
  CLP: 0,
  ISK: 0,
  JPY: 0,
  KRW: 0,
  KWD: 3,
  VND: 0,
};

export const placesOf = (currency: Currency): number =>
  UNUSUAL_PLACES[currency] ?? 2;

const supported: ReadonlySet<string> = new Set(CURRENCIES);

export const isCurrency = (code: string): code is Currency =>
  supported.has(code);
