import ChartPie from 'lucide-react-native/icons/chart-pie';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../../../components/ui';
import { useOpenSection } from '../../../hooks/useOpenSection';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatPrefixPattern } from '../../../lib/scan/pattern';
import { useAnalyze } from './useAnalyze';

/** The returned function offers the actions for all keys under a prefix. */
export function usePrefixMenu() {
  const { t } = useTranslation('analysis');
  const showMenu = useMenu();
  const openSection = useOpenSection();
  const { canAnalyze, analyze } = useAnalyze();

  return async (prefix: ByteString) => {
    const pattern = formatPrefixPattern(prefix);
    const choice = await showMenu<'Keys' | 'Bulk' | 'Analysis'>({
      title: pattern,
      options: [
        { value: 'Keys', label: t('prefixes.showKeys'), icon: Search },
        {
          value: 'Analysis',
          label: t('prefixes.analyze'),
          description: t('prefixes.analyzeDescription'),
          icon: ChartPie,
          isDisabled: !canAnalyze,
        },
        {
          value: 'Bulk',
          label: t('prefixes.openInBulk'),
          description: t('prefixes.openInBulkDescription'),
          icon: Layers,
        },
      ],
    });
    if (choice === 'Analysis') analyze({ patternText: pattern });
    else if (choice) openSection(choice, { pattern });
  };
}
