import { z } from 'zod';
import { LIMITS } from '../limits';
import { quotaSchema } from './account';
import * as field from './fields';

export const WORDING_CHARACTERS = 20_000;

const savedText = {
  id: field.id,
  /** Code computes every figure; this says what put them into words. */
  wordedBy: z.enum(['ai', 'template']),
  createdAt: field.instant,
};

/** A monthly note that the user chose to keep. */
export const noteSchema = z.object({
  ...savedText,
  month: field.month,
  text: field.text(WORDING_CHARACTERS),
});
export type Note = z.infer<typeof noteSchema>;

/** A question and its answer that the user chose to keep. */
export const questionSchema = z.object({
  ...savedText,
  text: field.text(LIMITS.questionCharacters),
  answer: field.text(WORDING_CHARACTERS),
});
export type Question = z.infer<typeof questionSchema>;

export const noteInputSchema = noteSchema.omit({ id: true, createdAt: true });
export const questionInputSchema = questionSchema.omit({
  id: true,
  createdAt: true,
});

/** Reply of `GET /assistant`, oldest first. */
export const savedTextsSchema = z.object({
  notes: z.array(noteSchema),
  questions: z.array(questionSchema),
});

/** The questions that have an answer on a server with no AI endpoint. */
export const SUGGESTED_QUESTIONS = {
  netWorth: 'What is my net worth made of?',
  income: 'Where does my passive income come from?',
  coverage: 'How much of my spending is covered?',
  fire: 'How far am I from financial independence?',
  change: 'What changed this month?',
} as const;
export type Topic = keyof typeof SUGGESTED_QUESTIONS;

function isLocale(tag: string): boolean {
  try {
    return Boolean(new Intl.NumberFormat(tag));
  } catch {
    return false;
  }
}

const draftRequest = {
  /** Sending the same request again under this id is charged once. */
  requestId: field.id.optional(),
  /** How amounts are written. The words are English. */
  locale: z
    .string()
    .max(100)
    .refine(isLocale, 'must be a locale such as "en-GB"')
    .default('en'),
};

export const noteRequestSchema = z.object({
  ...draftRequest,
  month: field.month,
});
export type NoteRequest = z.infer<typeof noteRequestSchema>;

export const questionRequestSchema = z.object({
  ...draftRequest,
  text: questionSchema.shape.text.min(1, 'is required'),
});
export type QuestionRequest = z.infer<typeof questionRequestSchema>;

/** A note or an answer. Nothing of it is stored until the user saves it. */
export const draftSchema = z.object({
  /** False when `text` only says why there is no result. That costs nothing. */
  answered: z.boolean(),
  text: z.string(),
  wordedBy: savedText.wordedBy,
  quota: quotaSchema,
});
export type Draft = z.infer<typeof draftSchema>;
