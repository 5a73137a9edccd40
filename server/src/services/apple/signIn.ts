import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import type { AppleSignIn } from '@pit/core/schemas/appleSignIn';
import { email } from '@pit/core/schemas/fields';
import { z } from 'zod';
import { hasApple } from '../../config/apple';
import { perServer, type Context } from '../context';
import { describeError } from '../log';
import { countTry } from '../rateLimits';
import { openSession, userIdFor } from '../sessions';

const NONCE_LIFETIME_MS = 10 * 60_000;
const TRIES_PER_ADDRESS = { name: 'apple', points: 600, seconds: 3600 };

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });

/** Apple writes its flags as booleans or as text. */
const verifiedEmailSchema = z.object({
  email,
  email_verified: z.literal([true, 'true']),
});

const sha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

const notConfirmed = () =>
  new Refusal('unauthorized', 'Apple’s sign-in was not confirmed. Try again.');

const appleOf = perServer(async ({ config, clock }) => {
  if (!hasApple(config)) {
    throw new Refusal('not_found', 'This server has no Apple sign-in.');
  }
  return (await import('./client')).openAppleClient(config, clock);
});

export async function issueNonce(context: Context, address: string) {
  const { db, clock } = context;
  await appleOf(context);
  await countTry(context, TRIES_PER_ADDRESS, address);
  const nonce = randomBytes(32).toString('base64url');
  await db.query('DELETE FROM apple_nonces WHERE expires_at <= $1', [clock()]);
  await db.query('INSERT INTO apple_nonces VALUES ($1, $2)', [
    sha256(nonce),
    new Date(clock().getTime() + NONCE_LIFETIME_MS),
  ]);
  return { nonce };
}

async function spendNonce({ db, clock }: Context, hash: string) {
  const spent = await db.query(
    'DELETE FROM apple_nonces WHERE hash = $1 AND expires_at > $2 RETURNING hash',
    [hash, clock()],
  );
  return spent.length > 0;
}

/** The account that this Apple user has signed in to, else their email's. */
async function accountFor(context: Context, subject: string, claims: unknown) {
  const [known] = await context.db.query<{ id: string }>(
    `SELECT id FROM users JOIN apple_grants ON user_id = id
     WHERE subject = $1 FOR UPDATE OF users`,
    [subject],
  );
  const verified = verifiedEmailSchema.safeParse(claims).data;
  const userId =
    known?.id ?? (verified && (await userIdFor(context, verified.email)));
  if (!userId) {
    throw new Refusal(
      'unauthorized',
      'Apple gave no verified email. Sign in with your email instead.',
    );
  }
  return userId;
}

export async function signInWithApple(
  context: Context,
  { nonce, identityToken, authorizationCode }: AppleSignIn,
  address: string,
): Promise<Session> {
  const apple = await appleOf(context);
  await countTry(context, TRIES_PER_ADDRESS, address);
  const payload = await apple.verify(identityToken);
  const claims = claimsSchema.safeParse(payload).data;
  if (
    claims?.nonce !== sha256(nonce) ||
    !(await spendNonce(context, claims.nonce))
  ) {
    throw notConfirmed();
  }
  const refreshToken = await apple
    .exchange(authorizationCode, claims.sub)
    .catch((error: unknown) => {
      context.log.warn(describeError(error), 'Apple gave no refresh token');
      return null;
    });
  return context.db.transaction(async () => {
    const userId = await accountFor(context, claims.sub, payload);
    await context.db.query(
      `INSERT INTO apple_grants AS known VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE
       SET subject = $2, refresh_token = coalesce($3, known.refresh_token)`,
      [userId, claims.sub, refreshToken],
    );
    return openSession(context, userId);
  });
}

/**
 * Reads the user's grant while it exists. The function that it gives revokes
 * the grant in the background, so that Apple cannot hold up a deletion.
 */
export async function prepareRevocation(context: Context, userId: string) {
  const [grant] = await context.db.query<{ token: string }>(
    `SELECT refresh_token AS token FROM apple_grants
     WHERE user_id = $1 AND refresh_token IS NOT NULL`,
    [userId],
  );
  return () => {
    if (grant) {
      context.background(async () =>
        (await appleOf(context)).revoke(grant.token),
      );
    }
  };
}
