import { dueBookings } from '@pit/core/income/bookings';
import type { User } from '../db/models/accounts';
import type { Context } from './context';
import { loadNumbersInput, loadPortfolio } from './portfolio';
import type { Caller } from './sessions';
import { dueSnapshots } from './snapshots';
import { storeChanges, todayOf, withUser } from './users';

/**
 * Brings a user up to today: books the dividends, interest and recurring
 * entries that are due, however long ago, and takes today's snapshot. Call it
 * inside `withUser`.
 */
export async function settleUser(context: Context, user: User): Promise<void> {
  const today = todayOf(context, user);
  const booksDue = user.settledOn !== today;
  if (!booksDue && user.settledSeq === user.seq) {
    return;
  }
  // A write books what it causes, so within a day only the snapshot is due.
  const load = booksDue ? loadPortfolio : loadNumbersInput;
  const portfolio = await load(context, user);
  const payments = booksDue ? dueBookings(portfolio, context.clock()) : [];
  await storeChanges(context, user, {
    payments,
    snapshots: await dueSnapshots(context, user.id, portfolio),
  });
  const progress = { settledOn: today, settledSeq: user.seq };
  await context.db.models.User.update(progress, { where: { id: user.id } });
  Object.assign(user, progress);
}

export const settle = (context: Context, userId: string): Promise<User> =>
  withUser(context, userId, async user => {
    await settleUser(context, user);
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
