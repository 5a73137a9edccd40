import { use } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { readFirstFrame } from './src/services/storage/firstFrame';

AppRegistry.registerComponent(name, () => {
  const reading = readFirstFrame();
  // React draws nothing until this one read is done.
  return () => <App frame={use(reading)} />;
});
