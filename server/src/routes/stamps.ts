import * as field from '@pit/core/schemas/fields';
import { z } from 'zod';

export const idParams = z.object({ id: field.id });

/** A write's stamp, for the calls that have no body. */
export const stampQuery = z.object({
  mutationId: field.id.optional(),
  baseRevision: z
    .string()
    .regex(/^\d{1,9}$/, 'must be a whole number')
    .transform(Number)
    .optional(),
});
