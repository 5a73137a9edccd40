export { StackedBar } from './StackedBar';
