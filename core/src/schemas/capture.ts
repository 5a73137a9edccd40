import { z } from 'zod';
import { LIMITS } from '../limits';
import { quotaSchema } from './account';
import * as field from './fields';
import { reviewRowSchema } from './review';

/** Body of `POST /import/sentence`, and the rule of its field in the app. */
export const sentenceSchema = z.object({
  text: field.text(LIMITS.questionCharacters).min(1, 'is required'),
});

/** Reply of `GET /quota`. */
export const quotaReplySchema = z.object({ quota: quotaSchema });

/** Reply to a screenshot, a recording or a sentence. Nothing has been saved. */
export const captureReplySchema = quotaReplySchema.extend({
  rows: z.array(reviewRowSchema),
  /** What was heard in a recording. */
  transcript: z.string().optional(),
});
export type CaptureReply = z.infer<typeof captureReplySchema>;
