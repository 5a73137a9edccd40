export type { IconName } from '../../styles/kinds';
export { Icon } from './Icon';
