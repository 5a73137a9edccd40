import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';

const WORDING_CHARACTERS = 20_000;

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
