import { z } from 'zod';
import { webUrl } from './kinds';

export const aiSettings = {
  AI_BASE_URL: webUrl.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  SPEECH_BASE_URL: webUrl.optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_API_KEY: z.string().optional(),
};
