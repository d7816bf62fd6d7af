const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('./metroTransformOptions');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
