const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source is in the folder above, which Expo does not watch by default.
config.watchFolders = [path.resolve(__dirname, '..')];

config.resolver.assetExts.push('wasm', 'txt');

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.transformer.minifierPath = require.resolve('./minifier');

module.exports = config;
