import { StyleSheet, View } from 'react-native';
import { Card, Text, TypeBadge } from '../../../components/ui';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { getTypeColorName, radius, useTheme } from '../../../theme';
import { formatKeyCount, getShare } from '../describeAnalysis';
import { UsageRow } from './UsageRow';

/** The totals, by type. */
export function TypesCard({ report }: { report: AnalysisReport }) {
  const { colors } = useTheme();
  const { types } = report;

  return (
    <Card>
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
            <Text variant="label" weight="regular" color="secondaryText">
              {formatKeyCount(usage)}
            </Text>
          </UsageRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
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
