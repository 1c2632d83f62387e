const path = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const babelConfig = require('./babel.config');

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

const SOURCE_PATTERN = '\\.[jt]sx?$';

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
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  };
}

/**
 * Compiles index.js and src/ with Metro's inlineRequires. Libraries keep their eager imports, so a
 * launch in this project evaluates at least the modules that it evaluates on a phone.
 */
function createLaunchProject(platform, preset) {
  const project = createPlatformProject(platform, preset);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const inlineRequiresPreset = {
    include: ['index.js', 'src'].map(sourcePath => path.join(__dirname, sourcePath)),
    exclude: path.join(__dirname, 'src/**/__tests__'),
    plugins: [require.resolve('metro-transform-plugins/private/inline-requires-plugin')],
  };
  // Presets run in reverse order, so the plugin receives imports that are already require calls.
  const presets = [inlineRequiresPreset, ...babelConfig.presets];

  return {
    ...project,
    displayName: `${platform}-launch`,
    testMatch: ['**/__tests__/*.test.launch.ts'],
    transform: {
      ...project.transform,
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, configFile: false, presets }],
    },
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
    createLaunchProject('ios', iosPreset),
    createLaunchProject('android', androidPreset),
  ],
};
