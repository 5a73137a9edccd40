import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2026-03-01T12:00:00Z' });
});
afterAll(() => server.stop());

async function codeFor(email) {
  await server.guest.ok('POST', '/auth/code', { email });
  return server.codeFor(email.toLowerCase());
}
const verify = (email, code) =>
  server.guest.send('POST', '/auth/verify', { email, code });
const other = code => (code === '000000' ? '000001' : '000000');

it('signs in with a code that works once, whatever the case of the email', async () => {
  const code = await codeFor('Once@Example.com');
  const first = await verify('once@example.COM', code);
  expect(first.status).toBe(200);
  expect((await verify('once@example.com', code)).status).toBe(401);
  const again = await verify(
    'once@example.com',
    await codeFor('once@example.com'),
  );
  expect(again.body.userId).toBe(first.body.userId);
});

it('stores neither the code nor the email while a code is open', async () => {
  const code = await codeFor('hashed@example.com');
  const rows = await server.context.db.query('SELECT * FROM sign_in_codes');
  expect(rows.length).toBeGreaterThan(0);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`"${code}"|hashed@`));
});

it.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = `tries${tries}@example.com`;
  const code = await codeFor(email);
  for (let count = 0; count < tries; count++) {
    expect((await verify(email, other(code))).status).toBe(401);
  }
  expect((await verify(email, code)).status).toBe(status);
});

it('lets a code expire after 10 minutes', async () => {
  const early = await codeFor('early@example.com');
  const late = await codeFor('late@example.com');
  server.setTime('2026-03-01T12:09:59Z');
  expect((await verify('early@example.com', early)).status).toBe(200);
  server.setTime('2026-03-01T12:10:00Z');
  expect((await verify('late@example.com', late)).status).toBe(401);
});

it('limits codes per email, yet allows 100 sign-ins from one address', async () => {
  for (let count = 0; count < 100; count++) {
    const email = `crowd${count}@example.com`;
    expect((await verify(email, await codeFor(email))).status).toBe(200);
  }
  for (let count = 0; count < 10; count++) {
    await codeFor('eager@example.com');
  }
  const refused = await server.guest.send('POST', '/auth/code', {
    email: 'eager@example.com',
  });
  expect([refused.status, refused.body.error.code]).toEqual([
    429,
    'rate_limited',
  ]);
});

it('revokes one token, or all, and keeps the rest over a restart', async () => {
  const options = { email: 'phones@example.com', settings: null };
  const [first, second, third] = [
    await server.newUser(options),
    await server.newUser(options),
    await server.newUser(options),
  ];
  const signOut = (user, body = {}) =>
    user.send('POST', '/auth/sign-out', body);
  await signOut(first);
  await server.restart();
  expect((await signOut(first)).body.error.code).toBe('unauthorized');
  expect((await signOut(second, { everywhere: true })).status).toBe(200);
  expect((await signOut(third)).status).toBe(401);
});

it('opens no sample account on a real server', async () => {
  expect((await server.guest.send('POST', '/auth/demo')).status).toBe(404);
});
