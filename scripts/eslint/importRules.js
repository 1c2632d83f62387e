/** From the highest layer to the lowest. A feature may import only features of a lower layer. */
const FEATURE_LAYERS = [
  ['onboarding', 'settings'],
  ['backup'],
  ['health'],
  ['workout', 'csv'],
  ['steps', 'ledger', 'wardrobe'],
  ['readings', 'goals', 'preferences'],
];

const SHARED_DIRECTORIES = [
  'components',
  'constants',
  'database',
  'hooks',
  'services',
  'types',
  'utils',
];

const DEVICE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'expo-haptics',
    'expo-localization',
    'expo-modules-core',
    'expo-sensors',
    'react-native-bootsplash',
    'react-native-geolocation-service',
    'react-native-health',
    'react-native-health-connect',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-zip-archive',
  ],
  message: 'Only src/services/native may import a library that needs a device.',
};

const ROOT_IMPORTS = ['date-fns', 'lucide-react-native', 'zod'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import a subpath, such as date-fns/format or zod/v3.',
}));

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  allowTypeImports: true,
  message: 'Use the design system in src/components.',
};

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map(featureName => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [featureName, ...FEATURE_LAYERS.slice(layerIndex + 1).flat()],
    message: 'A feature may import only features of a lower layer.',
  })),
);

const zones = [
  ...featureZones,
  { target: SHARED_DIRECTORIES.map(name => `./src/${name}`), from: './src/features' },
  { target: './src/features', from: ['./src/app', './src/navigation', './src/services/native'] },
  { target: ['./src', './index.js'], from: './dev' },
];

function restrictImports(directory, restrictions) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', restrictions] },
  };
}

exports.IMPORT_CONFIGS = [
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  restrictImports('src', {
    paths: [...ROOT_IMPORTS, RAW_COMPONENTS],
    patterns: [DEVICE_LIBRARIES],
  }),
  restrictImports('src/components', { paths: ROOT_IMPORTS, patterns: [DEVICE_LIBRARIES] }),
  restrictImports('src/services/native', { paths: ROOT_IMPORTS }),
];
