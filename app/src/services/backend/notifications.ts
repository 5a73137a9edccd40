import { notificationsReplySchema } from '@pit/core/schemas/notification';
import type { Backend } from './client';

export async function fetchReminders(backend: Backend) {
  const { notifications } = await backend.request({
    method: 'GET',
    path: '/notifications',
    reply: notificationsReplySchema,
  });
  return notifications;
}

export const sendPushToken = (backend: Backend, token: string) =>
  backend.request({
    method: 'PUT',
    path: '/notifications/token',
    body: { token },
  });
