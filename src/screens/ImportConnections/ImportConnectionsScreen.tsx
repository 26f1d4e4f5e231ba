import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, showErrorToast, showToast } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import type { ImportResult } from '../../lib/connectionList/import/parseImport';
import { importConnections } from '../../store/connectionThunks';
import { ImportInput } from './components/ImportInput';
import { ImportPreview } from './components/ImportPreview';

export function ImportConnectionsScreen() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  // It holds passwords, so it stays in component state.
  const [result, setResult] = useState<ImportResult>();
  // The screen still renders while it animates out, which would protect its draft again.
  const [isSaved, setIsSaved] = useState(false);
  const { markSaved } = useUnsavedChanges(text.trim() !== '' && !isSaved);

  const save = useAsyncAction(async ({ connections }: ImportResult) => {
    try {
      const count = await dispatch(importConnections(connections));
      showToast({ message: t('import.done', { count }) });
      setIsSaved(true);
      markSaved();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen>
      <Header title={t('import.title')} leading="back" />
      {result ? (
        <ImportPreview
          result={result}
          isSaving={save.isPending}
          onConfirm={() => save.run(result)}
          onStartOver={() => setResult(undefined)}
        />
      ) : (
        <ImportInput text={text} onChangeText={setText} onParsed={setResult} />
      )}
    </Screen>
  );
}
