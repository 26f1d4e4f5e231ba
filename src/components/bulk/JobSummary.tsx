import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSuccessful, type JobReport } from '../../lib/bulk/JobReport';
import { formatCount } from '../../lib/format';
import { type ColorName, spacing, useLayout } from '../../theme';
import {
  Card,
  Icon,
  IconButton,
  ProgressBar,
  RichText,
  Spinner,
  Stat,
  Text,
  useAnnouncement,
} from '../ui';
import type { OutcomeDescription, OutcomeName } from './describeJob';

const ICON_BY_STATE = {
  success: { icon: CircleCheck, color: 'successText' },
  problem: { icon: CircleAlert, color: 'dangerText' },
  cancelled: { icon: CircleStop, color: 'secondaryText' },
} as const;

const COLOR_BY_OUTCOME: Partial<Record<OutcomeName, ColorName>> = {
  failed: 'dangerText',
  unknown: 'accentText',
};

type JobState = 'running' | keyof typeof ICON_BY_STATE;

export function getJobState(report: JobReport): JobState {
  const { status } = report;
  if (status === 'running' || status === 'cancelled') return status;
  return isSuccessful(report) ? 'success' : 'problem';
}

interface JobSummaryProps {
  state: JobState;
  title: string;
  subtitle?: string;
  /** Shown while the job runs. */
  progress?: { fraction: number; detail: string };
  outcomes?: OutcomeDescription[];
  /** Offered once the job has ended. */
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A job's progress while it runs, and its result afterwards. */
export function JobSummary({
  state,
  title,
  subtitle,
  progress,
  outcomes,
  onDismiss,
  children,
}: JobSummaryProps) {
  const { t } = useTranslation('bulk');
  const { fontScale } = useLayout();
  useAnnouncement(title);
  const isRunning = state === 'running';

  return (
    <Card>
      <View style={styles.header}>
        {isRunning ? <Spinner /> : <Icon size={22} {...ICON_BY_STATE[state]} />}
        <View accessible style={styles.titles}>
          <Text variant="heading" weight="semibold">
            {title}
          </Text>
          {subtitle !== undefined && (
            <RichText variant="caption" color="secondaryText">
              {subtitle}
            </RichText>
          )}
        </View>
        {!isRunning && onDismiss && (
          <IconButton
            icon={X}
            size={18}
            color="secondaryText"
            label={t('job.dismiss')}
            style={styles.dismissButton}
            onPress={onDismiss}
          />
        )}
      </View>
      {isRunning && progress && (
        <View style={styles.progress}>
          <ProgressBar label={title} progress={progress.fraction} />
          <Text variant="caption" color="secondaryText" align="right">
            {progress.detail}
          </Text>
        </View>
      )}
      {outcomes && (
        <View style={styles.outcomes}>
          {outcomes.map(({ name, count, label }) => (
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
      )}
      {children}
    </Card>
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
