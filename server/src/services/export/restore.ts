import { overlaid } from '@pit/core/collections';
import type { ExportFile } from '@pit/core/export/file';
import { checkRestoreLimits } from '@pit/core/export/limits';
import { mergeExport, type RestoreTarget } from '@pit/core/export/merge';
import {
  previewOf,
  replyOf,
  type RestorePreview,
  type RestoreReply,
} from '@pit/core/export/preview';
import { readExport, unreadable } from '@pit/core/export/read';
import { dayIn } from '@pit/core/time/calendar';
import type { User } from '../../db/models/accounts';
import { readTables } from '../../db/records';
import type { Context } from '../context';
import { readMarket } from '../market/read';
import { watchHoldings } from '../market/watch';
import { settleUser } from '../settle';
import { snapshotsWithBase } from '../snapshots';
import { accountOf, storeChanges, withUser } from '../users';
import { addSavedTexts } from './savedTexts';

function textOf(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut off inside a character reads as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    throw unreadable('encoding');
  }
}

async function readTarget(
  { db, clock }: Context,
  user: User,
): Promise<RestoreTarget> {
  const [history] = await db.query<{ start: string | null }>(
    'SELECT min(date)::text AS start FROM snapshots WHERE user_id = $1',
    [user.id],
  );
  const texts = await db.query<{ id: string }>(
    `SELECT id FROM notes WHERE user_id = $1
     UNION ALL SELECT id FROM questions WHERE user_id = $1`,
    [user.id],
  );
  return {
    settings: user.settings,
    ...(await readTables(db, user.id, {
      holdings: '',
      series: '',
      payments: '',
    })),
    historyStart: history?.start ?? null,
    today: dayIn(clock(), 'UTC'),
    textIds: new Set(texts.map(text => text.id)),
  };
}

function plan(file: ExportFile, target: RestoreTarget, leftOut: string[]) {
  const changes = mergeExport(file, target, new Set(leftOut));
  return { changes, preview: previewOf(file, target, changes) };
}

/** What a restore of these bytes would do. It stores nothing. */
export async function previewRestore(
  context: Context,
  user: User,
  bytes: Uint8Array,
): Promise<RestorePreview> {
  const file = readExport(textOf(bytes));
  const target = await context.db.consistently(() => readTarget(context, user));
  return plan(file, target, []).preview;
}

/** Merges an export into the account, whole or not at all. */
export async function restoreExport(
  context: Context,
  userId: string,
  bytes: Uint8Array,
  leftOut: string[],
): Promise<RestoreReply> {
  const file = readExport(textOf(bytes));
  const stored = await withUser(context, userId, async user => {
    const target = await readTarget(context, user);
    const { changes, preview } = plan(file, target, leftOut);
    checkRestoreLimits(target, changes, preview, accountOf(context, user).tier);

    const { settings, notes, questions, ...records } = changes;
    await storeChanges(context, user, {
      ...records,
      ...(settings && { profile: { settings } }),
    });
    await addSavedTexts(context, userId, { notes, questions });
    const base = user.settings.baseCurrency;
    if (base) {
      const snapshots = await snapshotsWithBase(context, userId, base);
      await storeChanges(context, user, { snapshots });
    }
    user.milestone = Math.max(user.milestone, file.milestone);
    await context.db.models.User.update(
      { milestone: user.milestone },
      { where: { id: userId } },
    );
    // Here and not by the job, which would send reminders for the catching up.
    const holdings = overlaid(target.holdings, changes.holdings);
    await settleUser(context, user, {
      settings: user.settings,
      holdings,
      series: overlaid(target.series, changes.series),
      payments: overlaid(target.payments, changes.payments),
      market: await readMarket(context, holdings),
    });
    return changes;
  });
  watchHoldings(context, stored.holdings);
  return replyOf(stored);
}
