import { z } from 'zod';
import { webUrl } from './kinds';

export const feedSettings = {
  FEED_URL: webUrl.optional(),
  FEEDS_FILE: z.string().optional(),
};
