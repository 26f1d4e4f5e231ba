import { View } from 'react-native';
import { Card, Stat, StatRow, Text, TypeBadge } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import {
  createStyles,
  getTypeColorName,
  radius,
  spacing,
  useTheme,
} from '../../../theme';
import {
  describeCoverage,
  formatKeyCount,
  getShare,
  listFigures,
} from '../describeAnalysis';
import { UsageRow } from './UsageRow';

/** The totals, by type. */
export function SummaryCard({ report }: { report: AnalysisReport }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { dbIndex } = useSession();
  const { status, types } = report;

  return (
    <Card style={styles.card}>
      <StatRow>
        {listFigures(report).map((figure, index) => (
          <Stat key={index} {...figure} />
        ))}
      </StatRow>
      <View aria-hidden style={styles.bar}>
        {types.map((usage) => (
          <View
            key={usage.type}
            style={[
              styles.segment,
              {
                flexGrow: getShare(usage, report) * 100,
                backgroundColor: colors[getTypeColorName(usage.type)],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.rows}>
        {types.map((usage) => (
          <UsageRow key={usage.type} usage={usage} report={report}>
            <TypeBadge type={usage.type} />
            <Text color="secondaryText">{formatKeyCount(usage)}</Text>
          </UsageRow>
        ))}
      </View>
      {status !== 'running' && (
        <Text
          variant="caption"
          color={status === 'finished' ? 'secondaryText' : 'accentText'}
          style={styles.coverage}
        >
          {describeCoverage(report, dbIndex)}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  segment: { flexBasis: 2 },
  rows: { gap: 10 },
  coverage: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
