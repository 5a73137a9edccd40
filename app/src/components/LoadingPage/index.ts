export { LoadingCard, LoadingPage } from './LoadingPage';
