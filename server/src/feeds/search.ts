import { instrumentKey, normalizeSymbol } from '@pit/core/holdings/symbols';
import { LIMITS } from '@pit/core/limits';
import { isCurrency } from '@pit/core/money/currencies';
import type { Market, SearchHit, SearchReply } from '@pit/core/schemas/market';
import { clientsFor, type Asker } from './client';
import { FeedFailure } from './failure';

const MAX_HITS = 25;

/** Asks each source that covers a market for which there is no hit yet. */
export async function fetchHits(
  asker: Asker,
  text: string,
): Promise<SearchReply> {
  const clients = clientsFor(asker, 'search');
  if (clients.length === 0) {
    return { status: 'no_source', results: [] };
  }
  const hits = new Map<string, SearchHit>();
  const covered = new Set<Market>();
  let failed = false;
  for (const client of clients) {
    const { markets } = client.source;
    // Dots alone would climb the path of an address that has the text there.
    if (markets.every(market => covered.has(market)) || /^\.*$/.test(text)) {
      continue;
    }
    const reading = await client.ask(asker, { text });
    if (reading instanceof FeedFailure) {
      failed = true;
      continue;
    }
    const rows = reading.search.filter(row => markets.includes(row.market));
    for (const { market, name, type, currency, ...row } of rows) {
      const symbol = normalizeSymbol(market, row.symbol);
      const key = instrumentKey(market, symbol);
      if (!hits.has(key)) {
        hits.set(key, {
          market,
          symbol,
          name: (name ?? symbol).slice(0, LIMITS.nameCharacters),
          type,
          currency: currency && isCurrency(currency) ? currency : null,
        });
      }
    }
    if (rows.length > 0) {
      markets.forEach(market => covered.add(market));
    }
  }
  return {
    status: failed && hits.size === 0 ? 'unreachable' : 'ok',
    results: [...hits.values()].slice(0, MAX_HITS),
  };
}
