import type { ServerEvent } from '../server/events';
import { listNodeHistory, type MetricSample } from '../server/metricHistory';
import { findInterval } from '../server/rates';
import type { PollResult } from '../server/StatusReader';
import { findClientPressure, findLargeBuffer } from './clientRules';
import { listClusterFindings } from './clusterRules';
import { findDenials, findErrors, findSlowCommand } from './commandRules';
import {
  type Finding,
  type NodeFacts,
  type NodeRule,
  SEVERITIES,
} from './Finding';
import {
  findFailover,
  findLoading,
  findRestart,
  findWritePause,
  listRecentEvents,
} from './lifecycleRules';
import { findFragmentation, findMemoryPressure } from './memoryRules';
import {
  findFailedAppend,
  findFailedSnapshot,
  findStaleSnapshot,
  findStuckSnapshot,
} from './persistenceRules';
import {
  findLostReplica,
  findPrimaryLinkFault,
  findReplicaLag,
  findSyncingReplica,
} from './replicationRules';

/** Among findings of equal severity, a cause comes before its symptoms. */
const NODE_RULES: NodeRule[] = [
  findLoading,
  findWritePause,
  findFailedSnapshot,
  findFailedAppend,
  findMemoryPressure,
  findClientPressure,
  findPrimaryLinkFault,
  findFailover,
  findRestart,
  findReplicaLag,
  findSyncingReplica,
  findLostReplica,
  findLargeBuffer,
  findSlowCommand,
  findDenials,
  findErrors,
  findStuckSnapshot,
  findStaleSnapshot,
  findFragmentation,
];

/** Returns what is wrong in `reading`, the most severe first. `samples` ends with that reading. */
export function listFindings(
  { atMs, nodes, isCluster }: PollResult,
  samples: readonly MetricSample[],
  events: readonly ServerEvent[],
): Finding[] {
  const nodeFindings = nodes.flatMap((node) => {
    const { address, info, slowCalls = [], denials = [] } = node;
    const history = listNodeHistory(samples, address);
    const sample = history.at(-1);
    if (info === undefined || sample === undefined) return [];
    const facts: NodeFacts = {
      isCluster,
      info,
      slowCalls,
      denials,
      hasOrphanedBacklog: node.hasOrphanedBacklog ?? false,
      sample,
      history,
      interval: findInterval(history),
      events: listRecentEvents(events, address, atMs),
    };
    return NODE_RULES.flatMap((rule) => rule(facts) ?? []).map((finding) => ({
      ...finding,
      address,
    }));
  });
  return [
    ...(isCluster ? listClusterFindings(nodes) : []),
    ...nodeFindings,
  ].sort(
    (first, second) =>
      SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity),
  );
}
