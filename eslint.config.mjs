import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Matches a relative import that climbs to one of the named directories. */
const forbidDirectories = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message,
});

const developmentCode = forbidDirectories(
  ['dev', 'test', 'bench', 'scripts'],
  'src/ never imports development code.',
);

const iconIndex = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME.',
};

const nativeOnlyLibraries = {
  group: [
    '@react-native-clipboard/clipboard',
    '@react-native-community/blur',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-quick-base64',
    'react-native-quick-crypto',
    'react-native-share',
    'react-native-tcp-socket',
    '**/services/native',
  ],
  message: 'Only src/services/native uses this. Go through DeviceServices.',
};

const frameworks = {
  regex: '^(@?react|@?redux|lucide|@shopify)',
  message: 'src/lib is plain TypeScript, without React or Redux.',
};

const bufferPackage = {
  regex: '^(node:)?buffer$',
  message: 'Buffer behaves differently on Hermes. Use ByteString.',
};

/** From the top down. A layer imports only from itself and the layers after it. */
const LAYERS = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'contexts',
  'theme',
  'store',
  'services',
  'lib',
];

const forbidLayersAbove = (layer) =>
  forbidDirectories(
    LAYERS.slice(0, LAYERS.indexOf(layer)),
    `Imports point down: ${LAYERS.join(', ')}.`,
  );

const restrictImports = (files, ...patterns) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [developmentCode, iconIndex, ...patterns] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', 'vendor/']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error' },
  },
  restrictImports('src/**', nativeOnlyLibraries),
  ...LAYERS.slice(1).map((layer) =>
    restrictImports(
      `src/${layer}/**`,
      nativeOnlyLibraries,
      forbidLayersAbove(layer),
    ),
  ),
  restrictImports('src/services/native/**', forbidLayersAbove('services')),
  restrictImports(
    'src/lib/**',
    nativeOnlyLibraries,
    forbidLayersAbove('lib'),
    frameworks,
    bufferPackage,
  ),
  restrictImports(
    'src/lib/tunnel/**',
    nativeOnlyLibraries,
    forbidLayersAbove('lib'),
    frameworks,
  ),
  {
    files: ['dev/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/test/**'], message: 'test/ imports from dev/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/lib/tunnel/**', 'src/services/native/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: bufferPackage.message },
        ...[
          'WebAssembly',
          'crypto',
          'document',
          'localStorage',
          'process',
          'window',
        ].map((name) => ({
          name,
          message:
            'The type checker knows it from Node or the DOM, but a phone has no equivalent.',
        })),
      ],
    },
  },
);
