import { t } from 'i18next';
import { formatDuration } from '../format';
import { getField, getNumberField } from '../server/parseInfo';
import type { Finding, NodeFacts } from './Finding';
import { createLink } from './links';

/** A daily snapshot that runs late is not yet stale. */
const STALE_SNAPSHOT_SECONDS = 26 * 3600;
const MIN_STUCK_SECONDS = 600;
const STUCK_DURATION_FACTOR = 3;
/** The last save time starts out as the start time, and both are in whole seconds. */
const START_TOLERANCE_SECONDS = 2;

function getSnapshotAgeSeconds({ info, sample }: NodeFacts) {
  const savedAtSeconds = getNumberField(info, 'rdb_last_save_time');
  return savedAtSeconds && Math.max(0, sample.clockMs / 1000 - savedAtSeconds);
}

export function findFailedSnapshot({ info }: NodeFacts): Finding | undefined {
  if (getField(info, 'rdb_last_bgsave_status') !== 'err') return undefined;
  return {
    kind: 'snapshotFailed',
    severity: 'critical',
    title: t('findings:snapshotFailed.title'),
    evidence: t('findings:snapshotFailed.evidence'),
    link: createLink('snapshots'),
  };
}

export function findFailedAppend({ info }: NodeFacts): Finding | undefined {
  // Both fields keep their last error after the append-only file is turned off.
  if (getField(info, 'aof_enabled') !== '1') return undefined;
  const hasFailed = (name: string) => getField(info, name) === 'err';
  const isWrite = hasFailed('aof_last_write_status');
  if (!isWrite && !hasFailed('aof_last_bgrewrite_status')) return undefined;
  const kind = isWrite ? 'appendFailed' : 'rewriteFailed';
  return {
    kind,
    severity: isWrite ? 'critical' : 'warning',
    title: t(`findings:${kind}.title`),
    evidence: t(`findings:${kind}.evidence`),
    link: createLink('appendOnly'),
  };
}

export function findStuckSnapshot({ info }: NodeFacts): Finding | undefined {
  const seconds = getNumberField(info, 'rdb_current_bgsave_time_sec') ?? 0;
  const lastSeconds = getNumberField(info, 'rdb_last_bgsave_time_sec') ?? 0;
  const limit = Math.max(
    MIN_STUCK_SECONDS,
    STUCK_DURATION_FACTOR * lastSeconds,
  );
  if (seconds < limit) return undefined;
  return {
    kind: 'snapshotStuck',
    severity: 'warning',
    title: t('findings:snapshotStuck.title'),
    evidence: t('findings:snapshotStuck.evidence', {
      duration: formatDuration(seconds),
    }),
    link: createLink('snapshots'),
  };
}

/** A server that used to take snapshots and has stopped. A cache, which may evict any key, needs none. */
export function findStaleSnapshot(facts: NodeFacts): Finding | undefined {
  const { info, sample } = facts;
  const ageSeconds = getSnapshotAgeSeconds(facts) ?? 0;
  const count = getNumberField(info, 'rdb_changes_since_last_save') ?? 0;
  const hasSaved =
    ageSeconds < (sample.metrics.uptimeSeconds ?? 0) - START_TOLERANCE_SECONDS;
  const isExempt =
    getField(info, 'aof_enabled') === '1' ||
    getField(info, 'rdb_bgsave_in_progress') === '1' ||
    getField(info, 'maxmemory_policy')?.startsWith('allkeys') ||
    sample.replication?.primary;
  const isStale = ageSeconds >= STALE_SNAPSHOT_SECONDS && count > 0;
  if (!isStale || !hasSaved || isExempt) return undefined;
  return {
    kind: 'snapshotStale',
    severity: 'warning',
    title: t('findings:snapshotStale.title', {
      duration: formatDuration(ageSeconds),
    }),
    evidence: t('findings:snapshotStale.evidence', { count }),
    link: createLink('snapshots'),
  };
}
