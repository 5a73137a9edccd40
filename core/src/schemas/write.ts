import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { holdingInputSchema, holdingSchema } from './holding';
import { paymentInputSchema, paymentSchema, seriesSchema } from './payment';
import { settingsPatchSchema, settingsSchema } from './settings';

const target = { ...field.writeStamp, id: field.id };

/** Every change that a user can make. The phone queues these. */
export const writeSchema = z.discriminatedUnion('op', [
  z.object({
    op: z.literal('putHolding'),
    ...target,
    input: holdingInputSchema,
  }),
  z.object({
    op: z.literal('deleteHolding'),
    ...target,
    mistake: z.boolean().optional(),
    /** The day of the sale, when it is sent later than it was made. */
    typedOn: field.date.optional(),
  }),
  z.object({ op: z.literal('undoHolding'), ...target }),
  z.object({
    op: z.literal('putPayment'),
    ...target,
    input: paymentInputSchema,
  }),
  z.object({ op: z.literal('deletePayment'), ...target }),
  z.object({
    op: z.literal('patchSettings'),
    ...field.writeStamp,
    input: settingsPatchSchema,
  }),
]);
export type Write = z.infer<typeof writeSchema>;

/** The record that a write names. A 409 carries it too. */
export const writeTargetSchema = z.object({
  holding: holdingSchema.optional(),
  payment: paymentSchema.optional(),
  series: seriesSchema.optional(),
  settings: settingsSchema.optional(),
});
export type WriteTarget = z.infer<typeof writeTargetSchema>;

/** Reply of `POST /writes`, whose body is one write. */
export const writeReplySchema = writeTargetSchema.extend({
  /**
   * The revision that this write made. On a replay the record may be newer,
   * and the next queued write must still be based on this one.
   */
  appliedRevision: field.revision,
});
export type WriteReply = z.infer<typeof writeReplySchema>;

/** Body of `POST /writes/batch`: all are stored, in order, or none is. */
export const writeBatchSchema = z.object({
  writes: z.array(writeSchema).max(LIMITS.holdings + LIMITS.payments),
});
