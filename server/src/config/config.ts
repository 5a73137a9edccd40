import envPaths from 'env-paths';
import { z } from 'zod';
import { aiSettings, checkAiSettings } from './ai';
import { appleSettings, checkAppleSettings } from './apple';
import { feedSettings } from './feeds';
import { urlOf } from './kinds';
import { checkStoreSettings, storeSettings } from './stores';

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) <= 65535,
      'must be a port from 0 to 65535',
    )
    .transform(Number)
    .default(3000),
  DATA_DIR: z
    .string()
    .default(envPaths('passive-income-tracker', { suffix: '' }).data),
  DATABASE_URL: urlOf('postgres', 'postgresql').optional(),
  TOKEN_SECRET: z
    .string()
    .min(32, 'must have 32 characters or more')
    .optional(),
  SMTP_URL: urlOf('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^\d$/, 'must be the number of proxies in front of the server')
    .transform(Number)
    .default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  BILLING: z.enum(['local', 'stores']).optional(),
  ...feedSettings,
  ...aiSettings,
  ...appleSettings,
  ...storeSettings,
});

export type Config = z.infer<typeof settingsSchema> & {
  BILLING: 'local' | 'stores';
};

/** Something that the operator must put right. Shown without a stack trace. */
export class SetupError extends Error {}

/** Reads the environment, where an empty value counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const result = settingsSchema
    .superRefine(checkAiSettings)
    .superRefine(checkAppleSettings)
    .superRefine(checkStoreSettings)
    .safeParse(
      Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
    );
  if (!result.success) {
    throw new SetupError(
      result.error.issues
        .map(issue => `Bad setting ${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  const settings = result.data;
  const othersCanSignIn = settings.SMTP_URL ?? settings.APPLE_CLIENT_ID;
  return {
    ...settings,
    BILLING: settings.BILLING ?? (othersCanSignIn ? 'stores' : 'local'),
  };
}
