import { Refusal } from '@pit/core/refusal';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { perServer, type Context } from './context';
import { keyedHash } from './keyedHash';

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
}

const limitersOf = perServer(() => new Map<string, RateLimiterPostgres>());

function limiterFor(context: Context, limit: RateLimit) {
  const limiters = limitersOf(context);
  const limiter =
    limiters.get(limit.name) ??
    new RateLimiterPostgres({
      storeClient: context.db.sequelize,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.seconds,
    });
  limiters.set(limit.name, limiter);
  return limiter;
}

/**
 * Counts one try by `subject` on every instance, and refuses those past the
 * limit. It takes its own connection, so call it outside any transaction.
 */
export async function countTry(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await limiterFor(context, limit).consume(keyedHash(context, subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const minutes = Math.max(1, Math.ceil(outcome.msBeforeNext / 60_000));
    throw new Refusal(
      'rate_limited',
      `Too many tries. Try again in ${minutes} min.`,
    );
  }
}

/** Removes every count of these subjects. */
export async function forgetTries(
  context: Context,
  subjects: string[],
): Promise<void> {
  await context.db.query(
    `DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)`,
    [subjects.map(subject => keyedHash(context, subject))],
  );
}
