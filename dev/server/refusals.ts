import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Endpoint } from '../../src/lib/connection/Connector';
import { returnServerError, ServerError } from '../../src/lib/resp/reply';
import { waitUntil } from '../waitUntil';
import { AdminClient } from './AdminClient';
import { isVersion6Server } from './startServer';
import { startTcpServer } from './startTcpServer';

type Server = AdminClient & Endpoint;
export type Recover = () => Promise<unknown>;

/** Loading these takes a minute, unless the delay is removed first. */
const PADDING_KEY_COUNT = 3000;
const KEY_LOAD_DELAY_MICROSECONDS = 20_000;
const PADDING_DB_INDEX = 15;
const PAUSE_MS = 90_000;

/** Redis 6 and KeyDB can neither answer promptly while they load nor be told to finish. */
export function canHoldLoading(): boolean {
  return !isVersion6Server();
}

/** The configuration that `startRefusal` needs. */
export function listRefusalConfig(): string[] {
  const loadingConfig = [
    'enable-debug-command yes',
    'rdbcompression no',
    'loading-process-events-interval-bytes 1024',
  ];
  return ['lua-time-limit 1', ...(canHoldLoading() ? loadingConfig : [])];
}

function waitForRefusal(server: Server, prefix: string, command = 'DBSIZE') {
  return waitUntil(() =>
    server.run(command).then(
      () => false,
      (error) => error instanceof ServerError && error.prefix === prefix,
    ),
  );
}

async function startLoading(server: Server): Promise<Recover> {
  const client = new AdminClient(server);
  await client.run('SELECT', PADDING_DB_INDEX);
  await client.run('DEBUG', 'POPULATE', PADDING_KEY_COUNT, 'padding', 1024);
  await server.run(
    'CONFIG',
    'SET',
    'key-load-delay',
    KEY_LOAD_DELAY_MICROSECONDS,
  );
  const reload = client.run('DEBUG', 'RELOAD').finally(() => client.close());
  await waitForRefusal(server, 'LOADING');
  return async () => {
    await server.run('CONFIG', 'SET', 'key-load-delay', 0);
    await reload;
  };
}

async function startEndlessScript(server: Server): Promise<Recover> {
  const client = new AdminClient(server);
  const script = client
    .run('EVAL', 'while true do end', 0)
    .catch(() => client.close());
  await waitForRefusal(server, 'BUSY');
  return async () => {
    // The app may have stopped it.
    await server.run('SCRIPT', 'KILL').catch(returnServerError);
    await script;
  };
}

async function exhaustMemory(server: Server): Promise<Recover> {
  await server.run('CONFIG', 'SET', 'maxmemory', 1);
  return () => server.run('CONFIG', 'SET', 'maxmemory', 0);
}

/** The primary never answers, so the replica keeps its data. */
async function demoteToReplica(server: Server): Promise<Recover> {
  const primary = await startTcpServer(() => undefined);
  await server.run('REPLICAOF', primary.host, primary.port);
  return async () => {
    await server.run('REPLICAOF', 'NO', 'ONE');
    await primary.stop();
  };
}

async function stopServingStaleData(server: Server): Promise<Recover> {
  await server.run('CONFIG', 'SET', 'replica-serve-stale-data', 'no');
  const promote = await demoteToReplica(server);
  return async () => {
    await promote();
    await server.run('CONFIG', 'SET', 'replica-serve-stale-data', 'yes');
  };
}

/** A directory takes the name of the snapshot, so it cannot be written. */
async function failSnapshot(server: Server): Promise<Recover> {
  const [, directory] = (await server.run('CONFIG', 'GET', 'dir')) as string[];
  const snapshotPath = path.join(directory ?? '', 'dump.rdb');
  await rm(snapshotPath, { force: true });
  await mkdir(snapshotPath);
  await server.run('CONFIG', 'SET', 'save', '3600 1');
  await server.run('BGSAVE');
  await waitForRefusal(server, 'MISCONF', 'PING');
  return async () => {
    await rm(snapshotPath, { recursive: true });
    await server.run('SAVE');
    await server.run('CONFIG', 'SET', 'save', '');
  };
}

async function pauseWrites(server: Server): Promise<Recover> {
  await server.run('CLIENT', 'PAUSE', PAUSE_MS, 'WRITE');
  return () => server.run('CLIENT', 'UNPAUSE');
}

const START_BY_REFUSAL = {
  LOADING: startLoading,
  BUSY: startEndlessScript,
  OOM: exhaustMemory,
  READONLY: demoteToReplica,
  MASTERDOWN: stopServingStaleData,
  MISCONF: failSnapshot,
  PAUSE: pauseWrites,
};

export type Refusal = keyof typeof START_BY_REFUSAL;

/** Puts a real server into a state in which it refuses or holds commands, with its sockets kept open. */
export function startRefusal(
  server: Server,
  refusal: Refusal,
): Promise<Recover> {
  return START_BY_REFUSAL[refusal](server);
}
