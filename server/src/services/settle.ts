import { dueBookings } from '@pit/core/income/bookings';
import type { Portfolio } from '@pit/core/portfolio';
import type { Reminder } from '@pit/core/reminders/reminder';
import { LRUCache } from 'lru-cache';
import type { User } from '../db/models/accounts';
import { perServer, type Context } from './context';
import { loadNumbersInput, loadPortfolio } from './portfolio';
import {
  dividendReminders,
  hasMilestoneAhead,
  raiseMilestone,
  recordReminders,
} from './reminders';
import type { Caller } from './sessions';
import { dueSnapshots } from './snapshots';
import { numbersVersionOf } from './summary';
import { storeChanges, todayOf, withUser } from './users';

const isSettled = (context: Context, user: User) =>
  user.settledOn === todayOf(context, user) && user.settledSeq === user.seq;

/**
 * Brings a user up to today: books the dividends, interest and recurring
 * entries that are due, however long ago, takes today's snapshot and raises
 * the milestone. Call it inside `withUser`, with the whole portfolio if it is
 * at hand. It gives the reminders that are due, and records none.
 */
export async function settleUser(
  context: Context,
  user: User,
  whole?: Portfolio,
): Promise<Reminder[]> {
  if (!whole && isSettled(context, user)) {
    return [];
  }
  const today = todayOf(context, user);
  // A write books what it causes, so within a day only the snapshot is due.
  const booksDue = whole || user.settledOn !== today;
  const load = booksDue ? loadPortfolio : loadNumbersInput;
  const portfolio = whole ?? (await load(context, user));
  const payments = booksDue ? dueBookings(portfolio, context.clock()) : [];
  await storeChanges(context, user, {
    payments,
    snapshots: await dueSnapshots(context, user.id, portfolio),
  });
  const reminders = [
    ...(await dividendReminders(context, user)),
    ...(await raiseMilestone(context, user, portfolio)),
  ];
  const progress = { settledOn: today, settledSeq: user.seq };
  await context.db.models.User.update(progress, { where: { id: user.id } });
  Object.assign(user, progress);
  return reminders;
}

export const settle = (context: Context, userId: string): Promise<User> =>
  withUser(context, userId, async user => {
    await recordReminders(context, user, await settleUser(context, user));
    return user;
  });

/** For a read of Payments that comes before the job has reached this user. */
export async function withPaymentsBooked(
  context: Context,
  caller: Caller,
): Promise<Caller> {
  return caller.settledOn === todayOf(context, caller)
    ? caller
    : { ...caller, ...(await settle(context, caller.id)) };
}

/** The version of each user's numbers that their milestone was last held to. */
const checkedOf = perServer(
  () => new LRUCache<string, string>({ max: 10_000 }),
);

/** Also finds a milestone that only a new rate or price has brought. */
export async function settleReminders(
  context: Context,
  caller: Caller,
): Promise<void> {
  const checked = checkedOf(context);
  if (
    isSettled(context, caller) &&
    checked.get(caller.id) === numbersVersionOf(context, caller)
  ) {
    return;
  }
  const settled = await withUser(context, caller.id, async user => {
    const reminders =
      isSettled(context, user) && hasMilestoneAhead(user)
        ? await raiseMilestone(
            context,
            user,
            await loadNumbersInput(context, user),
          )
        : await settleUser(context, user);
    await recordReminders(context, user, reminders);
    return user;
  });
  checked.set(caller.id, numbersVersionOf(context, { ...caller, ...settled }));
}
