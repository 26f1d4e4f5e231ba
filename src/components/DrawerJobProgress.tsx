import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { getAnalysisProgress } from '../store/analysisSlice';
import { bulkDraftChanged } from '../store/bulkSlice';
import {
  TRANSFER_KINDS,
  transferDraftChanged,
  type TransferKind,
} from '../store/transferSlice';
import { createStyles, radius, spacing } from '../theme';
import {
  describeProgress,
  formatOutcomes,
  getJobTitle,
  listOutcomes,
} from './bulk/describeJob';
import { describeRunningTransfer } from './transfer/describeTransfer';
import { ProgressBar, Text, Touchable } from './ui';

interface JobRowProps {
  title: string;
  detail: string;
  /** Absent for a job that stopped early. */
  fraction?: number;
  onPress: () => void;
}

function JobRow({ title, detail, fraction, onPress }: JobRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      feedback="opacity"
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.texts}>
        <Text
          variant="label"
          weight="semibold"
          color={fraction === undefined ? 'dangerText' : 'text'}
          style={styles.text}
        >
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {detail}
        </Text>
      </View>
      {fraction !== undefined && (
        <ProgressBar isThin label={title} progress={fraction} />
      )}
    </Touchable>
  );
}

interface DrawerJobProgressProps {
  onSelect: (sectionName: 'Bulk' | 'Analysis' | 'Transfer' | 'Queues') => void;
}

/** The running jobs, and a bulk job that stopped early until its result is dismissed. */
export function DrawerJobProgress({ onSelect }: DrawerJobProgressProps) {
  const { t } = useTranslation(['analysis', 'queueOperations']);
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => state.bulk.job);
  const analysis = useAppSelector((state) => state.analysis.run);
  const queueOperation = useAppSelector((state) => state.queueOperation);
  const transfers = useAppSelector((state) => state.transfer.transfers);

  const openTransfer = (kind: TransferKind) => {
    if (kind === 'backup') dispatch(bulkDraftChanged({ tab: 'delete' }));
    else dispatch(transferDraftChanged({ tab: kind }));
    onSelect(kind === 'backup' ? 'Bulk' : 'Transfer');
  };
  const openJob = () => {
    if (job) dispatch(bulkDraftChanged({ tab: job.kind }));
    onSelect('Bulk');
  };

  return (
    <>
      {job?.report.status === 'running' && (
        <JobRow
          title={getJobTitle(job)}
          {...describeProgress(job)}
          onPress={openJob}
        />
      )}
      {job?.report.status === 'failed' && (
        <JobRow
          title={getJobTitle(job)}
          detail={formatOutcomes(listOutcomes(job))}
          onPress={openJob}
        />
      )}
      {TRANSFER_KINDS.map((kind) => {
        const progress = describeRunningTransfer(kind, transfers[kind]);
        return (
          progress && (
            <JobRow
              key={kind}
              {...progress}
              onPress={() => openTransfer(kind)}
            />
          )
        );
      })}
      {queueOperation && (
        <JobRow
          title={queueOperation.title}
          detail={t('queueOperations:progress', { ...queueOperation })}
          fraction={queueOperation.doneCount / queueOperation.totalCount}
          onPress={() => onSelect('Queues')}
        />
      )}
      {analysis?.report.status === 'running' && (
        <JobRow
          title={t('running')}
          detail={t('keyCount', { count: analysis.report.total.keyCount })}
          fraction={getAnalysisProgress(analysis)}
          onPress={() => onSelect('Analysis')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.controlSurface,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
