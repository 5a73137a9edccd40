import { PRICE_MAX_AGE_MS } from '@pit/core/limits';
import { forgetUnheld } from '../services/market/instruments';
import { refreshRates } from '../services/market/rates';
import { refreshAll } from '../services/market/refresh';
import type { Policy } from '../services/market/schedule';
import type { Job } from './job';

const EVERY_MINUTES = 5;

/** Each run takes what would pass its hour before the next one. */
const PRICES: Policy = {
  maxAgeMs: PRICE_MAX_AGE_MS - EVERY_MINUTES * 60_000 + 1,
  dailyEvents: false,
  urgent: false,
};

export const pricesJob: Job = {
  name: 'prices',
  everyMinutes: EVERY_MINUTES,
  async run(context) {
    await Promise.all([
      refreshRates(context, PRICES),
      refreshAll(context, PRICES),
    ]);
    const anHourAgo = context.clock().getTime() - PRICE_MAX_AGE_MS;
    await forgetUnheld(context, new Date(anHourAgo));
  },
};

/** Each instrument is asked once a day; the later runs retry what failed. */
const eventsJob: Job = {
  name: 'dividends-and-splits',
  everyMinutes: 30,
  run: context => refreshAll(context, { ...PRICES, dailyEvents: true }),
};

export const marketJobs: Job[] = [pricesJob, eventsJob];
