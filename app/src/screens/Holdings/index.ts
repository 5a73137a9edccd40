export { Holdings } from './Holdings';
