export { CoverageRing } from './CoverageRing';
export { ringOf } from './geometry';
