import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomBar,
  Button,
  markCode,
  ProgressBar,
  RichText,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useSession, useWorkspace } from '../../../hooks/useSession';
import {
  type AnalysisRun,
  getAnalysisProgress,
  selectIsAnalysisStale,
} from '../../../store/analysisSlice';
import { spacing } from '../../../theme';
import { describeCoverage } from '../describeAnalysis';
import { useAnalyze } from '../hooks/useAnalyze';

/** Progress and Stop during a run. Afterwards, it shows only if the form no longer matches the results. */
export function AnalysisBar({ run }: { run: AnalysisRun }) {
  const { t } = useTranslation('analysis');
  const { analysisJob } = useWorkspace();
  const { dbIndex } = useSession();
  const { canAnalyze, runAnalysis } = useAnalyze();
  const isStale = useAppSelector(selectIsAnalysisStale);

  if (run.report.status === 'running') {
    return (
      <BottomBar>
        <View style={styles.row}>
          <View style={styles.status}>
            <Text variant="caption" color="secondaryText">
              {describeCoverage(run, dbIndex)}
            </Text>
            <ProgressBar
              label={t('running')}
              progress={getAnalysisProgress(run)}
            />
          </View>
          <Button
            variant="secondary"
            label={t('stop')}
            style={styles.button}
            onPress={() => analysisJob.abort()}
          />
        </View>
      </BottomBar>
    );
  }

  if (!isStale) return null;
  return (
    <BottomBar>
      <View style={styles.row}>
        <RichText variant="caption" color="secondaryText" style={styles.status}>
          {t('stale', { pattern: markCode(run.query.patternText) })}
        </RichText>
        <Button
          label={t('analyze')}
          isDisabled={!canAnalyze}
          style={styles.button}
          onPress={() => runAnalysis()}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
  button: { minWidth: 96 },
});
