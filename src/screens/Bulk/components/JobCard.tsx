import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeProgress,
  getJobTitle,
  isForeignJob,
  listOutcomes,
  type OutcomeName,
} from '../../../components/bulk/describeJob';
import {
  Card,
  Icon,
  IconButton,
  markBold,
  markCode,
  Notice,
  ProgressBar,
  RichText,
  Spinner,
  Stat,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useSession } from '../../../hooks/useSession';
import { isSuccessful, type JobReport } from '../../../lib/bulk/JobReport';
import { formatCount } from '../../../lib/format';
import { type BulkJob, jobDismissed } from '../../../store/bulkSlice';
import { type ColorName, spacing, useLayout } from '../../../theme';
import { JobNotices } from './JobNotices';

const COLOR_BY_OUTCOME: Partial<Record<OutcomeName, ColorName>> = {
  failed: 'dangerText',
  unknown: 'accentText',
};

function StatusIcon({ report }: { report: JobReport }) {
  if (report.status === 'running') return <Spinner />;
  if (report.status === 'cancelled') {
    return <Icon icon={CircleStop} size={22} color="secondaryText" />;
  }
  return isSuccessful(report) ? (
    <Icon icon={CircleCheck} size={22} color="successText" />
  ) : (
    <Icon icon={CircleAlert} size={22} color="dangerText" />
  );
}

/** A job's progress while it runs, and its result afterwards. */
export function JobCard({ job }: { job: BulkJob }) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const session = useSession();
  const { fontScale } = useLayout();
  const title = getJobTitle(job);
  useAnnouncement(title);
  const progress = describeProgress(job);
  const isRunning = job.report.status === 'running';

  const getSubject = () => {
    if (job.kind === 'batch') return [];
    const { patternText } = job;
    return [patternText ? markCode(patternText.trim()) : t('job.selection')];
  };
  const target = t('job.target', { ...job.target });
  const subtitle = [...getSubject(), target];

  return (
    <>
      {isForeignJob(job, session) && (
        <Notice message={t('job.foreign', { target: markBold(target) })} />
      )}
      <Card>
        <View style={styles.header}>
          <StatusIcon report={job.report} />
          <View accessible style={styles.titles}>
            <Text variant="heading" weight="semibold">
              {title}
            </Text>
            <RichText variant="caption" color="secondaryText">
              {subtitle.join(' · ')}
            </RichText>
          </View>
          {!isRunning && (
            <IconButton
              icon={X}
              size={18}
              color="secondaryText"
              label={t('job.dismiss')}
              style={styles.dismissButton}
              onPress={() => dispatch(jobDismissed())}
            />
          )}
        </View>
        {isRunning && (
          <View style={styles.progress}>
            <ProgressBar label={title} progress={progress.fraction} />
            <Text variant="caption" color="secondaryText" align="right">
              {progress.text}
            </Text>
          </View>
        )}
        <View style={styles.outcomes}>
          {listOutcomes(job).map(({ name, count, label }) => (
            <View
              key={name}
              style={fontScale > 1 ? styles.wideCell : styles.cell}
            >
              <Stat
                value={formatCount(count)}
                label={label}
                color={count === 0 ? 'secondaryText' : COLOR_BY_OUTCOME[name]}
              />
            </View>
          ))}
        </View>
      </Card>
      {!isRunning && <JobNotices job={job} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  dismissButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  progress: { gap: 6 },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.3%', paddingRight: spacing.md },
  wideCell: { width: '50%', paddingRight: spacing.md },
});
