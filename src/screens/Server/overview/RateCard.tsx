import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, SectionLabel, Text } from '../../../components/ui';
import type { MetricSample } from '../../../lib/server/metricHistory';
import type { NodeSummary } from '../../../lib/server/summarizeNodes';
import { spacing, useLayout } from '../../../theme';
import { listRateFigures } from './describeMetrics';

interface RateCardProps {
  summary: NodeSummary;
  samples: readonly MetricSample[];
}

/** The rates between the latest readings. */
export function RateCard({ summary, samples }: RateCardProps) {
  const { t } = useTranslation('server');
  const { isWide, isLargeText } = useLayout();
  const columnCount = (isLargeText ? 1 : 2) * (isWide ? 3 : 1);
  return (
    <>
      <SectionLabel title={t('rates.title')} />
      <Card style={styles.grid}>
        {listRateFigures(summary, samples).map(({ label, value }) => (
          <View
            key={label}
            accessible
            style={{ width: `${99 / columnCount}%` }}
          >
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacing.md,
  },
});
