export { IncomeRow } from './IncomeRow';
