export { AddMenu } from './AddMenu';
