const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// src/, assets/ and node_modules/ lie outside this project root.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
