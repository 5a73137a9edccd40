export { ReceivedRow } from './ReceivedRow';
