const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [reactNativePackages, ...neverTransformed] = transformIgnorePatterns;
const alsoTransformed =
  '@sentry|@shopify/flash-list|any-ascii|unicode-segmenter|uuid';

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.spec.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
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

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
};
