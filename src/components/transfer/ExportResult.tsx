import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { formatSize } from '../../lib/format';
import type { ExportedTransfer, ExportKind } from '../../store/transferSlice';
import { discardTransfer } from '../../store/transferThunks';
import { FailureList } from '../bulk/FailureList';
import { JobSummary } from '../bulk/JobSummary';
import { Text } from '../ui';
import { SourceNotices } from './SourceNotices';

interface ExportResultProps {
  kind: ExportKind;
  exported: ExportedTransfer;
}

export function ExportResult({ kind, exported }: ExportResultProps) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const { report, fileName, byteCount, isSaved } = exported;
  const saveState = isSaved ? 'saved' : 'unsaved';
  const leftOutText = t('leftOut', { count: report.failureCount });
  const hasProblem =
    (kind === 'backup' && !isSaved) ||
    report.failureCount + report.unreachableNodes.length > 0;

  return (
    <>
      <JobSummary
        state={hasProblem ? 'problem' : 'success'}
        title={t(`exported.${kind}.${saveState}`, { count: report.keyCount })}
        subtitle={[
          formatSize(byteCount),
          report.failureCount > 0 && leftOutText,
        ]
          .filter(Boolean)
          .join(' · ')}
        onDismiss={() => dispatch(discardTransfer(kind))}
      >
        <Text selectable variant="dataSmall">
          {fileName}
        </Text>
        <Text variant="label" weight="regular" color="secondaryText">
          {t(`exported.${kind}.${saveState}Message`)}
        </Text>
      </JobSummary>
      <SourceNotices report={report} />
      <FailureList
        title={t('leftOutTitle')}
        failures={report.failures}
        totalCount={report.failureCount}
      />
    </>
  );
}
