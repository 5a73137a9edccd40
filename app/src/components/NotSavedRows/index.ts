export { NotSavedRows } from './NotSavedRows';
