import { useTranslation } from 'react-i18next';
import { CountFigure } from '../../../components/queues/CountFigure';
import { FilterRow } from '../../../components/queues/FilterRow';
import { ProgressRow } from '../../../components/queues/ProgressRow';
import {
  Card,
  ErrorNotice,
  ExpandableRows,
  Notice,
  SectionLabel,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import type { FailureGroup } from '../../../lib/bullmq/failures';
import { formatReason } from '../formatReason';
import type { FailureView } from '../hooks/useFailureGrouping';

interface FailureReasonsProps {
  failures: FailureView;
  failedCount: number;
  selectedDigest?: string;
  onSelect: (digest: string | undefined) => void;
}

/** A tap on a reason lists only its jobs, and offers to retry them. */
export function FailureReasons({
  failures,
  failedCount,
  selectedDigest,
  onSelect,
}: FailureReasonsProps) {
  const { t } = useTranslation(['queues', 'queueOperations']);
  const { grouping, error, groupedCount } = failures;
  if (grouping?.jobCount === 0) return null;

  const renderRow = (group: FailureGroup) => {
    const isSelected = group.digest === selectedDigest;
    const count = group.jobs.length;
    return (
      <FilterRow
        key={group.digest}
        title={
          <Text variant="dataSmall" numberOfLines={isSelected ? undefined : 2}>
            {formatReason(group)}
          </Text>
        }
        figures={
          <CountFigure count={count} unit={t('reasons.unit', { count })} />
        }
        isSelected={isSelected}
        onPress={() => onSelect(isSelected ? undefined : group.digest)}
      />
    );
  };

  return (
    <>
      <SectionLabel title={t('reasons.title')} />
      {!grouping && !error && <SkeletonRows rowCount={2} />}
      {grouping && (
        <ExpandableRows items={grouping.groups} renderRow={renderRow} />
      )}
      {error && (
        <ErrorNotice
          title={t('reasons.failed')}
          error={error}
          onRetry={failures.reload}
        />
      )}
      {groupedCount !== undefined && (
        <Card>
          <ProgressRow
            title={t('reasons.grouping')}
            detail={t('queueOperations:progress', {
              doneCount: groupedCount,
              totalCount: failedCount,
            })}
            fraction={groupedCount / Math.max(1, failedCount)}
            stopLabel={t('search.stop')}
            onStop={failures.stopGrouping}
          />
        </Card>
      )}
      {groupedCount === undefined && grouping?.isComplete === false && (
        <Notice
          message={t('reasons.partial', { count: grouping.jobCount })}
          action={{ label: t('reasons.groupAll'), onPress: failures.groupAll }}
        />
      )}
    </>
  );
}
