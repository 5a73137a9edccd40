export { SlowCall } from './SlowCall';
