import { t } from 'i18next';
import type { AnalysisReport } from '../../lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../lib/analysis/KeyStatistics';
import type { Usage } from '../../lib/analysis/usage';
import { describeError } from '../../lib/describeError';
import { formatCount, formatPercent, formatSize } from '../../lib/format';
import { getScannedFraction } from '../../lib/scan/NodeCursor';
import { MATCH_ALL, parsePattern } from '../../lib/scan/pattern';
import type { AnalysisRun } from '../../store/analysisSlice';

const MIN_SHOWN_FRACTION = 0.01;
const MAX_PARTIAL_FRACTION = 0.99;

/** A part never reads as 0% or 100%. */
export function formatShare(fraction: number): string {
  if (fraction > 0 && fraction < MIN_SHOWN_FRACTION) {
    return t('analysis:underOnePercent');
  }
  const isPart = fraction < 1;
  return formatPercent(isPart ? Math.min(fraction, MAX_PARTIAL_FRACTION) : 1);
}

/** What bars and shares compare: the size, or the key count if no size is available. */
function getWeight(usage: Usage, report: AnalysisReport): number {
  return hasSizes(report) ? usage.byteCount : usage.keyCount;
}

export function getShare(usage: Usage, report: AnalysisReport): number {
  return getWeight(usage, report) / getWeight(report.total, report);
}

export function formatKeyCount({ keyCount }: Usage): string {
  return t('analysis:keyCount', { count: keyCount });
}

function describeScannedShare(
  { status, coverage }: AnalysisReport,
  dbIndex: number,
): string | undefined {
  const fraction = getScannedFraction(coverage);
  const hasAllNodes = coverage.unreachableNodes.length === 0;
  if (status === 'finished') {
    return hasAllNodes
      ? t('analysis:coverage.complete', { dbIndex })
      : undefined;
  }
  if (fraction === undefined) {
    if (status !== 'running') {
      return t('analysis:coverage.unknownShare', { dbIndex });
    }
    const count = coverage.scannedKeyCount;
    return count === 0
      ? t('analysis:coverage.starting')
      : t('analysis:coverage.progressWithoutTotal', { count });
  }
  const sampleKey = hasAllNodes ? 'sample' : 'sampleOfReachable';
  const key = status === 'running' ? 'progress' : sampleKey;
  return t(`analysis:coverage.${key}`, {
    share: formatShare(Math.min(fraction, MAX_PARTIAL_FRACTION)),
    total: coverage.totalKeyCount,
    dbIndex,
  });
}

/**
 * States the share of the keyspace that the totals describe, and the pattern if there is one.
 * Returns undefined if only unreachable nodes are missing, since their notice says so.
 */
export function describeCoverage(
  { query, report }: AnalysisRun,
  dbIndex: number,
): string | undefined {
  const coverage = describeScannedShare(report, dbIndex);
  if (!coverage || parsePattern(query.patternText) === MATCH_ALL)
    return coverage;
  const pattern = query.patternText.trim();
  return report.status === 'finished'
    ? t('analysis:coverage.completePattern', { pattern, dbIndex })
    : t('analysis:coverage.withPattern', { coverage, pattern });
}

export function listFigures({ total, largestKeys }: AnalysisReport) {
  const [largestKey] = largestKeys;
  const figures: { label: string; value: string }[] = [
    { label: t('analysis:summary.keys'), value: formatCount(total.keyCount) },
  ];
  if (largestKey) {
    figures.push(
      { label: t('analysis:summary.size'), value: formatSize(total.byteCount) },
      {
        label: t('analysis:summary.largest'),
        value: formatSize(largestKey.byteCount),
      },
    );
  }
  return figures;
}

/** What the server refused to tell, each with its first error reply. */
export function listRefusals(report: AnalysisReport) {
  return (['type', 'ttl', 'size'] as const).flatMap((command) => {
    const refusal = report.refusals[command];
    if (refusal === undefined) return [];
    const message: string =
      command === 'size' && !hasSizes(report)
        ? t('analysis:refusal.noSizes')
        : t(`analysis:refusal.${command}`, { count: refusal.keyCount });
    return [{ message, detail: describeError(refusal.error).detail }];
  });
}

/** The non-empty ranges of time to expiry, soonest first. */
export function listExpiryRanges({ expiring, persistent }: AnalysisReport) {
  return [...expiring, { ...persistent, name: 'never' as const }]
    .filter(({ keyCount }) => keyCount > 0)
    .map((usage) => ({ label: t(`analysis:expiry.${usage.name}`), usage }));
}
