import { createHash, type KeyObject } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { ecKeys, pemOf, rsaKeys, startLoopback } from './standInParts';

/** A STAND-IN for Apple's sign-in service. A code is its subject, and works once. */
export async function startAppleStandIn() {
  const host = await startLoopback();
  const [apple, team] = [rsaKeys(), ecKeys()];
  const revoked: string[] = [];
  const sign = (claims: JWTPayload, key = apple.privateKey) =>
    new SignJWT({
      iss: host.url,
      aud: 'app.example',
      exp: Date.now() / 1000 + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'one' })
      .sign(key);
  const spentCodes = new Set<string>();
  /** Apple answers 400 with an OAuth error code. */
  const refuseIf =
    (
      error: string,
      isWrong: (body: Request['body']) => unknown,
    ): RequestHandler =>
    async ({ body }, response, next) =>
      (await isWrong(body)) ? response.status(400).json({ error }) : next();
  const checkSecret = refuseIf('invalid_client', body =>
    jwtVerify(body.client_secret, team.publicKey, {
      algorithms: ['ES256'],
      issuer: 'TEAM',
      subject: 'app.example',
      audience: host.url,
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ payload, protectedHeader }) =>
        protectedHeader.kid !== 'KEY' || payload.sub !== body.client_id,
      () => true,
    ),
  );
  const checkGrant = [
    refuseIf(
      'unsupported_grant_type',
      body => body.grant_type !== 'authorization_code',
    ),
    refuseIf('invalid_grant', body => spentCodes.has(body.code)),
  ];
  host.app
    .get('/auth/keys', (_request, response) =>
      response.json({
        keys: [{ ...apple.publicKey.export({ format: 'jwk' }), kid: 'one' }],
      }),
    )
    .post(
      '/auth/token',
      checkSecret,
      checkGrant,
      async ({ body }: Request, response: Response) => {
        spentCodes.add(body.code);
        response.json({
          access_token: `access-${body.code}`,
          token_type: 'Bearer',
          expires_in: 3600,
          refresh_token: `refresh-${body.code}`,
          id_token: await sign({ sub: body.code }),
        });
      },
    )
    .post('/auth/revoke', checkSecret, ({ body }, response) => {
      revoked.push(body.token);
      response.end();
    });

  return Object.assign(host, {
    revoked,
    tokenFor: (nonce: string, claims: JWTPayload, key?: KeyObject) =>
      sign(
        { nonce: createHash('sha256').update(nonce).digest('hex'), ...claims },
        key,
      ),
    env: {
      APPLE_URL: host.url,
      APPLE_CLIENT_ID: 'app.example',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE: host.file('key.p8', pemOf(team.privateKey)),
    },
  });
}
