import { removeTemporaryFiles } from './files';
import { deviceReminders } from './reminders/deviceReminders';

/**
 * Work to do whenever a user leaves this device: at sign-out, when the token
 * stops working and when the account is deleted. Each task must be safe to
 * run twice, since an interrupted sign-out is finished at the next launch.
 */
export const sessionCleanups: (() => Promise<unknown>)[] = [
  removeTemporaryFiles,
  deviceReminders.forget,
];
