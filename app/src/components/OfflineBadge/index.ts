export { OfflineBadge } from './OfflineBadge';
