import { useTranslation } from 'react-i18next';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import { ErrorNotice, Notice } from '../../../components/ui';
import { describeError } from '../../../lib/describeError';
import type { BulkJob } from '../../../store/bulkSlice';

/** Why a job stopped, and which of its totals are uncertain. */
export function JobNotices({ job }: { job: BulkJob }) {
  const { t } = useTranslation('bulk');
  const { error, counts } = job.report;
  const isBatch = job.kind === 'batch';
  const addresses = isBatch
    ? []
    : [...new Set([...job.uncountedNodes, ...job.report.unreachableNodes])];

  // The message of this notice says what `connection.outcomeUnknown` would repeat.
  const cause = describeError(
    error?.code === 'connection.outcomeUnknown'
      ? { ...error, code: 'connection.lost' }
      : error,
  );
  return (
    <>
      {error && counts.unknown > 0 && (
        <Notice
          tone="danger"
          title={cause.message}
          message={t(isBatch ? 'job.unknownCommands' : 'job.unknownKeys', {
            count: counts.unknown,
          })}
          detail={cause.detail}
        />
      )}
      {error && counts.unknown === 0 && <ErrorNotice error={error} />}
      {isBatch && job.report.hasOpenTransaction && (
        <Notice tone="warning" message={t('batch.openTransaction')} />
      )}
      <UnreachableNodesNotice addresses={addresses} />
    </>
  );
}
