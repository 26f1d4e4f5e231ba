import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import type { JobDetails } from '../../lib/bullmq/jobDetails';
import type { JobState } from '../../lib/bullmq/layout';
import { formatName } from '../../lib/bytes/nameText';
import { formatCount, formatDateTime } from '../../lib/format';
import { type ColorName, spacing } from '../../theme';

const COLOR_BY_STATE: Partial<Record<JobState, ColorName>> = {
  failed: 'dangerText',
  completed: 'successText',
  active: 'accentText',
};
const TIME_NAMES = ['createdAt', 'dueAt', 'startedAt', 'finishedAt'] as const;

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function JobFacts({ job }: { job: JobDetails }) {
  const { t } = useTranslation('queues');
  const { name, state, attemptCount, maxAttemptCount = 0 } = job;
  // A retry by hand adds attempts beyond the job's own limit.
  const attempts =
    maxAttemptCount >= Math.max(1, attemptCount)
      ? t('job.attemptsOf', { attemptCount, maxAttemptCount })
      : formatCount(attemptCount);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text selectable variant="data" weight="bold" style={styles.name}>
          {name === undefined ? '' : formatName(name)}
        </Text>
        <Badge label={t(`states.${state}`)} color={COLOR_BY_STATE[state]} />
      </View>
      <Fact label={t('job.attempts')} value={attempts} />
      {TIME_NAMES.map((timeName) => {
        const timeMs = job[timeName];
        return timeMs === undefined ? null : (
          <Fact
            key={timeName}
            label={t(`job.${timeName}`)}
            value={formatDateTime(timeMs)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
