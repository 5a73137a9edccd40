import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startAiStandIn } from '../../test/aiStandIn';
import { stock } from '../../test/holdings';
import { openSampleAccount } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';

let ai;
let server;
let user;
beforeAll(async () => {
  ai = await startAiStandIn();
  server = await startTestServer({ env: ai.aiEnv });
});
beforeEach(async () => {
  ai.reset();
  ai.reply = 'All is as it was.';
  user = await openSampleAccount(server);
});
afterAll(() => Promise.all([server.stop(), ai.stop()]));

const ask = (more = {}) =>
  user.send('POST', '/questions/draft', { text: 'How am I doing?', ...more });
const note = (more = {}) =>
  user.send('POST', '/notes/draft', { month: '2026-02', ...more });
const left = async () => (await user.get('/quota')).quota.questions.remaining;

it('the endpoint gets totals and the question, and no name, email, id or token', async () => {
  await user.addHolding(stock('SECRETCO', '1'));
  await note({ requestId: randomUUID() });
  await ask({ requestId: randomUUID() });
  expect(ai.requests).toHaveLength(2);
  const sent = JSON.stringify(ai.requests);
  expect(sent).toContain('€13,700.00');
  expect(sent).toContain('How am I doing?');
  const { holdings, series } = await user.get('/export');
  const names = [...holdings, ...series]
    .flatMap(({ name, symbol }) => [name, symbol])
    .filter(Boolean);
  for (const secret of [user.email, user.token, 'Lisbon', 'Berlin', ...names]) {
    expect(sent).not.toContain(secret);
  }
  expect(sent).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-/i);
});

it('a reply with computed figures is passed on, with any caveat added', async () => {
  ai.reply = 'You own €13,700.00, and 55.3% of your spending is covered.';
  expect((await ask()).body).toMatchObject({ text: ai.reply, wordedBy: 'ai' });
  await user.addHolding(stock('UNPRICED', '1'));
  expect((await ask()).body.text).toContain('These totals are incomplete');
});

it('a made-up figure is never shown: a note falls back, a question is free', async () => {
  ai.reply = 'You own €99,999.00.';
  const written = await note();
  expect(written.body.wordedBy).toBe('template');
  const answered = await ask({ text: 'Do I own €99,999.00?' });
  expect([answered.status, await left()]).toEqual([502, 5]);
  expect(JSON.stringify([written.body, answered.body])).not.toContain('99,999');
});

it('a failing endpoint costs nothing, and a retry is charged once', async () => {
  const requestId = randomUUID();
  ai.behaviour = 'fail';
  expect([(await ask({ requestId })).status, await left()]).toEqual([502, 5]);
  ai.behaviour = 'answer';
  await ask({ requestId });
  expect([(await ask({ requestId })).status, await left()]).toEqual([200, 4]);
});

it('racing requests never pass a quota', async () => {
  const race = async (call, count) => {
    const replies = await Promise.all(
      Array.from({ length: count }, () => call()),
    );
    return replies.map(({ status }) => status).sort();
  };
  expect(await race(ask, 8)).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
  expect(await race(note, 3)).toEqual([200, 429, 429]);
  expect(ai.requests).toHaveLength(6);
});
