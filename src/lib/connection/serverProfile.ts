import { decodeUtf8 } from '../bytes/byteString';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectMap, type RespReply } from '../resp/reply';
import { type InfoSections, parseInfo } from '../server/parseInfo';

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
  hasJson: boolean;
  hasHashFieldTtl: boolean;
}

export interface ServerProfile extends ServerIdentity {
  /** How many databases the picker offers. */
  databaseCount: number;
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

/** Takes one round trip. A denied or missing command only leaves its part unknown. */
export async function fetchServerIdentity(
  runner: CommandRunner,
): Promise<ServerIdentity> {
  const [infoReply, helloReply, commandReply] = await runner.runBatch([
    ['INFO'],
    ['HELLO'],
    ['COMMAND', 'INFO', 'JSON.GET', 'HPTTL'],
  ]);
  const info = parseInfo(readText(infoReply) ?? '');
  const hello = expectMap(Array.isArray(helloReply) ? helloReply : []);
  const [jsonEntry, fieldTtlEntry] = Array.isArray(commandReply)
    ? commandReply
    : [];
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
    hasJson: Array.isArray(jsonEntry),
    hasHashFieldTtl: Array.isArray(fieldTtlEntry),
  };
}
