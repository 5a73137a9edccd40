import { normalizeSymbol } from '@pit/core/holdings/symbols';
import type { Portfolio } from '@pit/core/portfolio';
import type { Write } from '@pit/core/schemas/write';
import { addMonths } from '@pit/core/time/calendar';
import type { User } from '../db/models/accounts';
import { readRecords } from '../db/records';
import type { Context } from './context';
import { readMarket } from './market/read';
import { todayOf } from './users';

type Owner = Pick<User, 'id' | 'settings'>;

/** The income window, with room for a dividend that waits for its successor. */
const INCOME_MONTHS = 14;

/** `paymentFilter` is as `rest` and `values` of `readRecords`. */
function load(
  context: Context,
  user: Owner,
  ...paymentFilter: [rest?: string, values?: unknown[]]
): Promise<Portfolio> {
  const { db } = context;
  return db.consistently(async () => {
    const holdings = await readRecords(db, 'holdings', user.id);
    return {
      settings: user.settings,
      holdings,
      series: await readRecords(db, 'series', user.id),
      payments: await readRecords(db, 'payments', user.id, ...paymentFilter),
      market: await readMarket(context, holdings),
    };
  });
}

/** Every record of the user, deleted ones included. */
export const loadPortfolio = (context: Context, user: Owner) =>
  load(context, user);

/** With only the Payments that today's numbers depend on. */
export const loadNumbersInput = (context: Context, user: Owner) =>
  load(context, user, `AND kind = 'dividend' AND (pay_date > $2 OR edited)`, [
    addMonths(todayOf(context, user), -INCOME_MONTHS),
  ]);

/** Only the records that these writes can read or change. */
export async function loadAround(
  context: Context,
  user: Owner,
  writes: readonly Write[],
): Promise<Portfolio> {
  const { db } = context;
  const holdingIds = new Set<string>();
  const incomeIds = new Set<string>();
  for (const write of writes) {
    if (write.op === 'putPayment' && write.input.holdingId) {
      holdingIds.add(write.input.holdingId);
    }
    if (write.op !== 'patchSettings') {
      (write.op.endsWith('Holding') ? holdingIds : incomeIds).add(write.id);
    }
  }
  const parents =
    incomeIds.size === 0
      ? []
      : await db.query<{ holdingId: string | null; seriesId: string | null }>(
          `SELECT holding_id AS "holdingId", series_id AS "seriesId"
           FROM payments WHERE user_id = $1 AND id = ANY($2)
           UNION SELECT holding_id, id
           FROM series WHERE user_id = $1 AND id = ANY($2)`,
          [user.id, [...incomeIds]],
        );
  parents.forEach(({ holdingId }) => holdingId && holdingIds.add(holdingId));

  const holdings = await readRecords(
    db,
    'holdings',
    user.id,
    'AND id = ANY($2)',
    [[...holdingIds]],
  );
  const series = await readRecords(
    db,
    'series',
    user.id,
    'AND (holding_id = ANY($2) OR id = ANY($3))',
    [[...holdingIds], parents.flatMap(({ seriesId }) => seriesId ?? [])],
  );
  const payments = await readRecords(
    db,
    'payments',
    user.id,
    'AND (holding_id = ANY($2) OR id = ANY($3) OR series_id = ANY($4))',
    [[...holdingIds], [...incomeIds], series.map(entry => entry.id)],
  );
  const incoming = writes.flatMap(write =>
    write.op === 'putHolding' && write.input.market && write.input.symbol
      ? {
          market: write.input.market,
          symbol: normalizeSymbol(write.input.market, write.input.symbol),
        }
      : [],
  );
  return {
    settings: user.settings,
    holdings,
    series,
    payments,
    market: await readMarket(context, [...holdings, ...incoming]),
  };
}
