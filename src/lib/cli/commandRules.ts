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
  isExec,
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

/** Where each blocking command has its timeout. A negative index counts from the end. */
const TIMEOUT_ARGUMENTS = [
  { names: /^(B[LR]POP|BRPOPLPUSH|BZPOP(MIN|MAX))$/, index: -1, unitMs: 1000 },
  { names: /^B[LZ]MPOP$/, index: 1, unitMs: 1000 },
  { names: /^BZMOVE$/, index: 4, unitMs: 1000 },
  { names: /^BLMOVEM?$/, index: 5, unitMs: 1000 },
  { names: /^WAIT(AOF)?$/, index: -1, unitMs: 1 },
];

const listSubcommands = (name: string, subcommands: string) =>
  subcommands.split(' ').map((subcommand) => `${name} ${subcommand}`);

/** Commands that change nothing beyond their own socket, but lack the `readonly` flag. */
const READ_ONLY_COMMANDS = new Set([
  ...'AUTH COMMAND DISCARD ECHO HELLO INFO LASTSAVE MULTI PING PUBSUB QUIT READONLY READWRITE RESET ROLE SELECT TIME UNWATCH WAIT WAITAOF WATCH'.split(
    ' ',
  ),
  ...listSubcommands('ACL', 'CAT DRYRUN GENPASS GETUSER LIST USERS WHOAMI'),
  ...listSubcommands(
    'CLIENT',
    'GETNAME GETREDIR ID INFO LIST SETNAME TRACKINGINFO',
  ),
  ...listSubcommands(
    'CLUSTER',
    'COUNT-FAILURE-REPORTS COUNTKEYSINSLOT GETKEYSINSLOT GETSLOTMIGRATIONS INFO KEYSLOT LINKS MYID MYSHARDID NODES REPLICAS SHARDS SLAVES SLOT-STATS SLOTS',
  ),
  ...listSubcommands('COMMANDLOG', 'GET LEN'),
  ...listSubcommands('CONFIG', 'GET'),
  ...'_LIST AGGREGATE CURSOR DICTDUMP EXPLAIN EXPLAINCLI GET HYBRID INFO MGET PROFILE SEARCH SPELLCHECK SUGGET SUGLEN SYNDUMP TAGVALS'
    .split(' ')
    .map((name) => `FT.${name}`),
  ...listSubcommands('FT.CONFIG', 'GET HELP'),
  ...listSubcommands('FUNCTION', 'DUMP LIST STATS'),
  ...listSubcommands('HOTKEYS', 'GET'),
  ...listSubcommands('JSON.DEBUG', 'DEPTH FIELDS HELP MEMORY'),
  ...listSubcommands('LATENCY', 'DOCTOR GRAPH HISTOGRAM HISTORY LATEST'),
  ...listSubcommands('MEMORY', 'DOCTOR MALLOC-STATS STATS USAGE'),
  ...listSubcommands('MODULE', 'LIST'),
  ...listSubcommands('SCRIPT', 'EXISTS SHOW'),
  ...listSubcommands('SLOWLOG', 'GET LEN'),
]);

/** Their servers flag writes as `readonly`: RediSearch, KeyDB, and Redis 6.2, which has one flag for all of MEMORY. */
const MISFLAGGED_COMMAND = /^(_?FT\.|SEARCH\.|KEYDB\.NHSET |MEMORY PURGE$)/;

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
  if (name === 'XREAD' || name === 'XREADGROUP') return readStreamTimeout(args);
  const rule = TIMEOUT_ARGUMENTS.find(({ names }) => names.test(name));
  return rule && Number(args.at(rule.index)) * rule.unitMs;
}

/** How long the command may block: Infinity for a timeout of 0, and 0 if it does not block or its timeout is invalid. */
export function getBlockingTimeoutMs(args: CommandArguments): number {
  const timeoutMs = readTimeout(args) ?? NaN;
  // Redis 6.2 rounds a timeout below 1 ms to 0.
  if (Math.abs(timeoutMs) < 1) return Infinity;
  return timeoutMs > 0 ? timeoutMs : 0;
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

function isHelpCommand(args: CommandArguments, catalog: CommandCatalog) {
  const hasSubcommands = catalog.get(getCommandName(args))?.subcommands.size;
  return !!hasSubcommands && getKeyword(args, 1) === 'HELP';
}

/**
 * Flags do not mark every write (EVAL, PUBLISH), so whatever is not known to be
 * read-only counts as one. EXEC is a read only if all of `queuedCommands` are.
 */
export function isWriteCommand(
  args: CommandArguments,
  catalog: CommandCatalog,
  queuedCommands?: readonly CommandArguments[],
): boolean {
  if (isExec(args) && queuedCommands) {
    return queuedCommands.some((queued) => isWriteCommand(queued, catalog));
  }
  const subcommandName = getSubcommandName(args);
  if (subcommandName === 'ACL LOG') return getKeyword(args, 2) === 'RESET';
  if (isListedCommand(READ_ONLY_COMMANDS, args)) return false;
  if (MISFLAGGED_COMMAND.test(subcommandName)) return true;
  if (isHelpCommand(args, catalog)) return false;
  const spec = findCommandSpec(args, catalog);
  return !(spec?.isReadOnly ?? COMMON_READ_COMMANDS.has(getCommandName(args)));
}

/** Returns the command's name if it needs a confirmation on every connection. */
export function findRiskyCommandName(
  args: CommandArguments,
): RiskyCommandName | undefined {
  const name = getCommandName(args);
  return RISKY_COMMANDS.find((riskyName) => riskyName === name);
}
