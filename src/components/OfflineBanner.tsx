import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppStore';
import { selectIsOffline } from '../store/selectors';
import { spacing } from '../theme';
import { Notice } from './ui';

export const bannerStyle = {
  marginHorizontal: spacing.lg,
  marginBottom: spacing.md,
};

/** Renders nothing while the device is online. */
export function OfflineBanner() {
  const { t } = useTranslation('shell');
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('offline.title')}
      message={t('offline.bannerMessage')}
      style={bannerStyle}
    />
  );
}
