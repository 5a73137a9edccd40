const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // `core` and the installed packages are at the root of the repository.
  watchFolders: [path.join(__dirname, '..')],
});
