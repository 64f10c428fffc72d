const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// PDF.js runs inside the document viewer's WebView, so its builds ship as assets and are not compiled for Hermes.
config.resolver.assetExts.push('min.mjs', 'wasm');

module.exports = config;
