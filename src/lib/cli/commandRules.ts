import { AppError, type ErrorCode } from '../errors';
import {
  type CommandCatalog,
  findCommandSpec,
  findStreamsKeywordIndex,
} from './commandCatalog';
import {
  getCommandName,
  getKeyword,
  getSubcommandName,
  isListedCommand,
} from './commandNames';
import type { CommandArguments } from './parseCommandLine';

export const MAX_BLOCKING_TIMEOUT_MS = 30_000;

/** Commands after which replies no longer pair with commands. */
const REFUSALS = new Map<string, ErrorCode>([
  ['SUBSCRIBE', 'cli.subscribeRefused'],
  ['PSUBSCRIBE', 'cli.subscribeRefused'],
  ['SSUBSCRIBE', 'cli.subscribeRefused'],
  ['UNSUBSCRIBE', 'cli.subscribeRefused'],
  ['PUNSUBSCRIBE', 'cli.subscribeRefused'],
  ['SUNSUBSCRIBE', 'cli.subscribeRefused'],
  ['MONITOR', 'cli.monitorRefused'],
  ['SYNC', 'cli.replicationRefused'],
  ['PSYNC', 'cli.replicationRefused'],
  ['REPLCONF', 'cli.replicationRefused'],
  ['CLUSTER SYNCSLOTS', 'cli.replicationRefused'],
  ['CLIENT REPLY', 'cli.clientReplyRefused'],
  ['SCRIPT DEBUG', 'cli.scriptDebugRefused'],
  ['HELLO 3', 'cli.resp3Refused'],
]);

const LAST_ARGUMENT_IN_SECONDS =
  /^(B[LR]POP|BRPOPLPUSH|BLMOVE|BZPOP(MIN|MAX))$/;

const listSubcommands = (name: string, subcommands: string) =>
  subcommands.split(' ').map((subcommand) => `${name} ${subcommand}`);

/** Commands that change nothing beyond their own socket, but lack the `readonly` flag. */
const READ_ONLY_COMMANDS = new Set([
  ...'AUTH COMMAND DISCARD ECHO HELLO INFO LASTSAVE MULTI PING PUBSUB QUIT READONLY READWRITE RESET ROLE SELECT TIME UNWATCH WAIT WAITAOF WATCH'.split(
    ' ',
  ),
  ...listSubcommands('ACL', 'CAT DRYRUN GENPASS GETUSER LIST USERS WHOAMI'),
  ...listSubcommands('CLIENT', 'GETNAME ID INFO LIST SETNAME TRACKINGINFO'),
  ...listSubcommands(
    'CLUSTER',
    'COUNTKEYSINSLOT GETKEYSINSLOT INFO KEYSLOT LINKS MYID MYSHARDID NODES REPLICAS SHARDS SLAVES SLOTS',
  ),
  ...listSubcommands('COMMANDLOG', 'GET LEN'),
  ...listSubcommands('CONFIG', 'GET'),
  ...listSubcommands('FUNCTION', 'DUMP LIST STATS'),
  ...listSubcommands('LATENCY', 'DOCTOR GRAPH HISTOGRAM HISTORY LATEST'),
  ...listSubcommands('MEMORY', 'DOCTOR MALLOC-STATS STATS USAGE'),
  ...listSubcommands('MODULE', 'LIST'),
  ...listSubcommands('SCRIPT', 'EXISTS'),
  ...listSubcommands('SLOWLOG', 'GET LEN'),
]);

/** Keeps a read-only connection usable on a server that denies COMMAND. */
const COMMON_READ_COMMANDS = new Set(
  'DBSIZE EXISTS GET GETRANGE HEXISTS HGET HGETALL HKEYS HLEN HMGET HSCAN HVALS JSON.GET KEYS LINDEX LLEN LRANGE MGET PTTL SCAN SCARD SISMEMBER SMEMBERS SSCAN STRLEN TTL TYPE XLEN XRANGE XREVRANGE ZCARD ZCOUNT ZRANGE ZRANK ZSCAN ZSCORE'.split(
    ' ',
  ),
);

const RISKY_COMMANDS = [
  'FLUSHALL',
  'FLUSHDB',
  'SHUTDOWN',
  'DEBUG',
  'KEYS',
] as const;

export type RiskyCommandName = (typeof RISKY_COMMANDS)[number];

function readStreamTimeout(args: CommandArguments): number | undefined {
  let timeoutMs: number | undefined;
  const end = findStreamsKeywordIndex(args);
  for (let index = 1; index < end; index++) {
    const keyword = getKeyword(args, index);
    if (keyword === 'GROUP') index += 2;
    if (keyword === 'BLOCK') timeoutMs = Number(args[index + 1]);
  }
  return timeoutMs;
}

function readTimeout(args: CommandArguments): number | undefined {
  const name = getCommandName(args);
  const lastNumber = () => Number(args[args.length - 1]);
  if (LAST_ARGUMENT_IN_SECONDS.test(name)) return lastNumber() * 1000;
  if (name === 'BLMPOP' || name === 'BZMPOP') return Number(args[1]) * 1000;
  if (name === 'WAIT' || name === 'WAITAOF') return lastNumber();
  if (name === 'XREAD' || name === 'XREADGROUP') return readStreamTimeout(args);
  return undefined;
}

/** How long the command may block: Infinity for a timeout of 0, and 0 if it does not block or its timeout is invalid. */
export function getBlockingTimeoutMs(args: CommandArguments): number {
  const timeoutMs = readTimeout(args);
  if (timeoutMs === 0) return Infinity;
  return timeoutMs !== undefined && timeoutMs > 0 ? timeoutMs : 0;
}

/** Throws an AppError with the reason if the command must not be sent. */
export function assertCommandAllowed(args: CommandArguments): void {
  for (const command of [getCommandName(args), getSubcommandName(args)]) {
    const code = REFUSALS.get(command);
    if (code === undefined) continue;
    throw new AppError(code, `${command} breaks reply pairing`, {
      params: { command },
    });
  }
  const timeoutMs = getBlockingTimeoutMs(args);
  if (timeoutMs <= MAX_BLOCKING_TIMEOUT_MS) return;
  throw new AppError(
    timeoutMs === Infinity ? 'cli.blocksForever' : 'cli.blocksTooLong',
    `Blocking timeout ${timeoutMs} ms exceeds ${MAX_BLOCKING_TIMEOUT_MS} ms`,
    {
      params: {
        command: getCommandName(args),
        seconds: MAX_BLOCKING_TIMEOUT_MS / 1000,
      },
    },
  );
}

/** Flags do not mark every write (EVAL, PUBLISH, EXEC), so whatever is not known to be harmless counts as one. */
export function isWriteCommand(
  args: CommandArguments,
  catalog: CommandCatalog,
): boolean {
  if (isListedCommand(READ_ONLY_COMMANDS, args)) return false;
  const name = getCommandName(args);
  if (catalog.get(name)?.subcommands.size && getKeyword(args, 1) === 'HELP') {
    return false;
  }
  const spec = findCommandSpec(args, catalog);
  return !(spec ? spec.isReadOnly : COMMON_READ_COMMANDS.has(name));
}

/** Returns the command's name if it needs a confirmation on every connection. */
export function findRiskyCommandName(
  args: CommandArguments,
): RiskyCommandName | undefined {
  const name = getCommandName(args);
  return RISKY_COMMANDS.find((riskyName) => riskyName === name);
}
