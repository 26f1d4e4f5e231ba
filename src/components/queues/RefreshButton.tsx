import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsConnected } from '../../store/selectors';
import { IconButton } from '../ui';

export function RefreshButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  return (
    <IconButton
      icon={RefreshCw}
      label={t('refresh')}
      isDisabled={!isConnected}
      onPress={onPress}
    />
  );
}
