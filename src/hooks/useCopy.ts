import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';

export function useCopy() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return useCallback(
    (text: string) => {
      clipboard.setText(text);
      showToast({ message: t('copied') });
    },
    [clipboard, t],
  );
}
