import { t } from 'i18next';
import type { SlotRange } from '../../../lib/cluster/clusterNodes';
import { formatByteRate, formatRate } from '../../../lib/findings/formatRate';
import {
  formatCount,
  formatDuration,
  formatMilliseconds,
  formatPercent,
  formatSize,
} from '../../../lib/format';
import type { DatabaseStats } from '../../../lib/server/keyspace';
import {
  MEMORY_PARTS,
  type MemoryUsage,
} from '../../../lib/server/memoryUsage';
import {
  listNodeHistory,
  type MetricSample,
} from '../../../lib/server/metricHistory';
import {
  getMemoryFraction,
  type Metrics,
  sumMetrics,
} from '../../../lib/server/metrics';
import { getField } from '../../../lib/server/parseInfo';
import { findInterval, getHitRate, sumRates } from '../../../lib/server/rates';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import type { NodeSummary } from '../../../lib/server/summarizeNodes';
import { formatFigure } from '../formatFigure';

const FORMAT_BY_RATE = [
  ['evictedKeys', formatRate],
  ['expiredKeys', formatRate],
  ['errors', formatRate],
  ['connections', formatRate],
  ['inputBytes', formatByteRate],
  ['outputBytes', formatByteRate],
] as const;

function listHistories(
  { answeredNodes }: NodeSummary,
  samples: readonly MetricSample[],
) {
  return answeredNodes.map(({ address }) => listNodeHistory(samples, address));
}

function describeMemoryLimit(metrics: Metrics): string {
  const { maxMemoryBytes } = metrics;
  if (maxMemoryBytes === undefined) return t('server:metrics.memoryUnknown');
  if (maxMemoryBytes === 0) return t('server:metrics.memoryUnlimited');
  return t('server:metrics.memoryOfLimit', {
    percent: formatFigure(getMemoryFraction(metrics), formatPercent),
    limit: formatSize(maxMemoryBytes),
  });
}

/** Returns the label and the readable value of each headline figure. */
export function describeFigures(
  summary: NodeSummary,
  samples: readonly MetricSample[],
) {
  const { metrics, answeredNodes } = summary;
  const hitRate = getHitRate(listHistories(summary, samples));
  const isOneNode = answeredNodes.length === 1;
  return {
    operations: {
      label: t('server:metrics.operations'),
      value: formatFigure(metrics.opsPerSecond, formatCount),
    },
    hitRate: {
      label: hitRate
        ? t('server:metrics.recentHitRate', {
            seconds: Math.round(hitRate.seconds),
          })
        : t('server:metrics.hitRate'),
      value: formatFigure(hitRate?.fraction, (rate) => formatPercent(rate, 1)),
    },
    clients: {
      label: metrics.maxClientCount
        ? t('server:metrics.clientsOfLimit', { limit: metrics.maxClientCount })
        : t('server:metrics.clients'),
      value: formatFigure(metrics.clientCount, formatCount),
    },
    uptime: {
      label: t(`server:metrics.${isOneNode ? 'uptime' : 'shortestUptime'}`),
      value: formatFigure(metrics.uptimeSeconds, formatDuration),
    },
    memory: {
      label: describeMemoryLimit(metrics),
      value: formatFigure(metrics.usedMemoryBytes, formatSize),
    },
  };
}

export function listRateFigures(
  summary: NodeSummary,
  samples: readonly MetricSample[],
) {
  const intervals = listHistories(summary, samples).map((history) =>
    findInterval(history),
  );
  return FORMAT_BY_RATE.map(([counter, format]) => ({
    label: t(`server:rates.${counter}`),
    value: formatFigure(sumRates(intervals, counter), format),
  }));
}

/** Leaves out the parts that hold nothing. */
export function listMemoryParts(usage: MemoryUsage) {
  return MEMORY_PARTS.filter((name) => usage[name] > 0).map((name) => ({
    name,
    byteCount: usage[name],
    label: t(`server:memory.${name}`),
    value: formatSize(usage[name]),
  }));
}

function formatAverageTtl(durationMs: number): string {
  return durationMs < 1000
    ? formatMilliseconds(durationMs)
    : formatDuration(durationMs / 1000);
}

export function describeDatabase(database: DatabaseStats) {
  return {
    dbIndex: database.dbIndex,
    keys: formatCount(database.keyCount),
    expires: formatFigure(database.expiringKeyCount, formatCount),
    averageTtl:
      database.expiringKeyCount === 0
        ? t('server:keyspace.noTtl')
        : formatFigure(database.averageTtlMs, formatAverageTtl),
  };
}

function describeSlots(slotRanges: readonly SlotRange[]): string {
  if (slotRanges.length === 0) return t('server:nodes.noSlots');
  return t('server:nodes.slots', {
    ranges: slotRanges
      .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
      .join(', '),
  });
}

function getLinkState({ info, linkState = 'connected' }: NodeStatus) {
  if (info === undefined) return 'unreachable';
  const isReplicationDown = getField(info, 'master_link_status') === 'down';
  return isReplicationDown ? 'disconnected' : linkState;
}

export function describeNode(node: NodeStatus) {
  const linkState = getLinkState(node);
  const { usedMemoryBytes } = sumMetrics(node.info ? [node.info] : []);
  return {
    role: t(`cluster:role.${node.role}`),
    slots: node.role === 'primary' ? describeSlots(node.slotRanges) : undefined,
    memory: formatFigure(usedMemoryBytes, formatSize),
    link: t(`server:nodes.${linkState}`),
    isHealthy: linkState === 'connected',
  };
}
