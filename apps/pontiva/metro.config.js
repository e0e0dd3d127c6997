const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR reader ships with the app.
config.resolver.assetExts.push('wasm');

// Expo caches a 'use dom' file with its absolute path, so checkouts must not share Metro's cache.
config.cacheVersion = __dirname;

module.exports = config;
