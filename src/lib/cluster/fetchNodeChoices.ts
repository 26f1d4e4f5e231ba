import type { ClusterNode } from './clusterNodes';
import { fetchClusterLayout } from './fetchClusterLayout';
import type { CommandExecutor } from '../connection/CommandExecutor';

export type NodeChoice = Pick<ClusterNode, 'endpoint' | 'role'>;

/** The cluster's primaries, then its replicas if a primary lists them. */
export async function fetchNodeChoices(
  executor: CommandExecutor,
): Promise<NodeChoice[]> {
  const primaries = executor.listPrimaries();
  const replicas = await Promise.any(primaries.map(fetchClusterLayout)).then(
    ({ nodes }) => nodes.filter((node) => node.role === 'replica'),
    () => [],
  );
  return [
    ...primaries.map(({ endpoint }) => ({
      endpoint,
      role: 'primary' as const,
    })),
    ...replicas,
  ];
}
