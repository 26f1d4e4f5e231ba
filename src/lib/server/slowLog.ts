import type { ByteString } from '../bytes/byteString';
import { toDisplayText } from '../bytes/escapedText';
import { maskArguments } from '../cli/maskSecrets';
import { formatCommandLine } from '../cli/quoteArgument';
import type { CommandRunner } from '../resp/CommandRunner';
import { expectArray, type RespReply } from '../resp/reply';
import { runTaskInSlices, type Task } from '../task';
import type { Call } from './Call';

export const MAX_SLOW_LOG_ENTRY_COUNT = 256;

export interface LoggedCall extends Call {
  id: number;
  /** With secrets masked. */
  args: ByteString[];
}

export interface SlowLogEntry extends LoggedCall {
  durationMs: number;
}

export interface SlowLog {
  /** Newest first. */
  entries: SlowLogEntry[];
  /** The length of the log on the server, which can exceed that of `entries`. */
  totalCount: number;
  /** Negative if the log is off. Undefined if CONFIG is denied. */
  thresholdMs?: number;
}

/** Its `args` are not masked. */
export type RawSlowLogEntry = Omit<SlowLogEntry, 'commandLine'>;

/** Reads an entry of SLOWLOG or COMMANDLOG, whose `amount` is in microseconds or bytes. */
function readLogEntry(entry: RespReply) {
  if (!Array.isArray(entry)) return undefined;
  const [id, seconds, amount] = entry;
  // Redis Enterprise has a text field before the arguments.
  const argsIndex = entry.findIndex((field) => Array.isArray(field));
  const [args, address, name] = entry.slice(argsIndex);
  if (
    typeof id !== 'number' ||
    typeof seconds !== 'number' ||
    typeof amount !== 'number' ||
    !Array.isArray(args)
  ) {
    return undefined;
  }
  const readText = (field: RespReply | undefined) =>
    typeof field === 'string' ? toDisplayText(field) : '';
  const call = {
    id,
    atMs: seconds * 1000,
    args: args.filter((arg) => typeof arg === 'string'),
    clientAddress: readText(address),
    clientName: readText(name),
  };
  return { call, amount };
}

/** Returns undefined for an entry of an unknown shape. */
export function readSlowLogEntry(
  entry: RespReply,
): RawSlowLogEntry | undefined {
  const fields = readLogEntry(entry);
  return fields && { ...fields.call, durationMs: fields.amount / 1000 };
}

/** Parses the reply of SLOWLOG GET or COMMANDLOG GET, without entries of an unknown shape. */
export function* parseCallLog<Measure>(
  reply: RespReply | undefined,
  knownSecrets: readonly ByteString[],
  readAmount: (amount: number) => Measure,
): Task<(LoggedCall & Measure)[]> {
  const entries: (LoggedCall & Measure)[] = [];
  for (const element of expectArray(reply)) {
    const fields = readLogEntry(element);
    if (fields === undefined) continue;
    const args = maskArguments(fields.call.args, { knownSecrets });
    entries.push({
      ...fields.call,
      args,
      commandLine: formatCommandLine(args),
      ...readAmount(fields.amount),
    });
    yield;
  }
  return entries;
}

export function parseSlowLog(
  reply: RespReply | undefined,
  knownSecrets: readonly ByteString[],
): Task<SlowLogEntry[]> {
  return parseCallLog(reply, knownSecrets, (microseconds) => ({
    durationMs: microseconds / 1000,
  }));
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
