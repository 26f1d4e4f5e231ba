/** Packages that ship ES modules, Flow or JSX, which Jest has to transform. */
const transformedPackages = [
  '@noble/hashes',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'brotli',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'shlex',
  'standard-navigation',
  'd3-',
  'internmap',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  testEnvironment: '<rootDir>/test/support/TestEnvironment.js',
  setupFiles: [
    '<rootDir>/dev/installIdleCallback.ts',
    '<rootDir>/test/support/removeNonHermesGlobals.js',
  ],
  transform: {
    '\\.(js|mjs|ts|tsx)$': '<rootDir>/test/support/babelTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // With a cold cache, the first screen test also transforms lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      // The id names the transform cache, which all checkouts then share.
      id: 'keyloupe-node',
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      id: 'keyloupe-react-native',
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        ...sharedOptions.setupFiles,
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
    },
  ],
};
