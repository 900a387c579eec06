const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.join(__dirname, '../rules');
const config = getDefaultConfig(__dirname);

// `#rules/price` means the same file here as on the server.
config.watchFolders = [...config.watchFolders, RULES];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^#rules/, RULES), platform);

// The web app's QR decoder is served as one of its own files.
config.resolver.assetExts.push('wasm');

module.exports = config;
