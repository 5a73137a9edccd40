export { HomeCards } from '../components/HomeCards';
export { TabBar } from '../components/TabBar';
