import { useTranslation } from 'react-i18next';
import { describeTypeCounts } from '../../../components/describeTypeCounts';
import { Notice, RowGroup, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../../lib/analysis/KeyStatistics';
import type { Usage } from '../../../lib/analysis/usage';
import { formatSize } from '../../../lib/format';
import { formatPattern } from '../../../lib/scan/pattern';
import { selectComparison } from '../../../store/analysisSlice';
import { getTypeColorName } from '../../../theme';
import { formatKeyCount, formatShare, getShare } from '../describeAnalysis';
import {
  describeGrowth,
  describeTtls,
  getGrowthColor,
} from '../describePatterns';
import { useOpenPattern } from '../hooks/useOpenPattern';
import { PatternName } from './PatternName';
import { RankingRow } from './RankingRow';

/** Each bar is the pattern's share of the total, in the color of its most common type. */
export function Patterns({ report }: { report: AnalysisReport }) {
  const { t } = useTranslation('analysis');
  const openPattern = useOpenPattern(report);
  const comparison = useAppSelector(selectComparison);
  const { largest, other, hasUntrackedKeys } = report.patterns;

  const getFigures = (usage: Usage) => {
    const fraction = getShare(usage, report);
    const value = hasSizes(report)
      ? formatSize(usage.byteCount)
      : formatShare(fraction);
    return { fraction, value };
  };

  return (
    <>
      <RowGroup>
        {largest.map((usage) => {
          const { glob, types } = usage;
          const growth = comparison?.patterns.get(glob);
          const keys =
            types.length === 1
              ? describeTypeCounts(types)
              : t('patterns.mixedTypes', {
                  count: usage.keyCount,
                  typeCount: types.length,
                });
          return (
            <RankingRow
              key={glob}
              {...getFigures(usage)}
              label={formatPattern(glob)}
              name={<PatternName glob={glob} />}
              detail={[keys, describeTtls(usage)].filter(Boolean).join(' · ')}
              change={
                growth && {
                  text: describeGrowth(growth),
                  color: getGrowthColor(growth),
                }
              }
              color={getTypeColorName(types[0]?.type ?? '')}
              onPress={() => openPattern(usage)}
            />
          );
        })}
        {other.keyCount > 0 && (
          <RankingRow
            {...getFigures(other)}
            label={t('patterns.other')}
            name={<Text variant="label">{t('patterns.other')}</Text>}
            detail={formatKeyCount(other)}
            color="secondaryText"
          />
        )}
      </RowGroup>
      {hasUntrackedKeys && <Notice message={t('patterns.untracked')} />}
    </>
  );
}
