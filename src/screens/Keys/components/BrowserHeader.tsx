import { useNavigation } from '@react-navigation/native';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../../components/SessionHeader';
import { IconButton, useMenu } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { KeyBrowser } from '../../../lib/browser/KeyBrowser';
import type { KeyQuery } from '../../../lib/browser/KeyQuery';
import {
  MAX_SORTED_KEY_COUNT,
  SORT_ORDERS,
  type SortOrder,
} from '../../../lib/browser/sortNames';
import { selectIsConnected } from '../../../store/selectors';

interface BrowserHeaderProps {
  browser: KeyBrowser;
  query: KeyQuery;
  hasKeys: boolean;
  hasNewKeyButton: boolean;
  canSort: boolean;
  order: SortOrder;
  onOrderChange: (order: SortOrder) => void;
  isTree: boolean;
  onTreeChange: (isTree: boolean) => void;
  onStartSelection: () => void;
}

export const BrowserHeader = memo(function BrowserHeader({
  browser,
  query,
  hasKeys,
  hasNewKeyButton,
  canSort,
  order,
  onOrderChange,
  isTree,
  onTreeChange,
  onStartSelection,
}: BrowserHeaderProps) {
  const { t } = useTranslation(['browser', 'common', 'valueSearch']);
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const showMenu = useMenu();
  const canWrite = useCanWrite();
  const isConnected = useAppSelector(selectIsConnected);

  const chooseOrder = async () => {
    const choice = await showMenu({
      title: t('options.sort'),
      options: SORT_ORDERS.map((value) => ({
        value,
        label: t(`sort.${value}`),
      })),
      selectedValue: order,
    });
    if (choice) onOrderChange(choice);
  };

  const showOptions = async () => {
    const action = await showMenu({
      options: [
        {
          value: 'refresh',
          label: t('common:refresh'),
          icon: RefreshCw,
          isDisabled: !isConnected,
        },
        { value: 'values', label: t('valueSearch:title'), icon: TextSearch },
        {
          value: 'sort',
          label: t('options.sort'),
          description: canSort
            ? t(`sort.${order}`)
            : t('sort.tooMany', { limit: MAX_SORTED_KEY_COUNT }),
          icon: ArrowDownWideNarrow,
          isDisabled: !canSort,
        },
        {
          value: 'select',
          label: t('options.select'),
          icon: ListChecks,
          isDisabled: !hasKeys,
        },
        {
          value: 'bulk',
          label: t('openInBulk'),
          description: t('openInBulkDescription'),
          icon: Layers,
          // Bulk has no type filter, so it would act on more keys than the list shows.
          isDisabled: query.type !== undefined,
        },
      ],
    });
    if (action === 'refresh') await browser.refresh();
    if (action === 'sort') await chooseOrder();
    if (action === 'select') onStartSelection();
    const source = { pattern: query.text, rules: query.rules };
    if (action === 'values') navigation.navigate('ValueSearch', source);
    if (action === 'bulk') openSection('Bulk', source);
  };

  return (
    <SessionHeader
      title={t('title')}
      actions={
        <>
          {(hasKeys || !hasNewKeyButton) && (
            <IconButton
              icon={isTree ? List : ListTree}
              label={t(isTree ? 'showList' : 'showTree')}
              onPress={() => onTreeChange(!isTree)}
            />
          )}
          {hasNewKeyButton && (
            <IconButton
              icon={Plus}
              label={t('newKey')}
              isDisabled={!canWrite}
              onPress={() => navigation.navigate('NewKey')}
            />
          )}
          <IconButton
            icon={Ellipsis}
            label={t('options.label')}
            onPress={showOptions}
          />
        </>
      }
    />
  );
});
