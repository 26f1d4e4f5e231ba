import { StyleSheet, View } from 'react-native';
import { Card, Stat, StatRow, Text, TypeBadge } from '../../../components/ui';
import type { AnalysisRun } from '../../../store/analysisSlice';
import { getTypeColorName, radius, useTheme } from '../../../theme';
import { formatKeyCount, getShare, listFigures } from '../describeAnalysis';
import { CoverageNote } from './CoverageNote';
import { UsageRow } from './UsageRow';

/** The totals, by type. */
export function SummaryCard({ run }: { run: AnalysisRun }) {
  const { colors } = useTheme();
  const { report } = run;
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
      {status !== 'running' && <CoverageNote run={run} />}
    </Card>
  );
}

const styles = StyleSheet.create({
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
});
