import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { getErrorMessage } from '../../src/lib/errors';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';
import { findExecutable } from '../findExecutable';
import { ServerProcess } from './ServerProcess';

/**
 * These ports and their cluster bus ports (port + 10000) lie below the
 * ephemeral range, so no client socket takes one while its server restarts.
 */
const MIN_PORT = 12_000;
const MAX_PORT = 22_000;
const MAX_ATTEMPT_COUNT = 10;
const READY_PATTERN =
  /Ready to accept connections|Thread 0 alive|Sentinel ID is/i;
const PORT_IN_USE_PATTERN = /Address already in use/i;

export interface ServerOptions {
  /** Defaults to the result of `findServerBinary`. */
  binary?: string;
  /** Command-line arguments after the configuration file, such as `--sentinel`. */
  args?: string[] | ((port: number) => string[]);
  /** Lines for the configuration file, which survives a restart. */
  config?: string[];
}

export interface RunningServer extends Endpoint {
  /** The working directory, which `stop` deletes. */
  directory: string;
  sendSignal: (signal: NodeJS.Signals) => void;
  /** Ends the process as a crash would. `restart` starts it again. */
  kill: () => Promise<void>;
  /** Starts a new process on the same port. Data is lost unless it was saved. */
  restart: () => Promise<void>;
  stop: () => Promise<void>;
}

export function findServerBinary(): string | undefined {
  return (
    process.env.TEST_SERVER_BINARY ||
    findExecutable('valkey-server', 'redis-server')
  );
}

/** True for Redis 6, and for KeyDB, which derives from it. */
export function isVersion6Server(): boolean {
  const version = execFileSync(findServerBinary() ?? '', ['--version']);
  return / v=6\.|^KeyDB/.test(version.toString());
}

/** Starts a real server on a free loopback port, without persistence. */
export async function startServer(
  options: ServerOptions = {},
): Promise<RunningServer> {
  const binary = options.binary ?? findServerBinary();
  if (!binary) {
    throw new Error(
      'Neither valkey-server nor redis-server is on PATH, and TEST_SERVER_BINARY is not set.',
    );
  }
  // The server's own bind call claims the port, so parallel callers cannot race.
  for (let attempt = 1; ; attempt++) {
    try {
      return await startOnPort(binary, randomInt(MIN_PORT, MAX_PORT), options);
    } catch (error) {
      const isPortInUse = PORT_IN_USE_PATTERN.test(getErrorMessage(error));
      if (!isPortInUse || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function startOnPort(
  binary: string,
  port: number,
  { args = [], config = [] }: ServerOptions,
): Promise<RunningServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'keyloupe-server-'));
  const removeDirectory = () => rm(directory, { recursive: true, force: true });
  const configPath = path.join(directory, 'server.conf');
  const configLines = [
    `bind ${LOOPBACK_HOST}`,
    `port ${port}`,
    `dir "${directory}"`,
    'save ""',
    ...config,
  ];
  await writeFile(configPath, `${configLines.join('\n')}\n`);

  const extraArgs = typeof args === 'function' ? args(port) : args;
  const startProcess = () =>
    ServerProcess.start(binary, [configPath, ...extraArgs], READY_PATTERN);

  let serverProcess: ServerProcess;
  try {
    serverProcess = await startProcess();
  } catch (error) {
    await removeDirectory();
    throw error;
  }

  return {
    host: LOOPBACK_HOST,
    port,
    directory,
    sendSignal: (signal) => serverProcess.sendSignal(signal),
    kill: () => serverProcess.kill(),
    async restart() {
      await serverProcess.kill();
      serverProcess = await startProcess();
    },
    async stop() {
      await serverProcess.kill();
      await removeDirectory();
    },
  };
}
