import type { Refusal } from '@pit/core/refusal';
import type { Bearer } from '../../services/backend/client';
import { Unreachable } from '../../services/backend/errors';
import type { Keychain } from '../../services/device';
import { signedOut } from './scope';

/** Gives one user's token and never another's. It is read when first needed. */
export function bearerOf(
  keychain: Keychain,
  userId: string,
  rejected: (refusal: Refusal) => Promise<void>,
): Bearer {
  let token: string | undefined;
  return {
    rejected,
    async token() {
      if (token) {
        return token;
      }
      const stored = await keychain.read().catch(() => {
        // A locked keychain says nothing about the session.
        throw new Unreachable();
      });
      if (stored?.userId !== userId) {
        await rejected(signedOut());
        throw signedOut();
      }
      token = stored.token;
      return token;
    },
  };
}
