export { BigAmount } from './BigAmount';
