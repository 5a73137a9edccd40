import type { z } from 'zod';
import { Refusal } from '../refusal';

/** Reads input by a schema, or refuses it with the name of the bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues
    .slice(0, 5)
    .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`);
  throw new Refusal('invalid', problems.join('; '));
}
