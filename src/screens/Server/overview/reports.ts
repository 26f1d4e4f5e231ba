import { t } from 'i18next';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import { summarizeNodes } from '../../../lib/server/summarizeNodes';
import { listWarnings } from '../../../lib/server/warnings';
import {
  describeDatabase,
  describeFailure,
  describeMetrics,
  describeNode,
} from './describeMetrics';
import { listInfoSections } from './infoSections';

function formatNodeLine(node: NodeStatus): string {
  const { role, slots, memory, link } = describeNode(node);
  return [node.address, role, slots, memory, link].filter(Boolean).join(' · ');
}

function listInfoLines({ info }: NodeStatus): string[] {
  if (info === undefined) return [];
  return listInfoSections(info).flatMap(({ title, summary, fields }) => [
    '',
    summary ? `# ${title} (${summary})` : `# ${title}`,
    ...[...fields].flatMap(([name, value]) =>
      value.split('\n').map((line) => `${name}:${line}`),
    ),
  ]);
}

/** The Overview as plain text: of the node at `address`, or of all primaries. */
export function formatOverviewReport(
  nodes: readonly NodeStatus[],
  address: string | undefined,
): string {
  const { metrics, keyspace, answeredNodes, failedNodes } = summarizeNodes(
    nodes,
    address,
  );
  const showsNodes = address === undefined && nodes.length > 1;
  const warningTitles = (showsNodes ? nodes : answeredNodes)
    .flatMap(({ info }) => (info ? listWarnings(info) : []))
    .map(({ kind }) => t(`server:warnings.${kind}.title`));
  return [
    ...failedNodes.map(
      (node) => `${t('server:partial')}: ${describeFailure(node)}`,
    ),
    ...new Set(warningTitles),
    ...Object.values(describeMetrics(metrics, answeredNodes.length)).map(
      ({ label, value }) => `${label}: ${value}`,
    ),
    '',
    `# ${t('server:keyspace.title')}`,
    ...keyspace.map((database) =>
      t('server:keyspace.row', describeDatabase(database)),
    ),
    ...(showsNodes
      ? ['', `# ${t('server:nodes.title')}`, ...nodes.map(formatNodeLine)]
      : answeredNodes.flatMap(listInfoLines)),
  ].join('\n');
}
