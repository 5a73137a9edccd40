import { createHash } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { ecKeys, pemOf, rsaKeys, startLoopback } from './standInParts';

/** A STAND-IN for Apple's sign-in service. A code is the subject it stands for. */
export async function startAppleStandIn() {
  const host = await startLoopback();
  const [apple, team] = [rsaKeys(), ecKeys()];
  const revoked: string[] = [];
  const sign = (claims, key = apple.privateKey) =>
    new SignJWT({
      iss: host.url,
      aud: 'app.example',
      exp: Date.now() / 1000 + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'one' })
      .sign(key);
  const checkSecret = async ({ body }, _response, next) => {
    await jwtVerify(body.client_secret, team.publicKey, {
      issuer: 'TEAM',
      subject: body.client_id,
      audience: host.url,
    });
    next();
  };
  host.app
    .get('/auth/keys', (_request, response) =>
      response.json({
        keys: [{ ...apple.publicKey.export({ format: 'jwk' }), kid: 'one' }],
      }),
    )
    .post('/auth/token', checkSecret, async ({ body }, response) =>
      response.json({
        refresh_token: `refresh-${body.code}`,
        id_token: await sign({ sub: body.code }),
      }),
    )
    .post('/auth/revoke', checkSecret, ({ body }, response) => {
      revoked.push(body.token);
      response.end();
    });

  return Object.assign(host, {
    revoked,
    tokenFor: (nonce: string, claims, key?) =>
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
