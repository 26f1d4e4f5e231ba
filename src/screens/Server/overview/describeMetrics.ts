import { t } from 'i18next';
import type { SlotRange } from '../../../lib/cluster/clusterNodes';
import { describeError } from '../../../lib/describeError';
import {
  formatCount,
  formatDuration,
  formatMilliseconds,
  formatPercent,
  formatSize,
} from '../../../lib/format';
import type { DatabaseStats } from '../../../lib/server/keyspace';
import {
  getMemoryFraction,
  type Metrics,
  sumMetrics,
} from '../../../lib/server/metrics';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import type { ServerWarning } from '../../../lib/server/warnings';
import { formatFigure } from '../formatFigure';

function describeMemoryLimit(metrics: Metrics): string {
  const fraction = getMemoryFraction(metrics);
  if (fraction === undefined) return t('server:metrics.memoryUnlimited');
  return t('server:metrics.memoryOfLimit', {
    percent: formatPercent(fraction),
    limit: formatFigure(metrics.maxMemoryBytes, formatSize),
  });
}

/** Returns the label and the readable value of each headline figure. */
export function describeMetrics(metrics: Metrics, nodeCount: number) {
  return {
    operations: {
      label: t('server:metrics.operations'),
      value: formatFigure(metrics.opsPerSecond, formatCount),
    },
    memory: {
      label: describeMemoryLimit(metrics),
      value: formatFigure(metrics.usedMemoryBytes, formatSize),
    },
    clients: {
      label: t('server:metrics.clients'),
      value: formatFigure(metrics.clientCount, formatCount),
    },
    hitRate: {
      label: t('server:metrics.hitRate'),
      value: formatFigure(metrics.hitRate, (rate) => formatPercent(rate, 1)),
    },
    evicted: {
      label: t('server:metrics.evicted'),
      value: formatFigure(metrics.evictedKeyCount, formatCount),
    },
    uptime: {
      label: t(`server:metrics.${nodeCount > 1 ? 'shortestUptime' : 'uptime'}`),
      value: formatFigure(metrics.uptimeSeconds, formatDuration),
    },
  };
}

function describeAverageTtl(database: DatabaseStats): string {
  const { expiringKeyCount, averageTtlMs } = database;
  if (expiringKeyCount === 0) return t('server:keyspace.noTtl');
  // The server reports 0 until it has sampled, and always on a replica.
  if (averageTtlMs === 0) return t('server:unknownValue');
  return averageTtlMs < 1000
    ? formatMilliseconds(averageTtlMs)
    : formatDuration(averageTtlMs / 1000);
}

export function describeDatabase(database: DatabaseStats) {
  return {
    dbIndex: database.dbIndex,
    keys: formatCount(database.keyCount),
    expires: formatCount(database.expiringKeyCount),
    averageTtl: describeAverageTtl(database),
  };
}

export function describeWarning(warning: ServerWarning): string {
  switch (warning.kind) {
    case 'replicaLinkDown':
      return t('server:warnings.replicaLinkDown.message', {
        primaryAddress: warning.primaryAddress,
      });
    case 'memoryNearLimit':
      return t('server:warnings.memoryNearLimit.message', {
        percent: formatPercent(warning.fraction),
      });
    case 'evictions':
      return t('server:warnings.evictions.message', {
        count: warning.keyCount,
      });
    default:
      return t(`server:warnings.${warning.kind}.message`);
  }
}

function describeSlots(slotRanges: readonly SlotRange[]): string {
  return t('server:nodes.slots', {
    count: slotRanges.reduce(
      (sum, { first, last }) => sum + last - first + 1,
      0,
    ),
    ranges: slotRanges
      .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
      .join(', '),
  });
}

function getLinkState({ info, linkState = 'connected' }: NodeStatus) {
  if (info === undefined) return 'unreachable';
  const isReplicationDown =
    info.get('replication')?.get('master_link_status') === 'down';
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

/** Says why `node` has no figures, and names it once. */
export function describeFailure({ address, error }: NodeStatus): string {
  const { message } = describeError(error);
  return error?.params?.address === address
    ? message
    : t('server:warnings.onNode', { address, message });
}
