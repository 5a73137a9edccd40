export { SpendingScreen } from './SpendingScreen';
