import { useTranslation } from 'react-i18next';
import { Notice } from './ui';

/** For a scan during which slots moved between a cluster's primaries. */
export function InexactScanNotice() {
  const { t } = useTranslation('analysis');
  return (
    <Notice
      tone="warning"
      title={t('inexact.title')}
      message={t('inexact.message')}
    />
  );
}
