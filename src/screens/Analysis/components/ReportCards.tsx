import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardColumns,
  SectionLabel,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { hasSizes } from '../../../lib/analysis/KeyStatistics';
import type { AnalysisRun } from '../../../store/analysisSlice';
import { spacing, useLayout } from '../../../theme';
import { ExpiryCard } from './ExpiryCard';
import { LargestKeys } from './LargestKeys';
import { Prefixes } from './Prefixes';
import { SummaryCard } from './SummaryCard';

/** A phone shows one ranking at a time, and a wide window shows both. */
export function ReportCards({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation('analysis');
  const { isWide } = useLayout();
  const [ranking, setRanking] = useState<'keys' | 'prefixes'>('keys');
  const { report } = run;
  const hasBothRankings = hasSizes(report);

  const prefixSection = (
    <>
      <SectionLabel title={t('prefixes.title')} />
      <Prefixes report={report} />
    </>
  );
  const rankingTabs = (
    <>
      <SegmentedControl
        options={[
          { value: 'keys', label: t('largestKeys') },
          { value: 'prefixes', label: t('prefixes.title') },
        ]}
        value={ranking}
        onChange={setRanking}
      />
      {ranking === 'keys' ? (
        <LargestKeys report={report} />
      ) : (
        <Prefixes report={report} />
      )}
    </>
  );
  const rankingColumns = (
    <CardColumns>
      <View style={styles.section}>
        <SectionLabel title={t('largestKeys')} />
        <LargestKeys report={report} />
      </View>
      <View style={styles.section}>{prefixSection}</View>
    </CardColumns>
  );

  return (
    <>
      <CardColumns>
        <SummaryCard run={run} />
        <ExpiryCard report={report} />
      </CardColumns>
      {hasBothRankings ? (
        <>
          {isWide ? rankingColumns : rankingTabs}
          <Text variant="caption" color="secondaryText" align="center">
            {t('summary.estimate')}
          </Text>
        </>
      ) : (
        prefixSection
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
