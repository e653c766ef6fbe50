const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { hashBuildSettings } = require('./scripts/buildSettings');

// Babel inlines the values of .env, so a change must invalidate the transform cache.
module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: hashBuildSettings() });
