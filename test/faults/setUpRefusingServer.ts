import { execFileSync } from 'node:child_process';
import { AdminClient } from '../../dev/server/AdminClient';
import { findServerBinary } from '../../dev/server/startServer';
import { startTcpServer } from '../../dev/server/startTcpServer';
import { waitUntil } from '../../dev/waitUntil';
import { ServerError } from '../../src/lib/resp/reply';
import { setUpServer, type TestServer } from '../support/setUpServer';

export type Refusal = 'LOADING' | 'BUSY' | 'OOM' | 'READONLY';
type Recover = () => Promise<unknown>;

/** Loading these takes a minute, unless the delay is removed first. */
const PADDING_KEY_COUNT = 3000;
const KEY_LOAD_DELAY_MICROSECONDS = 20_000;
const PADDING_DB_INDEX = 15;

/** Version 6 can neither answer promptly while it loads nor be told to finish, and rejects `LOADING_CONFIG`. */
const CAN_HOLD_LOADING = !execFileSync(findServerBinary() ?? '', [
  '--version',
]).includes(' v=6.');
const LOADING_CONFIG = [
  'enable-debug-command yes',
  'rdbcompression no',
  'loading-process-events-interval-bytes 1024',
];

/** Returns the test cases, each led by a refusal, that the server under test can produce. */
export function filterRefusalCases<
  Case extends readonly [Refusal, ...unknown[]],
>(cases: readonly Case[]): Case[] {
  return cases.filter(([refusal]) => refusal !== 'LOADING' || CAN_HOLD_LOADING);
}

function waitForRefusal(server: TestServer, prefix: Refusal) {
  return waitUntil(() =>
    server.run('DBSIZE').then(
      () => false,
      (error) => error instanceof ServerError && error.prefix === prefix,
    ),
  );
}

async function startLoading(server: TestServer): Promise<Recover> {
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

async function startEndlessScript(server: TestServer): Promise<Recover> {
  const client = new AdminClient(server);
  const script = client
    .run('EVAL', 'while true do end', 0)
    .catch(() => client.close());
  await waitForRefusal(server, 'BUSY');
  return async () => {
    await server.run('SCRIPT', 'KILL');
    await script;
  };
}

async function exhaustMemory(server: TestServer): Promise<Recover> {
  await server.run('CONFIG', 'SET', 'maxmemory', 1);
  return () => server.run('CONFIG', 'SET', 'maxmemory', 0);
}

/** The primary never answers, so the replica keeps its data. */
async function demoteToReplica(server: TestServer): Promise<Recover> {
  const primary = await startTcpServer(() => undefined);
  await server.run('REPLICAOF', primary.host, primary.port);
  return async () => {
    await server.run('REPLICAOF', 'NO', 'ONE');
    await primary.stop();
  };
}

const START_BY_REFUSAL = {
  LOADING: startLoading,
  BUSY: startEndlessScript,
  OOM: exhaustMemory,
  READONLY: demoteToReplica,
};

/** A real server that can be put into each state in which it refuses commands, with its sockets kept open. */
export function setUpRefusingServer() {
  let recover: Recover | undefined;

  async function stopRefusing(): Promise<void> {
    await recover?.();
    recover = undefined;
  }

  const server = setUpServer({
    config: ['lua-time-limit 1', ...(CAN_HOLD_LOADING ? LOADING_CONFIG : [])],
  });
  afterEach(async () => {
    await stopRefusing();
    server.close();
  });

  return {
    server,
    stopRefusing,
    async startRefusing(refusal: Refusal): Promise<void> {
      recover = await START_BY_REFUSAL[refusal](server);
    },
  };
}
