import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useAppStore } from '../../../hooks/useAppStore';
import { bulkDraftChanged } from '../../../store/bulkSlice';

/** The returned function replaces the batch's text, and offers Undo if that loses any. */
export function useReplaceCommands() {
  const { t } = useTranslation(['bulk', 'common']);
  const store = useAppStore();

  return useCallback(
    (text: string) => {
      const setText = (commandsText: string) =>
        store.dispatch(bulkDraftChanged({ commandsText }));
      const previousText = store.getState().bulk.commandsText;
      setText(text);
      if (previousText.trim() === '' || previousText === text) return;
      showToast({
        tone: 'info',
        message: t(text === '' ? 'batch.cleared' : 'batch.replaced'),
        action: {
          label: t('common:undo'),
          onPress: () => setText(previousText),
        },
      });
    },
    [store, t],
  );
}
