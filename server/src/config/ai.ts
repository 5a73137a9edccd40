import { z } from 'zod';
import { requireTogether } from './credentials';
import { webUrl } from './kinds';

export const aiSettings = {
  AI_BASE_URL: webUrl.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  SPEECH_BASE_URL: webUrl.optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 120,
      'must be a number of seconds from 1 to 120',
    )
    .transform(Number)
    .default(60),
};

type AiSettings = z.infer<z.ZodObject<typeof aiSettings>>;

/** For `superRefine`: names what a half-described endpoint lacks. */
export function checkAiSettings(
  settings: AiSettings,
  context: Pick<z.RefinementCtx, 'addIssue'>,
): void {
  for (const prefix of ['AI', 'SPEECH'] as const) {
    requireTogether(
      [`${prefix}_BASE_URL`, `${prefix}_MODEL`],
      [`${prefix}_API_KEY`],
    )(settings, context);
  }
}
