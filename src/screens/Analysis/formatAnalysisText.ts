import { t } from 'i18next';
import { hasSizes } from '../../lib/analysis/KeyStatistics';
import type { Usage } from '../../lib/analysis/usage';
import { toPreviewText } from '../../lib/bytes/escapedText';
import { describeError } from '../../lib/describeError';
import { formatDateTime, formatSize } from '../../lib/format';
import type { AnalysisRun } from '../../store/analysisSlice';
import {
  describeCoverage,
  formatKeyCount,
  formatShare,
  getShare,
  listExpiryRanges,
  listFigures,
  listRefusals,
  listRemainders,
} from './describeAnalysis';

const MAX_NAME_BYTE_COUNT = 1000;

function formatSection(title: string, rows: string[]): string[] {
  return rows.length === 0 ? [] : ['', title, ...rows.map((row) => `  ${row}`)];
}

/** The whole report as plain text, with everything that qualifies its totals. */
export function formatAnalysisText(
  { query, startedAt, report }: AnalysisRun,
  target: { name: string; dbIndex: number },
): { title: string; text: string } {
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
  if (report.prefixes.hasUntrackedPrefixes) {
    notes.push(t('analysis:prefixes.untracked'));
  }

  const lines = [
    title,
    formatDateTime(startedAt),
    t('analysis:export.pattern', { pattern: query.patternText }),
    describeCoverage(report, target.dbIndex),
    ...notes,
    '',
    ...listFigures(report).map(({ label, value }) => `${label}: ${value}`),
    ...formatSection(
      t('analysis:export.types'),
      report.types.map((usage) => formatUsage(usage.type, usage)),
    ),
    ...formatSection(
      t('analysis:expiry.title'),
      listExpiryRanges(report).map(({ label, usage }) =>
        formatUsage(label, usage),
      ),
    ),
    ...formatSection(
      t('analysis:largestKeys'),
      report.largestKeys.map(({ key, type, byteCount }) =>
        [
          toPreviewText(key, MAX_NAME_BYTE_COUNT),
          type,
          formatSize(byteCount),
        ].join(' · '),
      ),
    ),
    ...formatSection(t('analysis:prefixes.title'), [
      ...report.prefixes.largest.map((usage) =>
        formatUsage(toPreviewText(usage.prefix, MAX_NAME_BYTE_COUNT), usage),
      ),
      ...listRemainders(report).map(({ label, usage }) =>
        formatUsage(label, usage),
      ),
    ]),
  ];
  return { title, text: lines.join('\n') };
}
