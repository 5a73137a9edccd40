import { withSplits } from '@pit/core/holdings/splits';
import { instrumentKeyOf } from '@pit/core/holdings/symbols';
import type { Holding } from '@pit/core/schemas/holding';
import { readRecords, readTables } from '../db/records';
import type { Context } from './context';
import { readMarket } from './market/read';
import type { Caller } from './sessions';
import { todayOf } from './users';

const PAYMENTS_PER_PAGE = 200;

export async function listHoldings(
  context: Context,
  userId: string,
): Promise<Holding[]> {
  const holdings = await readRecords(
    context.db,
    'holdings',
    userId,
    'AND deleted_at IS NULL ORDER BY name, id',
  );
  const { instruments } = await readMarket(context, holdings);
  return holdings.map(holding =>
    withSplits(holding, instruments[instrumentKeyOf(holding) ?? '']),
  );
}

/** Those paid up to today, newest first, after the last of the page before. */
export async function listPayments(
  context: Context,
  caller: Caller,
  after?: readonly [payDate: string, id: string],
) {
  const { payments: found, series } = await readTables(
    context.db,
    caller.id,
    {
      payments: `AND deleted_at IS NULL AND pay_date <= $2
        AND NOT EXISTS (
          SELECT FROM holdings h
          WHERE h.user_id = $1 AND h.id = holding_id AND h.mistake)
        ${after ? 'AND (pay_date, id) < ($3, $4)' : ''}
        ORDER BY pay_date DESC, id DESC LIMIT ${PAYMENTS_PER_PAGE + 1}`,
      series: 'AND deleted_at IS NULL ORDER BY pay_date, id',
    },
    [todayOf(context, caller), ...(after ?? [])],
  );
  const payments = found.slice(0, PAYMENTS_PER_PAGE);
  const last = found.length > PAYMENTS_PER_PAGE && payments.at(-1);
  return {
    payments,
    series,
    nextCursor: last ? `${last.payDate}_${last.id}` : null,
  };
}
