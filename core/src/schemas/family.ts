import { z } from 'zod';
import * as field from './fields';

export const INVITE_CODE_LENGTH = 8;

/** Reply of `POST /family/invite`. The code cannot be read again. */
export const inviteSchema = z.object({
  code: z.string(),
  expiresAt: field.instant,
});
export type Invite = z.infer<typeof inviteSchema>;

/** Reply of `GET /family/link`. */
export const linkSchema = z.object({ linked: z.boolean() });

/** Body of `POST /family/accept`. Case, spaces and hyphens do not matter. */
export const acceptSchema = z.object({
  code: z
    .string('is required')
    .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
    .length(
      INVITE_CODE_LENGTH,
      `must have ${INVITE_CODE_LENGTH} letters and digits`,
    ),
});
