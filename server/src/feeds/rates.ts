import { CURRENCIES } from '@pit/core/money/currencies';
import type { RateTable } from '@pit/core/schemas/market';
import { clientsFor, type Asker } from './client';
import { FeedFailure } from './failure';
import { tableOf, withRatesOf } from './rateTables';

/** Asks the sources in turn; a later one fills what the earlier ones lack. */
export async function fetchRates(asker: Asker): Promise<RateTable | null> {
  let table: RateTable | null = null;
  for (const client of clientsFor(asker, 'rates')) {
    const { url, currency, currencies = CURRENCIES } = client.source;
    const known: RateTable['rates'] = table?.rates ?? {};
    const lacking = currencies.filter(each => !known[each]);
    if (lacking.length === 0) {
      continue;
    }
    const questions = url.includes('{quote}')
      ? lacking.filter(quote => quote !== currency).map(quote => ({ quote }))
      : [{}];
    const readings = await Promise.all(
      questions.map(question => client.ask(asker, question)),
    );
    const found = tableOf(
      readings.flatMap(each => (each instanceof FeedFailure ? [] : each.rates)),
      asker.clock(),
    );
    if (found) {
      table = table ? withRatesOf(table, found, (_, ours) => !ours) : found;
    }
  }
  return table;
}
