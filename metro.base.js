const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const { buildViewerPage } = tsx.require(
  './src/platform/documentViewer/buildViewerPage.ts',
  module.filename,
);

const UNWATCHED_DIRECTORIES = /[\\/](\.venv|\.mypy_cache|test-results)[\\/]/;

/** Returns the Metro configuration of one Expo project root in this repository. */
function createMetroConfig(projectRoot) {
  buildViewerPage();

  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList.push(UNWATCHED_DIRECTORIES);
  // A production transform inlines this variable, but Metro's cache key does not include it.
  config.cacheVersion = `EXPO_PUBLIC_API_URL=${process.env.EXPO_PUBLIC_API_URL}`;

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    // NativeWind defaults to 14 on a phone, while browsers use 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
