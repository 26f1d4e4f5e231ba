import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { describeError } from '../lib/describeError';
import { selectIsOffline } from '../store/selectors';
import { reconnectSession } from '../store/sessionThunks';
import { bannerStyle, OfflineBanner } from './OfflineBanner';
import { SessionLabel } from './SessionLabel';
import { Header, type HeaderProps, Notice } from './ui';

function SessionBanner() {
  const { t } = useTranslation('shell');
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { status, error } = useAppSelector((state) => state.session);

  if (isOffline && status !== 'error') return <OfflineBanner />;
  if (status === 'connecting') {
    return (
      <Notice
        tone="warning"
        icon={RefreshCw}
        title={t('session.reconnecting')}
        style={bannerStyle}
      />
    );
  }
  if (status !== 'error') return null;
  return (
    <Notice
      tone="danger"
      title={t('session.disconnected')}
      {...describeError(error)}
      action={{
        label: t('session.reconnect'),
        onPress: () => dispatch(reconnectSession()),
      }}
      style={bannerStyle}
    />
  );
}

/** A `Header` that names the session, followed by a banner while it is not connected. */
export function SessionHeader(props: HeaderProps) {
  return (
    <>
      <Header subtitle={<SessionLabel />} {...props} />
      <SessionBanner />
    </>
  );
}
