import { z } from 'zod';

const opaque = z.string('is required').min(1, 'is required').max(10_000);

export const appleNonceSchema = z.object({ nonce: opaque });

export const appleSignInSchema = z.object({
  /** As the server gave it. The identity token carries its SHA-256. */
  nonce: opaque,
  identityToken: opaque,
  authorizationCode: opaque,
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
