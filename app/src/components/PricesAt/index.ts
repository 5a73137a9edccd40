export { PricesAt } from './PricesAt';
