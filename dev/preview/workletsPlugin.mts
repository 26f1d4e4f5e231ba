import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

const SOURCE_FILE = /\.[jt]sx?$/;
const USES_WORKLETS =
  /['"]worklet['"]|['"]react-native-(reanimated|gesture-handler|worklets)/;
const { version: WORKLETS_VERSION } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
) as { version: string };

async function transformWorklets(code: string, filename: string) {
  const isTypeScript = /\.tsx?$/.test(filename);
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: [
        ...(isTypeScript ? (['typescript'] as const) : []),
        ...(filename.endsWith('.ts') ? [] : (['jsx'] as const)),
      ],
    },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  return result?.code ?? code;
}

/**
 * Runs the Worklets Babel plugin, without which nothing animates. Babel takes
 * most of a build's time, so results are cached by content.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: SOURCE_FILE, code: USES_WORKLETS },
      async handler(code, id) {
        const hash = createHash('sha256')
          .update([WORKLETS_VERSION, process.env.NODE_ENV, id, code].join('\0'))
          .digest('hex');
        const cachePath = path.join(cacheDirectory, hash);
        if (!existsSync(cachePath)) {
          // The rename is atomic, so concurrent builds can share the cache.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(temporaryPath, await transformWorklets(code, id));
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
