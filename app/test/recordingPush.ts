import type { Message, Push } from '../src/services/reminders/pushInterface';

/** The LOCAL version of the push interface. It records, and shows nothing. */
export function recordingPush({ allowed = true, canSchedule = true } = {}) {
  const record = {
    allowed,
    /** What the user says when asked. */
    answer: true,
    timesAsked: 0,
    shown: [] as Message[],
    scheduled: new Map<string, Message & { at: number }>(),
    /** Does what the system does while the app is closed. */
    passTimeTo(now: number) {
      for (const { at, ...message } of [...record.scheduled.values()]) {
        if (at <= now) {
          record.scheduled.delete(message.id);
          record.shown.push(message);
        }
      }
    },
  };
  const push: Push = {
    canSchedule,
    isAllowed: async () => record.allowed,
    async ask() {
      record.timesAsked += 1;
      return (record.allowed = record.answer);
    },
    register: async () => 'local:recorded',
    async show(message) {
      record.shown.push(message);
    },
    async schedule(message, at) {
      record.scheduled.set(message.id, { ...message, at });
    },
    async unschedule(id) {
      record.scheduled.delete(id);
    },
    clear: async () => record.scheduled.clear(),
  };
  return Object.assign(record, { push });
}
