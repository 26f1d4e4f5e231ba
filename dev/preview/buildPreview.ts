import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { getErrorMessage } from '../../src/lib/errors';

export const VITE_CONFIG_PATH = path.join(__dirname, 'vite.config.mts');
const VITE_PATH = path.join(__dirname, '../../node_modules/vite/bin/vite.js');

const LOCK_MESSAGE = 'Found another Vite build process';
const LOCK_TIMEOUT_MS = 240_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 4000;

export interface PreviewBuild {
  directory: string;
  remove: () => Promise<void>;
}

/** Vite runs one build of a project at a time, so this waits for any other to end. */
async function runViteBuild(outputDirectory: string): Promise<void> {
  const args = ['--config', VITE_CONFIG_PATH, '--outDir', outputDirectory];
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      await promisify(execFile)(
        process.execPath,
        [VITE_PATH, 'build', ...args],
        {
          env: { ...process.env, NODE_ENV: 'production' },
        },
      );
      return;
    } catch (error) {
      const isLocked = getErrorMessage(error).includes(LOCK_MESSAGE);
      if (!isLocked || Date.now() > deadline) throw error;
      await delay(randomInt(MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS));
    }
  }
}

/** Builds the preview for production into a temporary directory, so that runs can overlap. */
export async function buildPreview(): Promise<PreviewBuild> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keyloupe-preview-'));
  const remove = () => rm(directory, { recursive: true, force: true });
  try {
    await runViteBuild(directory);
  } catch (error) {
    await remove();
    throw error;
  }
  return { directory, remove };
}
