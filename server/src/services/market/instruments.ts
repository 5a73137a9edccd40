import { isDeepStrictEqual } from 'node:util';
import { instrumentKey } from '@pit/core/holdings/symbols';
import type { Instrument } from '@pit/core/schemas/market';
import type { Context } from '../context';
import type { Schedule } from './schedule';
import { IS_LISTED, listedValues, type Listed } from './wants';

export interface Stored {
  record: Instrument;
  schedule: Schedule;
}

export const keyOf = ({ market, symbol }: Pick<Instrument, keyof Listed>) =>
  instrumentKey(market, symbol);

/** By `instrumentKey`. */
export async function readStored(
  { db }: Context,
  listed: readonly Listed[],
): Promise<Map<string, Stored>> {
  const rows = await db.query<Stored>(
    `SELECT record, schedule FROM instruments WHERE ${IS_LISTED}`,
    listedValues(listed),
  );
  return new Map(rows.map(row => [keyOf(row.record), row]));
}

/**
 * Gives the next version. The row stays locked until the transaction ends, so
 * versions commit in order and a phone's cursor skips none.
 */
export async function raiseVersion({ db }: Context): Promise<number> {
  const [state] = await db.query<{ version: number }>(
    'UPDATE market_state SET version = version + 1 RETURNING version',
  );
  return state?.version ?? 0;
}

/** Has the Payments of these instruments' holders booked again. */
export async function unsettleHolders(
  { db }: Context,
  listed: readonly Listed[],
  holdingIds: readonly string[] | null = null,
): Promise<void> {
  if (listed.length > 0) {
    await db.query(
      `UPDATE users SET settled_on = NULL WHERE id IN (
         SELECT id FROM users WHERE id IN (
           SELECT user_id FROM holdings
           WHERE ${IS_LISTED} AND ($3::uuid[] IS NULL OR id = ANY($3))
         ) ORDER BY id FOR NO KEY UPDATE)`,
      [...listedValues(listed), holdingIds],
    );
  }
}

const eventsOf = ({ dividends, splits }: Instrument) => [dividends, splits];

/** Stores in one transaction. Only the holder of their claims may call it. */
export async function storeInstruments(
  context: Context,
  updates: readonly { before: Stored; after: Stored }[],
): Promise<void> {
  if (updates.length === 0) {
    return;
  }
  const rows = updates.map(({ before, after: { record, schedule } }) => {
    const newEvents = !isDeepStrictEqual(
      eventsOf(before.record),
      eventsOf(record),
    );
    const eventsChangedAt = newEvents
      ? context.clock().toISOString()
      : schedule.eventsChangedAt;
    return {
      market: record.market,
      symbol: record.symbol,
      record,
      schedule: { ...schedule, eventsChangedAt },
      changed: !isDeepStrictEqual(before.record, record),
      newEvents,
    };
  });
  await context.db.transaction(async () => {
    const isNews = rows.some(row => row.changed);
    await context.db.query(
      `INSERT INTO instruments AS stored
       SELECT market, symbol, CASE WHEN changed THEN $2 ELSE 0 END, record, schedule
       FROM json_to_recordset($1::json) AS fetched (
         market text, symbol text, changed boolean, record json, schedule jsonb)
       ON CONFLICT (market, symbol) DO UPDATE SET
         version = greatest(stored.version, excluded.version),
         record = excluded.record, schedule = excluded.schedule`,
      [JSON.stringify(rows), isNews ? await raiseVersion(context) : 0],
    );
    await unsettleHolders(
      context,
      rows.filter(row => row.newEvents),
    );
  });
}

/** Removes what no holding names, such as a deleted account's symbols. */
export async function forgetUnheld(
  { db }: Context,
  askedBefore: Date,
): Promise<void> {
  await db.query(
    `DELETE FROM instruments WHERE (market, symbol) IN (
       SELECT market, symbol FROM instruments stored
       WHERE coalesce(schedule #>> '{quote,at}', '') < $1 AND NOT EXISTS (
         SELECT FROM holdings
         WHERE market = stored.market AND symbol = stored.symbol
       ) FOR UPDATE SKIP LOCKED)`,
    [askedBefore.toISOString()],
  );
}
