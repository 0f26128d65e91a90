const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../metro.transform');

const config = getDefaultConfig(__dirname);
// src/, content/, assets/ and node_modules/ are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
