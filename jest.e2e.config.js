const sharedOptions = {
  roots: ['<rootDir>/test/e2e'],
  setupFiles: ['<rootDir>/dev/installIdleCallback.ts'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // Each file starts a browser or several servers.
  maxWorkers: 1,
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    {
      ...sharedOptions,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      transformIgnorePatterns: ['/node_modules/(?!@?react-native)'],
    },
  ],
};
