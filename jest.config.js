const transform = { '\\.(js|mjs|ts|tsx)$': 'babel-jest' };

/** Packages that ship ES modules, Flow or JSX, which Jest has to transform. */
const transformedPackages = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'fast-check',
  'immer',
  'lucide-react-native',
  'pure-rand',
  'react-native',
  'react-redux',
  'standard-navigation',
  'd3-',
  'internmap',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  transform,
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
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/installIdleCallback.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        '<rootDir>/dev/installIdleCallback.ts',
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
    },
  ],
};
