export { Sheet } from './Sheet';
export { SheetPanel } from './SheetPanel';
