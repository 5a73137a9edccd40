import table from '@fawazahmed0/currency-api/v1/currencies/usd.min.json';
import { CURRENCIES } from '@pit/core/money/currencies';
import { Dec } from '@pit/core/money/decimal';
import type { RateTable } from '@pit/core/schemas/market';

const asOf = `${table.date}T00:00:00.000Z`;
const perDollar: Record<string, number> = table.usd;

/** One day's real rates, for a server that has no source of its own. */
export const BUNDLED_RATES: RateTable = {
  base: 'USD',
  origin: 'bundled',
  fetchedAt: asOf,
  rates: Object.fromEntries(
    CURRENCIES.flatMap(currency => {
      const rate = perDollar[currency.toLowerCase()];
      return rate ? [[currency, { rate: new Dec(rate).toString(), asOf }]] : [];
    }),
  ),
};
