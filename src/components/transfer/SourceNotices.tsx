import type { ExportReport } from '../../lib/transfer/exportKeys';
import { UnreachableNodesNotice } from '../bulk/UnreachableNodesNotice';
import { InexactScanNotice } from '../InexactScanNotice';

/** Says so if the scan of a cluster may have missed keys. */
export function SourceNotices({ report }: { report: ExportReport }) {
  return (
    <>
      <UnreachableNodesNotice addresses={report.unreachableNodes} />
      {report.isInexact && <InexactScanNotice />}
    </>
  );
}
