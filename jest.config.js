const { availableParallelism } = require('node:os');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** `watchPlugins` is a root option: Jest warns when a preset sets it on a project. */
function createProject(displayName, { watchPlugins, ...preset }, options) {
  return {
    ...preset,
    displayName,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The entry that Metro uses. The CommonJS build has worklets compiled for an older Reanimated.
      '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    },
    ...options,
  };
}

module.exports = {
  testTimeout: 60_000,
  // One more than the cores, because a worker spends about a third of its time waiting for timers.
  maxWorkers: Math.min(availableParallelism() + 1, 6),
  // A worker retains the modules of the test files that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', iosPreset),
    // Only screens and device services behave differently per platform.
    createProject('android', androidPreset, {
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    }),
    createProject('acceptance', iosPreset, {
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
      setupFiles: [...iosPreset.setupFiles, '<rootDir>/tests/support/acceptance/install-networking.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts', '<rootDir>/tests/support/acceptance/setup.ts'],
    }),
  ],
};
