import { prepareRevocation } from './apple/signIn';
import type { Context } from './context';
import { forgetTries } from './rateLimits';
import { forgetCode } from './signInCodes';
import { forgetSummary } from './summary';
import { withUser } from './users';

/**
 * Erases a user in one transaction. Every table that names a user cascades
 * from `users`. A job or a write that is at work on the user holds the same
 * row, so it either ends first and is erased too, or finds the user gone.
 */
export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const { db } = context;
  const revokeAppleGrant = await prepareRevocation(context, userId);
  await withUser(context, userId, async user => {
    // In one order, or two partners who delete at once could deadlock.
    await db.query(
      `SELECT FROM family_links WHERE $1 IN (user_id, partner_id)
       ORDER BY user_id FOR UPDATE`,
      [userId],
    );
    await db.models.User.destroy({ where: { id: userId } });
    await forgetCode(context, user.email);
    await forgetTries(context, [userId, user.email]);
  });
  forgetSummary(context, userId);
  revokeAppleGrant();
}
