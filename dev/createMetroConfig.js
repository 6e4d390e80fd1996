const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Returns the default configuration for the dev entry in `projectRoot`, watching the whole repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
