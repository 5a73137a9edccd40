import { takeSnapshot, withRateFor } from '@pit/core/history/snapshot';
import type { Currency } from '@pit/core/money/currencies';
import type { Portfolio } from '@pit/core/portfolio';
import type { Snapshot } from '@pit/core/schemas/snapshot';
import { readRecords } from '../db/records';
import type { Context } from './context';
import { readRatesOn } from './market/read';

/** The snapshots to store so that today's shows this portfolio. */
export async function dueSnapshots(
  context: Context,
  userId: string,
  portfolio: Portfolio,
): Promise<Snapshot[]> {
  const [latest] = await readRecords(
    context.db,
    'snapshots',
    userId,
    'ORDER BY date DESC LIMIT 1',
  );
  const snapshot = takeSnapshot(portfolio, latest, context.clock());
  if (!snapshot) {
    return [];
  }
  return latest && latest.date !== snapshot.date
    ? [{ ...latest, marks: null }, snapshot]
    : [snapshot];
}

/** The snapshots that lack a new base currency's rate, with it added. */
export async function snapshotsWithBase(
  context: Context,
  userId: string,
  base: Currency,
): Promise<Snapshot[]> {
  const lacking = await readRecords(
    context.db,
    'snapshots',
    userId,
    'AND rates -> $2::text IS NULL',
    [base],
  );
  const tables = await readRatesOn(
    context,
    lacking.map(snapshot => snapshot.date),
  );
  return lacking.flatMap(snapshot => {
    const table = tables.get(snapshot.date);
    return table ? withRateFor(snapshot, base, table) : [];
  });
}
