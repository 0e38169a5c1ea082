const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@rn-primitives',
  '@shopify/flash-list',
  'lucide-react-native',
  'make-plural',
  'nativewind',
];

const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/emptyModule.js',
  '^@/(.*)$': '<rootDir>/$1',
};

/** Pure logic and stores. This project loads no React Native, so it starts fast. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{lib,utils,scripts,config}/**/*.test.ts'],
  moduleNameMapper,
  transformIgnorePatterns: ['/node_modules/(?!@noble/|make-plural/)'],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [
      '<rootDir>/test/{adapters,screens,acceptance}/**/*.test.{ts,tsx}',
      `<rootDir>/test/{adapters,screens,acceptance}/**/*.test.${platform}.{ts,tsx}`,
    ],
    globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper,
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupPhone.ts',
      '<rootDir>/test/mocks/registerLocationMocks.ts',
    ],
  };
}

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first screen test of a run transforms the whole app.
  testTimeout: 180_000,
};
