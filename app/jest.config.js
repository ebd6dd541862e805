const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [reactNativePackages, ...neverTransformed] = transformIgnorePatterns;
const alsoTransformed =
  '@sentry|@shopify/flash-list|any-ascii|unicode-segmenter|uuid';

const common = {
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  // Only the sync code has a coverage goal.
  coveragePathIgnorePatterns: [
    '^(?!.*/src/(services|modules/messages/service)/)',
  ],
};

const project = platform => ({
  ...common,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.spec.ts?(x)', '!**/*.web.spec.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    reactNativePackages.replace('(?!(', `(?!(${alsoTransformed}|`),
    ...neverTransformed,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/setup/hermes.ts',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/src/testing/setup/nativeModules.ts',
    '<rootDir>/src/testing/setup/patience.ts',
  ],
});

// The services' browser twins. What a browser draws is left to the journeys.
const web = {
  ...common,
  displayName: 'web',
  testMatch: ['**/*.web.spec.ts'],
  moduleFileExtensions: ['web.ts', 'ts', 'tsx', 'js', 'json'],
  transformIgnorePatterns: ['/node_modules/(?!expo/|uuid/)'],
  setupFiles: ['<rootDir>/src/testing/setup/browser.ts'],
};

module.exports = {
  projects: [project('ios'), project('android'), web],
  testTimeout: 60_000,
  collectCoverage: Boolean(process.env.COVERAGE),
  coverageReporters: ['json'],
  coverageDirectory: '../coverage/app',
};
