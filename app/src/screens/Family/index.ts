export { Family } from './Family';
