const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const release = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// SQLite in a browser is WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
