export { Home } from './Home';
export { newHomePlace, type HomePlace } from './place';
