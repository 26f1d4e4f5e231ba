import ChartPie from 'lucide-react-native/icons/chart-pie';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import { InexactScanNotice } from '../../../components/InexactScanNotice';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  markCode,
  Notice,
  ScreenScrollView,
  SkeletonRows,
} from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { isDenial } from '../../../lib/errors';
import { MATCH_ALL } from '../../../lib/scan/pattern';
import type { AnalysisRun } from '../../../store/analysisSlice';
import { describeCoverage, listRefusals } from '../describeAnalysis';
import { useAnalyze } from '../hooks/useAnalyze';
import { AnalysisBar } from './AnalysisBar';
import { LargerDatabaseNotice } from './LargerDatabaseNotice';
import { ReportCards } from './ReportCards';

function NoKeys({ run }: { run: AnalysisRun }) {
  const { query, report } = run;
  const { t } = useTranslation('analysis');
  const { dbIndex } = useSession();
  const { canAnalyze, runAnalysis } = useAnalyze();
  const isConclusive =
    report.status === 'finished' &&
    report.coverage.unreachableNodes.length === 0 &&
    report.refusals.type === undefined;
  const pattern = markCode(query.patternText);

  return (
    <EmptyState
      isInline
      icon={SearchX}
      title={t(isConclusive ? 'empty.title' : 'empty.stoppedTitle')}
      message={
        isConclusive
          ? t('empty.message', { dbIndex, pattern })
          : describeCoverage(run, dbIndex)
      }
    >
      {isConclusive && query.patternText !== MATCH_ALL && (
        <Button
          variant="secondary"
          label={t('empty.analyzeAll')}
          isDisabled={!canAnalyze}
          onPress={() => runAnalysis({ patternText: MATCH_ALL })}
        />
      )}
    </EmptyState>
  );
}

/** Everything under the query: the introduction, an error or the report. */
export const AnalysisContent = memo(function AnalysisContent({
  run,
}: {
  run?: AnalysisRun;
}) {
  const { t } = useTranslation('analysis');
  const { canAnalyze, runAnalysis } = useAnalyze();
  const retryAnalysis = canAnalyze ? () => runAnalysis() : undefined;

  if (run === undefined) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t('intro.title')}
        message={t('intro.message')}
      >
        <Button
          label={t('analyze')}
          isDisabled={!canAnalyze}
          onPress={() => runAnalysis()}
        />
      </EmptyState>
    );
  }

  const { status, error, total, coverage } = run.report;
  const hasKeys = total.keyCount > 0;
  if (error && !hasKeys) {
    return (
      <ErrorState
        title={t('failed')}
        error={error}
        isDenied={isDenial(error)}
        onRetry={retryAnalysis}
      />
    );
  }

  const isRunning = status === 'running';
  return (
    <>
      <ScreenScrollView>
        {error && (
          <ErrorNotice
            title={t('stoppedEarly')}
            error={error}
            onRetry={retryAnalysis}
          />
        )}
        <LargerDatabaseNotice />
        <UnreachableNodesNotice addresses={coverage.unreachableNodes} />
        {coverage.isInexact && <InexactScanNotice />}
        {listRefusals(run.report).map((refusal, index) => (
          <Notice key={index} tone="warning" {...refusal} />
        ))}
        {hasKeys && <ReportCards run={run} />}
        {!hasKeys && (isRunning ? <SkeletonRows /> : <NoKeys run={run} />)}
      </ScreenScrollView>
      <AnalysisBar run={run} />
    </>
  );
});
