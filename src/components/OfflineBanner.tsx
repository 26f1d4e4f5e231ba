import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppStore';
import { selectIsOffline } from '../store/selectors';
import { Banner } from './session/Banner';
import { Notice } from './ui';

/** Renders nothing while the device is online. */
export function OfflineBanner() {
  const { t } = useTranslation('shell');
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <Banner>
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t('offline.title')}
        message={t('offline.bannerMessage')}
      />
    </Banner>
  );
}
