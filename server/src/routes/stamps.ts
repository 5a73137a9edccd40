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

const withoutNulls = (body: unknown) =>
  Object.fromEntries(
    Object.entries(body ?? {}).filter(([, value]) => value !== null),
  );

/** The body of a PUT. It carries the whole record, so null means left out. */
export const wholeRecord = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(withoutNulls, schema);

/** A body as a write takes it: the stamp apart from the input. */
export const stamped = <
  Body extends z.output<z.ZodObject<typeof field.writeStamp>>,
>({
  mutationId,
  baseRevision,
  ...input
}: Body) => ({ mutationId, baseRevision, input });
