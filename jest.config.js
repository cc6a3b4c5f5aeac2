const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_MODULES =
  'uuid|color|victory|d3-|internmap|immer|@reduxjs|react-redux|react-error-boundary|p-limit|p-timeout|yocto-queue|@notifee';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/core', '<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${SHIPPED_AS_MODULES}|`),
  ),
  testTimeout: 60_000,
};
