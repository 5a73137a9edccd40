import { z } from 'zod';
import * as field from './fields';

const notificationSchema = z.object({
  id: field.id,
  kind: z.enum(['dividend', 'milestone']),
  title: z.string(),
  body: z.string(),
});
export type RecordedReminder = z.infer<typeof notificationSchema>;

/** Reply of `GET /notifications`, newest first. */
export const notificationsReplySchema = z.object({
  notifications: z.array(notificationSchema),
});

export const pushTokenSchema = z.object({
  token: field.text(500).min(1, 'is required'),
});
