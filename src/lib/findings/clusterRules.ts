import { t } from 'i18next';
import { SLOT_COUNT } from '../cluster/getSlot';
import { describeError } from '../describeError';
import { countSlots } from '../server/fetchMembers';
import { getField, getNumberField } from '../server/parseInfo';
import type { NodeStatus } from '../server/StatusReader';
import type { Finding } from './Finding';
import { createLink } from './links';

const MAX_NAMED_NODE_COUNT = 3;

function formatAddresses(nodes: readonly NodeStatus[]): string {
  const addresses = nodes
    .slice(0, MAX_NAMED_NODE_COUNT)
    .map(({ address }) => address)
    .join(', ');
  const count = nodes.length - MAX_NAMED_NODE_COUNT;
  return count > 0 ? t('findings:andMore', { addresses, count }) : addresses;
}

/** Says why `node` has no figures, and names it once. */
export function describeFailure({ address, error }: NodeStatus): string {
  const { message } = describeError(error);
  return error?.params?.address === address
    ? message
    : t('findings:onNode', { address, message });
}

function listLostPrimaries(nodes: readonly NodeStatus[]): NodeStatus[] {
  return nodes.filter(
    ({ slotRanges, linkState, info }) =>
      slotRanges.length > 0 && linkState === 'failing' && !info,
  );
}

function findUnservedSlots(nodes: readonly NodeStatus[]): Finding[] {
  const views = nodes.flatMap(({ clusterInfo }) => clusterInfo ?? []);
  const downCount = views.filter(
    (view) => getField(view, 'cluster_state') === 'fail',
  ).length;
  const isDown = downCount > views.length / 2;
  const lostPrimaries = listLostPrimaries(nodes);
  const unassignedCount = Math.max(
    0,
    ...nodes.map(({ clusterInfo, isInTotals }) =>
      clusterInfo && isInTotals
        ? SLOT_COUNT -
          (getNumberField(clusterInfo, 'cluster_slots_assigned') ?? SLOT_COUNT)
        : 0,
    ),
  );
  const causes = [
    lostPrimaries.length > 0 &&
      t('findings:cluster.lostPrimaries', {
        count: lostPrimaries.length,
        addresses: formatAddresses(lostPrimaries),
        slotCount: countSlots(lostPrimaries.flatMap((node) => node.slotRanges)),
      }),
    unassignedCount > 0 &&
      t('findings:cluster.unassigned', { count: unassignedCount }),
  ].filter((cause) => cause !== false);
  if (!isDown && causes.length === 0) return [];

  const name = isDown ? 'down' : 'partlyDown';
  return [
    {
      kind: 'unservedSlots',
      stage: name,
      severity: 'critical',
      title: t(`findings:cluster.${name}`),
      evidence: [
        ...(causes.length > 0 ? causes : [t('findings:cluster.noMajority')]),
        t(`findings:cluster.${name}Effect`),
      ].join(' '),
      link: createLink('replicas'),
    },
  ];
}

function findSilentNodes(nodes: readonly NodeStatus[]): Finding[] {
  const lostPrimaries = listLostPrimaries(nodes);
  const silentNodes = nodes.filter(
    (node) => !node.info && !lostPrimaries.includes(node),
  );
  if (silentNodes.length === 0) return [];
  return [
    {
      kind: 'silentNodes',
      severity: silentNodes.some((node) => node.isInTotals)
        ? 'critical'
        : 'warning',
      title: t('findings:cluster.silentNodes', { count: silentNodes.length }),
      evidence: silentNodes
        .slice(0, MAX_NAMED_NODE_COUNT)
        .map(describeFailure)
        .join('\n'),
      link: createLink('replicas'),
    },
  ];
}

function findShardsWithoutReplica(nodes: readonly NodeStatus[]): Finding[] {
  const primaries = nodes.filter(
    ({ isInTotals, info }) =>
      isInTotals &&
      info &&
      getField(info, 'role') === 'master' &&
      getNumberField(info, 'connected_slaves') === 0,
  );
  if (primaries.length === 0) return [];
  const count = primaries.length;
  return [
    {
      kind: 'noReplica',
      severity: 'warning',
      title: t('findings:cluster.noReplica', { count }),
      evidence: t('findings:cluster.noReplicaEvidence', {
        count,
        addresses: formatAddresses(primaries),
      }),
      link: createLink('replicas'),
    },
  ];
}

export function listClusterFindings(nodes: readonly NodeStatus[]): Finding[] {
  return [
    ...findUnservedSlots(nodes),
    ...findSilentNodes(nodes),
    ...findShardsWithoutReplica(nodes),
  ];
}
