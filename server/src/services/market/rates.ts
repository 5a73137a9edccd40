import { isDeepStrictEqual } from 'node:util';
import { CURRENCIES } from '@pit/core/money/currencies';
import type { RateTable } from '@pit/core/schemas/market';
import { fetchRates } from '../../feeds/rates';
import { withRatesOf } from '../../feeds/rateTables';
import { isBelievable } from '../../feeds/times';
import type { Context } from '../context';
import { askerOf } from './asker';
import { BUNDLED_RATES } from './bundledRates';
import { withClaims } from './claims';
import { raiseVersion } from './instruments';
import {
  attemptAfter,
  dayOf,
  isDue,
  type Attempt,
  type Policy,
} from './schedule';

/** Null while a source of rates is set and has never answered. */
export async function readRates(context: Context): Promise<RateTable | null> {
  if (!context.feeds.hasRates) {
    return BUNDLED_RATES;
  }
  const [latest] = await context.db.query<{ record: RateTable }>(
    'SELECT record FROM rates ORDER BY day DESC LIMIT 1',
  );
  return latest?.record ?? null;
}

async function lastAttempt({ db }: Context): Promise<Attempt | null> {
  const [state] = await db.query<{ asked: Attempt | null }>(
    'SELECT rates_asked AS asked FROM market_state',
  );
  return state?.asked ?? null;
}

export const areRatesDue = async (context: Context, policy: Policy) =>
  context.feeds.hasRates &&
  isDue(await lastAttempt(context), policy.maxAgeMs, context.clock());

/** Null when the reply has nothing but what is older than the stored rates. */
function laidOver(stored: RateTable | null, fetched: RateTable | null) {
  if (!stored || !fetched) {
    return fetched;
  }
  const newestOf = (table: RateTable) => table.rates[table.base]?.asOf ?? '';
  const hasNews = CURRENCIES.some(
    currency =>
      (fetched.rates[currency]?.asOf ?? '') >=
      (stored.rates[currency]?.asOf ?? '0'),
  );
  const [newer, older] =
    newestOf(fetched) >= newestOf(stored)
      ? [fetched, stored]
      : [stored, fetched];
  const table = withRatesOf(newer, older, (theirs, ours = '') =>
    older === fetched ? theirs >= ours : theirs > ours,
  );
  return hasNews ? { ...table, fetchedAt: fetched.fetchedAt } : null;
}

async function fetchAndStore(context: Context, policy: Policy) {
  const { db, clock } = context;
  const fetched = await fetchRates(askerOf(context, policy.urgent));
  if (context.stopping.aborted) {
    return;
  }
  await db.transaction(async () => {
    const stored = await readRates(context);
    const isSound = stored && isBelievable(stored.fetchedAt, clock());
    const table = laidOver(isSound ? stored : null, fetched);
    const attempt = attemptAfter(await lastAttempt(context), !table, clock());
    await db.query('UPDATE market_state SET rates_asked = $1', [
      JSON.stringify(attempt),
    ]);
    if (table && !isDeepStrictEqual(table, stored)) {
      await db.query('UPDATE market_state SET rates_version = $1', [
        await raiseVersion(context),
      ]);
      await db.query(
        `INSERT INTO rates SELECT greatest($1::date, max(day)), $2::json FROM rates
         ON CONFLICT (day) DO UPDATE SET record = excluded.record`,
        [dayOf(clock()), JSON.stringify(table)],
      );
    }
  });
}

/** Fetches the rates if they are due. False while another caller is on it. */
export async function refreshRates(
  context: Context,
  policy: Policy,
): Promise<boolean> {
  if (!(await areRatesDue(context, policy))) {
    return true;
  }
  const claimed = await withClaims(context, ['rates'], async () => {
    if (await areRatesDue(context, policy)) {
      await fetchAndStore(context, policy);
    }
  });
  return claimed.size > 0;
}
