import { getNumberField, type InfoSections } from './parseInfo';
import { sumKnown } from './sumKnown';

export const MEMORY_PARTS = [
  'data',
  'replication',
  'clients',
  'other',
] as const;

/** Bytes by part. The parts add up to `used_memory`. */
export type MemoryUsage = Record<(typeof MEMORY_PARTS)[number], number>;

/** Older servers lack some of these. */
const OTHER_FIELD_NAMES = [
  'used_memory_startup',
  'used_memory_scripts',
  'mem_aof_buffer',
  'mem_cluster_links',
];

/** Returns where the memory of `infos` goes, or undefined if a node does not say. */
export function sumMemoryUsage(
  infos: readonly InfoSections[],
): MemoryUsage | undefined {
  const sumFields = (...fieldNames: string[]) =>
    sumKnown(
      infos.flatMap((info) =>
        fieldNames.map((name) => getNumberField(info, name)),
      ),
    );
  const used = sumFields('used_memory');
  const clients = sumFields('mem_clients_normal');
  const replication = sumFields(
    'mem_replication_backlog',
    'mem_clients_slaves',
  );
  if (used === undefined || clients === undefined) return undefined;
  if (replication === undefined) return undefined;
  const other = OTHER_FIELD_NAMES.reduce(
    (sum, name) => sum + (sumFields(name) ?? 0),
    0,
  );
  // `used_memory_dataset` leaves out the tables of keys and TTLs, which grow with the data.
  const data = Math.max(0, used - clients - replication - other);
  return { data, replication, clients, other };
}
