import type { Market } from '@pit/core/schemas/market';
import type { Config } from '../config/config';

/** The operator's sources of market data. */
export interface Feeds {
  quotedMarkets: readonly Market[];
}

export async function loadFeeds(
  _config: Config,
  _env: Record<string, string | undefined>,
): Promise<Feeds> {
  return { quotedMarkets: [] };
}
