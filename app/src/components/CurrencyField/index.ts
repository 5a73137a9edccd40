export { CurrencyField } from './CurrencyField';
