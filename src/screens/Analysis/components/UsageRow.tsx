import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../../lib/analysis/KeyStatistics';
import type { Usage } from '../../../lib/analysis/usage';
import { formatSize } from '../../../lib/format';
import { spacing, useLayout } from '../../../theme';
import { formatShare, getShare } from '../describeAnalysis';

const SIZE_WIDTH = 70;
const SHARE_WIDTH = 34;

interface UsageRowProps {
  usage: Usage;
  report: AnalysisReport;
  /** What precedes the size and the share. */
  children: ReactNode;
}

/** A line of a card's table. */
export function UsageRow({ usage, report, children }: UsageRowProps) {
  const { fontScale, isCompact, isLargeText } = useLayout();
  const hasShare = !isCompact || !hasSizes(report);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.label, !isLargeText && styles.inlineLabel]}>
        {children}
      </View>
      {hasSizes(report) && (
        <Text
          variant="label"
          weight="semibold"
          align="right"
          style={{ minWidth: SIZE_WIDTH }}
        >
          {formatSize(usage.byteCount)}
        </Text>
      )}
      {hasShare && (
        <Text
          variant="caption"
          color="secondaryText"
          align="right"
          style={{ minWidth: SHARE_WIDTH * fontScale }}
        >
          {formatShare(getShare(usage, report))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1, alignItems: 'flex-start' },
  inlineLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
