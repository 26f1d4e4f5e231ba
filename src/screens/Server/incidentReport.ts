import dayjs from 'dayjs';
import { t } from 'i18next';
import { maskArguments, type MaskOptions } from '../../lib/cli/maskSecrets';
import { formatCommandLine } from '../../lib/cli/quoteArgument';
import { formatCommandName } from '../../lib/findings/commandRules';
import { getCallerName } from '../../lib/server/Call';
import { formatDateTime, formatLatency } from '../../lib/format';
import { formatCodeBlock, formatHeading, formatList } from '../../lib/markdown';
import { type ServerStatus, selectByNode } from '../../lib/server/ServerStatus';
import type { NodeStatus, PollResult } from '../../lib/server/StatusReader';
import { summarizeNodes } from '../../lib/server/summarizeNodes';
import {
  describeDatabase,
  describeFigures,
  describeNode,
  listMemoryParts,
  listRateFigures,
} from './overview/describeMetrics';
import { describeProduct } from './overview/infoSections';
import { listShards } from './replicas/listShards';

const MAX_CALL_COUNT = 20;

interface ReportOptions {
  title: string;
  /** A cluster node. Undefined reports all nodes, or the only server. */
  address?: string;
  /** Includes the arguments of slow commands, masked with these options. */
  argumentMask?: MaskOptions;
}

function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatSlowCalls(
  nodes: readonly NodeStatus[],
  argumentMask?: MaskOptions,
): string {
  const lines = nodes
    .flatMap(({ address, slowCalls = [] }) =>
      slowCalls.map((call) => ({ address, ...call })),
    )
    .sort((first, second) => second.durationMs - first.durationMs)
    .slice(0, MAX_CALL_COUNT)
    .map((call) =>
      joinParts(
        formatDateTime(call.atMs),
        nodes.length > 1 && call.address,
        formatLatency(call.durationMs),
        getCallerName(call),
        argumentMask
          ? formatCommandLine(maskArguments(call.args, argumentMask))
          : formatCommandName(call),
      ),
    );
  return lines.length > 0 ? formatCodeBlock(lines.join('\n')) : '';
}

function formatInfo({ info }: NodeStatus): string {
  const lines = [...(info ?? [])].flatMap(([sectionName, fields]) => [
    `# ${sectionName}`,
    ...[...fields].flatMap(([name, value]) =>
      value.split('\n').map((line) => `${name}:${line}`),
    ),
  ]);
  return formatCodeBlock(lines.join('\n'));
}

function formatNodeLine(node: NodeStatus): string {
  const { role, slots, memory, link } = describeNode(node);
  return joinParts(node.address, role, slots, memory, link);
}

/** The status as Markdown. Without `argumentMask`, it holds no key, value or argument. */
export function formatIncidentReport(
  status: ServerStatus & { reading: PollResult },
  { title, address, argumentMask }: ReportOptions,
): string {
  const { reading, samples } = status;
  const summary = summarizeNodes(reading.nodes, address);
  const { answeredNodes, failedNodes, keyspace = [], memoryUsage } = summary;
  const nodes = selectByNode(reading.nodes, address);
  const showsTotals = reading.isCluster && address === undefined;
  const info = answeredNodes[0]?.info;

  const findings = selectByNode(status.findings, address).map((finding) =>
    joinParts(
      `${t(`findings:severity.${finding.severity}`)}: ${finding.title}`,
      showsTotals && finding.address,
      finding.evidence,
    ),
  );
  const events = selectByNode(status.events, address).map((event) =>
    joinParts(
      formatDateTime(event.atMs),
      showsTotals && event.address,
      event.text,
    ),
  );
  const figures = [
    ...Object.values(describeFigures(summary, samples)),
    ...(memoryUsage ? listMemoryParts(memoryUsage) : []).map(
      ({ label, value }) => ({
        label: joinParts(t('server:sections.memory'), label),
        value,
      }),
    ),
    ...listRateFigures(summary, samples),
  ].map(({ label, value }) => `${label}: ${value}`);
  const replication = listShards(status, reading, address)
    .filter((rows) => rows.length > 1)
    .flat()
    .map((row) =>
      joinParts(row.address, row.label, row.lagTime, row.lagSize, row.detail),
    );
  const databases = keyspace.map((database) =>
    t('server:keyspace.row', describeDatabase(database)),
  );

  const sections = [
    [
      t('server:findings.title'),
      formatList(findings.length > 0 ? findings : [t('server:findings.none')]),
    ],
    [t('server:events.title'), formatList(events)],
    [
      joinParts(
        t('server:report.figures'),
        failedNodes.length > 0 && t('server:partial'),
      ),
      formatList(figures),
    ],
    [t('server:report.slowCalls'), formatSlowCalls(nodes, argumentMask)],
    [t('server:sections.replication'), formatList(replication)],
    [t('server:keyspace.title'), formatList(databases)],
    showsTotals
      ? [t('server:nodes.title'), formatList(nodes.map(formatNodeLine))]
      : ['INFO', answeredNodes.map(formatInfo).join('\n')],
  ] as const;
  const utcOffset = dayjs(reading.atMs).format('[UTC]Z');
  return [
    formatHeading(1, title),
    formatList([
      `${formatDateTime(reading.atMs)} (${utcOffset})`,
      joinParts(
        showsTotals ? t('server:nodes.totals') : nodes[0]?.address,
        info && describeProduct(info),
      ),
    ]),
    ...sections.flatMap(([heading, body]) =>
      body === '' ? [] : [formatHeading(2, heading), body],
    ),
  ]
    .join('\n\n')
    .concat('\n');
}
