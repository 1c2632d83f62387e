const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), getExpoConfig(__dirname), {
  transformer: {
    // inlineRequires defers each module until its first use, so launch evaluates no unopened screen.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
