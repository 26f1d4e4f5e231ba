import type { ServerNode } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { ErrorInfo } from '../errors';
import { isUnavailable } from '../resp/reply';
import { getClockMs, parseErrorCounts } from '../server/NodeSample';
import {
  expectInfo,
  getField,
  type InfoSections,
  parseInfoAttributes,
  parseNumber,
} from '../server/parseInfo';
import { ReadingHistory } from '../server/ReadingHistory';
import { findP99Ms, type Histogram, parseHistograms } from './histogram';

/** Redis 6.2 takes one section per INFO. */
const INFO_SECTIONS = ['commandstats', 'errorstats', 'server'];

/** What Keyloupe, like any monitoring tool, sends to watch a server. */
const MONITORING_COMMAND =
  /^(INFO|PING|COMMAND|COMMANDLOG|LATENCY|SLOWLOG|CONFIG|CLIENT)\b/;
/** A monitoring command that takes more of the server's time ranks like any other. */
const MAX_MONITORING_FRACTION = 0.01;

/** What one command has cost over an interval. The rates are per second. */
export interface CommandLoad {
  /** Such as `GET` or `CLIENT LIST`. */
  name: string;
  serverTimeMs: number;
  callRate: number;
  /** The calls that failed, or were rejected before they ran. */
  failureRate: number;
  averageMs?: number;
  /** An upper bound: the histogram's buckets double in width. */
  p99Ms?: number;
  /** True for monitoring that takes little of the server's time. */
  isRoutine: boolean;
}

export interface CommandInterval {
  durationMs: number;
  /** The commands that were called, by server time, with routine monitoring last. */
  commands: CommandLoad[];
  /** By the first word of the error, most frequent first. */
  errorRates: { name: string; rate: number }[];
}

export interface CommandStats {
  atMs: number;
  /** Absent until there are two readings. */
  interval?: CommandInterval;
  /** Set if the server denies or lacks LATENCY HISTOGRAM. */
  histogramError?: ErrorInfo;
}

interface Counters {
  callCount: number;
  microseconds: number;
  failureCount: number;
}

interface Reading {
  atMs: number;
  clockMs: number;
  runId?: string;
  counters: Map<string, Counters>;
  errorCounts: Map<string, number>;
  histograms: Map<string, Histogram>;
  histogramError?: ErrorInfo;
}

const NO_CALLS: Counters = { callCount: 0, microseconds: 0, failureCount: 0 };

function parseCounters(info: InfoSections): Map<string, Counters> {
  return new Map(
    [...(info.get('commandstats') ?? [])].map(([field, value]) => {
      const attributes = parseInfoAttributes(value);
      const getCount = (name: string) => parseNumber(attributes.get(name)) ?? 0;
      return [
        field.replace('cmdstat_', ''),
        {
          callCount: getCount('calls'),
          microseconds: getCount('usec'),
          failureCount: getCount('failed_calls') + getCount('rejected_calls'),
        },
      ];
    }),
  );
}

/** False after a restart or CONFIG RESETSTAT. */
function isComparable(previous: Reading, next: Reading): boolean {
  return (
    previous.runId === next.runId &&
    previous.clockMs < next.clockMs &&
    [...previous.counters].every(
      ([name, { callCount }]) =>
        (next.counters.get(name)?.callCount ?? 0) >= callCount,
    )
  );
}

function subtractReadings(next: Reading, baseline: Reading): CommandInterval {
  const durationMs = next.clockMs - baseline.clockMs;
  const toRate = (count: number) => (count * 1000) / durationMs;
  const commands = [...next.counters].map(([name, counters]): CommandLoad => {
    const earlier = baseline.counters.get(name) ?? NO_CALLS;
    const callCount = counters.callCount - earlier.callCount;
    const serverTimeMs = (counters.microseconds - earlier.microseconds) / 1000;
    const commandName = name.replace('|', ' ').toUpperCase();
    return {
      name: commandName,
      serverTimeMs,
      callRate: toRate(callCount),
      failureRate: toRate(counters.failureCount - earlier.failureCount),
      averageMs: callCount > 0 ? serverTimeMs / callCount : undefined,
      p99Ms: findP99Ms(
        next.histograms.get(name) ?? [],
        baseline.histograms.get(name) ?? [],
      ),
      isRoutine:
        MONITORING_COMMAND.test(commandName) &&
        serverTimeMs < durationMs * MAX_MONITORING_FRACTION,
    };
  });
  const errorRates = [...next.errorCounts].map(([name, count]) => ({
    name,
    rate: toRate(count - (baseline.errorCounts.get(name) ?? 0)),
  }));
  return {
    durationMs,
    commands: commands
      .filter(({ callRate, failureRate }) => callRate + failureRate > 0)
      .sort(
        (first, second) =>
          Number(first.isRoutine) - Number(second.isRoutine) ||
          second.serverTimeMs - first.serverTimeMs,
      ),
    errorRates: errorRates
      .filter(({ rate }) => rate > 0)
      .sort((first, second) => second.rate - first.rate),
  };
}

/** Turns the lifetime statistics of one node at a time into those of the last seconds. */
export class CommandMonitor {
  private readonly history = new ReadingHistory(isComparable);

  /** Takes one round trip. Rejects if the node refuses INFO. */
  async read(node: ServerNode): Promise<CommandStats> {
    const address = formatEndpoint(node.endpoint);
    // A refusal is itself counted as an error, so the command is not sent again.
    const knownError = this.history.getLatest(address)?.histogramError;
    const [[histogramReply], infoReplies] = await Promise.all([
      knownError ? [] : node.runBatch([['LATENCY', 'HISTOGRAM']]),
      node.runBatch(INFO_SECTIONS.map((section) => ['INFO', section])),
    ]);
    const info = expectInfo(...infoReplies);
    const atMs = Date.now();
    const histogramError = isUnavailable(histogramReply)
      ? histogramReply.info
      : knownError;
    const reading: Reading = {
      atMs,
      clockMs: getClockMs(info, atMs),
      runId: getField(info, 'run_id'),
      counters: parseCounters(info),
      errorCounts: parseErrorCounts(info),
      histograms: parseHistograms(histogramReply),
      histogramError,
    };
    const baseline = this.history.addReading(address, reading);
    const interval = baseline && subtractReadings(reading, baseline);
    return { atMs, interval, histogramError };
  }
}
