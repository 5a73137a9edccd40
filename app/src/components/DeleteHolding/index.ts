export { useDeleteHolding } from './useDeleteHolding';
