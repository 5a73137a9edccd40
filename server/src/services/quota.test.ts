import { randomUUID } from 'node:crypto';
import { Refusal } from '@pit/core/refusal';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { withQuota } from './quota';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setTime('2026-03-31T12:00:00Z'));
afterAll(() => server.stop());

const ask = (user, use = {}, work = async () => 'answer') =>
  withQuota(
    server.context,
    user.userId,
    {
      kind: 'questions',
      input: 'Why?',
      signal: new AbortController().signal,
      ...use,
    },
    work,
  );
const left = async user => (await user.get('/quota')).quota.questions.remaining;

/** Starts a call that stays in progress until `finish`. */
async function begin(user, use = {}) {
  let finish, started;
  const running = new Promise(resolve => (started = resolve));
  const call = ask(user, use, () => {
    started();
    return new Promise(resolve => (finish = resolve));
  });
  await running;
  return { call, finish };
}

test('each tier has its allowances', async () => {
  expect((await (await server.newUser()).get('/quota')).quota).toEqual({
    month: '2026-03',
    screenshots: { limit: 0, remaining: 0 },
    notes: { limit: 1, remaining: 1 },
    questions: { limit: 5, remaining: 5 },
  });
  const pro = await server.newUser({ pro: true });
  expect((await pro.get('/quota')).quota.screenshots.remaining).toBe(100);
});

test('racing calls never pass the allowance, and the refusal carries zero', async () => {
  const user = await server.newUser();
  const outcomes = await Promise.allSettled(
    Array.from({ length: 12 }, () => ask(user)),
  );
  const refused = outcomes.filter(({ status }) => status === 'rejected');
  expect(refused).toHaveLength(7);
  expect(refused[0].reason.status).toBe(429);
  expect(refused[0].reason.body.quota.questions.remaining).toBe(0);
});

test('a request is charged once, and repeated free only twice', async () => {
  const user = await server.newUser();
  const use = { requestId: randomUUID() };
  for (let turn = 0; turn < 3; turn++) {
    expect((await ask(user, use)).quota.questions.remaining).toBe(4);
  }
  await expect(ask(user, use)).rejects.toMatchObject({ code: 'conflict' });
});

test('an old id with new input is charged', async () => {
  const user = await server.newUser();
  const requestId = randomUUID();
  await ask(user, { requestId });
  await ask(user, { requestId, input: 'How?' });
  expect(await left(user)).toBe(3);
});

test('the last use of the month can be repeated when its reply is lost', async () => {
  const user = await server.newUser();
  const use = { kind: 'notes', requestId: randomUUID() };
  await ask(user, use);
  expect((await ask(user, use)).result).toBe('answer');
  await expect(ask(user, { kind: 'notes' })).rejects.toMatchObject({
    code: 'quota',
  });
});

test('a request in progress is not repeated free beside itself', async () => {
  const user = await server.newUser();
  const use = { requestId: randomUUID() };
  const { call, finish } = await begin(user, use);
  await expect(ask(user, use)).rejects.toMatchObject({ code: 'conflict' });
  finish('answer');
  expect((await call).quota.questions.remaining).toBe(4);
});

test('a failure, a cancel and an empty result cost nothing', async () => {
  const user = await server.newUser();
  await expect(
    ask(user, {}, () => Promise.reject(new Refusal('upstream', 'Down.'))),
  ).rejects.toMatchObject({
    extra: { quota: { questions: { remaining: 5 } } },
  });
  await expect(ask(user, { signal: AbortSignal.abort() })).rejects.toThrow();
  await ask(user, { worthCharging: () => false });
  expect(await left(user)).toBe(5);
});

test('the reservation of a crashed call lapses', async () => {
  const user = await server.newUser();
  const use = { requestId: randomUUID() };
  await begin(user, use);
  expect(await left(user)).toBe(4);
  server.setTime('2026-03-31T12:06:00Z');
  expect(await left(user)).toBe(5);
  expect((await ask(user, use)).quota.questions.remaining).toBe(4);
});

test('the month turns in the user’s time zone', async () => {
  const settings = { baseCurrency: 'EUR', timeZone: 'Asia/Hong_Kong' };
  const user = await server.newUser({ settings });
  await ask(user);
  server.setTime('2026-03-31T15:59:00Z');
  expect(await left(user)).toBe(4);
  server.setTime('2026-03-31T16:00:00Z');
  expect(await left(user)).toBe(5);
});
