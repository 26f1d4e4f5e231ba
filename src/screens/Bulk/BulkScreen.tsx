import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen, SegmentedControl } from '../../components/ui';
import { NARROW_CONTENT_WIDTH } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useJobLauncher } from '../../components/bulk/useJobLauncher';
import type { ScreenProps } from '../../routes';
import { bulkDraftChanged } from '../../store/bulkSlice';
import { spacing } from '../../theme';
import { CommandsTab } from './components/CommandsTab';
import { PatternTab } from './components/PatternTab';
import { usePrefill } from './hooks/usePrefill';

const TABS = ['delete', 'ttl', 'batch'] as const;

export function BulkScreen(props: ScreenProps<'Bulk'>) {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const tab = useAppSelector((state) => state.bulk.tab);
  const launchJob = useJobLauncher({ showsResult: true });
  usePrefill(props);

  return (
    <Screen>
      <SessionHeader title={t('title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => dispatch(bulkDraftChanged({ tab: value }))}
        />
      </View>
      {tab === 'batch' ? (
        <CommandsTab launchJob={launchJob} />
      ) : (
        <PatternTab kind={tab} launchJob={launchJob} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: NARROW_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
