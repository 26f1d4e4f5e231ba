import { listNodeHistory } from '../../../lib/server/metricHistory';
import { findInterval } from '../../../lib/server/rates';
import { selectByNode } from '../../../lib/server/ServerStatus';
import { summarizeNodes } from '../../../lib/server/summarizeNodes';
import { ShareReportButton } from '../components/ShareReportButton';
import { type ShownStatus, StatusContent } from '../components/StatusContent';
import type { ServerTab, TabProps } from '../ServerTab';
import { EventList } from './EventList';
import { FindingList } from './FindingList';
import { FlushRow } from './FlushRow';
import { InfoCards } from './InfoCards';
import { KeyspaceTable } from './KeyspaceTable';
import { NodeList } from './NodeList';
import { PerformancePanel } from './PerformancePanel';
import { RateCard } from './RateCard';

function Overview({ status }: { status: ShownStatus }) {
  const { reading, address, samples } = status;
  const showsTotals = reading.isCluster && address === undefined;
  const summary = summarizeNodes(reading.nodes, address);
  const { answeredNodes, failedNodes } = summary;
  const hasRates = answeredNodes.every((node) =>
    findInterval(listNodeHistory(samples, node.address)),
  );
  const info = answeredNodes[0]?.info;

  return (
    <>
      <FindingList
        findings={selectByNode(status.findings, address)}
        nodes={showsTotals ? reading.nodes : undefined}
        isLive={status.isLive}
        hasRates={hasRates}
      />
      <PerformancePanel status={status} summary={summary} />
      <EventList
        events={selectByNode(status.events, address)}
        namesNodes={showsTotals}
      />
      <RateCard summary={summary} samples={samples} />
      {showsTotals && <NodeList nodes={reading.nodes} />}
      <KeyspaceTable
        databases={summary.keyspace}
        isPartial={failedNodes.length > 0}
      />
      {!showsTotals && info && <InfoCards info={info} />}
    </>
  );
}

function OverviewContent({ node }: TabProps) {
  return (
    <StatusContent node={node} footer={<FlushRow />}>
      {(status) => <Overview status={status} />}
    </StatusContent>
  );
}

export const overviewTab: ServerTab = {
  Content: OverviewContent,
  Actions: ShareReportButton,
  hasTotals: true,
};
