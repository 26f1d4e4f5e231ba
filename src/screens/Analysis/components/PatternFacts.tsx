import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeTypeCounts } from '../../../components/describeTypeCounts';
import { Card, Stat, StatRow, Text } from '../../../components/ui';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { formatCount, formatDuration, formatSize } from '../../../lib/format';
import type { PatternUsage } from '../../../lib/patterns/PatternTable';
import { idleTimesQuery } from '../../../store/queries/analysisQueries';
import { spacing } from '../../../theme';
import { formatShare } from '../describeAnalysis';
import { PatternName } from './PatternName';

interface PatternFactsProps {
  usage: PatternUsage;
  hasSizes: boolean;
}

/** The head of a pattern's menu. */
export function PatternFacts({ usage, hasSizes }: PatternFactsProps) {
  const { t } = useTranslation('analysis');
  const { data: idleTimes, isLoading } = useServerQuery(
    idleTimesQuery,
    usage.sampleKeys,
  );
  const { glob, keyCount, byteCount, persistentCount, expiringCount } = usage;
  const ttlCount = persistentCount + expiringCount;

  return (
    <View style={styles.facts}>
      <PatternName isHeading glob={glob} />
      <Card>
        <StatRow>
          <Stat
            value={formatCount(keyCount)}
            label={t('patterns.keys', { count: keyCount })}
          />
          {hasSizes && (
            <Stat value={formatSize(byteCount)} label={t('patterns.size')} />
          )}
          {ttlCount > 0 && (
            <Stat
              value={formatShare(persistentCount / ttlCount)}
              label={t('patterns.withoutTtl')}
            />
          )}
        </StatRow>
        <View style={styles.notes}>
          <Text variant="label" weight="regular">
            {describeTypeCounts(usage.types)}
          </Text>
          <Text variant="label" weight="regular" color="secondaryText">
            {idleTimes
              ? t('patterns.idle', {
                  count: idleTimes.keyCount,
                  median: formatDuration(idleTimes.medianSeconds),
                  min: formatDuration(idleTimes.minSeconds),
                })
              : t(isLoading ? 'patterns.idleLoading' : 'patterns.idleUnknown')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  notes: { gap: 2 },
});
