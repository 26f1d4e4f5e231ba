import { asBytes } from '../bytes/byteString';
import { matchesGlob } from '../scan/matchesGlob';
import type { AnalysisSnapshot } from './analysisHistory';
import { createUsage, type Usage } from './usage';

/** A pattern that the baseline did not list has grown if it is this many times what it can have had. */
const MIN_UNLISTED_GROWTH_FACTOR = 10;

export interface Growth {
  measure: keyof Usage;
  /** In the whole database. It is 0 for an estimate that chance can explain. */
  difference: number;
  /** True if either analysis was a sample. */
  isEstimate: boolean;
  /** True if the baseline is known to have had none of these keys. */
  isNew: boolean;
}

export interface Comparison {
  total: Growth;
  /** By glob. A pattern whose earlier size is unknown is absent. */
  patterns: Map<string, Growth>;
}

/** The variance of a total that is extrapolated from a sample of keys of equal size. */
function getVariance(amount: number, keyCount: number, fraction: number) {
  return (amount ** 2 * (1 - fraction)) / Math.max(1, keyCount);
}

/** Compares sizes, or key counts if either snapshot lacks sizes. */
export function compareSnapshots(
  current: AnalysisSnapshot,
  baseline: AnalysisSnapshot,
): Comparison {
  const measure =
    current.hasSizes && baseline.hasSizes ? 'byteCount' : 'keyCount';
  const isEstimate = current.fraction < 1 || baseline.fraction < 1;
  const getGrowth = (usage: Usage, earlierUsage: Usage): Growth => {
    const amount = usage[measure] / current.fraction;
    const earlierAmount = earlierUsage[measure] / baseline.fraction;
    const standardError = Math.sqrt(
      getVariance(amount, usage.keyCount, current.fraction) +
        getVariance(earlierAmount, earlierUsage.keyCount, baseline.fraction),
    );
    const difference = Math.round(amount - earlierAmount);
    return {
      measure,
      difference: Math.abs(difference) > 2 * standardError ? difference : 0,
      isEstimate,
      isNew: false,
    };
  };

  const currentGlobs = new Set(current.patterns.map(({ glob }) => glob));
  const removedGlobs = baseline.patterns
    .map(({ glob }) => asBytes(glob))
    .filter((glob) => !currentGlobs.has(glob));
  // Keys that had a row each may have become the first keys of a pattern.
  const hasLostSingleKeys =
    current.singleKeys.keyCount < baseline.singleKeys.keyCount;
  const maxEarlierAmount =
    (baseline.unlisted[measure] +
      (hasLostSingleKeys ? baseline.singleKeys[measure] : 0)) /
    baseline.fraction;
  const patterns = new Map<string, Growth>();
  for (const usage of current.patterns) {
    const glob = asBytes(usage.glob);
    const earlierUsage = baseline.patterns.find((other) => other.glob === glob);
    if (earlierUsage) {
      patterns.set(glob, getGrowth(usage, earlierUsage));
      continue;
    }
    // The same keys may have been grouped under a wider or a narrower pattern.
    const isRegrouped = removedGlobs.some(
      (other) => matchesGlob(other, glob) || matchesGlob(glob, other),
    );
    const growth = getGrowth(usage, createUsage());
    if (
      !isRegrouped &&
      growth.difference > MIN_UNLISTED_GROWTH_FACTOR * maxEarlierAmount
    ) {
      const wasComplete = baseline.fraction === 1 && maxEarlierAmount === 0;
      patterns.set(glob, {
        ...growth,
        isEstimate: isEstimate || !wasComplete,
        isNew: wasComplete,
      });
    }
  }
  return { total: getGrowth(current.total, baseline.total), patterns };
}
