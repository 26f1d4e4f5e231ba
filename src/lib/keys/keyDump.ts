import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Command } from '../resp/encodeCommands';
import {
  expectNumber,
  expectOptionalBytes,
  type RespReply,
  ServerError,
} from '../resp/reply';
import { type KeySize, sumKeySizes } from './keySizes';

/** The app copies more than this only after the user confirms the size. */
const MAX_UNASKED_BYTE_COUNT = 1024 * 1024;
/** A size that the user has accepted is an estimate, and may be exceeded by this factor. */
const ESTIMATE_TOLERANCE = 1.5;

/** A key as DUMP serializes it. */
export interface KeyDump {
  key: ByteString;
  payload: ByteString;
  /** The PTTL reply: negative for no expiry. */
  ttlMs: number;
}

export function listDumpCommands(key: ByteString): Command[] {
  return [
    ['PTTL', key],
    ['DUMP', key],
  ];
}

/** Takes the replies to `listDumpCommands`. Returns undefined if `key` does not exist. */
export function parseDump(
  key: ByteString,
  [ttlReply, dumpReply]: readonly RespReply[],
): KeyDump | undefined {
  const payload = expectOptionalBytes(dumpReply);
  if (payload === null) return undefined;
  return { key, payload, ttlMs: expectNumber(ttlReply) };
}

export function createRestoreCommand(
  { key, payload, ttlMs }: KeyDump,
  { shouldReplace = false } = {},
): Command {
  // RESTORE reads 0 as no expiry.
  const command = ['RESTORE', key, ttlMs < 0 ? 0 : Math.max(1, ttlMs), payload];
  return shouldReplace ? [...command, 'REPLACE'] : command;
}

export function isBusyKeyError(reply: unknown): boolean {
  return reply instanceof ServerError && reply.prefix === 'BUSYKEY';
}

/** Returns how much the app may copy, given the size that the user has accepted, if any. */
export function getCopyByteLimit(acceptedByteCount = 0): number {
  return Math.max(
    MAX_UNASKED_BYTE_COUNT,
    acceptedByteCount * ESTIMATE_TOLERANCE,
  );
}

/**
 * Returns the memory of each of `keys` without reading them, or undefined if
 * the server does not say. The exact size takes O(n) on the server, so sizes
 * whose estimates exceed `byteLimit` together stay estimates.
 */
export async function measureKeys(
  executor: CommandExecutor,
  keys: readonly ByteString[],
  byteLimit: number,
): Promise<KeySize[] | undefined> {
  const fetchSizes = async (options: Command) => {
    const repliesByKey = await executor.runForKeys(
      keys.map((key) => ({
        key,
        commands: [['MEMORY', 'USAGE', key, ...options]],
      })),
    );
    const replies = repliesByKey.flat();
    if (replies.some((reply) => reply instanceof ServerError)) return undefined;
    return keys.map((key, index) => ({
      key,
      byteCount: expectNumber(replies[index] ?? 0),
    }));
  };
  const estimates = await fetchSizes([]);
  return estimates && sumKeySizes(estimates) <= byteLimit
    ? fetchSizes(['SAMPLES', 0])
    : estimates;
}

/** Resolves with true if all of `keys` exist, false if none does, and otherwise undefined. */
export async function checkKeysExist(
  executor: CommandExecutor,
  keys: readonly ByteString[],
): Promise<boolean | undefined> {
  const repliesByKey = await executor.runForKeys(
    keys.map((key) => ({ key, commands: [['EXISTS', key]] })),
  );
  const counts = repliesByKey.flat().map(expectNumber);
  if (counts.every((count) => count === 1)) return true;
  return counts.includes(1) ? undefined : false;
}
