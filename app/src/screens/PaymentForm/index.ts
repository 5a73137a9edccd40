export { PaymentForm } from './PaymentForm';
