import { z } from 'zod';
import * as field from './fields';
import { holdingFieldsSchema } from './holding';

/**
 * A holding that an import proposes. Its id is fixed here, so confirming twice
 * saves once. What could not be read is absent, for the user to fill in.
 */
export const reviewRowSchema = holdingFieldsSchema
  .partial({ currency: true })
  .extend({
    id: field.id,
    isin: z.string().optional(),
    /** The fields that the user should check against the original. */
    doubts: z.array(holdingFieldsSchema.keyof()),
  });
export type ReviewRow = z.infer<typeof reviewRowSchema>;
