const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the origin, so cached transforms are valid for one origin only.
  cacheVersion: process.env.FALLNAH_API_ORIGIN ?? 'default',
  // The server's virtual environment has thousands of files that Metro would crawl and watch.
  resolver: { blockList: [defaultConfig.resolver.blockList, /[/\\]\.venv[/\\]/].flat() },
});
