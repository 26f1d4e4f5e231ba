import { useTranslation } from 'react-i18next';
import { KeyName, Notice, RowGroup, Text } from '../../../components/ui';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../../lib/analysis/KeyStatistics';
import type { Usage } from '../../../lib/analysis/usage';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatSize } from '../../../lib/format';
import { formatKeyCount, getShare, listRemainders } from '../describeAnalysis';
import { usePrefixMenu } from '../hooks/usePrefixMenu';
import { RankingRow } from './RankingRow';

/** Each bar is the prefix's share of the total. */
export function Prefixes({ report }: { report: AnalysisReport }) {
  const { t } = useTranslation('analysis');
  const showPrefixMenu = usePrefixMenu();
  const { largest, hasUntrackedPrefixes } = report.prefixes;

  const getFigures = (usage: Usage) => ({
    fraction: getShare(usage, report),
    ...(hasSizes(report)
      ? { detail: formatKeyCount(usage), value: formatSize(usage.byteCount) }
      : { value: formatKeyCount(usage) }),
  });

  return (
    <>
      <RowGroup>
        {largest.map((usage) => (
          <RankingRow
            key={usage.prefix}
            {...getFigures(usage)}
            label={toPreviewText(usage.prefix)}
            name={<KeyName name={usage.prefix} />}
            color="accent"
            onPress={() => showPrefixMenu(usage.prefix)}
          />
        ))}
        {listRemainders(report).map(({ label, usage }) => (
          <RankingRow
            key={label}
            {...getFigures(usage)}
            label={label}
            name={
              <Text variant="label" weight="regular" color="secondaryText">
                {label}
              </Text>
            }
            color="secondaryText"
          />
        ))}
      </RowGroup>
      {hasUntrackedPrefixes && <Notice message={t('prefixes.untracked')} />}
    </>
  );
}
