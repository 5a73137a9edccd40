import { announcedDays } from '../income/upcoming';
import type { Numbers } from '../numbers/numbers';
import { addDays, compareDates, dayIn } from '../time/calendar';
import {
  reminderFor,
  wantsReminder,
  type Reminder,
  type ReminderKind,
} from './reminder';

export interface PlannedReminder extends Reminder {
  /** When it is due, in milliseconds since 1970. */
  at: number;
}

const HOUR_OF_DAY = 9;
const SUNDAYS_AHEAD = 26;

/** iOS keeps 64 pending notifications for an app, and notifee on Android 50. */
const MOST_PLANNED = 50;

const HOUR_MS = 3_600_000;
/** Every time zone is a whole number of these from UTC. */
const STEP_MS = HOUR_MS / 4;

/** Counts back from the day's end, since clocks change before the morning. */
function morningOf(date: string, timeZone: string): number {
  let within = Date.parse(date) / STEP_MS + 32;
  let past = within + 128;
  while (past - within > 1) {
    const middle = (within + past) / 2;
    if (dayIn(new Date(middle * STEP_MS), timeZone) > date) {
      past = middle;
    } else {
      within = middle;
    }
  }
  return past * STEP_MS - (24 - HOUR_OF_DAY) * HOUR_MS;
}

function sundays({ today }: Numbers): string[] {
  const untilFirst = (7 - new Date(today).getUTCDay()) % 7;
  return Array.from({ length: SUNDAYS_AHEAD }, (_, week) =>
    addDays(today, untilFirst + 7 * week),
  );
}

const timedIn = (
  timeZone: string,
  due: readonly { kind: ReminderKind; date: string }[],
): PlannedReminder[] =>
  due.map(({ kind, date }) => ({
    ...reminderFor(kind, date),
    at: morningOf(date, timeZone),
  }));

/** The reminders from today on whose dates are known, soonest first. */
export function planReminders(numbers: Numbers): PlannedReminder[] {
  const { settings } = numbers.portfolio;
  const dated = (kind: ReminderKind, datesOf: typeof sundays) =>
    wantsReminder(settings, kind)
      ? datesOf(numbers).map(date => ({ kind, date }))
      : [];
  const due = [...dated('dividend', announcedDays), ...dated('sunday', sundays)]
    .sort((left, right) => compareDates(left.date, right.date))
    .slice(0, MOST_PLANNED);
  return numbers.recall(timedIn, settings.timeZone, due);
}
