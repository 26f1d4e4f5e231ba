import { t } from 'i18next';
import { formatDuration, formatSize } from '../format';
import type { ServerEvent } from '../server/events';
import type { Replication } from '../server/replication';
import {
  assessPrimaryLink,
  assessReplica,
  formatLagDuration,
} from './assessReplica';
import type { Finding, NodeFacts } from './Finding';
import { createLink } from './links';

const CRITICAL_LAG_SECONDS = 60;

function assessReplicas({ sample, history }: NodeFacts) {
  return (sample.replication?.replicas ?? []).map((replica) => ({
    address: replica.address,
    ...assessReplica(history, replica),
  }));
}

/** Reports the replica that is furthest behind. */
export function findReplicaLag(facts: NodeFacts): Finding | undefined {
  const [replica] = assessReplicas(facts)
    .filter(({ state }) => state === 'behind' || state === 'silent')
    .sort((a, b) => (b.lag?.byteCount ?? 0) - (a.lag?.byteCount ?? 0));
  if (replica === undefined) return undefined;
  const { address, state, lag, cause = '' } = replica;
  const { byteCount = 0, seconds = 0, precision } = lag ?? {};
  const size = formatSize(byteCount);
  const amount = lag && precision !== 'minimum' ? formatLagDuration(lag) : size;
  const isBehind = state === 'behind';
  return {
    kind: 'replicaLag',
    severity: seconds >= CRITICAL_LAG_SECONDS ? 'critical' : 'warning',
    title: isBehind
      ? t('findings:replicaLag.title', { amount })
      : t('findings:replicaLag.silentTitle'),
    evidence: t(`findings:replicaLag.${isBehind ? 'evidence' : 'silent'}`, {
      address,
      size,
      cause,
    }).trim(),
    link: createLink('replicas'),
  };
}

export function findSyncingReplica(facts: NodeFacts): Finding | undefined {
  const replica = assessReplicas(facts).find(
    ({ state }) => state === 'syncing',
  );
  if (replica === undefined) return undefined;
  return {
    kind: 'replicaSyncing',
    severity: 'warning',
    title: t('findings:replicaSyncing.title'),
    evidence: t('findings:replicaSyncing.evidence', {
      address: replica.address,
    }),
    link: createLink('replicas'),
  };
}

/** Returns the latest loss of each replica that has neither returned nor been replaced. */
export function listLostReplicas(
  { replicas }: Replication,
  events: readonly ServerEvent[],
): { address: string; atMs: number }[] {
  const addresses = new Set(replicas.map(({ address }) => address));
  return events.flatMap(({ replica, atMs }) => {
    if (!replica || addresses.has(replica.address)) return [];
    addresses.add(replica.address);
    const isReplaced = replicas.length >= replica.formerCount;
    return isReplaced ? [] : [{ address: replica.address, atMs }];
  });
}

export function findLostReplica({
  sample,
  events,
  isCluster,
  hasOrphanedBacklog,
}: NodeFacts): Finding | undefined {
  const { replication } = sample;
  // A cluster lists its failed nodes itself.
  if (isCluster || !replication || replication.primary) return undefined;
  const [lost] = listLostReplicas(replication, events);
  if (!lost && !hasOrphanedBacklog) return undefined;
  return {
    kind: 'replicaLost',
    severity: 'warning',
    title: t(`findings:replicaLost.${lost ? 'title' : 'noneTitle'}`),
    evidence: lost
      ? t('findings:replicaLost.evidence', {
          address: lost.address,
          duration: formatDuration((sample.atMs - lost.atMs) / 1000),
        })
      : t('findings:replicaLost.noneEvidence'),
    link: createLink('replicas'),
    isEvent: true,
  };
}

export function findPrimaryLinkFault({
  sample,
}: NodeFacts): Finding | undefined {
  const primary = sample.replication?.primary;
  if (primary === undefined) return undefined;
  const { state, cause = '' } = assessPrimaryLink(primary);
  if (state !== 'down' && state !== 'syncing' && state !== 'silent') {
    return undefined;
  }
  return {
    kind: 'primaryLink',
    stage: state,
    severity: state === 'down' ? 'critical' : 'warning',
    title: t(`findings:primaryLink.${state}`),
    evidence: cause,
    link: createLink('replicas'),
  };
}
