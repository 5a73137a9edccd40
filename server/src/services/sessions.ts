import { randomUUID } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import { DEFAULT_SETTINGS } from '@pit/core/schemas/settings';
import jwt from 'jsonwebtoken';
import type { User } from '../db/models/accounts';
import type { Context } from './context';
import { accountDeleted } from './users';

/** The signed-in user, as of the start of the request. */
export interface Caller extends User {
  sessionId: string;
  /** Rises with every change to any price, event or rate. */
  marketVersion: number;
}

/** The id of the user with this verified email, made on first use. */
export async function userIdFor(
  { db, clock }: Context,
  email: string,
): Promise<string> {
  const [user] = await db.query<{ id: string }>(
    `INSERT INTO users (id, email, created_at, settings) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
    [randomUUID(), email, clock(), JSON.stringify(DEFAULT_SETTINGS)],
  );
  if (!user) {
    throw new Error('The database returned no user.');
  }
  return user.id;
}

export async function openSession(
  { db, clock, identity }: Context,
  userId: string,
): Promise<Session> {
  const id = randomUUID();
  await db.models.Session.create({ userId, id, createdAt: clock() });
  const token = jwt.sign({}, identity.secret, {
    subject: userId,
    jwtid: id,
    audience: identity.epoch,
    noTimestamp: true,
  });
  return { token, userId };
}

export async function closeSession(
  { db }: Context,
  caller: Caller,
  everywhere: boolean,
): Promise<void> {
  await db.models.Session.destroy({
    where: { userId: caller.id, ...(!everywhere && { id: caller.sessionId }) },
  });
}

const signInAgain = () => new Refusal('unauthorized', 'Please sign in again.');

/**
 * The audience ties a token to this database. Without it, a restored backup
 * would answer `account_deleted` to newer users, and their phones would wipe.
 */
function claimsOf({ identity }: Context, token: string): jwt.JwtPayload {
  try {
    return jwt.verify(token, identity.secret, {
      algorithms: ['HS256'],
      audience: identity.epoch,
    }) as jwt.JwtPayload;
  } catch {
    throw signInAgain();
  }
}

export async function callerOf(
  context: Context,
  token: string,
): Promise<Caller> {
  const { sub, jti } = claimsOf(context, token);
  const [caller] = await context.db.query<Caller>(
    `SELECT u.id, email, u.created_at AS "createdAt", settings, seq, milestone,
       pro_source AS "proSource", pro_expires_at AS "proExpiresAt",
       profile_seq AS "profileSeq", settled_on AS "settledOn",
       settled_seq AS "settledSeq", s.id AS "sessionId",
       (SELECT version FROM market_state) AS "marketVersion"
     FROM users u LEFT JOIN sessions s ON s.user_id = u.id AND s.id = $2
     WHERE u.id = $1`,
    [sub, jti],
  );
  if (!caller) {
    throw accountDeleted();
  }
  if (!caller.sessionId) {
    throw signInAgain();
  }
  return caller;
}
