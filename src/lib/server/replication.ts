import { formatEndpoint } from '../connection/Connector';
import {
  getField,
  getNumberField,
  type InfoSections,
  parseInfoAttributes,
  parseNumber,
} from './parseInfo';

/** Dragonfly calls the state `stable_sync`. */
const ONLINE_STATES = ['online', 'stable_sync'];

/** A replica, as its primary reports it. */
export interface ReplicaLink {
  address: string;
  isSyncing: boolean;
  /** The last offset that the replica acknowledged. */
  offset?: number;
  /** The time since that acknowledgment, which INFO calls `lag`. */
  silenceSeconds?: number;
}

/** The link of a replica to its primary, as the replica reports it. */
export interface PrimaryLink {
  address: string;
  state: 'up' | 'syncing' | 'down';
  /** The time since the primary last sent anything, or since the link went down. */
  silenceSeconds?: number;
  /** From 0 to 1. Unknown in a diskless sync. */
  syncFraction?: number;
}

export interface Replication {
  /** Absent on a primary. */
  primary?: PrimaryLink;
  replicas: ReplicaLink[];
  offset?: number;
  /** Absent while the server keeps no backlog. */
  backlogBytes?: number;
}

function formatAddress(host = '', port = ''): string {
  return formatEndpoint({ host, port: Number(port) });
}

function parseReplicaLink(attributes: Map<string, string>): ReplicaLink {
  const offset = parseNumber(attributes.get('offset'));
  return {
    address: formatAddress(attributes.get('ip'), attributes.get('port')),
    isSyncing: !ONLINE_STATES.includes(attributes.get('state') ?? 'online'),
    // The offset is 0 until the first acknowledgment after a sync.
    offset: offset === 0 ? undefined : offset,
    // Dragonfly has no offset, and its `lag` is not a time.
    silenceSeconds:
      offset === undefined ? undefined : parseNumber(attributes.get('lag')),
  };
}

function parsePrimaryLink(info: InfoSections): PrimaryLink | undefined {
  const status = getField(info, 'master_link_status');
  if (status === undefined) return undefined;
  const isUp = status === 'up';
  const isSyncing = getField(info, 'master_sync_in_progress') === '1';
  const totalBytes = getNumberField(info, 'master_sync_total_bytes');
  const readBytes = getNumberField(info, 'master_sync_read_bytes') ?? 0;
  const inactiveState = isUp ? 'up' : 'down';
  return {
    address: formatAddress(
      getField(info, 'master_host'),
      getField(info, 'master_port'),
    ),
    state: isSyncing ? 'syncing' : inactiveState,
    silenceSeconds: getNumberField(
      info,
      isUp ? 'master_last_io_seconds_ago' : 'master_link_down_since_seconds',
    ),
    syncFraction: totalBytes ? readBytes / totalBytes : undefined,
  };
}

/** Returns undefined if the server does not report its role. */
export function parseReplication(info: InfoSections): Replication | undefined {
  if (getField(info, 'role') === undefined) return undefined;
  const hasBacklog = getField(info, 'repl_backlog_active') === '1';
  return {
    primary: parsePrimaryLink(info),
    replicas: [...(info.get('replication') ?? [])]
      .filter(([name]) => /^slave\d+$/.test(name))
      .map(([, value]) => parseInfoAttributes(value))
      // A backup tool, such as `valkey-cli --rdb`, announces no port.
      .filter((attributes) => attributes.get('port') !== '0')
      .map(parseReplicaLink),
    offset: getNumberField(info, 'master_repl_offset'),
    backlogBytes: hasBacklog
      ? getNumberField(info, 'repl_backlog_size')
      : undefined,
  };
}

/** A primary keeps its backlog for an hour after its last replica or backup ends. */
export function hasUnusedBacklog(replication?: Replication): boolean {
  return (
    replication?.backlogBytes !== undefined &&
    replication.primary === undefined &&
    replication.replicas.length === 0
  );
}
