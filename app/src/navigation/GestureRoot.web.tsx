// A browser needs no such root, so the library can load with its first user.
export { View as GestureRoot } from 'react-native';
