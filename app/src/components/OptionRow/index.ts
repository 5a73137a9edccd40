export { OptionRow } from './OptionRow';
