const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../metroTransformOptions');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
