import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { i18n } from '../../i18n/i18n';
import { newId } from '../ids';
import type { Message, Push } from './pushInterface';

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function notificationOf(message: Message) {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: i18n.t('reminders:channel'),
  });
  return {
    ...message,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

export const push: Push = {
  canSchedule: true,
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  ask: async () => allows(await notifee.requestPermission()),
  register: async () => `local:${newId()}`,
  async show(message) {
    await notifee.displayNotification(await notificationOf(message));
  },
  async schedule(message, timestamp) {
    await notifee.createTriggerNotification(await notificationOf(message), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Inexact, which needs no alarm permission on Android.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  unschedule: id => notifee.cancelTriggerNotification(id),
  clear: () => notifee.cancelAllNotifications(),
};
