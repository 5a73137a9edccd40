export { HoldingDetail } from './HoldingDetail';
