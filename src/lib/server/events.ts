import { t } from 'i18next';
import type { Severity } from '../findings/Finding';
import type { NodeSample } from './NodeSample';

/** Uptime is reported in whole seconds. */
const UPTIME_TOLERANCE_MS = 2000;

/** Something that changed between two readings. */
export interface ServerEvent {
  kind: 'restart' | 'failover' | 'replicaLost' | 'replicaJoined' | 'other';
  atMs: number;
  /** The node that it happened on. Absent if it concerns the whole connection. */
  address?: string;
  severity: Severity;
  text: string;
  /** The lost replica, and the number of replicas that its primary had with it. */
  replica?: { address: string; formerCount: number };
}

type Change = Omit<ServerEvent, 'atMs' | 'address'> & { atMs?: number };

function createFailover(text: string): Change {
  return { kind: 'failover', severity: 'warning', text };
}

function listProcessChanges(before: NodeSample, after: NodeSample): Change[] {
  const { uptimeSeconds } = after.metrics;
  if (uptimeSeconds === undefined || before.runId === after.runId) return [];
  const startedAtMs = after.atMs - uptimeSeconds * 1000;
  if (startedAtMs > before.atMs - UPTIME_TOLERANCE_MS) {
    const text = t('findings:events.restart');
    return [{ kind: 'restart', severity: 'warning', text, atMs: startedAtMs }];
  }
  // A managed service fails over behind one host name, and balances its replicas behind another.
  const isPrimary = !before.replication?.primary && !after.replication?.primary;
  return isPrimary ? [createFailover(t('findings:events.replaced'))] : [];
}

function listRoleChanges(
  { replication: before }: NodeSample,
  { replication: after }: NodeSample,
): Change[] {
  if (!before || !after) return [];
  const address = after.primary?.address;
  if (address === before.primary?.address) return [];
  if (address === undefined) {
    return [createFailover(t('findings:events.promoted'))];
  }
  const name = before.primary ? 'redirected' : 'demoted';
  return [createFailover(t(`findings:events.${name}`, { address }))];
}

function listReplicaChanges(before: NodeSample, after: NodeSample): Change[] {
  const listAddresses = ({ replication }: NodeSample) =>
    replication?.replicas.map(({ address }) => address) ?? [];
  const formerAddresses = listAddresses(before);
  const addresses = listAddresses(after);
  const lost = formerAddresses.filter((item) => !addresses.includes(item));
  const joined = addresses.filter((item) => !formerAddresses.includes(item));
  return [
    ...lost.map((address): Change => ({
      kind: 'replicaLost',
      severity: 'warning',
      text: t('findings:events.replicaLost', { address }),
      replica: { address, formerCount: formerAddresses.length },
    })),
    ...joined.map((address): Change => ({
      kind: 'replicaJoined',
      severity: 'notice',
      text: t('findings:events.replicaJoined', { address }),
    })),
  ];
}

/** Compares two samples of the node at `address`. */
export function listNodeEvents(
  address: string,
  before: NodeSample,
  after: NodeSample,
): ServerEvent[] {
  const changes = [
    ...listProcessChanges(before, after),
    ...listRoleChanges(before, after),
  ];
  // A restart or a failover drops every replica, which is no event of its own.
  return (changes.length > 0 ? changes : listReplicaChanges(before, after)).map(
    (change) => ({ atMs: after.atMs, address, ...change }),
  );
}
