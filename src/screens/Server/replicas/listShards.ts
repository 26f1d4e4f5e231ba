import { t } from 'i18next';
import { describeError } from '../../../lib/describeError';
import {
  assessPrimaryLink,
  assessReplica,
  formatLagDuration,
  type ReplicaAssessment,
} from '../../../lib/findings/assessReplica';
import { formatByteRate } from '../../../lib/findings/formatRate';
import { listRecentEvents } from '../../../lib/findings/lifecycleRules';
import { listLostReplicas } from '../../../lib/findings/replicationRules';
import { formatSize } from '../../../lib/format';
import { groupByShard } from '../../../lib/server/fetchMembers';
import { listNodeHistory } from '../../../lib/server/metricHistory';
import type { NodeSample } from '../../../lib/server/NodeSample';
import { getWriteRate } from '../../../lib/server/replicaLag';
import { parseReplication } from '../../../lib/server/replication';
import type { ServerStatus } from '../../../lib/server/ServerStatus';
import type { NodeStatus, PollResult } from '../../../lib/server/StatusReader';
import { formatTime } from '../formatFigure';

export type RowState =
  ReplicaAssessment['state'] | 'primary' | 'lost' | 'unreachable';

/** One server of the replication topology. */
export interface TopologyRow {
  address: string;
  /** 0 for a primary, 1 for its replicas, and 2 for a replica of a replica. */
  depth: number;
  state: RowState;
  label: string;
  lagTime?: string;
  lagSize?: string;
  detail?: string;
}

function createRow(
  address: string,
  depth: number,
  state: RowState,
  detail?: string,
): TopologyRow {
  const label = t(`server:replicas.state.${state}`);
  return { address, depth, state, label, detail };
}

function createUnreachableRow({ address, error }: NodeStatus, depth: number) {
  const { message, detail } = describeError(error);
  return createRow(address, depth, 'unreachable', detail ?? message);
}

function createReplicaRow(
  address: string,
  depth: number,
  { state, lag, cause }: ReplicaAssessment,
): TopologyRow {
  return {
    ...createRow(address, depth, state, cause),
    lagTime: lag && formatLagDuration(lag),
    lagSize: lag && formatSize(lag.byteCount),
  };
}

function describeStream(history: readonly NodeSample[]): string | undefined {
  const writeRate = getWriteRate(history);
  const backlogBytes = history.at(-1)?.replication?.backlogBytes;
  if (writeRate === undefined || backlogBytes === undefined) return undefined;
  return t('server:replicas.stream', {
    writeRate: formatByteRate(writeRate),
    backlog: formatSize(backlogBytes),
  });
}

/** The rows that the INFO of `node` gives: itself, its primary if it has one, and its replicas. */
function listReportedRows(
  { samples, events }: ServerStatus,
  { atMs, isCluster }: PollResult,
  node: NodeStatus,
): TopologyRow[] {
  const { address, info } = node;
  if (info === undefined) {
    return [createUnreachableRow(node, 0)];
  }
  const replication = parseReplication(info);
  if (replication === undefined) return [];
  const history = listNodeHistory(samples, address);
  const { primary, replicas } = replication;
  const ownRows = primary
    ? [
        createRow(primary.address, 0, 'primary'),
        createReplicaRow(address, 1, assessPrimaryLink(primary)),
      ]
    : [createRow(address, 0, 'primary', describeStream(history))];
  const depth = ownRows.length;
  const lostReplicas = isCluster
    ? []
    : listLostReplicas(replication, listRecentEvents(events, address, atMs));
  return [
    ...ownRows,
    ...replicas.map((link) =>
      createReplicaRow(link.address, depth, assessReplica(history, link)),
    ),
    ...lostReplicas.map((lost) =>
      createRow(
        lost.address,
        depth,
        'lost',
        t('server:replicas.lostAt', { time: formatTime(lost.atMs) }),
      ),
    ),
  ];
}

/** The row of a cluster replica that its primary does not list, unless it is linked under another address. */
function listUnlistedRows(node: NodeStatus, isPrimaryUp: boolean) {
  const { address, info } = node;
  if (info === undefined) {
    return [createUnreachableRow(node, 1)];
  }
  const link = parseReplication(info)?.primary;
  if (link === undefined || (isPrimaryUp && link.state !== 'down')) return [];
  return [createReplicaRow(address, 1, assessPrimaryLink(link))];
}

/** Returns the rows of each shard, or only of the one with the node at `address`. */
export function listShards(
  status: ServerStatus,
  reading: PollResult,
  address?: string,
): TopologyRow[][] {
  return groupByShard(reading.nodes)
    .filter(
      (shard) => !address || shard.some((node) => node.address === address),
    )
    .map(([primary, ...replicas]) => {
      const rows = listReportedRows(status, reading, primary);
      const unlistedRows = replicas
        .filter((node) => !rows.some((row) => row.address === node.address))
        .flatMap((node) => listUnlistedRows(node, primary.info !== undefined));
      return [...rows, ...unlistedRows];
    });
}
