import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { email } from '@pit/core/schemas/fields';
import { z } from 'zod';
import { privateKeyFile, readFrom, requireTogether } from './credentials';
import { webUrl } from './kinds';

const listOf = (text: string) => text.split(',').map(item => item.trim());

const appStoreSchema = z.object({
  APP_STORE_URL: webUrl,
  APP_STORE_SANDBOX_URL: webUrl,
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'must be a number'),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: privateKeyFile,
  APP_STORE_ROOT_FILES: readFrom('readable certificate files', paths =>
    listOf(paths).map(path => new X509Certificate(readFileSync(path)).raw),
  ),
});
export type AppStoreSettings = z.infer<typeof appStoreSchema>;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: webUrl,
});

const playSchema = z.object({
  PLAY_URL: webUrl,
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_KEY_FILE: readFrom('a service account’s readable JSON key', path =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
  ),
});
export type PlaySettings = z.infer<typeof playSchema>;

export const storeSettings = {
  ...appStoreSchema.partial().shape,
  ...playSchema.partial().shape,
  /** The accounts that get Pro for a store's free test purchase. */
  STORE_TESTERS: z.string().transform(listOf).pipe(z.array(email)).default([]),
};

export function checkStoreSettings(
  settings: Partial<AppStoreSettings & PlaySettings>,
  context: Pick<z.RefinementCtx, 'addIssue'>,
): void {
  requireTogether(appStoreSchema.keyof().options)(settings, context);
  requireTogether(playSchema.keyof().options)(settings, context);
}

/** One stands for all, since the server does not start with a part of them. */
export const hasAppStore = (
  settings: Partial<AppStoreSettings>,
): settings is AppStoreSettings => Boolean(settings.APP_STORE_URL);

export const hasPlay = (
  settings: Partial<PlaySettings>,
): settings is PlaySettings => Boolean(settings.PLAY_URL);
