import type { InfoSections } from './parseInfo';

/** A figure is undefined if the server does not report it. */
export interface Metrics {
  opsPerSecond?: number;
  usedMemoryBytes?: number;
  /** Also undefined if a node has no limit. */
  maxMemoryBytes?: number;
  clientCount?: number;
  /** From 0 to 1. Also undefined before the first lookup. */
  hitRate?: number;
  evictedKeyCount?: number;
  /** The shortest uptime of the nodes. */
  uptimeSeconds?: number;
}

export function getInfoNumber(
  info: InfoSections,
  sectionName: string,
  fieldName: string,
): number | undefined {
  const value = parseFloat(info.get(sectionName)?.get(fieldName) ?? '');
  return Number.isFinite(value) ? value : undefined;
}

/** Returns the metrics of one node, or the totals of several. */
export function sumMetrics(infos: readonly InfoSections[]): Metrics {
  const listValues = (sectionName: string, fieldName: string) => {
    const values = infos.flatMap(
      (info) => getInfoNumber(info, sectionName, fieldName) ?? [],
    );
    const isComplete = values.length > 0 && values.length === infos.length;
    return isComplete ? values : undefined;
  };
  const sumField = (sectionName: string, fieldName: string) =>
    listValues(sectionName, fieldName)?.reduce((sum, value) => sum + value);

  const hitCount = sumField('stats', 'keyspace_hits') ?? 0;
  const lookupCount = hitCount + (sumField('stats', 'keyspace_misses') ?? 0);
  const isUnlimited = listValues('memory', 'maxmemory')?.includes(0);
  const uptimes = listValues('server', 'uptime_in_seconds');
  return {
    opsPerSecond: sumField('stats', 'instantaneous_ops_per_sec'),
    usedMemoryBytes: sumField('memory', 'used_memory'),
    maxMemoryBytes: isUnlimited ? undefined : sumField('memory', 'maxmemory'),
    clientCount: sumField('clients', 'connected_clients'),
    hitRate: lookupCount > 0 ? hitCount / lookupCount : undefined,
    evictedKeyCount: sumField('stats', 'evicted_keys'),
    uptimeSeconds: uptimes && Math.min(...uptimes),
  };
}

/** The used share of the memory limit, or undefined without a limit. */
export function getMemoryFraction({
  usedMemoryBytes,
  maxMemoryBytes,
}: Metrics): number | undefined {
  return usedMemoryBytes === undefined || maxMemoryBytes === undefined
    ? undefined
    : usedMemoryBytes / maxMemoryBytes;
}
