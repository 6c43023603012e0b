const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's own import transform wraps every export in a getter, which adds 0.14 MB of bytecode.
// This selects Babel's, as in React Native's default configuration.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
