import { entriesOf } from '@pit/core/collections';
import { computeNumbers } from '@pit/core/numbers/numbers';
import { Refusal } from '@pit/core/refusal';
import {
  SUGGESTED_QUESTIONS,
  WORDING_CHARACTERS,
  type Draft,
  type NoteRequest,
  type QuestionRequest,
} from '@pit/core/schemas/assistant';
import { monthOf } from '@pit/core/time/calendar';
import type { User } from '../../db/models/accounts';
import { readRecords } from '../../db/records';
import { askModel, hasAi } from '../ai/chat';
import type { Context } from '../context';
import { loadNumbersInput } from '../portfolio';
import { readQuota, withQuota } from '../quota';
import { countTry } from '../rateLimits';
import { todayOf } from '../users';
import { INCOMPLETE, monthFacts, topicFacts, type Facts } from './facts';
import { statesOnly } from './figureCheck';

/** A failed call is free, so this is what bounds the endpoint's bill. */
const MODEL_CALLS = { name: 'assistant', points: 240, seconds: 3600 };

const RULES = `You word figures for a person who tracks their net worth and passive income.
The facts below were computed by code and are all that you know.
Quote a figure exactly as the facts write it. Never calculate, round or estimate a number, repeat none from the person's message, and spell out no number or currency.
If the facts do not hold the answer, say so. Give no investment advice.
Reply in English, in plain text with no lists or headings, in 120 words at most.`;

const NO_AI =
  'I cannot answer that: this server has no AI service, so only the suggested questions have answers.';

interface Job extends Omit<QuestionRequest, 'text'> {
  kind: 'notes' | 'questions';
  /** The month or the question, which tells one request from another. */
  input: string;
  /** What the model is asked. */
  task: string;
  /** What the model may tell. */
  known: Facts[];
  /** The text when no model words it. */
  template: Facts | undefined;
  signal: AbortSignal;
}

/** The caveat is added by code, so that no model can leave it out. */
const withCaveat = (text: string, facts: Facts[]) =>
  facts.every(({ complete }) => complete) ? text : `${text}\n\n${INCOMPLETE}`;

async function word(
  context: Context,
  { task, known, template, locale, signal }: Job,
) {
  if (hasAi(context)) {
    const facts = known.map(({ text }) => text).join('\n');
    const system = `${RULES}\n\nFacts:\n${facts}`;
    const reply = await askModel(context, { system, text: task, signal });
    const text = withCaveat(reply, known);
    if (text.length <= WORDING_CHARACTERS && statesOnly(reply, facts, locale)) {
      return { text, wordedBy: 'ai' as const };
    }
  }
  if (!template?.answered) {
    throw new Refusal(
      'upstream',
      'The AI’s answer could not be checked against your numbers, so it is not shown. This used none of your questions. Try asking another way.',
    );
  }
  return {
    text: withCaveat(template.text, [template]),
    wordedBy: 'template' as const,
  };
}

async function draft(context: Context, user: User, job: Job): Promise<Draft> {
  const { kind, requestId, input, template, signal } = job;
  if (template ? !template.answered : !hasAi(context)) {
    const quota = await readQuota(context, user);
    return {
      answered: false,
      text: template?.text ?? NO_AI,
      wordedBy: 'template',
      quota,
    };
  }
  if (hasAi(context)) {
    await countTry(context, MODEL_CALLS, user.id);
  }
  const use = { kind, requestId, input, signal };
  const { result, quota } = await withQuota(context, user.id, use, () =>
    word(context, job),
  );
  return { answered: true, ...result, quota };
}

/** The history from the last day before `month` on. */
function readHistory(context: Context, user: User, month: string) {
  if (!user.settings.baseCurrency) {
    throw new Refusal('invalid', 'Choose a base currency first.');
  }
  return context.db.consistently(async () => ({
    numbers: computeNumbers(
      await loadNumbersInput(context, user),
      context.clock(),
    ),
    snapshots: await readRecords(
      context.db,
      'snapshots',
      user.id,
      `AND date >= (SELECT coalesce(max(date), $2) FROM snapshots
         WHERE user_id = $1 AND date < $2)`,
      [`${month}-01`],
    ),
  }));
}

export async function draftNote(
  context: Context,
  user: User,
  { month, ...request }: NoteRequest,
  signal: AbortSignal,
): Promise<Draft> {
  const { numbers, snapshots } = await readHistory(context, user, month);
  const facts = monthFacts(numbers, snapshots, month, request.locale);
  return draft(context, user, {
    ...request,
    kind: 'notes',
    input: month,
    task: 'Write my monthly note: what moved my net worth and my passive income?',
    known: [facts],
    template: facts,
    signal,
  });
}

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join(' ');

export async function draftAnswer(
  context: Context,
  user: User,
  { text, ...request }: QuestionRequest,
  signal: AbortSignal,
): Promise<Draft> {
  const month = monthOf(todayOf(context, user));
  const { numbers, snapshots } = await readHistory(context, user, month);
  const facts = topicFacts(numbers, snapshots, request.locale);
  const [topic] =
    entriesOf(SUGGESTED_QUESTIONS).find(
      ([, question]) => wordsOf(question) === wordsOf(text),
    ) ?? [];
  return draft(context, user, {
    ...request,
    kind: 'questions',
    input: text,
    task: text,
    known: Object.values(facts),
    template: topic && facts[topic],
    signal,
  });
}
