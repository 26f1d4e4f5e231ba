import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomBar,
  Button,
  Chip,
  ErrorNotice,
  GroupedRow,
  SectionLabel,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { NARROW_CONTENT_WIDTH } from '../../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useCommandCatalog } from '../../../hooks/useCommandCatalog';
import type { LaunchJob } from '../../../components/bulk/useJobLauncher';
import { fixPunctuation } from '../../../lib/bulk/fixPunctuation';
import type { LineResult } from '../../../lib/bulk/BatchResults';
import { runTaskInSlices } from '../../../lib/task';
import { bulkDraftChanged, selectIsJobRunning } from '../../../store/bulkSlice';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { useBatchSubmit } from '../hooks/useBatchSubmit';
import { useResultScroll } from '../hooks/useResultScroll';
import { useVisibleJob } from '../hooks/useVisibleJob';
import { CancelJobBar } from './CancelJobBar';
import { CommandsEditor } from './CommandsEditor';
import { JobCard } from './JobCard';
import { LineErrors } from './LineErrors';
import { ResultRow } from './ResultRow';

const NO_RESULTS: readonly LineResult[] = [];

export function CommandsTab({ launchJob }: { launchJob: LaunchJob }) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const contentStyle = useListContentStyle();
  const text = useAppSelector((state) => state.bulk.commandsText);
  const isConnected = useAppSelector(selectIsConnected);
  const isJobRunning = useAppSelector(selectIsJobRunning);
  const job = useVisibleJob();
  const { submitBatch, isPending, error, invalidBatch } = useBatchSubmit(
    text,
    launchJob,
  );
  const catalog = useCommandCatalog();

  const { listRef, onListLayout, onEditorLayout } = useResultScroll(
    error ?? invalidBatch ?? job?.report.status,
  );

  const [isFilterOn, setIsFilterOn] = useState(false);
  const results = job?.kind === 'batch' ? job.report.results : NO_RESULTS;
  const hasProblems = results.length > (job?.report.counts.succeeded ?? 0);
  const isFiltered = isFilterOn && hasProblems;
  const rows = useMemo(
    () =>
      isFiltered
        ? results.filter(({ status }) => status !== 'succeeded')
        : results,
    [isFiltered, results],
  );

  const fixText = async () => {
    const commandsText = await runTaskInSlices(fixPunctuation(text));
    dispatch(bulkDraftChanged({ commandsText }));
  };

  const header = (
    <View style={styles.header}>
      <View onLayout={onEditorLayout}>
        <CommandsEditor text={text} />
      </View>
      {error && <ErrorNotice title={t('batch.nothingRun')} error={error} />}
      {invalidBatch && (
        <LineErrors batch={invalidBatch} onFixPunctuation={fixText} />
      )}
      {job && <JobCard job={job} />}
      {results.length > 0 && (
        <SectionLabel
          title={t('batch.results')}
          style={hasProblems && styles.filterLabel}
          trailing={
            hasProblems && (
              <Chip
                label={t('batch.onlyProblems')}
                isSelected={isFiltered}
                onPress={() => setIsFilterOn(!isFiltered)}
              />
            )
          }
        />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.list} onLayout={onListLayout}>
        <VirtualList
          ref={listRef}
          data={rows}
          // The header holds the editor.
          keyboardDismissMode="none"
          keyExtractor={({ line }) => String(line.lineNumber)}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            >
              <ResultRow result={item} catalog={catalog} />
            </GroupedRow>
          )}
        />
      </View>
      {isJobRunning ? (
        <CancelJobBar />
      ) : (
        <BottomBar isNarrow>
          <Button
            icon={Play}
            label={t('batch.run')}
            isDisabled={!isConnected || text === ''}
            isLoading={isPending}
            onPress={submitBatch}
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  filterLabel: { paddingTop: 0, paddingRight: 0 },
});
