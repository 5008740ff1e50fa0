const os = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships as an asset, so that it is never fetched from a CDN.
config.resolver.assetExts.push('wasm');
// Metro's default uses one of two cores.
config.maxWorkers = Math.min(os.availableParallelism(), 4);

module.exports = config;
