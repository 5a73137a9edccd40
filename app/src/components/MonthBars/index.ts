export { MonthBars } from './MonthBars';
