const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const productFiles = ['index.ts', 'registerApp.tsx', '{app,components,lib,utils}/**/*.{ts,tsx}'];
const pureLogic = ['backup', 'clicker', 'dogs', 'history', 'i18n', 'sounds', 'walk'].map(
  (name) => `lib/${name}`,
);

/** Lowest layer first. A layer may import only from itself and from the layers before it. */
const layers = [
  ['lib/db', 'lib/services', 'lib/theme', 'utils', ...pureLogic],
  ['lib/stores'],
  ['lib/hooks'],
  ['components'],
  ['app'],
  ['dev', 'scripts', 'test'],
];

const layerZones = layers.slice(0, -1).map((layer, layerIndex) => ({
  target: layer,
  from: layers.slice(layerIndex + 1).flat(),
  message: 'Imports point one way: app, components, hooks, stores, then db, logic and services.',
}));

const barrelImports = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel adds megabytes to the bundle.',
}));

const deviceModules = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'expo-audio',
    'expo-constants',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-localization',
    'expo-location',
    'expo-sharing',
    'expo-splash-screen',
    'expo-system-ui',
    'expo-task-manager',
  ],
  message: 'Import device modules only under lib/services/expo/.',
};

const userInterfaceModules = {
  group: ['react', 'react-native', 'expo', 'expo-*'],
  allowTypeImports: true,
  message: 'Stores and pure logic run without React or a device.',
};

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports, patterns }],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'screenshots/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: productFiles,
    rules: {
      ...restrictImports([deviceModules]),
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'registerApp.tsx'], from: ['dev', 'scripts', 'test'] },
            {
              target: [
                'app',
                'components',
                'utils',
                'lib/db',
                'lib/hooks',
                'lib/stores',
                ...pureLogic,
              ],
              from: 'lib/services/expo',
              message: 'Only an entry point imports the adapters.',
            },
          ],
        },
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['lib/db', 'lib/stores', 'utils', ...pureLogic].map((path) => `${path}/**/*.ts`),
    rules: restrictImports([deviceModules, userInterfaceModules]),
  },
  { files: ['lib/services/expo/**/*.{ts,tsx}'], rules: restrictImports([]) },
  {
    files: ['{app,components}/**/*.tsx'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{3,8}\\b|rgba?\\(/]',
          message: 'Take colours from lib/theme/.',
        },
      ],
    },
  },
]);
