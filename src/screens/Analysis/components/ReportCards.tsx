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
import { Patterns } from './Patterns';
import { SummaryCard } from './SummaryCard';
import { TypesCard } from './TypesCard';

const SECTIONS = {
  patterns: Patterns,
  largestKeys: LargestKeys,
  types: TypesCard,
  expiry: ExpiryCard,
};

type SectionName = keyof typeof SECTIONS;

/** A phone shows one section at a time, and a wide window shows all. */
export function ReportCards({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation('analysis');
  const { isWide, isLargeText } = useLayout();
  const [tab, setTab] = useState<SectionName>('patterns');
  const { report } = run;
  const names = (Object.keys(SECTIONS) as SectionName[]).filter(
    (name) => name !== 'largestKeys' || hasSizes(report),
  );
  const selectedName = names.includes(tab) ? tab : 'patterns';

  const renderSection = (name: SectionName) => {
    const Section = SECTIONS[name];
    if (!names.includes(name)) return null;
    return (
      <>
        {isWide && <SectionLabel title={t(`tabs.${name}`)} />}
        <Section report={report} />
      </>
    );
  };

  return (
    <>
      <SummaryCard run={run} />
      {isWide ? (
        <CardColumns>
          <View style={styles.column}>{renderSection('patterns')}</View>
          <View style={styles.column}>
            {renderSection('types')}
            {renderSection('expiry')}
            {renderSection('largestKeys')}
          </View>
        </CardColumns>
      ) : (
        <>
          <SegmentedControl
            options={names.map((value) => ({
              value,
              label: t(
                isLargeText && value === 'largestKeys'
                  ? 'tabs.largest'
                  : `tabs.${value}`,
              ),
            }))}
            value={selectedName}
            onChange={setTab}
          />
          {renderSection(selectedName)}
        </>
      )}
      {hasSizes(report) && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('summary.estimate')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.md } });
