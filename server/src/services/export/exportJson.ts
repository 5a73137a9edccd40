import { exportPieces, type ExportContent } from '@pit/core/export/write';
import { instrumentOf } from '@pit/core/holdings/instrument';
import { withSplits } from '@pit/core/holdings/splits';
import { compareDates } from '@pit/core/time/calendar';
import type { User } from '../../db/models/accounts';
import { readRecords } from '../../db/records';
import type { Context } from '../context';
import { readMarket } from '../market/read';
import { settle } from '../settle';
import { accountDeleted, accountOf } from '../users';
import { readSavedTexts } from './savedTexts';
import { INFORMATIVE_TABLES } from './tables';

async function readAccount(context: Context, user: User) {
  const account: ExportContent['account'] = {
    ...accountOf(context, user),
    createdAt: user.createdAt.toISOString(),
  };
  for (const [table, { name, columns }] of Object.entries(INFORMATIVE_TABLES)) {
    const rows = await context.db.query(
      `SELECT ${columns} FROM ${table} WHERE user_id = $1 ORDER BY 1`,
      [user.id],
    );
    account[name] = rows.map(row =>
      Object.fromEntries(
        Object.entries(row).map(([column, value]) => [
          column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
          value instanceof Date ? value.toISOString() : value,
        ]),
      ),
    );
  }
  return account;
}

async function readContent(
  context: Context,
  userId: string,
): Promise<ExportContent> {
  const { db, clock } = context;
  const user = await db.models.User.findByPk(userId, { raw: true });
  if (!user) {
    throw accountDeleted();
  }
  const holdings = await readRecords(db, 'holdings', userId, 'ORDER BY id');
  const market = await readMarket(context, holdings);
  return {
    exportedAt: clock().toISOString(),
    origin: 'server',
    account: await readAccount(context, user),
    milestone: user.milestone,
    settings: user.settings,
    // Applied, so that quantities are right on a server that knows no splits.
    holdings: holdings.map(holding =>
      withSplits(holding, instrumentOf(holding, market)),
    ),
    series: await readRecords(db, 'series', userId, 'ORDER BY id'),
    // Sorted here, since the database would spill a large account's to disk.
    payments: (await readRecords(db, 'payments', userId)).sort(
      (one, other) =>
        compareDates(one.payDate, other.payDate) ||
        (one.id < other.id ? -1 : 1),
    ),
    snapshots: await readRecords(db, 'snapshots', userId, 'ORDER BY date'),
    ...(await readSavedTexts(context, userId)),
  };
}

/**
 * Everything stored about a user, as of one moment. It is read whole before
 * any of it is sent, so a slow download holds no connection to the database.
 */
export async function exportJson(
  context: Context,
  userId: string,
): Promise<Iterable<string>> {
  await settle(context, userId);
  return exportPieces(
    await context.db.consistently(() => readContent(context, userId)),
  );
}
