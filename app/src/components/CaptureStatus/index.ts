export { CaptureStatus } from './CaptureStatus';
