import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { MenuSheet, useSheet } from '../../../components/ui';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useOpenSection } from '../../../hooks/useOpenSection';
import type { AnalysisReport } from '../../../lib/analysis/analyzeKeyspace';
import { hasSizes } from '../../../lib/analysis/KeyStatistics';
import type { PatternUsage } from '../../../lib/patterns/PatternTable';
import { formatPattern, getExactName } from '../../../lib/scan/pattern';
import { PatternFacts } from '../components/PatternFacts';

type PatternAction = 'keys' | 'transfer' | 'ttl' | 'delete';

/** The returned function shows a pattern's figures and actions, or opens the key if the pattern is one name. */
export function useOpenPattern(report: AnalysisReport) {
  const { t } = useTranslation(['analysis', 'common', 'transfer']);
  const navigation = useNavigation();
  const showSheet = useSheet();
  const openSection = useOpenSection();
  const canWrite = useCanWrite();

  return async (usage: PatternUsage) => {
    const keyName = getExactName(usage.glob);
    if (keyName !== undefined) {
      const keyType = usage.types[0]?.type;
      return navigation.navigate('KeyDetail', { keyName, keyType });
    }
    const action = await showSheet<PatternAction>((close) => (
      <MenuSheet<PatternAction>
        notice={<PatternFacts usage={usage} hasSizes={hasSizes(report)} />}
        options={[
          { value: 'keys', label: t('patterns.showKeys'), icon: Search },
          {
            value: 'transfer',
            label: t('transfer:open'),
            description: t('transfer:openDescription'),
            icon: ArrowRightLeft,
          },
          {
            value: 'ttl',
            label: t('patterns.setTtl'),
            icon: Timer,
            isDisabled: !canWrite,
          },
          {
            value: 'delete',
            label: t('common:delete'),
            description: t('patterns.deleteDescription'),
            icon: Trash,
            isDestructive: true,
            isDisabled: !canWrite,
          },
        ]}
        onSelect={close}
      />
    ));
    const source = {
      pattern: formatPattern(usage.glob),
      rules: report.patterns.rules,
    };
    if (action === 'keys') openSection('Keys', source);
    else if (action === 'transfer') openSection('Transfer', source);
    else if (action) openSection('Bulk', { ...source, tab: action });
  };
}
