import { randomInt } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import type { Session } from '@pit/core/schemas/account';
import type { Context } from './context';
import { keyedHash } from './keyedHash';
import { deliverCode } from './mail';
import { countTry } from './rateLimits';
import { openSession, userIdFor } from './sessions';

const LIFETIME_MINUTES = 10;
const TRIES = 5;
const HOUR = 3600;

const CODES_PER_EMAIL = { name: 'code-email', points: 10, seconds: HOUR };
const CODES_PER_ADDRESS = { name: 'code-address', points: 300, seconds: HOUR };
const CHECKS_PER_ADDRESS = { name: 'check', points: 600, seconds: HOUR };

/** A new code replaces the one before it. */
export async function sendCode(
  context: Context,
  email: string,
  address: string,
): Promise<void> {
  await countTry(context, CODES_PER_ADDRESS, address);
  await countTry(context, CODES_PER_EMAIL, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await context.db.query(
    `INSERT INTO sign_in_codes VALUES ($1, $2, 0, $3)
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $2, tries = 0, expires_at = $3`,
    [
      keyedHash(context, email),
      keyedHash(context, `${email} ${code}`),
      new Date(context.clock().getTime() + LIFETIME_MINUTES * 60_000),
    ],
  );
  await deliverCode(context, email, code, LIFETIME_MINUTES);
}

export async function checkCode(
  context: Context,
  { email, code }: { email: string; code: string },
  address: string,
): Promise<Session> {
  await countTry(context, CHECKS_PER_ADDRESS, address);
  const { db } = context;
  const outcome = await db.transaction(async () => {
    const [attempt] = await db.query<{ right: boolean }>(
      `UPDATE sign_in_codes SET tries = tries + 1
       WHERE email_hash = $1 AND tries < ${TRIES} AND expires_at > $3
       RETURNING code_hash = $2 AS "right"`,
      [
        keyedHash(context, email),
        keyedHash(context, `${email} ${code}`),
        context.clock(),
      ],
    );
    if (!attempt?.right) {
      // Returned, not thrown: a wrong try must be committed to count.
      return attempt
        ? 'That code is not right. Check it and try again.'
        : 'That code is used up or has expired. Ask for a new one.';
    }
    await forgetCode(context, email);
    return openSession(context, await userIdFor(context, email));
  });
  if (typeof outcome === 'string') {
    throw new Refusal('unauthorized', outcome);
  }
  return outcome;
}

export async function forgetCode(
  context: Context,
  email: string,
): Promise<void> {
  await context.db.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [
    keyedHash(context, email),
  ]);
}
