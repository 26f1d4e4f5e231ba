import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
  isStateError,
  type RespReply,
} from '../resp/reply';
import { getCommandName, getKeyword } from './commandNames';
import type { CommandArguments } from './parseCommandLine';

export interface CommandSpec {
  isReadOnly: boolean;
  /** Includes the command's name. */
  minArgumentCount: number;
  /** 0 if the command has no key at a fixed index. */
  firstKeyIndex: number;
  /** Counts from the end if negative. */
  lastKeyIndex: number;
  keyStep: number;
  subcommands: CommandCatalog;
}

/** The server's commands by upper-case name. Empty if it denies or lacks COMMAND. */
export type CommandCatalog = ReadonlyMap<string, CommandSpec>;

export const EMPTY_CATALOG: CommandCatalog = new Map();

const SUBCOMMANDS_FIELD_INDEX = 9;

/** Where commands that take `numkeys key [key ...]` have the count. Servers before Redis 7 do not say. */
const KEY_COUNT_PATTERNS = [
  { index: 1, names: /^(Z(DIFF|INTER|UNION)|[SZ]INTERCARD|[LZ]MPOP|MSETEX)$/ },
  {
    index: 2,
    names: /^((EVAL|EVALSHA|FCALL)(_RO)?|B[LZ]MPOP|Z(DIFF|INTER|UNION)STORE)$/,
  },
];

/** Reads the reply of COMMAND. */
export function parseCommandCatalog(
  reply: RespReply | undefined,
): CommandCatalog {
  const catalog = new Map<string, CommandSpec>();
  for (const entry of expectArray(reply)) {
    const fields = expectArray(entry);
    const [fullName, arity, flags, firstKey, lastKey, keyStep] = fields;
    const name = expectBytes(fullName).replace(/^.*\|/, '').toUpperCase();
    catalog.set(name, {
      isReadOnly: expectBytesArray(flags).some((flag) => flag === 'readonly'),
      minArgumentCount: Math.abs(expectNumber(arity)),
      firstKeyIndex: expectNumber(firstKey),
      lastKeyIndex: expectNumber(lastKey),
      keyStep: Math.max(1, expectNumber(keyStep)),
      subcommands: parseCommandCatalog(fields[SUBCOMMANDS_FIELD_INDEX] ?? []),
    });
  }
  return catalog;
}

/** The reply is about 100 KB, so it takes a socket of its own and delays no screen. */
export async function fetchCommandCatalog(
  session: Session,
): Promise<CommandCatalog> {
  const client = await session.openClient();
  try {
    const [reply] = await client.runBatch([['COMMAND']]);
    // A state such as BUSY passes, so it must not be cached as an empty catalog.
    if (isStateError(reply)) throw reply;
    return Array.isArray(reply) ? parseCommandCatalog(reply) : EMPTY_CATALOG;
  } finally {
    client.close();
  }
}

/** Returns the subcommand's spec if the server lists one, or else the command's. */
export function findCommandSpec(
  args: CommandArguments,
  catalog: CommandCatalog,
): CommandSpec | undefined {
  const spec = catalog.get(getCommandName(args));
  if (spec === undefined || spec.subcommands.size === 0) return spec;
  return spec.subcommands.get(getKeyword(args, 1)) ?? spec;
}

/** Returns a test for whether the argument at an index names a key. */
export function createKeyIndexTest(
  args: CommandArguments,
  catalog: CommandCatalog,
): (index: number) => boolean {
  const name = getCommandName(args);
  if (name === 'XREAD' || name === 'XREADGROUP') {
    const start = findStreamsKeywordIndex(args) + 1;
    return (index) => index >= start && index < (start + args.length) / 2;
  }
  const spec = findCommandSpec(args, catalog);
  const countIndex = KEY_COUNT_PATTERNS.find(({ names }) =>
    names.test(name),
  )?.index;
  const isCountedKey = (index: number) =>
    countIndex !== undefined &&
    index > countIndex &&
    index <= countIndex + Number(args[countIndex]);
  if (spec === undefined || spec.firstKeyIndex === 0) return isCountedKey;

  const { firstKeyIndex, lastKeyIndex, keyStep } = spec;
  const lastIndex = lastKeyIndex + (lastKeyIndex < 0 ? args.length : 0);
  return (index) =>
    isCountedKey(index) ||
    (index >= firstKeyIndex &&
      index <= Math.max(firstKeyIndex, lastIndex) &&
      (index - firstKeyIndex) % keyStep === 0);
}

/** Returns the index of STREAMS in XREAD or XREADGROUP, or the argument count. */
export function findStreamsKeywordIndex(args: CommandArguments): number {
  let index = 1;
  while (index < args.length && getKeyword(args, index) !== 'STREAMS') {
    // A group or consumer may itself be named "streams".
    index += getKeyword(args, index) === 'GROUP' ? 3 : 1;
  }
  return index;
}

/** The key that decides which cluster node runs the command. */
export function findRoutingKey(
  args: CommandArguments,
  catalog: CommandCatalog,
): ByteString | undefined {
  const isKeyIndex = createKeyIndexTest(args, catalog);
  // MIGRATE has an empty placeholder at its key's index when it uses KEYS.
  return args.find((argument, index) => argument !== '' && isKeyIndex(index));
}
