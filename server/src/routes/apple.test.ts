import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { startAppleStandIn } from '../../test/appleStandIn';
import { rsaKeys } from '../../test/standInParts';
import { startTestServer } from '../../test/testServer';
import { readConfig } from '../config/config';

let apple, server;
beforeAll(async () => {
  apple = await startAppleStandIn();
  server = await startTestServer({
    env: { ...apple.env, LOG_LEVEL: 'silent' },
  });
});
afterEach(() => {
  apple.down = false;
});
afterAll(() => Promise.all([server.stop(), apple.stop()]));

async function signIn(claims = {}, key?) {
  const { nonce } = await server.guest.ok('POST', '/auth/apple/nonce');
  const id = randomUUID();
  const all = {
    sub: id,
    email: `${id}@example.com`,
    email_verified: 'true',
    ...claims,
  };
  const identityToken = await apple.tokenFor(nonce, all, key);
  const sent = { nonce, identityToken, authorizationCode: all.sub };
  return { sent, ...(await server.guest.send('POST', '/auth/apple', sent)) };
}

it('opens the account of a verified email, and keeps it when the email changes', async () => {
  const { userId } = await server.newUser({ email: 'ada@example.com' });
  const first = await signIn({ sub: 'ada', email: 'Ada@example.com' });
  expect(first.body.userId).toBe(userId);
  expect((await signIn({ sub: 'ada' })).body.userId).toBe(userId);
});

it.each([
  ['has expired', { exp: 1 }],
  ['is for another app', { aud: 'app.other' }],
  ['is from another issuer', { iss: 'someone' }],
  ['has another nonce', { nonce: 'other' }],
  ['has no verified email', { email_verified: 'false' }],
  ['is forged', {}, rsaKeys().privateKey],
])('refuses a token that %s', async (_, claims, key = undefined) => {
  expect((await signIn(claims, key)).status).toBe(401);
});

it('takes a nonce once', async () => {
  const { sent, status } = await signIn();
  const again = await server.guest.send('POST', '/auth/apple', sent);
  expect([status, again.status]).toEqual([200, 401]);
});

it('keeps the refresh token when Apple refuses a later code', async () => {
  await signIn({ sub: 'twice' });
  const { body } = await signIn({ sub: 'twice' });
  await server
    .withToken(body.token)
    .ok('DELETE', '/account', { confirm: 'DELETE' });
  await server.idle();
  expect(apple.revoked).toContain('refresh-twice');
});

it.each([false, true])(
  'deletes the account, with Apple down: %s',
  async down => {
    const { body, sent } = await signIn();
    const user = server.withToken(body.token);
    apple.down = down;
    await user.ok('DELETE', '/account', { confirm: 'DELETE' });
    await server.idle();
    expect((await user.send('GET', '/settings')).body.error.code).toBe(
      'account_deleted',
    );
    expect(apple.revoked.includes(`refresh-${sent.authorizationCode}`)).toBe(
      !down,
    );
  },
);

it('bills through the stores, and names a missing or bad setting', () => {
  expect(readConfig(apple.env).BILLING).toBe('stores');
  expect(() => readConfig({ APPLE_CLIENT_ID: 'a' })).toThrow(
    'APPLE_URL: is required',
  );
  expect(() =>
    readConfig({ ...apple.env, APPLE_KEY_FILE: 'missing.p8' }),
  ).toThrow('APPLE_KEY_FILE: must name');
  expect(() => readConfig({ PLAY_PACKAGE_NAME: 'a' })).toThrow(
    'PLAY_KEY_FILE: is required',
  );
});
