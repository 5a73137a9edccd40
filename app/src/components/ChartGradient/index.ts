export { ChartGradient } from './ChartGradient';
