import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const VITE_CONFIG_PATH = path.join(__dirname, 'vite.config.mts');
const VITE_PATH = path.join(__dirname, '../../node_modules/vite/bin/vite.js');

export interface PreviewBuild {
  directory: string;
  remove: () => Promise<void>;
}

/** Builds the preview for production into a temporary directory, so that runs can overlap. */
export async function buildPreview(): Promise<PreviewBuild> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keyloupe-preview-'));
  const remove = () => rm(directory, { recursive: true, force: true });
  try {
    await promisify(execFile)(
      process.execPath,
      [VITE_PATH, 'build', '--config', VITE_CONFIG_PATH, '--outDir', directory],
      { env: { ...process.env, NODE_ENV: 'production' } },
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { directory, remove };
}
