import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { listMonitoredPrimaries } from '../../lib/connectionList/convertToSentinel';
import type { ErrorInfo } from '../../lib/errors';
import { showToast, useMenu } from '../ui';

/** The returned function offers the primaries of a `cluster.isSentinel` error, and resolves with the chosen name. */
export function usePrimaryPrompt() {
  const { t } = useTranslation('connections');
  const showMenu = useMenu();
  return async (error: ErrorInfo): Promise<string | undefined> => {
    const primaryNames = listMonitoredPrimaries(error);
    if (primaryNames.length === 0) {
      showToast({ tone: 'info', message: t('sentinel.monitorsNothing') });
      return undefined;
    }
    return showMenu({
      title: t('sentinel.chooseTitle'),
      options: primaryNames.map((name) => ({
        value: name,
        label: name,
        icon: Database,
        isData: true,
      })),
    });
  };
}
