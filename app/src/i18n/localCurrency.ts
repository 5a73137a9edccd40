import { CURRENCIES, type Currency } from '@pit/core/money/currencies';

const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM';

/** The currency of a locale's region, or US dollars where it is not known. */
export function currencyOfLocale(locale: string): Currency {
  const region = /-([A-Z]{2})(-|$)/.exec(locale)?.[1];
  if (!region) {
    return 'USD';
  }
  if (EURO_REGIONS.includes(region)) {
    return 'EUR';
  }
  // An ISO 4217 code starts with its country's ISO 3166 code.
  return CURRENCIES.find(code => code.startsWith(region)) ?? 'USD';
}
