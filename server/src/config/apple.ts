import { z } from 'zod';

export const appleSettings = {
  APPLE_CLIENT_ID: z.string().optional(),
};
