export { Donut } from './Donut';
