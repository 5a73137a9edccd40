import type { CsvOptions, CsvPreview } from '@pit/core/schemas/csvImport';
import type { ReviewRow } from '@pit/core/schemas/review';
import type { Context } from '../context';
import type { Caller } from '../sessions';
import { todayOf } from '../users';
import { readCsvAside } from './offThread';
import { resolveIsins } from './resolveIsins';

/** A write would be refused for such a date, and the whole import with it. */
function withoutFutureDates(row: ReviewRow, today: string): ReviewRow {
  return (['manualValueOn', 'heldSince'] as const)
    .filter(name => (row[name] ?? '') > today)
    .reduce(
      (last, name) => ({
        ...last,
        [name]: null,
        doubts: [...last.doubts, name],
      }),
      row,
    );
}

/** What a file would bring to this user. Nothing is stored. */
export async function previewCsv(
  context: Context,
  caller: Caller,
  bytes: Buffer,
  options: CsvOptions,
  signal: AbortSignal,
): Promise<CsvPreview> {
  const preview = await readCsvAside(context, bytes, options, signal);
  const today = todayOf(context, caller);
  const rows = await resolveIsins(context, preview.rows);
  const stored = await context.db.query<{ id: string }>(
    'SELECT id FROM payments WHERE user_id = $1 AND id = ANY($2)',
    [caller.id, preview.payments.map(({ id }) => id)],
  );
  const saved = new Set(stored.map(({ id }) => id));
  return {
    ...preview,
    rows: rows.map(row => withoutFutureDates(row, today)),
    payments: preview.payments.map(payment => ({
      ...payment,
      saved: saved.has(payment.id),
    })),
  };
}
