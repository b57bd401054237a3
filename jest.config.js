const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
  transform: {
    '\\.ts$': ['babel-jest', {configFile: false, presets: ['babel-preset-expo']}],
  },
  transformIgnorePatterns: ['/node_modules/'],
  moduleNameMapper,
};

module.exports = {projects: [nodeProject], testTimeout: 60_000};
