import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { Session } from '@pit/core/schemas/account';
import { pro } from '../i18n/en/pro';
import type { Backend } from './backend/client';
import { requestAppleNonce, verifyApple } from './backend/signIn';

/** Shows Apple's sheet. Null when the user closes it. */
export async function signInWithApple(
  backend: Backend,
): Promise<Session | null> {
  const { nonce } = await requestAppleNonce(backend);
  const answer = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      // The library gives Apple its SHA-256.
      nonce,
    })
    .catch(({ code }: { code?: string }) =>
      code === appleAuth.Error.CANCELED
        ? null
        : { identityToken: null, authorizationCode: null },
    );
  if (!answer) {
    return null;
  }
  const { identityToken, authorizationCode } = answer;
  if (!identityToken || !authorizationCode) {
    throw new Error(pro.appleFailed);
  }
  return verifyApple(backend, { nonce, identityToken, authorizationCode });
}
