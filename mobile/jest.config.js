const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Leaves Node's own fetch in place, so that screens can talk to the real backend.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULES = ['@rnmapbox', 'adhan', '@noble', 'csv-stringify'];

module.exports = {
  globalSetup: '<rootDir>/src/testing/startBackend.js',
  globalTeardown: '<rootDir>/src/testing/stopBackend.js',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(${ES_MODULES.join('|')}|`),
    ),
  })),
};
