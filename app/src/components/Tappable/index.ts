export { Tappable } from './Tappable';
