import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const cacheDirectory = path.join(
  import.meta.dirname,
  '../../node_modules/.cache',
);
const workletsPlugin = createWorkletsPlugin(
  path.join(cacheDirectory, 'worklets'),
);

const webExtensions = ['.web.tsx', '.web.ts', '.web.js'];
const extensions = [...webExtensions, '.tsx', '.ts', '.mjs', '.js', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  logLevel: 'warn',
  cacheDir: path.join(cacheDirectory, 'vite'),
  plugins: [workletsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    // Readable names in stack traces and profiles.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
}));
