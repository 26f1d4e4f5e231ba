import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { IconButton, Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSession } from '../../hooks/useSession';
import { useShare } from '../../components/useShare';
import { selectComparison } from '../../store/analysisSlice';
import { selectActiveConnectionName } from '../../store/selectors';
import { AnalysisContent } from './components/AnalysisContent';
import { QueryRow } from './components/QueryRow';
import { formatAnalysisText } from './formatAnalysisText';
import { useAnalyze } from './hooks/useAnalyze';

export function AnalysisScreen() {
  const { t } = useTranslation(['analysis', 'common']);
  const { dbIndex } = useSession();
  const share = useShare();
  const { canAnalyze, runAnalysis } = useAnalyze();
  const run = useAppSelector((state) => state.analysis.run);
  const comparison = useAppSelector(selectComparison);
  const name = useAppSelector(selectActiveConnectionName);
  const isRunning = run?.report.status === 'running';

  const actions = run && (
    <>
      <IconButton
        icon={RefreshCw}
        label={t('analyzeAgain')}
        isDisabled={isRunning || !canAnalyze}
        onPress={() => runAnalysis()}
      />
      <IconButton
        icon={Share}
        label={t('common:share')}
        isDisabled={isRunning || run.report.total.keyCount === 0}
        onPress={() =>
          share(formatAnalysisText(run, comparison, { name, dbIndex }))
        }
      />
    </>
  );

  return (
    <Screen>
      <SessionHeader title={t('title')} actions={actions} />
      <QueryRow />
      <AnalysisContent run={run} />
    </Screen>
  );
}
