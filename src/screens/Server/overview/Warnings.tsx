import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { groupBy } from '../../../lib/groupBy';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import type { NodeSummary } from '../../../lib/server/summarizeNodes';
import { listWarnings, type ServerWarning } from '../../../lib/server/warnings';
import { describeFailure, describeWarning } from './describeMetrics';

const TONE_BY_KIND = {
  replicaLinkDown: 'danger',
  snapshotFailed: 'danger',
  appendFailed: 'danger',
  memoryNearLimit: 'warning',
  evictions: 'warning',
} as const satisfies Record<ServerWarning['kind'], string>;

interface WarningsProps {
  summary: NodeSummary;
  /** The nodes whose warnings are shown. */
  nodes: readonly NodeStatus[];
  namesNodes: boolean;
}

/** The primaries that the totals lack, then one notice for each kind of warning. */
export function Warnings({ summary, nodes, namesNodes }: WarningsProps) {
  const { t } = useTranslation('server');
  const { answeredNodes, failedNodes } = summary;
  const warnings = nodes.flatMap(({ address, info }) =>
    (info ? listWarnings(info) : []).map((warning) => {
      const message = describeWarning(warning);
      return {
        kind: warning.kind,
        text: namesNodes ? t('warnings.onNode', { address, message }) : message,
      };
    }),
  );

  return (
    <>
      {failedNodes.length > 0 && (
        <Notice
          tone="warning"
          title={t('nodes.partialTitle', {
            answeredCount: answeredNodes.length,
            count: answeredNodes.length + failedNodes.length,
          })}
          message={failedNodes.map(describeFailure).join('\n')}
        />
      )}
      {[...groupBy(warnings, ({ kind }) => kind)].map(([kind, group]) => (
        <Notice
          key={kind}
          tone={TONE_BY_KIND[kind]}
          title={t(`warnings.${kind}.title`)}
          message={group.map(({ text }) => text).join('\n')}
        />
      ))}
    </>
  );
}
