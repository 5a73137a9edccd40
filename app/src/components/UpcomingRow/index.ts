export { UpcomingRow } from './UpcomingRow';
