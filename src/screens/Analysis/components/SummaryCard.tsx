import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Stat,
  StatRow,
  Touchable,
  useMenu,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import type { Growth } from '../../../lib/analysis/compareSnapshots';
import { formatDateTime, formatSize } from '../../../lib/format';
import {
  type AnalysisHistory,
  type AnalysisRun,
  baselineChosen,
  selectComparison,
} from '../../../store/analysisSlice';
import { formatKeyCount, formatShare, listFigures } from '../describeAnalysis';
import {
  describeBaseline,
  formatGrowth,
  getGrowthColor,
} from '../describePatterns';
import { CoverageNote } from './CoverageNote';

interface GrowthStatProps {
  growth: Growth;
  history: AnalysisHistory;
}

/** The change since an earlier analysis. A tap chooses another one. */
function GrowthStat({ growth, history }: GrowthStatProps) {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const showMenu = useMenu();
  const now = useNow();
  const { baselines, baselineIndex } = history;
  const value = formatGrowth(growth);
  const label = describeBaseline(baselines[baselineIndex]?.startedAt ?? 0, now);

  const chooseBaseline = async () => {
    const index = await showMenu({
      title: t('growth.compareWith'),
      options: baselines.map(({ startedAt, total, ...baseline }, index) => ({
        value: index,
        label: formatDateTime(startedAt),
        description: [
          formatKeyCount(total),
          baseline.hasSizes && formatSize(total.byteCount),
          baseline.fraction < 1 &&
            t('growth.sample', { share: formatShare(baseline.fraction) }),
        ]
          .filter(Boolean)
          .join(' · '),
      })),
      selectedValue: baselineIndex,
    });
    if (index !== undefined) dispatch(baselineChosen(index));
  };

  return (
    <Touchable
      aria-label={`${value}, ${label}`}
      accessibilityHint={t('growth.compareWith')}
      feedback="opacity"
      style={styles.growth}
      onPress={chooseBaseline}
    >
      <Stat value={value} label={`${label} ▾`} color={getGrowthColor(growth)} />
    </Touchable>
  );
}

export function SummaryCard({ run }: { run: AnalysisRun }) {
  const growth = useAppSelector(selectComparison)?.total;
  const { report, history } = run;
  // The change takes the position of the largest key, which has a tab of its own.
  const figures = listFigures(report).slice(0, growth ? 2 : 3);

  return (
    <Card>
      <StatRow>
        {figures.map((figure, index) => (
          <Stat key={index} {...figure} />
        ))}
        {growth && history && <GrowthStat growth={growth} history={history} />}
      </StatRow>
      {report.status !== 'running' && (
        <CoverageNote run={run} isGrowthEstimated={growth?.isEstimate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ growth: { flexGrow: 1, minHeight: 44 } });
