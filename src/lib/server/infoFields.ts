import {
  formatCount,
  formatDateTime,
  formatDuration,
  formatSize,
} from '../format';

/** The readable form of an integer field, by name. The first match applies. */
const INTEGER_FORMATS: [RegExp, (value: number) => string][] = [
  [
    /^(used_memory(?!_peak_time)|maxmemory$|total_system_memory$|mem_(not_counted|replication|total_replication|clients|cluster_links|aof_buffer)|allocator_(allocated|active|resident|muzzy)$|repl_backlog_(size|histlen)$|aof_(current|base)_size$)|_(bytes|cow_size|input_buffer|output_buffer)$/,
    formatSize,
  ],
  [
    /^(uptime_in_seconds|master_last_io_seconds_ago|master_link_down_since_seconds)$|_time_sec$/,
    formatDuration,
  ],
  [/^rdb_last_save_time$/, (seconds) => formatDateTime(seconds * 1000)],
  [
    /^(total_|keyspace_|rejected_|instantaneous_ops|rdb_changes|maxclients)|_(keys|clients)$/,
    formatCount,
  ],
];

/** Sizes, durations and counts become readable. Any other value stays as the server sent it. */
export function formatInfoValue(name: string, value: string): string {
  const isInteger = /^\d{1,15}$/.test(value);
  const format = INTEGER_FORMATS.find(([pattern]) => pattern.test(name))?.[1];
  return isInteger && format ? format(Number(value)) : value;
}

/** Returns readable `[name, value]` pairs, with those in `firstNames` at the start. */
export function listInfoFields(
  fields: ReadonlyMap<string, string>,
  firstNames: readonly string[],
): [string, string][] {
  // A `_human` field repeats a size that `formatInfoValue` already makes readable.
  return [...new Set([...firstNames, ...fields.keys()])].flatMap((name) => {
    const value = fields.get(name);
    if (value === undefined || name.endsWith('_human')) return [];
    return [[name, formatInfoValue(name, value)]];
  });
}
