import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws if the exit code is not 0. */
export function runTool(binary: string, args: string[]): string {
  return execFileSync(binary, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native/cli.js',
  );
  return runTool(process.execPath, [cliPath, ...args]);
}
