import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { describeError } from '../../lib/describeError';
import type { ErrorCode, ErrorInfo } from '../../lib/errors';
import { selectIsOffline } from '../../store/selectors';
import { reconnectSession } from '../../store/sessionThunks';
import { bannerStyle, OfflineBanner } from '../OfflineBanner';
import { Notice } from '../ui';
import { ConditionBanner } from './ConditionBanner';
import { describeFailoverWait } from './describeFailoverWait';

/** Reconnecting would send the same rejected secret again. */
const CREDENTIAL_FAILURES: readonly ErrorCode[] = [
  'connection.wrongPassword',
  'connection.passwordRequired',
  'cluster.sentinelPassword',
  'transport.sshAuthenticationFailed',
];

function ReconnectingBanner({ error }: { error?: ErrorInfo }) {
  const { t } = useTranslation('shell');
  const texts = describeFailoverWait(error) ?? {
    title: t('session.reconnecting'),
  };
  return (
    <Notice tone="warning" icon={RefreshCw} {...texts} style={bannerStyle} />
  );
}

function DisconnectedBanner({ error }: { error?: ErrorInfo }) {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const connectionId = useAppSelector(
    (state) => state.session.active?.connectionId,
  );
  const reconnect = {
    label: t('session.reconnect'),
    onPress: () => dispatch(reconnectSession()),
  };
  const edit = {
    label: t('session.editConnection'),
    onPress: () => navigation.navigate('ConnectionEditor', { connectionId }),
  };
  const isRejected = error && CREDENTIAL_FAILURES.includes(error.code);
  return (
    <Notice
      tone="danger"
      title={t('session.disconnected')}
      {...describeError(error)}
      action={isRejected ? edit : reconnect}
      secondaryAction={isRejected ? reconnect : undefined}
      style={bannerStyle}
    />
  );
}

/** The one banner for whatever limits the session. Renders nothing while all is well. */
export function SessionBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const { status, error, condition } = useAppSelector((state) => state.session);

  if (status === 'error') return <DisconnectedBanner error={error} />;
  if (isOffline) return <OfflineBanner />;
  if (status === 'connecting') return <ReconnectingBanner error={error} />;
  return condition ? <ConditionBanner condition={condition} /> : null;
}
