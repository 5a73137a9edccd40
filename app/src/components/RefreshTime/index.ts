export { RefreshTime } from './RefreshTime';
