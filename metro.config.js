const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships as an asset, so that it is never fetched from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
