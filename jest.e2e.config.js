/** @type {import('jest').Config} */
module.exports = {
  roots: ['<rootDir>/test/e2e'],
  testMatch: ['**/*.test.ts'],
  setupFiles: ['<rootDir>/dev/installIdleCallback.ts'],
  testTimeout: 120_000,
  // Each file starts a browser or several servers.
  maxWorkers: 1,
};
