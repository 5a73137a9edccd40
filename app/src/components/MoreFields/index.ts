export { MoreFields } from './MoreFields';
