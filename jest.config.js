const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiledPackages = ['@shopify', '@gorhom', 'mrz'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
    ),
  };
}

module.exports = {
  // Each worker loads the whole app and CanvasKit into memory.
  maxWorkers: Math.min(availableParallelism(), 3),
  testTimeout: 120_000,
  projects: [
    createProject('android', ['**/*.test.tsx']),
    createProject('ios', ['**/test/{acceptance,native/entry}/**/*.test.tsx']),
  ],
};
