export { TransferProgress } from './TransferProgress';
