import type { Context } from '../context';
import { BUNDLED_RATES } from './bundledRates';

/** At start: outdates summaries and phones' copies if the sources changed. */
export async function recordFeedSetup({ db, feeds }: Context): Promise<void> {
  const rates = feeds.hasRates ? 'feed' : BUNDLED_RATES.fetchedAt;
  await db.query(
    `UPDATE market_state
     SET version = version + 1, rates_version = version + 1, setup = $1
     WHERE setup IS DISTINCT FROM $1`,
    [[rates, ...feeds.quotedMarkets].join(' ')],
  );
}
