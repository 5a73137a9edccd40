import { randomUUID } from 'node:crypto';
import { SUGGESTED_QUESTIONS } from '@pit/core/schemas/assistant';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tablesThatMention } from '../../test/everyTable';
import { cash, stock } from '../../test/holdings';
import { openSampleAccount } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const note = (user, month) => user.ok('POST', '/notes/draft', { month });
const ask = (user, text, more = {}) =>
  user.ok('POST', '/questions/draft', { text, ...more });

describe('with no AI endpoint', () => {
  it('a note comes from the template, and the free one is then used', async () => {
    const user = await openSampleAccount(server);
    const draft = await note(user, '2026-02');
    expect(draft).toMatchObject({
      answered: true,
      wordedBy: 'template',
      quota: { notes: { limit: 1, remaining: 0 } },
    });
    expect(draft.text).toContain(
      'In February 2026, your net worth went from €13,470.00 to €13,700.00 (+€230.00).',
    );
    expect(draft.text).toContain('By type: stocks +€280.00 and cash -€50.00.');
    expect(draft.text).toContain(
      'Your monthly passive income stayed at €830.00.',
    );
    const refused = await user.send('POST', '/notes/draft', {
      month: '2026-03',
    });
    expect([
      refused.status,
      refused.body.error.code,
      refused.body.quota.notes.remaining,
    ]).toEqual([429, 'quota', 0]);
  });

  it('every suggested question is answered with the figures of the summary', async () => {
    const user = await openSampleAccount(server);
    const texts: string[] = [];
    for (const question of Object.values(SUGGESTED_QUESTIONS)) {
      texts.push((await ask(user, question.toLowerCase().slice(0, -1))).text);
    }
    expect(texts).toEqual([
      'Your net worth is €13,700.00: deposits €12,000.00 (87.6%), stocks €1,000.00 (7.3%) and cash €700.00 (5.1%).',
      'Your passive income is €9,960.00 a year, or €830.00 a month: rent €800.00 (96.4%) and interest €30.00 (3.6%).',
      expect.stringContaining('covers 55.3% of your spending of €1,500.00'),
      expect.stringMatching(
        /3\.5%, your target is €514,285\.71.*no new saving, you reach it in 74\.4 years/,
      ),
      expect.stringContaining(
        'In March 2026 so far, your net worth stayed at €13,700.00.',
      ),
    ]);
  });

  it('what has no answer says so and costs nothing', async () => {
    const user = await server.newUser();
    for (const reply of [
      await ask(user, 'Should I buy gold?'),
      await ask(user, SUGGESTED_QUESTIONS.coverage),
      await note(user, '2020-01'),
      await note(user, '2199-01'),
    ]) {
      expect(reply).toMatchObject({
        answered: false,
        quota: { notes: { remaining: 1 }, questions: { remaining: 5 } },
      });
    }
  });

  it('amounts are exact, in the locale, and flagged when incomplete', async () => {
    const user = await server.newUser();
    await user.addHolding(cash('999999999999999.99'));
    await user.addHolding(stock('UNPRICED', '1'));
    const { text } = await ask(user, SUGGESTED_QUESTIONS.netWorth, {
      locale: 'de-DE',
    });
    expect(text).toMatch(/^Your net worth is 999\.999\.999\.999\.999,99\s€/);
    expect(text).toContain('incomplete');
  });

  it.each([
    { text: ' ' },
    { text: 'a'.repeat(1001) },
    { text: 'Hello', locale: 'not a locale' },
  ])('a bad question is refused (%#)', async body => {
    const user = await server.newUser();
    expect((await user.send('POST', '/questions/draft', body)).status).toBe(
      400,
    );
  });
});

it('a text is stored only once saved, then exported, restored and erased', async () => {
  const user = await openSampleAccount(server);
  const before = await user.get('/assistant');
  const { text, wordedBy } = await note(user, '2026-02');
  const answer = (await ask(user, SUGGESTED_QUESTIONS.fire)).text;
  expect(await user.get('/assistant')).toEqual(before);

  const [noteId, questionId] = [randomUUID(), randomUUID()];
  for (let tries = 0; tries < 2; tries++) {
    await user.ok('PUT', `/notes/${noteId}`, {
      month: '2026-02',
      text,
      wordedBy,
    });
    await user.ok('PUT', `/questions/${questionId}`, {
      text: SUGGESTED_QUESTIONS.fire,
      answer,
      wordedBy,
    });
  }
  await user.ok('DELETE', `/notes/${before.notes[0].id}`);
  await user.ok('DELETE', `/questions/${before.questions[0].id}`);
  const saved = await user.get('/assistant');
  expect(saved).toMatchObject({
    notes: [{ id: noteId, text }],
    questions: [{ id: questionId, answer }],
  });

  const file = await user.get('/export');
  await user.ok('DELETE', '/account', { confirm: 'DELETE' });
  expect(
    await tablesThatMention(server.context.db, [noteId, questionId]),
  ).toEqual([]);
  const again = await server.newUser({ email: user.email, settings: null });
  await again.ok('POST', '/restore', file);
  expect(await again.get('/assistant')).toEqual(saved);
});
