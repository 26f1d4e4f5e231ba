import { t } from 'i18next';
import { formatRate } from '../../../lib/findings/formatRate';
import {
  formatDateTime,
  formatLatency,
  formatMilliseconds,
  formatSize,
} from '../../../lib/format';
import type { CommandStats } from '../../../lib/latency/CommandMonitor';
import { MAX_HISTOGRAM_MS } from '../../../lib/latency/histogram';
import type { LargeCall, LargeCalls } from '../../../lib/latency/largeCalls';
import type { LatencyEvents } from '../../../lib/latency/latencyEvents';
import type { Call } from '../../../lib/server/Call';
import type { SlowLog } from '../../../lib/server/slowLog';
import { formatInterval } from '../formatInterval';

/** A part that the server has refused is absent. */
interface LatencyReport {
  stats?: CommandStats;
  slowLog?: SlowLog;
  largeCalls?: LargeCalls;
  events?: LatencyEvents;
}

/** `p99Ms` is the upper bound of a bucket, except that the last bucket has none. */
export function formatP99(p99Ms: number): string {
  return p99Ms < MAX_HISTOGRAM_MS
    ? `≤ ${formatLatency(p99Ms)}`
    : `> ${formatLatency(MAX_HISTOGRAM_MS / 2)}`;
}

function formatSection(title: string, rows: readonly string[][] = []) {
  const lines = rows.map((cells) => cells.join('  '));
  return lines.length === 0 ? [] : [title, ...lines].join('\n');
}

function listCallCells(call: Call, amount: string): string[] {
  const { atMs, clientAddress, commandLine } = call;
  return [formatDateTime(atMs), amount, clientAddress, commandLine];
}

export function formatLatencyReport({
  stats,
  slowLog,
  largeCalls,
  events,
}: LatencyReport): string {
  const { durationMs = 0, commands } = stats?.interval ?? {};
  const listLargeCells = (call: LargeCall) =>
    listCallCells(call, formatSize(call.byteCount));
  return [
    formatSection(
      t('latency:commands.intervalTitle', {
        duration: formatInterval(durationMs),
      }),
      commands?.map(({ name, serverTimeMs, callRate, p99Ms }) => [
        name,
        formatLatency(serverTimeMs),
        t('latency:commands.rate', { rate: formatRate(callRate) }),
        ...(p99Ms === undefined ? [] : [`p99 ${formatP99(p99Ms)}`]),
      ]),
    ),
    formatSection(
      t('latency:slowLog.title'),
      slowLog?.entries.map((entry) =>
        listCallCells(entry, formatLatency(entry.durationMs)),
      ),
    ),
    formatSection(
      t('latency:largeCalls.reply'),
      largeCalls?.replies.map(listLargeCells),
    ),
    formatSection(
      t('latency:largeCalls.request'),
      largeCalls?.requests.map(listLargeCells),
    ),
    formatSection(
      t('latency:events.title'),
      events?.events.map((event) => [
        formatDateTime(event.atMs),
        formatMilliseconds(event.durationMs),
        event.name,
      ]),
    ),
  ]
    .flat()
    .join('\n\n');
}
