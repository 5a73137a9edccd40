import fs from 'node:fs/promises';
import { MARKETS, type Market } from '@pit/core/schemas/market';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { SetupError, type Config } from '../config/config';
import { clientsFor, clientsOf, type Client } from './client';
import type { Kind, Source } from './description';
import { badSource, sourcesOf, type Environment } from './sources';

/** The operator's sources of market data. */
export interface Feeds {
  /** In fallback order. */
  clients: readonly Client[];
  quotedMarkets: readonly Market[];
  /** The markets that have a source of dividends or of splits. */
  eventMarkets: readonly Market[];
  hasRates: boolean;
}

const fileSchema = z.object({ sources: z.array(z.unknown()) });

async function entriesIn(file: string): Promise<unknown[]> {
  const bytes = await fs.readFile(file).catch(({ code }: { code: string }) => {
    throw new SetupError(`Cannot read FEEDS_FILE ${file} (${code}).`);
  });
  try {
    return fileSchema.parse(JSON.parse(iconv.decode(bytes, 'utf-8'))).sources;
  } catch (error) {
    // The parser's own message may quote a secret.
    const place = /at position \d+/.exec((error as Error).message)?.[0];
    throw new SetupError(
      `FEEDS_FILE ${file} must be JSON of the form {"sources": [...]}` +
        (place ? `; see the fault ${place}.` : '.'),
    );
  }
}

export function feedsOf(sources: readonly Source[]): Feeds {
  const clients = clientsOf(sources);
  const has = (kind: Kind, market?: Market) =>
    clientsFor({ clients }, kind, market).length > 0;

  for (const { name, splitAdjusted, kinds, markets } of sources) {
    const bare = markets.find(market => !has('splits', market));
    if (splitAdjusted && kinds.includes('dividends') && bare) {
      throw badSource(
        name,
        'splitAdjusted',
        `needs a source of splits for ${bare}`,
      );
    }
  }
  return {
    clients,
    quotedMarkets: MARKETS.filter(market => has('quotes', market)),
    eventMarkets: MARKETS.filter(
      market => has('dividends', market) || has('splits', market),
    ),
    hasRates: has('rates'),
  };
}

/** The sources of FEEDS_FILE in their order, then that of FEED_URL. */
export async function loadFeeds(
  { FEEDS_FILE, FEED_URL }: Pick<Config, 'FEEDS_FILE' | 'FEED_URL'>,
  env: Environment,
): Promise<Feeds> {
  const entries = [
    ...(FEEDS_FILE ? await entriesIn(FEEDS_FILE) : []),
    ...(FEED_URL ? [{ name: 'FEED_URL', layout: 'plain', url: FEED_URL }] : []),
  ];
  return feedsOf(
    entries.flatMap((entry, index) => sourcesOf(entry, `#${index + 1}`, env)),
  );
}
