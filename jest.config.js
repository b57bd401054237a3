const os = require('node:os');
const path = require('node:path');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';

/** Packages that publish JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@quidone',
  '@maplibre',
  '@shopify/flash-list',
  'firebase/',
  '@firebase/.*\\.(mjs|esm\\.js)$',
  '@firebase/.*/esm/',
];

const sharedOptions = {
  cacheDirectory: path.join(os.tmpdir(), 'sillage-jest'),
  roots: ['src', 'domain', 'functions', 'dev', 'tests', 'scripts'].map(
    (root) => `<rootDir>/${root}`,
  ),
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
};

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.ts$': ['babel-jest', {configFile: false, presets: ['babel-preset-expo']}],
  },
  transformIgnorePatterns: ['/node_modules/'],
  moduleNameMapper: pathAliases,
};

function createNativeProject(displayName, platform, testMatch) {
  const babelOptions = {caller: {name: 'metro', bundler: 'jest', platform}};
  return {
    ...sharedOptions,
    displayName,
    // Names the cache directory, which the projects of one platform share.
    id: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: `${SUPPORT_DIRECTORY}/resolveNativeModule.js`,
    transform: {
      '/node_modules/.+\\.(mjs|[jt]sx?)$': [
        `${SUPPORT_DIRECTORY}/transformPackage.js`,
        babelOptions,
      ],
      '\\.(pmtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': `${SUPPORT_DIRECTORY}/emptyStylesheet.js`,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      ...pathAliases,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setUpNative.ts`],
  };
}

// Keeps Node's fetch, which reaches the emulators; Expo's replacement needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [
    nodeProject,
    createNativeProject('ios', 'ios', ['<rootDir>/src/**/*.test.tsx']),
    createNativeProject('android', 'android', ['<rootDir>/src/**/*.test.tsx']),
    createNativeProject('acceptance', 'ios', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
  testTimeout: 120_000,
};
