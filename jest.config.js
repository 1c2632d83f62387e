const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@bam.tech',
  '@dr.pogodin',
  '@notifee',
  'nitro-core',
];

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTests.ts'],
};

function createPlatformProject(platform, preset) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      ...COMMON_OPTIONS.setupFilesAfterEnv,
      '<rootDir>/dev/testing/setUpReactNativeTests.ts',
    ],
    testEnvironment: preset.testEnvironment,
    testMatch: ['**/__tests__/*.test.tsx', `**/__tests__/*.test.{native,${platform}}.{ts,tsx}`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'node',
      globals: { __DEV__: true },
      testMatch: ['**/__tests__/*.test.ts'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
