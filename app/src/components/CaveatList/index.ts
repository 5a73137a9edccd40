export { CaveatList } from './CaveatList';
