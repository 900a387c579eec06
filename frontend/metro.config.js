const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.join(__dirname, '../rules');
const NO_NATIVE_SCREENS = path.join(__dirname, 'noNativeScreens.js');
const config = getDefaultConfig(__dirname);

// `#rules/price` means the same file here as on the server.
config.watchFolders = [...config.watchFolders, RULES];
config.resolver.resolveRequest = (context, name, platform) => {
  const isLeftOut = platform === 'web' && name === 'react-native-screens';
  const target = isLeftOut ? NO_NATIVE_SCREENS : name.replace(/^#rules/, RULES);
  return context.resolveRequest(context, target, platform);
};

// The web app's QR decoder is served as one of its own files.
config.resolver.assetExts.push('wasm');

module.exports = config;
