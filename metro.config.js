const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

const reactNativeConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(reactNativeConfig, getExpoConfig(__dirname), {
  // Expo turns inlineRequires off. React Native's options defer each named import until its first
  // use, so launch evaluates no unopened screen. They do not defer a default import.
  transformer: { getTransformOptions: reactNativeConfig.transformer.getTransformOptions },
});
