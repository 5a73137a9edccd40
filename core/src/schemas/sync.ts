import { z } from 'zod';
import { accountSchema } from './account';
import { holdingSchema } from './holding';
import { marketReplySchema } from './market';
import { paymentSchema, seriesSchema } from './payment';
import { settingsSchema } from './settings';
import { snapshotSchema } from './snapshot';

export const syncQuerySchema = z.object({
  /** From the last reply; left out, everything is sent. */
  cursor: z.string().max(100).optional(),
});

/**
 * Reply of `GET /sync`: what changed since the cursor, deletions included as
 * records with `deletedAt`. A part with no change is left out.
 */
export const syncReplySchema = z.object({
  cursor: z.string(),
  /** Ask again at once with the new cursor. */
  more: z.boolean(),
  /** The cursor was not this database's: drop the copy, then apply this. */
  reset: z.literal(true).optional(),
  /** Some price is over an hour old, so `GET /market` may find a newer one. */
  marketDue: z.literal(true).optional(),
  account: accountSchema.optional(),
  settings: settingsSchema.optional(),
  holdings: z.array(holdingSchema).optional(),
  payments: z.array(paymentSchema).optional(),
  series: z.array(seriesSchema).optional(),
  snapshots: z.array(snapshotSchema).optional(),
  /** Its instruments are the changed ones, to be merged. */
  market: marketReplySchema.optional(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;
