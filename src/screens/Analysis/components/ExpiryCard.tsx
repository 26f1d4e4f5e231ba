import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  markBold,
  Notice,
  ProgressBar,
  RichText,
  Text,
} from '../../../components/ui';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { getExpiringKeyCount } from '../../../lib/analysis/KeyStatistics';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../theme';
import { formatKeyCount, listExpiryRanges } from '../describeAnalysis';
import { UsageRow } from './UsageRow';

/** The keys with and without a TTL, and by time to expiry. */
export function ExpiryCard({ report }: { report: AnalysisReport }) {
  const { t } = useTranslation('analysis');
  const expiringCount = getExpiringKeyCount(report);
  const persistentCount = report.persistent.keyCount;
  const knownCount = expiringCount + persistentCount;
  if (knownCount === 0) return <Notice message={t('expiry.unknown')} />;

  return (
    <Card>
      <View style={styles.counts}>
        <RichText color="secondaryText">
          {t('expiry.withTtl', {
            keyCount: markBold(formatCount(expiringCount)),
          })}
        </RichText>
        <RichText color="secondaryText">
          {t('expiry.withoutTtl', {
            count: persistentCount,
            keyCount: markBold(formatCount(persistentCount)),
          })}
        </RichText>
      </View>
      <ProgressBar
        label={t('expiry.share')}
        progress={expiringCount / knownCount}
      />
      {expiringCount > 0 && (
        <View style={styles.rows}>
          {listExpiryRanges(report).map(({ label, usage }) => (
            <UsageRow key={usage.name} usage={usage} report={report}>
              <Text variant="label" weight="regular" style={styles.range}>
                {label}
              </Text>
              <Text variant="label" weight="regular" color="secondaryText">
                {formatKeyCount(usage)}
              </Text>
            </UsageRow>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  rows: { gap: 10, paddingTop: 2 },
  range: { flexGrow: 1 },
});
