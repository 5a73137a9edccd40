import type { Holding } from '@pit/core/schemas/holding';
import type { Context } from '../context';
import { dueOf, type Policy, type Schedule, type Want } from './schedule';

export type Listed = Pick<Holding, 'market' | 'symbol'>;

type ScheduledWant = Want & { schedule: Schedule };

/** Matches the instruments that `listedValues` gives as `$1` and `$2`. */
export const IS_LISTED =
  '(market, symbol) IN (SELECT * FROM unnest($1::text[], $2::text[]))';

export const listedValues = (listed: readonly Listed[]) => [
  listed.map(each => each.market),
  listed.map(each => each.symbol),
];

/** What the holdings that match `condition` need, in the order of their keys. */
const wantsWhere = (
  { db }: Context,
  condition: string,
  values: unknown[],
  limit: number | 'ALL' = 'ALL',
) =>
  db.query<ScheduledWant>(
    `SELECT wanted.*, coalesce(schedule, '{}') AS schedule FROM (
       SELECT market, symbol,
         min(least(added_on::text, held_since::text, manual_value_on::text, (
           SELECT min(least(entry ->> 'date', entry ->> 'typedOn'))
           FROM jsonb_array_elements(positions) entry
         ))) AS since,
         CASE WHEN bool_and(deleted_at IS NOT NULL)
           THEN max(deleted_on)::text END AS "soldOn"
       FROM holdings
       WHERE symbol IS NOT NULL AND (deleted_at IS NULL OR NOT mistake)
         AND ${condition}
       GROUP BY market, symbol ORDER BY market, symbol LIMIT ${limit}
     ) wanted LEFT JOIN instruments USING (market, symbol)
     ORDER BY market, symbol`,
    values,
  );

/** With `afterSeq`, only what the holdings changed since then need. */
export const wantsOfUser = (context: Context, userId: string, afterSeq = -1) =>
  wantsWhere(context, 'user_id = $1 AND seq > $2', [userId, afterSeq]);

export const wantsOfHoldings = (
  context: Context,
  holdings: readonly Holding[],
) =>
  wantsWhere(context, `${IS_LISTED} AND id = ANY($3)`, [
    ...listedValues(holdings),
    holdings.map(holding => holding.id),
  ]);

/** A page of what all users need. */
export const wantsAfter = (
  context: Context,
  last: Want | undefined,
  limit: number,
) =>
  wantsWhere(
    context,
    '(market, symbol) > ($1, $2)',
    [last?.market ?? '', last?.symbol ?? ''],
    limit,
  );

export const onlyDue = (
  context: Context,
  wants: readonly ScheduledWant[],
  policy: Policy,
): ScheduledWant[] =>
  wants.filter(want => {
    const due = dueOf(context, want, want.schedule, policy);
    return due.quote || due.events;
  });
