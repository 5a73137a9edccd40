import { createHash, randomUUID } from 'node:crypto';
import { QUOTAS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';
import type { Quota, QuotaKind } from '@pit/core/schemas/account';
import { monthOf } from '@pit/core/time/calendar';
import { v5 as derivedId } from 'uuid';
import type { User } from '../db/models/accounts';
import type { Context } from './context';
import { accountOf, todayOf, withUser } from './users';

/** Outlasts any call, so only a crash leaves a reservation to lapse. */
const RESERVATION_MS = 5 * 60_000;

/** How often a paid request is answered again, for a reply that was lost. */
const FREE_REPEATS = 2;

interface Use {
  kind: QuotaKind;
  /** The client's id for the request. Without one, every call is charged. */
  requestId?: string;
  /** What is asked. An id that comes again with other input is a new request. */
  input: string | Uint8Array;
  /** Aborted when nobody waits for the result any more. */
  signal: AbortSignal;
}

/** A row of `quota_uses`. A `repeat` counts against no allowance. */
interface Slot {
  kind: QuotaKind | 'repeat';
  id: string;
}

/** This month's allowances. A call in progress counts as used. */
export async function readQuota(context: Context, user: User): Promise<Quota> {
  const month = monthOf(todayOf(context, user));
  const { tier } = accountOf(context, user);
  const counts = await context.db.query<{ kind: string; used: number }>(
    `SELECT kind, count(*)::int AS used FROM quota_uses
     WHERE user_id = $1 AND month = $2
       AND (reserved_until IS NULL OR reserved_until > $3)
     GROUP BY kind`,
    [user.id, month, context.clock()],
  );
  const allowance = (kind: QuotaKind) => {
    const limit = QUOTAS[kind][tier];
    const used = counts.find(count => count.kind === kind)?.used ?? 0;
    return { limit, remaining: Math.max(0, limit - used) };
  };
  return {
    month,
    screenshots: allowance('screenshots'),
    notes: allowance('notes'),
    questions: allowance('questions'),
  };
}

/** The charged slot of a request, then those of its free repeats. */
function slotsOf({ kind, requestId = randomUUID(), input }: Use): Slot[] {
  const digest = createHash('sha256').update(input).digest('hex');
  return Array.from({ length: 1 + FREE_REPEATS }, (_, turn) => ({
    kind: turn === 0 ? kind : 'repeat',
    id: derivedId(`${kind}:${requestId}:${digest}:${turn}`, derivedId.URL),
  }));
}

async function reserve(context: Context, user: User, use: Use): Promise<Slot> {
  const { db, clock } = context;
  await db.query(
    'DELETE FROM quota_uses WHERE user_id = $1 AND reserved_until <= $2',
    [user.id, clock()],
  );
  const slots = slotsOf(use);
  const taken = await db.query<{ id: string; running: boolean }>(
    `SELECT request_id AS id, reserved_until IS NOT NULL AS running
     FROM quota_uses WHERE user_id = $1 AND request_id = ANY($2::uuid[])`,
    [user.id, slots.map(slot => slot.id)],
  );
  const quota = await readQuota(context, user);
  if (taken.some(row => row.running)) {
    throw new Refusal(
      'conflict',
      'That request is still being worked on. Try again in a moment.',
      { quota },
    );
  }
  const slot = slots.find(({ id }) => !taken.some(row => row.id === id));
  if (!slot) {
    throw new Refusal(
      'conflict',
      'That request has been answered already. Start a new one.',
      { quota },
    );
  }
  if (slot.kind !== 'repeat' && quota[use.kind].remaining === 0) {
    throw new Refusal('quota', `No ${use.kind} are left this month.`, {
      quota,
    });
  }
  await db.query(
    `INSERT INTO quota_uses (user_id, kind, request_id, month, reserved_until)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      user.id,
      slot.kind,
      slot.id,
      quota.month,
      new Date(clock().getTime() + RESERVATION_MS),
    ],
  );
  return slot;
}

/**
 * Runs a slow call against an allowance. The use is reserved first, so racing
 * calls cannot pass the limit, and is given back if `work` throws, the caller
 * leaves, or `worthCharging` turns the result down.
 */
export async function withQuota<Result>(
  context: Context,
  userId: string,
  use: Use & { worthCharging?: (result: Result) => boolean },
  work: () => Promise<Result>,
): Promise<{ result: Result; quota: Quota }> {
  const slot = await withUser(context, userId, user =>
    reserve(context, user, use),
  );
  const settle = (charged: boolean) =>
    withUser(context, userId, async user => {
      const change = charged
        ? 'UPDATE quota_uses SET reserved_until = NULL'
        : 'DELETE FROM quota_uses';
      await context.db.query(
        `${change} WHERE user_id = $1 AND kind = $2 AND request_id = $3`,
        [userId, slot.kind, slot.id],
      );
      return readQuota(context, user);
    });

  let result: Result;
  try {
    result = await work();
    use.signal.throwIfAborted();
  } catch (error) {
    const quota = await settle(false);
    throw error instanceof Refusal
      ? new Refusal(error.code, error.message, { ...error.extra, quota })
      : error;
  }
  return { result, quota: await settle(use.worthCharging?.(result) ?? true) };
}
