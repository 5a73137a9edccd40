import { randomUUID } from 'node:crypto';
import { perServer, type Context } from '../context';

const CLAIM_MS = 45_000;

const holderOf = perServer(() => ({ id: randomUUID() }));

/**
 * Runs `work` on those keys that nobody else is fetching, here or on another
 * instance, and gives them. A claim outlives a crash by 45 s at most.
 */
export async function withClaims(
  context: Context,
  keys: readonly string[],
  work: (claimed: ReadonlySet<string>) => Promise<void>,
): Promise<ReadonlySet<string>> {
  const { db, clock } = context;
  const holder = holderOf(context).id;
  const claimEnd = () => new Date(clock().getTime() + CLAIM_MS);

  // The embedded database has one server, so another's claim is a dead one's.
  await db.query(
    `DELETE FROM market_claims WHERE key IN (
       SELECT key FROM market_claims
       WHERE held_until < $3 OR ($2 AND holder <> $1) FOR UPDATE SKIP LOCKED)`,
    [holder, db.embedded, clock()],
  );
  const rows = await db.query<{ key: string }>(
    `INSERT INTO market_claims
     SELECT key, $2::uuid, $3::timestamptz FROM unnest($1::text[]) key
     ORDER BY key ON CONFLICT DO NOTHING RETURNING key`,
    [keys, holder, claimEnd()],
  );
  const claimed = rows.map(row => row.key);
  if (claimed.length === 0) {
    return new Set();
  }
  const ours = 'holder = $1 AND key = ANY($2)';
  const renew = () =>
    db.query(
      `UPDATE market_claims SET held_until = $3 WHERE key IN (
         SELECT key FROM market_claims WHERE ${ours} FOR UPDATE SKIP LOCKED)`,
      [holder, claimed, claimEnd()],
    );
  const renewal = setInterval(() => context.background(renew), CLAIM_MS / 3);
  try {
    await work(new Set(claimed));
  } finally {
    clearInterval(renewal);
    await db.query(`DELETE FROM market_claims WHERE ${ours}`, [
      holder,
      claimed,
    ]);
  }
  return new Set(claimed);
}
