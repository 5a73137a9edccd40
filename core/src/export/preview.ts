import { z } from 'zod';
import { byId } from '../collections';
import { countTradables } from '../holdings/freeLimit';
import { LIMITS } from '../limits';
import { isLive } from '../records';
import type { Tier } from '../schemas/account';
import * as field from '../schemas/fields';
import { holdingSchema } from '../schemas/holding';
import { exportFileSchema, type ExportFile } from './file';
import type { RestoreChanges, RestoreTarget } from './merge';

/** Deleted records are not counted. */
const countsSchema = z.object({
  holdings: z.int(),
  series: z.int(),
  payments: z.int(),
  snapshots: z.int(),
  notes: z.int(),
  questions: z.int(),
});
export type RecordCounts = z.infer<typeof countsSchema>;

/** Reply of `POST /restore`: what was added or changed. */
export const restoreReplySchema = z.object({
  restored: countsSchema,
  settingsRestored: z.boolean(),
});
export type RestoreReply = z.infer<typeof restoreReplySchema>;

const previewRowSchema = holdingSchema
  .pick({ id: true, type: true, name: true, symbol: true })
  .extend({
    effect: z.enum(['add', 'update', 'undelete']),
    /** What it does to the number of stocks, funds and coins. */
    slots: z.int(),
  });
export type PreviewRow = z.infer<typeof previewRowSchema>;

/** Reply of `POST /restore/preview`: what a restore would do. */
export const restorePreviewSchema = restoreReplySchema.extend({
  exportedAt: field.instant,
  origin: exportFileSchema.shape.origin,
  inFile: countsSchema,
  /** The holdings that would change, each of which may be left out. */
  holdings: z.array(previewRowSchema),
  /** The stocks, funds and coins that the account has now. */
  tradables: z.int(),
});
export type RestorePreview = z.infer<typeof restorePreviewSchema>;

const countsOf = (records: Omit<RestoreChanges, 'settings'>): RecordCounts => ({
  holdings: records.holdings.filter(isLive).length,
  series: records.series.filter(isLive).length,
  payments: records.payments.filter(isLive).length,
  snapshots: records.snapshots.length,
  notes: records.notes.length,
  questions: records.questions.length,
});

export const replyOf = (changes: RestoreChanges): RestoreReply => ({
  restored: countsOf(changes),
  settingsRestored: changes.settings !== null,
});

export const changesNothing = (reply: RestoreReply): boolean =>
  !reply.settingsRestored &&
  Object.values(reply.restored).every(count => count === 0);

export function previewOf(
  file: ExportFile,
  target: RestoreTarget,
  changes: RestoreChanges,
): RestorePreview {
  const ownById = byId(target.holdings);
  return {
    ...replyOf(changes),
    exportedAt: file.exportedAt,
    origin: file.origin,
    inFile: countsOf(file),
    tradables: countTradables(target.holdings),
    holdings: changes.holdings
      .filter(isLive)
      .map((holding): PreviewRow => {
        const { id, type, name, symbol } = holding;
        const own = ownById.get(id);
        return {
          id,
          type,
          name,
          symbol,
          effect: own ? (isLive(own) ? 'update' : 'undelete') : 'add',
          slots: countTradables([holding]) - countTradables(own ? [own] : []),
        };
      })
      .sort((a, b) => (a.name < b.name ? -1 : 1)),
  };
}

/**
 * The stocks, funds and coins that the account would have, and how many of
 * them the tier does not allow. As for any write, only a rise is refused.
 */
export function freeLimitOf(
  preview: RestorePreview,
  tier: Tier,
  leftOut: ReadonlySet<string> = new Set(),
): { count: number; over: number } {
  const count = preview.holdings.reduce(
    (total, row) => total + (leftOut.has(row.id) ? 0 : row.slots),
    preview.tradables,
  );
  const allowed = Math.max(LIMITS.freeTradables, preview.tradables);
  return { count, over: tier === 'pro' ? 0 : Math.max(0, count - allowed) };
}
