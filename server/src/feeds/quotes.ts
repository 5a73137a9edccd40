import { isCurrency, type Currency } from '@pit/core/money/currencies';
import type { Market, Quote } from '@pit/core/schemas/market';
import { clientsFor, type Asker, type Client } from './client';
import { FeedFailure } from './failure';
import { matcherFor, spell, type Spelled } from './spelling';
import { believableTime, isBelievable } from './times';

/** `unknown` needs an answer from every source; else it is `failed`. */
export type QuoteAnswer = Quote | 'unknown' | 'failed';

/** What earlier answers have told of a symbol. */
export interface Known {
  /** A quote from before this time is passed over. */
  asOf?: string;
  currency?: Currency;
}

async function askBatch(
  asker: Asker,
  client: Client,
  market: Market,
  batch: Spelled[],
  known: ReadonlyMap<string, Known>,
  answers: Map<string, QuoteAnswer>,
): Promise<void> {
  const symbols = batch.map(({ spelling }) => spelling);
  const reading = await client.ask(asker, { market, symbols });
  if (reading instanceof FeedFailure) {
    if (reading.reason === 'bad_request' && batch.length > 1) {
      // One odd symbol must not cost the others their prices.
      const half = Math.ceil(batch.length / 2);
      await askBatch(
        asker,
        client,
        market,
        batch.slice(0, half),
        known,
        answers,
      );
      await askBatch(asker, client, market, batch.slice(half), known, answers);
    } else {
      batch.forEach(({ symbol }) => answers.set(symbol, 'failed'));
    }
    return;
  }
  const match = matcherFor(market, batch);
  reading.faults
    .filter(fault => fault.kind === 'quotes')
    .flatMap(fault =>
      fault.symbol ? match(fault.symbol) : batch.map(({ symbol }) => symbol),
    )
    .forEach(symbol => answers.set(symbol, 'failed'));
  const now = asker.clock();
  for (const { symbol: written, price, currency, ...row } of reading.quotes) {
    const asOf = believableTime(row.asOf, now);
    for (const symbol of match(written)) {
      const earlier = answers.get(symbol);
      const isNewest = typeof earlier !== 'object' || earlier.asOf < asOf;
      const isSure =
        !reading.currencyAssumed || currency === known.get(symbol)?.currency;
      if (isCurrency(currency) && isNewest && isSure) {
        const fetchedAt = now.toISOString();
        answers.set(symbol, { price, currency, asOf, fetchedAt });
      }
    }
  }
}

/** Asks the market's sources in turn for what the earlier ones lacked. */
export async function fetchQuotes(
  asker: Asker,
  market: Market,
  known: ReadonlyMap<string, Known>,
): Promise<Map<string, QuoteAnswer>> {
  let open = [...known.keys()];
  const answers = new Map<string, QuoteAnswer>(
    open.map(symbol => [symbol, 'unknown']),
  );
  for (const client of clientsFor(asker, 'quotes', market)) {
    const { source } = client;
    const spelled = (
      await Promise.all(open.map(symbol => spell(source, market, symbol)))
    ).filter(each => each !== null);
    const size = source.url.includes('{symbols}') ? source.batchSize : 1;
    const batches = Array.from(
      { length: Math.ceil(spelled.length / size) },
      (_, index) => spelled.slice(index * size, (index + 1) * size),
    );
    await Promise.all(
      batches.map(batch =>
        askBatch(asker, client, market, batch, known, answers),
      ),
    );
    for (const symbol of open) {
      const answer = answers.get(symbol);
      const oldest = known.get(symbol)?.asOf ?? '';
      if (
        typeof answer === 'object' &&
        answer.asOf < oldest &&
        isBelievable(oldest, asker.clock())
      ) {
        answers.set(symbol, 'failed');
      }
    }
    open = open.filter(symbol => typeof answers.get(symbol) !== 'object');
  }
  return answers;
}
