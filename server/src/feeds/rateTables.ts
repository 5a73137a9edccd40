import { CURRENCIES, isCurrency } from '@pit/core/money/currencies';
import { Dec } from '@pit/core/money/decimal';
import type { RateTable } from '@pit/core/schemas/market';
import type { Rows } from './rows';
import { believableTime } from './times';

const rateText = (rate: Dec) => rate.toDecimalPlaces(70).toString();

/** A reply's pairs as a table on the currency that they have in common. */
export function tableOf(rows: Rows['rates'], now: Date): RateTable | null {
  const [first] = rows;
  const base = rows.every(row => row.base === first?.base)
    ? first?.base
    : first?.quote;
  if (!base || !isCurrency(base)) {
    return null;
  }
  const rates: RateTable['rates'] = {};
  const keepNewest = (currency: string, rate: Dec, asOf: string) => {
    if (isCurrency(currency) && asOf > (rates[currency]?.asOf ?? '')) {
      rates[currency] = { rate: rateText(rate), asOf };
    }
  };
  for (const row of rows) {
    const asOf = believableTime(row.asOf, now);
    keepNewest(base, new Dec(1), asOf);
    if (row.base === base && row.quote !== base) {
      keepNewest(row.quote, new Dec(row.rate), asOf);
    } else if (row.quote === base && row.base !== base) {
      keepNewest(row.base, new Dec(1).div(row.rate), asOf);
    }
  }
  return { base, origin: 'feed', fetchedAt: now.toISOString(), rates };
}

/**
 * Adds to `table` the rates of `other` that `takes` picks, each with its own
 * time. A currency that both have carries them from one base to the other.
 */
export function withRatesOf(
  table: RateTable,
  other: RateTable,
  takes: (theirTime: string, ourTime: string | undefined) => boolean,
): RateTable {
  const bridge = [table.base, other.base, ...CURRENCIES].find(
    currency => table.rates[currency] && other.rates[currency],
  );
  const ours = bridge && table.rates[bridge];
  const theirs = bridge && other.rates[bridge];
  if (!ours || !theirs) {
    return table;
  }
  const rates = { ...table.rates };
  for (const currency of CURRENCIES) {
    const entry = other.rates[currency];
    if (entry && takes(entry.asOf, rates[currency]?.asOf)) {
      const rate =
        currency === table.base
          ? new Dec(1)
          : new Dec(entry.rate).times(ours.rate).div(theirs.rate);
      rates[currency] = { rate: rateText(rate), asOf: entry.asOf };
    }
  }
  return { ...table, rates };
}
