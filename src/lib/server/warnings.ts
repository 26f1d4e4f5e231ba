import { getMemoryFraction, sumMetrics } from './metrics';
import type { InfoSections } from './parseInfo';

const MEMORY_WARNING_FRACTION = 0.9;

export type ServerWarning =
  | { kind: 'replicaLinkDown'; primaryAddress: string }
  | { kind: 'snapshotFailed' }
  | { kind: 'appendFailed' }
  | { kind: 'memoryNearLimit'; fraction: number }
  | { kind: 'evictions'; keyCount: number };

/** Returns the conditions in `info` that need attention, the most serious first. */
export function listWarnings(info: InfoSections): ServerWarning[] {
  const warnings: ServerWarning[] = [];
  const replication = info.get('replication');
  const hasFailed = (fieldName: string) =>
    info.get('persistence')?.get(fieldName) === 'err';
  const metrics = sumMetrics([info]);
  const fraction = getMemoryFraction(metrics) ?? 0;
  const keyCount = metrics.evictedKeyCount ?? 0;

  if (replication?.get('master_link_status') === 'down') {
    const primaryAddress = ['master_host', 'master_port']
      .map((fieldName) => replication.get(fieldName))
      .join(':');
    warnings.push({ kind: 'replicaLinkDown', primaryAddress });
  }
  if (hasFailed('rdb_last_bgsave_status')) {
    warnings.push({ kind: 'snapshotFailed' });
  }
  if (
    hasFailed('aof_last_write_status') ||
    hasFailed('aof_last_bgrewrite_status')
  ) {
    warnings.push({ kind: 'appendFailed' });
  }
  if (fraction >= MEMORY_WARNING_FRACTION) {
    warnings.push({ kind: 'memoryNearLimit', fraction });
  }
  if (keyCount > 0) warnings.push({ kind: 'evictions', keyCount });
  return warnings;
}
