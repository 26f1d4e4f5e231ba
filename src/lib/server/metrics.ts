import { getNumberField, type InfoSections } from './parseInfo';

/** A figure is undefined if the server does not report it. */
export interface Metrics {
  opsPerSecond?: number;
  usedMemoryBytes?: number;
  /** The part of `usedMemoryBytes` that does not count toward the limit, such as replicas' buffers. */
  exemptMemoryBytes?: number;
  /** 0 if a node has no limit. */
  maxMemoryBytes?: number;
  clientCount?: number;
  maxClientCount?: number;
  /** The shortest uptime of the nodes. */
  uptimeSeconds?: number;
}

/** Returns the sum, or undefined if there is no value or one is unknown. */
export function sumKnown(
  values: readonly (number | undefined)[],
): number | undefined {
  const knownValues = values.filter((value) => value !== undefined);
  const isComplete = values.length > 0 && knownValues.length === values.length;
  return isComplete
    ? knownValues.reduce((sum, value) => sum + value)
    : undefined;
}

/** Returns the metrics of one node, or the totals of several. */
export function sumMetrics(infos: readonly InfoSections[]): Metrics {
  const listValues = (fieldName: string) =>
    infos.map((info) => getNumberField(info, fieldName));
  const limits = listValues('maxmemory');
  const uptimes = listValues('uptime_in_seconds').filter(
    (value) => value !== undefined,
  );
  return {
    opsPerSecond: sumKnown(listValues('instantaneous_ops_per_sec')),
    usedMemoryBytes: sumKnown(listValues('used_memory')),
    exemptMemoryBytes: sumKnown(listValues('mem_not_counted_for_evict')),
    maxMemoryBytes: limits.includes(0) ? 0 : sumKnown(limits),
    clientCount: sumKnown(listValues('connected_clients')),
    maxClientCount: sumKnown(listValues('maxclients')),
    uptimeSeconds: uptimes.length > 0 ? Math.min(...uptimes) : undefined,
  };
}

/** The used share of the memory limit, or undefined without a known limit. */
export function getMemoryFraction({
  usedMemoryBytes,
  exemptMemoryBytes = 0,
  maxMemoryBytes,
}: Metrics): number | undefined {
  return usedMemoryBytes === undefined || !maxMemoryBytes
    ? undefined
    : (usedMemoryBytes - exemptMemoryBytes) / maxMemoryBytes;
}
