import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { formatRelativeTime } from '../../../lib/format';
import type { AnalysisRun } from '../../../store/analysisSlice';
import { createStyles, spacing } from '../../../theme';
import { describeCoverage } from '../describeAnalysis';

interface CoverageNoteProps {
  run: AnalysisRun;
  isGrowthEstimated?: boolean;
}

/** How much of the keyspace the totals describe, and how old they are. */
export function CoverageNote({ run, isGrowthEstimated }: CoverageNoteProps) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { dbIndex } = useSession();
  const now = useNow();
  const { report, startedAt } = run;
  const note = [
    describeCoverage(run, dbIndex),
    isGrowthEstimated && t('growth.estimate'),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <View accessible style={styles.note}>
      {note !== '' && (
        <Text
          variant="caption"
          color={report.status === 'finished' ? 'secondaryText' : 'accentText'}
          style={styles.coverage}
        >
          {note}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {formatRelativeTime(startedAt, now)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  coverage: { flexGrow: 1, flexShrink: 1 },
}));
