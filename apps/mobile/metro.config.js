const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The reader's models ship inside the app.
config.resolver.assetExts.push('onnx');

module.exports = config;
