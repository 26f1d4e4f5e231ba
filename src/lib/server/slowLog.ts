import type { ByteString } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { maskArguments } from '../cli/maskSecrets';
import { formatCommandLine } from '../cli/quoteArgument';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectArray, type RespReply } from '../resp/reply';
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

export interface RawSlowLogEntry {
  id: number;
  atMs: number;
  durationMs: number;
  /** Not masked. */
  args: ByteString[];
  clientAddress: string;
  clientName: string;
}

/** Returns undefined for an entry of an unknown shape. */
export function readSlowLogEntry(
  entry: RespReply,
): RawSlowLogEntry | undefined {
  if (!Array.isArray(entry)) return undefined;
  const [id, seconds, microseconds] = entry;
  // Redis Enterprise has a text field before the arguments.
  const argsIndex = entry.findIndex((field) => Array.isArray(field));
  const [args, address, name] = entry.slice(argsIndex);
  if (
    typeof id !== 'number' ||
    typeof seconds !== 'number' ||
    typeof microseconds !== 'number' ||
    !Array.isArray(args)
  ) {
    return undefined;
  }
  const readText = (field: RespReply | undefined) =>
    typeof field === 'string' ? toDisplayText(field) : '';
  return {
    id,
    atMs: seconds * 1000,
    durationMs: microseconds / 1000,
    args: args.filter((arg) => typeof arg === 'string'),
    clientAddress: readText(address),
    clientName: readText(name),
  };
}

export function* parseSlowLog(
  reply: RespReply | undefined,
  knownSecrets: readonly ByteString[],
): Task<SlowLogEntry[]> {
  const entries: SlowLogEntry[] = [];
  for (const element of expectArray(reply)) {
    const rawEntry = readSlowLogEntry(element);
    if (rawEntry === undefined) continue;
    const { args, ...fields } = rawEntry;
    entries.push({
      ...fields,
      commandLine: formatCommandLine(maskArguments(args, { knownSecrets })),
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
