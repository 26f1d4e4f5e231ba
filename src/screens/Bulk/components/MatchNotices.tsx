import { useTranslation } from 'react-i18next';
import { describeTypeCounts } from '../../../components/describeTypeCounts';
import { markCode, Notice } from '../../../components/ui';
import type {
  KeyExamples,
  MatchSummary,
  Outliers,
} from '../../../lib/bulk/MatchSummary';
import { formatName } from '../../../lib/bytes/nameText';
import { formatPattern } from '../../../lib/scan/pattern';

const MAX_NAME_BYTE_COUNT = 60;

/** The keys of a pattern that differ from the rest, and the matches of its glob that were left out. */
export function MatchNotices({ summary }: { summary: MatchSummary }) {
  const { t } = useTranslation('analysis');
  const { outliers, excluded, scope } = summary;

  const listExamples = ({ keys, keyCount }: KeyExamples) => {
    const names = keys
      .map((key) => markCode(formatName(key, MAX_NAME_BYTE_COUNT)))
      .join(', ');
    const count = keyCount - keys.length;
    return count === 0 ? names : t('matches.andMore', { names, count });
  };
  const describeOutliers = (group: Outliers) => {
    const trait =
      group.trait === 'type'
        ? describeTypeCounts([group])
        : t(`matches.${group.trait}`, { count: group.keyCount });
    return `${trait}: ${listExamples(group)}`;
  };
  const describeExcluded = (count: number) =>
    scope === undefined
      ? t('matches.excluded', { count })
      : t('matches.excludedWithScope', { count, scope: formatPattern(scope) });

  return (
    <>
      {outliers.length > 0 && (
        <Notice
          tone="warning"
          title={t('matches.outliers')}
          message={outliers.map(describeOutliers).join('\n')}
        />
      )}
      {excluded.keyCount > 0 && (
        <Notice
          title={describeExcluded(excluded.keyCount)}
          message={listExamples(excluded)}
        />
      )}
    </>
  );
}
