import { randomInt } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import { INVITE_CODE_LENGTH, type Invite } from '@pit/core/schemas/family';
import type { Context } from '../context';
import { keyedHash } from '../keyedHash';
import { countTry } from '../rateLimits';
import { lockUsers, withUser } from '../users';

/** Without the characters that are mistaken for each other. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_LIFE_MS = 48 * 3_600_000;

const TRIES_PER_USER = { name: 'family-user', points: 10, seconds: 3600 };
const TRIES_PER_ADDRESS = {
  name: 'family-address',
  points: 100,
  seconds: 3600,
};

/** The same for every cause, so that it tells nothing about other people. */
const unusableCode = () =>
  new Refusal(
    'invalid',
    'That code is wrong, used or expired. Ask your partner for a new one.',
  );

export async function partnerOf(
  { db }: Context,
  userId: string,
): Promise<string | undefined> {
  const [link] = await db.query<{ id: string }>(
    'SELECT partner_id AS id FROM family_links WHERE user_id = $1',
    [userId],
  );
  return link?.id;
}

async function requireUnlinked(context: Context, userId: string) {
  if (await partnerOf(context, userId)) {
    throw new Refusal(
      'conflict',
      'A family has two members. Leave yours before you link with someone else.',
    );
  }
}

/** Like `withUser`, with the other's row held too. */
const withPair = <Result>(
  context: Context,
  pair: [userId: string, otherId: string],
  work: () => Promise<Result>,
) =>
  context.db.transaction(async () => {
    await lockUsers(context, pair);
    return withUser(context, pair[0], work);
  });

/** A new code takes the place of the user's earlier one. */
export const invite = (context: Context, userId: string): Promise<Invite> =>
  withUser(context, userId, async () => {
    await requireUnlinked(context, userId);
    const code = Array.from(
      { length: INVITE_CODE_LENGTH },
      () => ALPHABET[randomInt(ALPHABET.length)],
    ).join('');
    const expires = new Date(context.clock().getTime() + INVITE_LIFE_MS);
    await context.db.query(
      `INSERT INTO family_invites (user_id, code_hash, expires_at)
       VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3`,
      [userId, keyedHash(context, code), expires],
    );
    return { code, expiresAt: expires.toISOString() };
  });

export async function accept(
  context: Context,
  userId: string,
  code: string,
  address: string,
): Promise<void> {
  const { db, clock } = context;
  await countTry(context, TRIES_PER_USER, userId);
  await countTry(context, TRIES_PER_ADDRESS, address);
  await requireUnlinked(context, userId);
  const findInviter = async () => {
    const [found] = await db.query<{ id: string }>(
      `SELECT user_id AS id FROM family_invites
       WHERE code_hash = $1 AND expires_at > $2`,
      [keyedHash(context, code), clock()],
    );
    return found?.id;
  };
  const inviterId = await findInviter();
  if (!inviterId) {
    throw unusableCode();
  }
  if (inviterId === userId) {
    throw new Refusal(
      'invalid',
      'That is your own code. Your partner enters it in their app.',
    );
  }
  const pair: [string, string] = [userId, inviterId];
  await withPair(context, pair, async () => {
    await requireUnlinked(context, userId);
    // Linking ends both members' invites, so an inviter who has one is free.
    if ((await findInviter()) !== inviterId) {
      throw unusableCode();
    }
    await db.query('DELETE FROM family_invites WHERE user_id = ANY($1)', [
      pair,
    ]);
    await db.query(
      `INSERT INTO family_links (user_id, partner_id, linked_at)
       VALUES ($1, $2, $3), ($2, $1, $3)`,
      [...pair, clock()],
    );
  });
}

/** Ends the link for both members, or withdraws an open invite. */
export async function leave(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const partnerId = await partnerOf(context, userId);
  let outdated = false;
  await withPair(context, [userId, partnerId ?? userId], async () => {
    outdated = (await partnerOf(context, userId)) !== partnerId;
    if (!outdated) {
      const members = partnerId ? [userId, partnerId] : [userId];
      for (const table of ['family_links', 'family_invites', 'member_totals']) {
        await db.query(`DELETE FROM ${table} WHERE user_id = ANY($1)`, [
          members,
        ]);
      }
    }
  });
  // The link changed before the locks were held, so they were the wrong ones.
  if (outdated) {
    await leave(context, userId);
  }
}
