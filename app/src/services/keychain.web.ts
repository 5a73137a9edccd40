import { sessionSchema } from '@pit/core/schemas/account';
import type { Keychain } from './device';
import { parseJson } from './parseJson';

const KEY = 'token';

/** A browser has no keychain, so the token is in the origin's storage. */
export const keychain: Keychain = {
  read: async () =>
    sessionSchema.safeParse(parseJson(localStorage.getItem(KEY))).data ?? null,
  write: async session => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
