const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the origin, so cached transforms are valid for one origin only.
  cacheVersion: process.env.FALLNAH_API_ORIGIN ?? 'default',
});
