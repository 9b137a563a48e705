const { getDefaultConfig } = require('expo/metro-config');

// Expo's defaults already watch and resolve the npm workspaces.
const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the web build.
config.resolver.assetExts.push('wasm');

module.exports = config;
