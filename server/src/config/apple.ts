import { z } from 'zod';
import { privateKeyFile, requireTogether } from './credentials';
import { webUrl } from './kinds';

const signInSchema = z.object({
  APPLE_URL: webUrl,
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: privateKeyFile,
});
export type AppleSettings = z.infer<typeof signInSchema>;

export const appleSettings = signInSchema.partial().shape;

export const checkAppleSettings = requireTogether(signInSchema.keyof().options);

/** One stands for all, since the server does not start with a part of them. */
export const hasApple = (
  settings: Partial<AppleSettings>,
): settings is AppleSettings => Boolean(settings.APPLE_URL);
