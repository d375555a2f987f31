const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'geojson');
config.resolver.sourceExts.push('sql');
// On two cores Metro would use only one.
config.maxWorkers = Math.max(2, config.maxWorkers);
// Settings are inlined into the code, but are not part of Metro's cache key.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_TILES_URL]);
// In a browser a module runs when first used, so that SQLite's worker starts before the screens' code has run.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
