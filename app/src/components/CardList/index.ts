export { CardList, type Section } from './CardList';
