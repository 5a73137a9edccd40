import { z } from 'zod';
import * as field from './fields';
import { holdingTypeSchema } from './holding';
import { paymentKindSchema } from './payment';

const byCurrency = z.partialRecord(field.currency, field.figure);

/**
 * A user's numbers on one day. Amounts stay in their own currencies, beside
 * that day's rates, so the history survives a change of base currency.
 */
export const snapshotSchema = z.object({
  date: field.date,
  complete: z.boolean(),
  /** Units per 1 of that day's base: those held so far, and each base since. */
  rates: byCurrency,
  values: z.partialRecord(holdingTypeSchema, byCurrency),
  monthlyIncome: z.partialRecord(paymentKindSchema, byCurrency),
  /** What prices did to the previous snapshot's quantities. */
  priceMoves: byCurrency,
  /**
   * Each quoted holding's position, which the next `priceMoves` start from.
   * Only the newest snapshot keeps them.
   */
  marks: z
    .array(
      z.object({
        holdingId: field.id,
        instrument: z.string(),
        quantity: field.figure,
        price: field.figure,
        currency: field.currency,
        /** The day whose units the quantity and price are in. */
        unitsOn: field.date,
      }),
    )
    .nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
