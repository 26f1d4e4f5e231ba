import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  Notice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useIsCluster } from '../../../hooks/useIsCluster';
import type { Endpoint } from '../../../lib/connection/Connector';
import type { ErrorInfo } from '../../../lib/errors';
import { formatDateTime } from '../../../lib/format';
import { summarizeNodes } from '../../../lib/server/summarizeNodes';
import type { PolledStatus } from '../hooks/useServerStatus';
import { FlushRow } from './FlushRow';
import { InfoCards } from './InfoCards';
import { KeyspaceTable } from './KeyspaceTable';
import { NodeList } from './NodeList';
import { PerformancePanel } from './PerformancePanel';
import { TabError } from './TabError';
import { Warnings } from './Warnings';

const NOT_CONNECTED: ErrorInfo = { code: 'connection.notConnected' };

interface OverviewTabProps {
  status: PolledStatus;
  /** The chosen cluster node. Undefined shows the totals, or the only server. */
  address?: string;
  onSelectNode: (endpoint: Endpoint) => void;
}

function OverviewContent({ status, address, onSelectNode }: OverviewTabProps) {
  const { t } = useTranslation('server');
  const showsTotals = useIsCluster() && address === undefined;
  const { reading, error, samples, isConnected, refresh } = status;
  const renderError = (cause: ErrorInfo) => (
    <TabError isInline tab="overview" error={cause} onRetry={refresh} />
  );

  if (reading === undefined) {
    if (!isConnected) return renderError(NOT_CONNECTED);
    return error ? renderError(error) : <SkeletonRows rowCount={8} />;
  }

  const summary = summarizeNodes(reading.nodes, address);
  const { answeredNodes, failedNodes } = summary;
  const info = answeredNodes[0]?.info;
  if (info === undefined) {
    return renderError(failedNodes[0]?.error ?? { code: 'server.nodeGone' });
  }

  const staleText = t('stale', { time: formatDateTime(reading.atMs) });
  return (
    <>
      {!isConnected && <Notice message={staleText} />}
      {isConnected && error && (
        <ErrorNotice title={staleText} error={error} onRetry={refresh} />
      )}
      <Warnings
        summary={summary}
        nodes={showsTotals ? reading.nodes : answeredNodes}
        namesNodes={showsTotals}
      />
      <PerformancePanel summary={summary} samples={samples} address={address} />
      {showsTotals && (
        <NodeList nodes={reading.nodes} onSelect={onSelectNode} />
      )}
      <KeyspaceTable
        databases={summary.keyspace}
        isPartial={failedNodes.length > 0}
      />
      {!showsTotals && <InfoCards info={info} />}
    </>
  );
}

export function OverviewTab(props: OverviewTabProps) {
  return (
    <ScreenScrollView>
      <OverviewContent {...props} />
      <FlushRow />
    </ScreenScrollView>
  );
}
