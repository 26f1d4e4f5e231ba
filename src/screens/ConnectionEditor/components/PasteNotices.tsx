import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import type { PasteReport } from '../hooks/usePastedInput';

export function PasteNotices({ notices, unusedOptions = [] }: PasteReport) {
  const { t } = useTranslation('connections');
  if (notices.length === 0) return null;
  const options = unusedOptions.join(', ');
  return (
    <Notice
      tone="warning"
      title={t('paste.title')}
      message={notices
        .map((name) => t(`paste.${name}`, { options }))
        .join('\n')}
    />
  );
}
