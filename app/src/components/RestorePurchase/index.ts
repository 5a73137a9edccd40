export { RestorePurchase } from './RestorePurchase';
