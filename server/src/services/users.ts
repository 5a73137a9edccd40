import { Refusal } from '@pit/core/refusal';
import { tierAt, type Account } from '@pit/core/schemas/account';
import { dayIn } from '@pit/core/time/calendar';
import type { User } from '../db/models/accounts';
import {
  RECORD_TABLES,
  upsertRecords,
  type RecordOf,
  type RecordTable,
} from '../db/records';
import type { Context } from './context';

export const accountDeleted = () =>
  new Refusal('account_deleted', 'This account has been deleted.');

/** The user's date, in their own time zone. */
export const todayOf = (context: Context, user: Pick<User, 'settings'>) =>
  dayIn(context.clock(), user.settings.timeZone);

export function accountOf(context: Context, user: User): Account {
  const grant = {
    proSource: user.proSource,
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
  };
  const tier = tierAt(grant, context.clock());
  return tier === 'pro'
    ? { email: user.email, tier, ...grant }
    : { email: user.email, tier, proSource: null, proExpiresAt: null };
}

export function requirePro(context: Context, user: User, feature: string) {
  if (accountOf(context, user).tier !== 'pro') {
    throw new Refusal('pro_required', `${feature} needs Pro.`);
  }
}

/**
 * Runs `work` in a transaction that holds the user's row. Every change to a
 * user's data goes through here: it makes limits atomic, commits changes in
 * the order of their `seq`, and writes nothing for a user who is gone.
 */
export function withUser<Result>(
  context: Context,
  userId: string,
  work: (user: User) => Promise<Result>,
): Promise<Result> {
  const { db } = context;
  return db.transaction(async () => {
    const user = await db.models.User.findByPk(userId, {
      lock: true,
      raw: true,
    });
    if (!user) {
      throw accountDeleted();
    }
    return work(user);
  });
}

/** As `withUser`, but it does nothing for a user who has just been deleted. */
export const withUserIfAny = <Result>(
  context: Context,
  userId: string,
  work: (user: User) => Promise<Result>,
) =>
  withUser(context, userId, work).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'account_deleted')) {
      throw error;
    }
  });

/**
 * Holds several users' rows until the transaction ends. Taking them in one
 * order rules out a deadlock.
 */
export async function lockUsers({ db }: Context, ids: string[]): Promise<void> {
  await db.query(
    'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR UPDATE',
    [ids],
  );
}

type UserChanges = {
  [Table in RecordTable]?: readonly RecordOf<Table>[];
} & {
  /** Fields that the phone keeps a copy of. */
  profile?: Partial<Pick<User, 'settings' | 'proSource' | 'proExpiresAt'>>;
};

/**
 * Stores changes so that sync finds them and stored summaries are outdated.
 * Call it inside `withUser`; `user` is brought up to date.
 */
export async function storeChanges(
  { db }: Context,
  user: User,
  changes: UserChanges,
): Promise<void> {
  let seq = user.seq;
  for (const table of RECORD_TABLES) {
    const records = changes[table] ?? [];
    await upsertRecords(db, table, user.id, seq, records);
    seq += records.length;
  }
  const fields = changes.profile
    ? { ...changes.profile, seq: seq + 1, profileSeq: seq + 1 }
    : { seq };
  if (fields.seq !== user.seq) {
    await db.models.User.update(fields, { where: { id: user.id } });
    Object.assign(user, fields);
  }
}
