const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.join(__dirname, '../..');
const config = {
  ...getDefaultConfig(__dirname),
  watchFolders: [rootDirectory],
  // A production bundle inlines EXPO_PUBLIC_DEV_API_PORT, which Metro's cache key omits.
  cacheVersion: `api-port-${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 'default'}`,
};

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
