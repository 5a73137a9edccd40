import { milestonesReached } from '@pit/core/numbers/milestones';
import { computeNumbers } from '@pit/core/numbers/numbers';
import type { Portfolio } from '@pit/core/portfolio';
import {
  reminderFor,
  reminderText,
  wantsReminder,
  type Reminder,
} from '@pit/core/reminders/reminder';
import type { RecordedReminder } from '@pit/core/schemas/notification';
import { dayIn } from '@pit/core/time/calendar';
import type { User } from '../db/models/accounts';
import type { Context } from './context';
import { withUser } from './users';

const MOST_LISTED = 100;

export const hasMilestoneAhead = ({ milestone, settings }: User): boolean =>
  milestone < 100 && settings.monthlySpending !== null;

/** Raises the user's milestone, and gives one reminder however far it rose. */
export async function raiseMilestone(
  context: Context,
  user: User,
  portfolio: Portfolio,
): Promise<Reminder[]> {
  if (!hasMilestoneAhead(user)) {
    return [];
  }
  const numbers = computeNumbers(portfolio, context.clock());
  const milestone = milestonesReached(numbers).at(-1) ?? 0;
  if (!numbers.complete || milestone <= user.milestone) {
    return [];
  }
  await context.db.models.User.update(
    { milestone },
    { where: { id: user.id } },
  );
  user.milestone = milestone;
  return [reminderFor('milestone', milestone)];
}

/**
 * One for each pay date of the dividends first booked since the user was last
 * settled. A restored holding counts as added when its account was opened.
 */
export async function dividendReminders(
  { db }: Context,
  user: User,
): Promise<Reminder[]> {
  const paid = await db.query<{ date: string }>(
    `SELECT DISTINCT pay_date::text AS date FROM payments
     JOIN holdings ON holdings.user_id = $1 AND holdings.id = holding_id
     WHERE payments.user_id = $1 AND payments.seq > $2 AND payments.revision = 1
       AND kind = 'dividend' AND origin = 'synced' AND NOT mistake
       AND pay_date >= greatest(added_on, $3::date)`,
    [user.id, user.settledSeq, dayIn(user.createdAt, user.settings.timeZone)],
  );
  return paid.map(({ date }) => reminderFor('dividend', date));
}

/** Keeps those that the user has switched on. Call it inside `withUser`. */
export async function recordReminders(
  { db, clock }: Context,
  user: User,
  reminders: readonly Reminder[],
): Promise<void> {
  const wanted = reminders.filter(({ kind }) =>
    wantsReminder(user.settings, kind),
  );
  if (wanted.length > 0) {
    await db.query(
      `INSERT INTO notifications (user_id, created_at, id, kind)
       SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])
       ON CONFLICT DO NOTHING`,
      [
        user.id,
        clock(),
        wanted.map(({ id }) => id),
        wanted.map(({ kind }) => kind),
      ],
    );
  }
}

export async function listReminders(
  { db }: Context,
  userId: string,
): Promise<RecordedReminder[]> {
  const rows = await db.query<Pick<RecordedReminder, 'id' | 'kind'>>(
    `SELECT id, kind FROM notifications WHERE user_id = $1
     ORDER BY created_at DESC, id LIMIT ${MOST_LISTED}`,
    [userId],
  );
  return rows.map(row => ({ ...row, ...reminderText(row.kind) }));
}

/** A user has one token: that of the device which registered last. */
export const keepPushToken = (
  context: Context,
  userId: string,
  token: string,
) =>
  withUser(context, userId, async () => {
    const { db } = context;
    await db.query('DELETE FROM push_tokens WHERE user_id = $1', [userId]);
    await db.query('INSERT INTO push_tokens (user_id, token) VALUES ($1, $2)', [
      userId,
      token,
    ]);
  });
