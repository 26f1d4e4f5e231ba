import { decodeUtf8 } from '../bytes/byteString';
import { AppError } from '../errors';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectMap, type RespReply } from '../resp/reply';
import { type InfoSections, parseInfoReplies } from '../server/parseInfo';

/** The commands that a feature has to know about before it sends anything. */
const OPTIONAL_COMMANDS = ['JSON.GET', 'HTTL'] as const;

export type OptionalCommand = (typeof OPTIONAL_COMMANDS)[number];

export interface ServerProduct {
  name: 'Valkey' | 'KeyDB' | 'Redis';
  version: string;
}

/** What a server is and what it can do, as detected on connect. */
export interface ServerIdentity {
  /** Absent if the server answers neither INFO nor HELLO. */
  product?: ServerProduct;
  mode: 'standalone' | 'cluster' | 'sentinel';
  isReplica: boolean;
  /** Changes with each start of the server. Absent if INFO is refused. */
  runId?: string;
  /** Read it with `hasCommand`. */
  commandNames: OptionalCommand[];
}

export interface ServerProfile extends ServerIdentity {
  /** How many databases the picker offers. */
  databaseCount: number;
}

/** False also if the server refuses COMMAND. An ACL may still deny a command that exists. */
export function hasCommand(
  profile: ServerIdentity | undefined,
  name: OptionalCommand,
): boolean {
  return profile?.commandNames.includes(name) ?? false;
}

export function identifyProduct(info: InfoSections): ServerProduct | undefined {
  const server = info.get('server');
  const valkeyVersion = server?.get('valkey_version');
  if (valkeyVersion) return { name: 'Valkey', version: valkeyVersion };
  const version = server?.get('redis_version');
  if (!version) return undefined;
  return { name: info.has('keydb') ? 'KeyDB' : 'Redis', version };
}

function readText(reply: RespReply | undefined): string | undefined {
  return typeof reply === 'string' ? decodeUtf8(reply) : undefined;
}

/** HELLO identifies the server where an ACL denies INFO. */
function identifyProductByHello(
  hello: Map<string, RespReply>,
): ServerProduct | undefined {
  const version = readText(hello.get('version'));
  const name = readText(hello.get('server')) === 'valkey' ? 'Valkey' : 'Redis';
  return version ? { name, version } : undefined;
}

function parseIdentity(
  info: InfoSections,
  helloReply?: RespReply,
  commandReply?: RespReply,
): ServerIdentity {
  const hello = expectMap(Array.isArray(helloReply) ? helloReply : []);
  const commandEntries = Array.isArray(commandReply) ? commandReply : [];
  const server = info.get('server');
  const mode =
    server?.get('server_mode') ??
    server?.get('redis_mode') ??
    readText(hello.get('mode'));
  const role =
    info.get('replication')?.get('role') ?? readText(hello.get('role'));

  return {
    product: identifyProduct(info) ?? identifyProductByHello(hello),
    mode: mode === 'cluster' || mode === 'sentinel' ? mode : 'standalone',
    isReplica: role === 'slave' || role === 'replica',
    runId: server?.get('run_id'),
    commandNames: OPTIONAL_COMMANDS.filter((_name, index) =>
      Array.isArray(commandEntries[index]),
    ),
  };
}

/** Takes one round trip. A denied or missing command only leaves its part unknown. */
export async function fetchServerIdentity(runner: CommandRunner) {
  const replies = await runner.runBatch([
    ['INFO'],
    ['HELLO'],
    ['COMMAND', 'INFO', ...OPTIONAL_COMMANDS],
  ]);
  const info = parseInfoReplies(replies[0]);
  return {
    identity: parseIdentity(info, replies[1], replies[2]),
    info,
    replies,
  };
}

export function createServerChangedError(): AppError {
  return new AppError(
    'connection.serverChanged',
    'The run_id or the role of the server has changed',
  );
}

/** Rejects if a standalone server has restarted, been replaced or changed its role. */
export async function checkSameServer(
  runner: CommandRunner,
  expected: ServerIdentity,
): Promise<void> {
  const [infoReply, helloReply] = await runner.runBatch([
    ['INFO', 'server'],
    ['HELLO'],
  ]);
  if (expected.mode === 'cluster') return;
  const { runId, isReplica } = parseIdentity(
    parseInfoReplies(infoReply),
    helloReply,
  );
  if (runId !== expected.runId || isReplica !== expected.isReplica) {
    throw createServerChangedError();
  }
}
