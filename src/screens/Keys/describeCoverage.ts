import type { TFunction } from 'i18next';
import type { BrowserState } from '../../lib/browser/KeyBrowser';
import { formatPercent } from '../../lib/format';
import { getScannedFraction } from '../../lib/scan/NodeCursor';
import { formatPattern } from '../../lib/scan/pattern';
import { isUnfiltered } from '../../lib/scan/ScanFilter';

type CoverageState = Pick<
  BrowserState,
  'query' | 'names' | 'extent' | 'coverage' | 'isOutdated'
>;

/** Rounds down, so that an unfinished scan never reads 100%. */
function formatScannedPercent(
  fraction: number,
  t: TFunction<'browser'>,
): string {
  const percent = Math.min(99, Math.floor(fraction * 100));
  return percent === 0
    ? t('coverage.underOnePercent')
    : formatPercent(percent / 100);
}

function describeCounts(
  { query, names, extent, coverage }: CoverageState,
  t: TFunction<'browser'>,
): string {
  const count = names.length;
  const isComplete = extent === 'complete';
  const hasFilter = !isUnfiltered(query);
  const found = t(hasFilter ? 'coverage.matches' : 'coverage.keys', { count });
  const fraction = getScannedFraction(coverage);
  if (fraction === undefined) {
    return isComplete ? found : t('coverage.soFar', { found });
  }

  // Keys can be deleted after they are listed, or created after DBSIZE.
  const totalKeyCount = Math.max(count, coverage.totalKeyCount ?? 0);
  const total = t('coverage.keys', { count: totalKeyCount });
  if (!hasFilter) {
    return isComplete
      ? found
      : t('coverage.partOfTotal', { listed: count, total });
  }
  if (isComplete) return t('coverage.matchesInTotal', { found, total });
  const percent = formatScannedPercent(fraction, t);
  return t('coverage.matchesInPart', { found, percent, total });
}

/** Says how many keys are listed, and how much of the database they come from. */
export function describeCoverage(
  state: CoverageState,
  t: TFunction<'browser'>,
): string {
  if (state.query.exactName !== undefined) return t('coverage.exactName');
  const { rules } = state.query;
  const scope = rules?.scope && formatPattern(rules.scope);
  const caveats = [
    !!scope && 'withScope',
    rules && 'withRules',
    state.coverage.unreachableNodes.length > 0 && 'partial',
    state.coverage.isInexact && 'inexact',
    state.isOutdated && 'outdated',
  ] as const;
  return caveats.reduce<string>(
    (coverage, caveat) =>
      caveat ? t(`coverage.${caveat}`, { coverage, scope }) : coverage,
    describeCounts(state, t),
  );
}
