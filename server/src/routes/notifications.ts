import {
  notificationsReplySchema,
  pushTokenSchema,
} from '@pit/core/schemas/notification';
import { keepPushToken, listReminders } from '../services/reminders';
import { settleReminders } from '../services/settle';
import { endpoint } from './endpoint';

export const notificationsEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/notifications',
      summary: 'List the latest dividend and milestone reminders',
      reply: notificationsReplySchema,
    },
    async ({ context, caller }) => {
      await settleReminders(context, caller);
      return { notifications: await listReminders(context, caller.id) };
    },
  ),
  endpoint(
    {
      method: 'put',
      path: '/notifications/token',
      summary: 'Register this device’s push token',
      body: pushTokenSchema,
    },
    ({ context, caller, body }) =>
      keepPushToken(context, caller.id, body.token),
  ),
];
