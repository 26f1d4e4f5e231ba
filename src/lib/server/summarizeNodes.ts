import { type DatabaseStats, sumKeyspaces } from './keyspace';
import { type MemoryUsage, sumMemoryUsage } from './memoryUsage';
import { type Metrics, sumMetrics } from './metrics';
import type { NodeStatus } from './StatusReader';

export interface NodeSummary {
  metrics: Metrics;
  keyspace?: DatabaseStats[];
  memoryUsage?: MemoryUsage;
  /** The nodes whose figures are included. */
  answeredNodes: NodeStatus[];
  /** The nodes whose figures are missing, which makes the summary partial. */
  failedNodes: NodeStatus[];
}

/** Summarizes the node at `address`, or all primaries if it is undefined. */
export function summarizeNodes(
  nodes: readonly NodeStatus[],
  address?: string,
): NodeSummary {
  const selectedNodes = nodes.filter((node) =>
    address === undefined ? node.isInTotals : node.address === address,
  );
  const infos = selectedNodes.flatMap(({ info }) => (info ? [info] : []));
  return {
    metrics: sumMetrics(infos),
    keyspace: sumKeyspaces(infos),
    memoryUsage: sumMemoryUsage(infos),
    answeredNodes: selectedNodes.filter((node) => node.info),
    failedNodes: selectedNodes.filter((node) => !node.info),
  };
}
