import { useTranslation } from 'react-i18next';
import type { JobReport } from '../../lib/bulk/JobReport';
import { describeError } from '../../lib/describeError';
import { ErrorNotice, Notice } from '../ui';

interface JobErrorNoticeProps {
  report: JobReport;
  /** The job's counts are of commands, and not of keys. */
  isBatch?: boolean;
}

/** Why a job stopped early, and how many of its outcomes are unknown. */
export function JobErrorNotice({ report, isBatch }: JobErrorNoticeProps) {
  const { t } = useTranslation('bulk');
  const { error, counts } = report;
  if (!error) return null;
  if (counts.unknown === 0) return <ErrorNotice error={error} />;

  // The message of this notice says what `connection.outcomeUnknown` would repeat.
  const cause = describeError(
    error.code === 'connection.outcomeUnknown'
      ? { ...error, code: 'connection.lost' }
      : error,
  );
  return (
    <Notice
      tone="danger"
      title={cause.message}
      message={t(isBatch ? 'job.unknownCommands' : 'job.unknownKeys', {
        count: counts.unknown,
      })}
      detail={cause.detail}
    />
  );
}
