import { t } from 'i18next';
import type { Comparison } from '../../lib/analysis/compareSnapshots';
import { hasSizes } from '../../lib/analysis/KeyStatistics';
import type { Usage } from '../../lib/analysis/usage';
import { formatName } from '../../lib/bytes/nameText';
import { describeError } from '../../lib/describeError';
import { formatDateTime, formatSize } from '../../lib/format';
import { formatPattern } from '../../lib/scan/pattern';
import type { AnalysisRun } from '../../store/analysisSlice';
import {
  describeCoverage,
  formatKeyCount,
  formatShare,
  getShare,
  listExpiryRanges,
  listFigures,
  listRefusals,
} from './describeAnalysis';
import { describeGrowth, describeTtls } from './describePatterns';

const MAX_NAME_BYTE_COUNT = 1000;

function formatSection(title: string, rows: string[]): string[] {
  return rows.length === 0 ? [] : ['', title, ...rows.map((row) => `  ${row}`)];
}

/** The whole report as plain text, with everything that qualifies its totals. */
export function formatAnalysisText(
  run: AnalysisRun,
  comparison: Comparison | undefined,
  target: { name: string; dbIndex: number },
): { title: string; text: string } {
  const { query, startedAt, report, history } = run;
  const { largest, other, hasUntrackedKeys } = report.patterns;
  const baseline = history?.baselines[history.baselineIndex];
  const title = t('analysis:export.title', target);
  const formatUsage = (label: string, usage: Usage) =>
    [
      label,
      formatKeyCount(usage),
      ...(hasSizes(report) ? [formatSize(usage.byteCount)] : []),
      formatShare(getShare(usage, report)),
    ].join(' · ');

  const notes = listRefusals(report).map(({ message }) => message);
  const addresses = report.coverage.unreachableNodes.join(', ');
  if (addresses) notes.push(t('bulk:unreachable.message', { addresses }));
  if (report.error) notes.push(describeError(report.error).message);
  if (hasSizes(report)) notes.push(t('analysis:summary.estimate'));
  if (hasUntrackedKeys) notes.push(t('analysis:patterns.untracked'));
  if (report.coverage.isInexact) notes.push(t('analysis:inexact.message'));
  if (comparison && baseline) {
    notes.push(
      t('analysis:export.growth', {
        time: formatDateTime(baseline.startedAt),
        change: describeGrowth(comparison.total),
      }),
    );
  }
  if (comparison?.total.isEstimate) notes.push(t('analysis:growth.estimate'));

  const lines = [
    title,
    formatDateTime(startedAt),
    t('analysis:export.pattern', { pattern: query.patternText }),
    describeCoverage(run, target.dbIndex),
    ...notes,
    '',
    ...listFigures(report).map(({ label, value }) => `${label}: ${value}`),
    ...formatSection(
      t('analysis:tabs.types'),
      report.types.map((usage) => formatUsage(usage.type, usage)),
    ),
    ...formatSection(
      t('analysis:expiry.title'),
      listExpiryRanges(report).map(({ label, usage }) =>
        formatUsage(label, usage),
      ),
    ),
    ...formatSection(
      t('analysis:tabs.largestKeys'),
      report.largestKeys.map(({ key, type, byteCount }) =>
        [
          formatName(key, MAX_NAME_BYTE_COUNT),
          type,
          formatSize(byteCount),
        ].join(' · '),
      ),
    ),
    ...formatSection(t('analysis:tabs.patterns'), [
      ...largest.map((usage) => {
        const growth = comparison?.patterns.get(usage.glob);
        return [
          formatUsage(formatPattern(usage.glob), usage),
          describeTtls(usage),
          growth && describeGrowth(growth),
        ]
          .filter(Boolean)
          .join(' · ');
      }),
      ...(other.keyCount > 0
        ? [formatUsage(t('analysis:patterns.other'), other)]
        : []),
    ]),
  ];
  return { title, text: lines.filter((line) => line !== undefined).join('\n') };
}
