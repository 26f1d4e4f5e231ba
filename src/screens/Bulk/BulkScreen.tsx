import { useTranslation } from 'react-i18next';
import { ScreenTabs } from '../../components/ScreenTabs';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useJobLauncher } from '../../components/bulk/useJobLauncher';
import type { ScreenProps } from '../../routes';
import { bulkDraftChanged } from '../../store/bulkSlice';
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
      <ScreenTabs
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => dispatch(bulkDraftChanged({ tab: value }))}
      />
      {tab === 'batch' ? (
        <CommandsTab launchJob={launchJob} />
      ) : (
        <PatternTab kind={tab} launchJob={launchJob} />
      )}
    </Screen>
  );
}
