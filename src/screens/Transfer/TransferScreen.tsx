import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { ScreenTabs } from '../../components/ScreenTabs';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../routes';
import { transferDraftChanged } from '../../store/transferSlice';
import { CopyTab } from './components/CopyTab';
import { ExportTab } from './components/ExportTab';
import { ImportTab } from './components/ImportTab';
import { usePrefill } from './hooks/usePrefill';

const TABS = ['copy', 'export', 'import'] as const;
const CONTENT_BY_TAB = { copy: CopyTab, export: ExportTab, import: ImportTab };

export function TransferScreen(props: ScreenProps<'Transfer'>) {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const tab = useAppSelector((state) => state.transfer.tab);
  const Content = CONTENT_BY_TAB[tab];
  usePrefill(props);

  return (
    <Screen>
      <SessionHeader title={t('title')} />
      <ScreenTabs
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => dispatch(transferDraftChanged({ tab: value }))}
      />
      <Content />
    </Screen>
  );
}
