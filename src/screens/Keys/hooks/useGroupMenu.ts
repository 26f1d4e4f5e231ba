import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { markCode, useMenu } from '../../../components/ui';
import { useCopy } from '../../../components/useCopy';
import { useOpenSection } from '../../../hooks/useOpenSection';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatPrefixPattern } from '../../../lib/scan/pattern';

/** The returned function offers the actions for all keys under a prefix. */
export function useGroupMenu(onSearch: (patternText: string) => void) {
  const { t } = useTranslation(['browser', 'transfer']);
  const showMenu = useMenu();
  const openSection = useOpenSection();
  const copy = useCopy();

  return useCallback(
    async (prefix: ByteString) => {
      const pattern = formatPrefixPattern(prefix);
      const action = await showMenu({
        title: markCode(pattern),
        options: [
          { value: 'search', label: t('group.showKeys'), icon: Search },
          {
            value: 'bulk',
            label: t('openInBulk'),
            description: t('openInBulkDescription'),
            icon: Layers,
          },
          {
            value: 'transfer',
            label: t('transfer:open'),
            description: t('transfer:openDescription'),
            icon: ArrowRightLeft,
          },
          { value: 'copy', label: t('group.copyPattern'), icon: Copy },
        ],
      });
      if (action === 'search') onSearch(pattern);
      if (action === 'bulk') openSection('Bulk', { pattern });
      if (action === 'transfer') openSection('Transfer', { pattern });
      if (action === 'copy') copy(pattern);
    },
    [copy, onSearch, openSection, showMenu, t],
  );
}
