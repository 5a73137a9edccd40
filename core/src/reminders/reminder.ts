import { v5 as uuidV5 } from 'uuid';
import type { Settings } from '../schemas/settings';

/** Anyone may see a lock screen, so no text has a digit or a holding's name. */
const KINDS = {
  dividend: {
    toggle: 'remindDividends',
    title: 'Dividend day',
    body: 'A dividend was paid. Open to see your update.',
  },
  milestone: {
    toggle: 'remindMilestones',
    title: 'Coverage milestone',
    body: 'Your passive income reached a milestone. Open to see your update.',
  },
  sunday: {
    toggle: 'remindSunday',
    title: 'Sunday summary',
    body: 'Another week has passed. Open to see where your numbers stand.',
  },
} as const;
export type ReminderKind = keyof typeof KINDS;

export interface Reminder {
  id: string;
  kind: ReminderKind;
}

export const reminderText = (kind: ReminderKind) => ({
  title: KINDS[kind].title,
  body: KINDS[kind].body,
});

export const wantsReminder = (settings: Settings, kind: ReminderKind) =>
  settings[KINDS[kind].toggle];

/**
 * `cause` is the date or the milestone. The server and the phone derive the
 * same id from it, which is how a reminder that both know is shown once.
 */
export const reminderFor = (
  kind: ReminderKind,
  cause: string | number,
): Reminder => ({
  id: uuidV5(`reminder:${kind}:${cause}`, uuidV5.URL),
  kind,
});
