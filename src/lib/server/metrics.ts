import { getCountedBytes } from './memoryLimit';
import { getNumberField, type InfoSections } from './parseInfo';
import { sumKnown } from './sumKnown';

/** A figure is undefined if the server does not report it. */
export interface Metrics {
  opsPerSecond?: number;
  usedMemoryBytes?: number;
  /** The part of `usedMemoryBytes` that counts toward the limit. */
  countedMemoryBytes?: number;
  /** 0 if a node has no limit. */
  maxMemoryBytes?: number;
  clientCount?: number;
  maxClientCount?: number;
  /** The shortest uptime of the nodes. */
  uptimeSeconds?: number;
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
    countedMemoryBytes: sumKnown(infos.map(getCountedBytes)),
    maxMemoryBytes: limits.includes(0) ? 0 : sumKnown(limits),
    clientCount: sumKnown(listValues('connected_clients')),
    maxClientCount: sumKnown(listValues('maxclients')),
    uptimeSeconds: uptimes.length > 0 ? Math.min(...uptimes) : undefined,
  };
}

/** The used share of the memory limit, or undefined without a known limit. */
export function getMemoryFraction({
  countedMemoryBytes,
  maxMemoryBytes,
}: Metrics): number | undefined {
  return countedMemoryBytes === undefined || !maxMemoryBytes
    ? undefined
    : countedMemoryBytes / maxMemoryBytes;
}
