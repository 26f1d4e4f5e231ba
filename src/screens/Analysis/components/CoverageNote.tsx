import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { formatRelativeTime } from '../../../lib/format';
import type { AnalysisRun } from '../../../store/analysisSlice';
import { createStyles, spacing } from '../../../theme';
import { describeCoverage } from '../describeAnalysis';

/** How much of the keyspace the totals describe, and how old they are. */
export function CoverageNote({ run }: { run: AnalysisRun }) {
  const styles = useStyles();
  const { dbIndex } = useSession();
  const now = useNow();
  const { report, startedAt } = run;
  return (
    <View accessible style={styles.note}>
      <Text
        variant="caption"
        color={report.status === 'finished' ? 'secondaryText' : 'accentText'}
        style={styles.coverage}
      >
        {describeCoverage(report, dbIndex)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatRelativeTime(startedAt, now)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
  coverage: { flex: 1 },
}));
