import type { LookupCounts } from '../scan/OwnLookups';
import { type Metrics, sumMetrics } from './metrics';
import {
  getField,
  getNumberField,
  type InfoSections,
  parseInfoAttributes,
  parseNumber,
} from './parseInfo';
import { parseReplication, type Replication } from './replication';

const FIELD_BY_COUNTER = {
  commands: 'total_commands_processed',
  hits: 'keyspace_hits',
  misses: 'keyspace_misses',
  evictedKeys: 'evicted_keys',
  expiredKeys: 'expired_keys',
  errors: 'total_error_replies',
  connections: 'total_connections_received',
  rejectedConnections: 'rejected_connections',
  inputBytes: 'total_net_input_bytes',
  outputBytes: 'total_net_output_bytes',
};

export type CounterName = keyof typeof FIELD_BY_COUNTER;

/** The lookups that one session of the app has caused on a node so far. */
export type SessionLookups = LookupCounts & { sessionId: string };

/** The part of one node's INFO that later readings are compared with. */
export interface NodeSample {
  atMs: number;
  /** The server's clock where it reports one, which the link's jitter does not affect. */
  clockMs: number;
  runId?: string;
  metrics: Metrics;
  /** Lifetime counters. One that the server does not report is undefined. */
  counters: Partial<Record<CounterName, number>>;
  /** Lifetime counts by the first word of the error. */
  errorCounts: Map<string, number>;
  replication?: Replication;
  ownLookups?: SessionLookups;
}

export function getClockMs(info: InfoSections, fallbackMs: number): number {
  const microseconds = getNumberField(info, 'server_time_usec');
  return microseconds === undefined ? fallbackMs : microseconds / 1000;
}

export function parseErrorCounts(info: InfoSections): Map<string, number> {
  return new Map(
    [...(info.get('errorstats') ?? [])].map(([name, value]) => [
      name.replace('errorstat_', ''),
      parseNumber(parseInfoAttributes(value).get('count')) ?? 0,
    ]),
  );
}

export function createNodeSample(
  info: InfoSections,
  atMs: number,
  ownLookups?: SessionLookups,
): NodeSample {
  return {
    atMs,
    clockMs: getClockMs(info, atMs),
    runId: getField(info, 'run_id'),
    metrics: sumMetrics([info]),
    counters: Object.fromEntries(
      Object.entries(FIELD_BY_COUNTER).map(([counter, fieldName]) => [
        counter,
        getNumberField(info, fieldName),
      ]),
    ),
    errorCounts: parseErrorCounts(info),
    replication: parseReplication(info),
    ownLookups,
  };
}
