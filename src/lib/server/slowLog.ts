import type { ByteString } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { maskArguments } from '../cli/maskSecrets';
import { formatCommandLine } from '../cli/quoteArgument';
import type { CommandRunner } from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
  type RespReply,
} from '../resp/reply';
import { runTaskInSlices, type Task } from '../task';

export const MAX_SLOW_LOG_ENTRY_COUNT = 256;

export interface SlowLogEntry {
  id: number;
  atMs: number;
  durationMs: number;
  /** With secrets masked. */
  commandLine: string;
  clientAddress: string;
  clientName: string;
}

export interface SlowLog {
  /** Newest first. */
  entries: SlowLogEntry[];
  /** The length of the log on the server, which can exceed that of `entries`. */
  totalCount: number;
  /** Negative if the log is off. Undefined if CONFIG is denied. */
  thresholdMs?: number;
}

export function* parseSlowLog(
  reply: RespReply | undefined,
  knownSecrets: readonly ByteString[],
): Task<SlowLogEntry[]> {
  const readText = (field: RespReply | undefined) =>
    field === undefined ? '' : toDisplayText(expectBytes(field));
  const entries: SlowLogEntry[] = [];
  for (const entry of expectArray(reply)) {
    const [id, seconds, microseconds, args, address, name] = expectArray(entry);
    entries.push({
      id: expectNumber(id),
      atMs: expectNumber(seconds) * 1000,
      durationMs: expectNumber(microseconds) / 1000,
      commandLine: formatCommandLine(
        maskArguments(expectBytesArray(args), { knownSecrets }),
      ),
      clientAddress: readText(address),
      clientName: readText(name),
    });
    yield;
  }
  return entries;
}

/** Takes one round trip. `knownSecrets` are masked wherever they appear. */
export async function fetchSlowLog(
  node: CommandRunner,
  knownSecrets: readonly ByteString[],
): Promise<SlowLog> {
  const [entriesReply, length, threshold] = await node.runBatch([
    ['SLOWLOG', 'GET', MAX_SLOW_LOG_ENTRY_COUNT],
    ['SLOWLOG', 'LEN'],
    ['CONFIG', 'GET', 'slowlog-log-slower-than'],
  ]);
  const entries = await runTaskInSlices(
    parseSlowLog(entriesReply, knownSecrets),
  );
  const microseconds = Array.isArray(threshold) ? Number(threshold[1]) : NaN;
  return {
    entries,
    totalCount: typeof length === 'number' ? length : entries.length,
    thresholdMs: Number.isNaN(microseconds) ? undefined : microseconds / 1000,
  };
}
