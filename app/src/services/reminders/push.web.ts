import { newId } from '../ids';
import type { Push } from './pushInterface';

/** Missing on a page that is served over plain HTTP. */
const supported = 'Notification' in globalThis;

const showing = new Set<Notification>();

/** A page shows reminders only while it is open. */
export const push: Push = {
  canSchedule: false,
  isAllowed: async () => supported && Notification.permission === 'granted',
  ask: async () =>
    supported && (await Notification.requestPermission()) === 'granted',
  register: async () => `local:${newId()}`,
  async show({ id, title, body }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => window.focus();
    showing.add(notification);
  },
  schedule: () => Promise.reject(new Error('A page cannot schedule')),
  unschedule: async () => {},
  async clear() {
    showing.forEach(notification => notification.close());
    showing.clear();
  },
};
