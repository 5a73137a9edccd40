import { normalizeSymbol } from '@pit/core/holdings/symbols';
import type { Portfolio } from '@pit/core/portfolio';
import type { Write } from '@pit/core/schemas/write';
import { addMonths } from '@pit/core/time/calendar';
import type { User } from '../db/models/accounts';
import { readTables } from '../db/records';
import type { Context } from './context';
import { readMarket } from './market/read';
import { todayOf } from './users';

type Owner = Pick<User, 'id' | 'settings'>;

/** The income window, with room for a dividend that waits for its successor. */
const INCOME_MONTHS = 14;

/** `payments` and `values` narrow the Payments, as `readTables` takes them. */
function load(
  context: Context,
  { id, settings }: Owner,
  payments = '',
  values: unknown[] = [],
): Promise<Portfolio> {
  const { db } = context;
  return db.consistently(async () => {
    const rests = { holdings: '', series: '', payments };
    const records = await readTables(db, id, rests, values);
    const market = await readMarket(context, records.holdings);
    return { settings, ...records, market };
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

  const ofSeries = 'AND (holding_id = ANY($2) OR id = ANY($3))';
  const records = await readTables(
    db,
    user.id,
    {
      holdings: 'AND id = ANY($2)',
      series: ofSeries,
      payments: `AND (holding_id = ANY($2) OR id = ANY($4) OR series_id = ANY(
        ARRAY(SELECT id FROM series WHERE user_id = $1 ${ofSeries})))`,
    },
    [
      [...holdingIds],
      parents.flatMap(({ seriesId }) => seriesId ?? []),
      [...incomeIds],
    ],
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
    ...records,
    market: await readMarket(context, [...records.holdings, ...incoming]),
  };
}
