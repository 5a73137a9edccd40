import { TRADABLE_TYPES } from '@pit/core/schemas/market';
import type { Write, WriteReply } from '@pit/core/schemas/write';
import { openDraft } from '@pit/core/writes/draft';
import type { Context } from './context';
import { watchHoldings } from './market/watch';
import { loadAround } from './portfolio';
import { snapshotsWithBase } from './snapshots';
import { accountOf, storeChanges, withUser } from './users';

async function countsOf({ db }: Context, userId: string) {
  const [counts] = await db.query<
    Record<'holdings' | 'tradables' | 'payments' | 'series', number>
  >(
    `SELECT count(*)::integer AS holdings,
       count(*) FILTER (WHERE type = ANY($2))::integer AS tradables,
       (SELECT count(*)::integer FROM payments
        WHERE user_id = $1 AND deleted_at IS NULL) AS payments,
       (SELECT count(*)::integer FROM series
        WHERE user_id = $1 AND deleted_at IS NULL) AS series
     FROM holdings WHERE user_id = $1 AND deleted_at IS NULL`,
    [userId, TRADABLE_TYPES],
  );
  return counts;
}

/** The revision that each of these writes made, if it was accepted before. */
async function acceptedOf(
  { db }: Context,
  userId: string,
  writes: readonly Write[],
): Promise<Map<string, number>> {
  const rows = await db.query<{ id: string; revision: number }>(
    `SELECT id, applied_revision AS revision FROM mutations
     WHERE user_id = $1 AND id = ANY($2)`,
    [userId, writes.flatMap(write => write.mutationId ?? [])],
  );
  return new Map(rows.map(row => [row.id, row.revision]));
}

/** Stores all of the writes, in order, or refuses them all. */
export async function applyWrites(
  context: Context,
  userId: string,
  writes: readonly Write[],
): Promise<WriteReply[]> {
  const outcome = await withUser(context, userId, async user => {
    const accepted = await acceptedOf(context, userId, writes);
    const draft = openDraft(await loadAround(context, user, writes), {
      tier: accountOf(context, user).tier,
      counts: await countsOf(context, userId),
    });
    const now = context.clock();
    const replies = writes.map(write => {
      const appliedRevision = accepted.get(write.mutationId ?? '');
      if (appliedRevision !== undefined) {
        return { ...draft.targetOf(write), appliedRevision };
      }
      const reply = draft.apply(write, now);
      if (write.mutationId) {
        accepted.set(write.mutationId, reply.appliedRevision);
      }
      return reply;
    });

    const { settings, ...records } = draft.changes();
    const newBase =
      settings?.baseCurrency !== user.settings.baseCurrency &&
      settings?.baseCurrency;
    await storeChanges(context, user, {
      ...records,
      profile: settings && { settings },
      snapshots: newBase
        ? await snapshotsWithBase(context, userId, newBase)
        : [],
    });
    await context.db.query(
      `INSERT INTO mutations SELECT $1, * FROM unnest($2::uuid[], $3::integer[])
       ON CONFLICT DO NOTHING`,
      [userId, [...accepted.keys()], [...accepted.values()]],
    );
    return { replies, holdings: records.holdings };
  });
  watchHoldings(context, outcome.holdings);
  return outcome.replies;
}

export async function applyWrite(
  context: Context,
  userId: string,
  write: Write,
): Promise<WriteReply> {
  const [reply] = await applyWrites(context, userId, [write]);
  return reply as WriteReply;
}
