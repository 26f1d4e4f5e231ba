import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  IconButton,
  Notice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useShare } from '../../../components/useShare';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import {
  type Endpoint,
  formatEndpoint,
} from '../../../lib/connection/Connector';
import type { ErrorInfo } from '../../../lib/errors';
import { formatDateTime } from '../../../lib/format';
import { summarizeNodes } from '../../../lib/server/summarizeNodes';
import { selectActiveConnectionName } from '../../../store/selectors';
import { type PolledStatus, useServerStatus } from '../hooks/useServerStatus';
import { useShowLocation } from '../hooks/useShowLocation';
import type { ServerTab, TabProps } from '../ServerTab';
import { formatOverviewReport } from './reports';
import { FlushRow } from './FlushRow';
import { InfoCards } from './InfoCards';
import { KeyspaceTable } from './KeyspaceTable';
import { NodeList } from './NodeList';
import { PerformancePanel } from './PerformancePanel';
import { TabError } from '../components/TabError';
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
    <TabError
      isInline
      command="INFO"
      deniedTitle={t('overview.denied')}
      failedTitle={t('overview.failed')}
      error={cause}
      onRetry={refresh}
    />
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

function OverviewTabContent({ node }: TabProps) {
  const status = useServerStatus();
  const showLocation = useShowLocation();
  return (
    <ScreenScrollView>
      <OverviewContent
        status={status}
        address={node && formatEndpoint(node)}
        onSelectNode={(endpoint) => showLocation({ node: endpoint })}
      />
      <FlushRow />
    </ScreenScrollView>
  );
}

function OverviewActions({ node }: TabProps) {
  const { t } = useTranslation(['server', 'common']);
  const share = useShare();
  const { reading } = useServerStatus();
  const name = useAppSelector(selectActiveConnectionName);
  const title = t('shareTitle', { tab: t('tabs.overview'), name });
  const shareReport = () => {
    const address = node && formatEndpoint(node);
    const report = formatOverviewReport(reading?.nodes ?? [], address);
    return share({ title, text: `${title}\n\n${report}\n` });
  };
  return (
    <IconButton
      icon={Share}
      label={t('common:share')}
      isDisabled={reading === undefined}
      onPress={shareReport}
    />
  );
}

export const overviewTab: ServerTab = {
  Content: OverviewTabContent,
  Actions: OverviewActions,
  hasTotals: true,
};
