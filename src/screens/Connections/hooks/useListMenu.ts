import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useShare } from '../../../components/useShare';
import { exportConnections } from '../../../lib/connectionList/exportConnections';

/** The returned function shows the list's More menu and runs the choice. */
export function useListMenu() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const showMenu = useMenu();
  const share = useShare();
  const connections = useAppSelector((state) => state.connections.items);

  return async () => {
    const choice = await showMenu({
      options: [
        { value: 'paste', label: t('list.pasteUrl'), icon: ClipboardPaste },
        { value: 'import', label: t('list.import'), icon: Download },
        {
          value: 'export',
          label: t('list.export'),
          description: t('list.exportDescription'),
          icon: Share,
        },
      ],
    });
    if (choice === 'paste') {
      navigation.navigate('ConnectionEditor', { shouldPasteUrl: true });
    } else if (choice === 'import') {
      navigation.navigate('ImportConnections');
    } else if (choice === 'export') {
      const text = exportConnections(connections);
      await share({ title: t('list.exportTitle'), text });
    }
  };
}
