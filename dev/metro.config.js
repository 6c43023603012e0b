const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// The app's source is in the repository root, outside this Expo project.
config.watchFolders = [path.resolve(__dirname, '..')];
// In the browser, SQLite and the QR decoder are WebAssembly modules.
config.resolver.assetExts.push('wasm');

module.exports = config;
