const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.watchFolders = ['app', 'src', 'dev', 'test', 'assets', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
