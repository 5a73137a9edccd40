import { systemClock, type Clock } from '@pit/core/time/clock';

/** The app's one source of the time. Screens read the day from the store. */
export const clock: Clock = systemClock;
