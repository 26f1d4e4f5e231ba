import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, showErrorToast, showToast } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import type { Connection } from '../../lib/connection/Connection';
import { importConnections } from '../../store/connectionThunks';
import { ImportInput } from './components/ImportInput';
import { ImportPreview } from './components/ImportPreview';

export function ImportConnectionsScreen() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [imported, setImported] = useState<Connection[]>();
  const { markSaved } = useUnsavedChanges(text.trim() !== '');

  const confirmImport = (connections: Connection[]) => {
    try {
      const count = dispatch(importConnections(connections));
      showToast({ message: t('import.done', { count }) });
      markSaved();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Screen>
      <Header title={t('import.title')} leading="back" />
      {imported ? (
        <ImportPreview
          imported={imported}
          onConfirm={() => confirmImport(imported)}
          onStartOver={() => setImported(undefined)}
        />
      ) : (
        <ImportInput
          text={text}
          onChangeText={setText}
          onParsed={setImported}
        />
      )}
    </Screen>
  );
}
