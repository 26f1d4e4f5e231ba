import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from './ui';
import { useServices } from '../contexts/ServicesContext';
import { formatSize } from '../lib/format';
import { MAX_COPIED_BYTE_COUNT } from '../lib/values/stringLimits';

/** The returned function copies `text` and says so, or says that it is too large. */
export function useCopy() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return useCallback(
    (text: string) => {
      if (text.length > MAX_COPIED_BYTE_COUNT) {
        const limit = formatSize(MAX_COPIED_BYTE_COUNT);
        showToast({ tone: 'danger', message: t('copyTooLarge', { limit }) });
        return;
      }
      clipboard.setText(text);
      showToast({ message: t('copied') });
    },
    [clipboard, t],
  );
}
