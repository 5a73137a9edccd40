import { Refusal } from '@pit/core/refusal';
import type { Clock } from '@pit/core/time/clock';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';
import type { AppleSettings } from '../../config/apple';

const TIMEOUT_MS = 5000;

const tokensSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

/** These say that the token is bad. Other errors say that Apple did not answer. */
const BAD_TOKEN = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function openAppleClient(settings: AppleSettings, clock: Clock) {
  const issuer = new URL(settings.APPLE_URL).origin;
  const keys = createRemoteJWKSet(new URL('/auth/keys', issuer), {
    timeoutDuration: TIMEOUT_MS,
  });

  async function post(path: string, fields: Record<string, string>) {
    const now = clock();
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(settings.APPLE_CLIENT_ID)
      .setAudience(issuer)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + 5 * 60_000))
      .sign(settings.APPLE_KEY_FILE);
    const response = await fetch(new URL(path, issuer), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.APPLE_CLIENT_ID,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      throw Object.assign(new Error('Apple refused.'), {
        code: response.status,
      });
    }
    return response;
  }

  return {
    /** The token's claims, or null if it is not Apple's, ours and current. */
    async verify(identityToken: string) {
      try {
        const { payload } = await jwtVerify(identityToken, keys, {
          algorithms: ['RS256'],
          issuer,
          audience: settings.APPLE_CLIENT_ID,
          requiredClaims: ['exp'],
          currentDate: clock(),
        });
        return payload;
      } catch (error) {
        if (BAD_TOKEN.some(kind => error instanceof kind)) {
          return null;
        }
        throw new Refusal(
          'upstream',
          'Apple did not answer. Try again, or sign in with your email.',
        );
      }
    },

    /** The refresh token, which is what a later revocation needs. */
    async exchange(code: string, subject: string) {
      const response = await post('/auth/token', {
        code,
        grant_type: 'authorization_code',
      });
      const tokens = tokensSchema.parse(await response.json());
      return decodeJwt(tokens.id_token).sub === subject
        ? tokens.refresh_token
        : null;
    },

    revoke: (token: string) =>
      post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
