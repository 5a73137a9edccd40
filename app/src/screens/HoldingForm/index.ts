export { HoldingForm } from './HoldingForm';
