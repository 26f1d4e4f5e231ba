import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailoverWait } from '../components/session/describeFailoverWait';
import { SessionLabel } from '../components/SessionLabel';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  type HeaderProps,
  markBold,
  Screen,
  Spinner,
} from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useOpenSection } from '../hooks/useOpenSection';
import { selectActiveConnection } from '../store/selectors';
import { closeSession, reconnectSession } from '../store/sessionThunks';

function PendingSessionState() {
  const { t } = useTranslation(['shell', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openSection = useOpenSection();
  const connection = useAppSelector(selectActiveConnection);
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { status, error } = useAppSelector((state) => state.session);

  if (connection === undefined) {
    return (
      <EmptyState
        icon={Unplug}
        title={t('status.idle')}
        message={t('session.idleMessage')}
      >
        <Button
          label={t('session.chooseConnection')}
          onPress={() => openSection('Connections')}
        />
      </EmptyState>
    );
  }

  if (status === 'error') {
    return (
      <ErrorState title={t('session.connectFailed')} error={error}>
        <Button
          label={t('session.reconnect')}
          onPress={() => dispatch(reconnectSession())}
        />
        <Button
          variant="secondary"
          label={t('session.editConnection')}
          onPress={() =>
            navigation.navigate('ConnectionEditor', {
              connectionId: connection.id,
            })
          }
        />
      </ErrorState>
    );
  }

  const name = markBold(connection.name);
  const description = isOnline
    ? {
        illustration: <Spinner size="large" color="accentStroke" />,
        title: t('session.connecting'),
        message: t('session.connectingMessage', { name }),
        ...describeFailoverWait(error),
      }
    : {
        icon: WifiOff,
        title: t('offline.title'),
        message: t('offline.message', { name }),
      };
  return (
    <EmptyState {...description}>
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={() => {
          dispatch(closeSession());
          openSection('Connections');
        }}
      />
    </EmptyState>
  );
}

/**
 * Mounts `children` after the session's first connect and keeps them through
 * later drops. A new session remounts them.
 */
export function SessionGate({
  children,
  ...headerProps
}: HeaderProps & { children: ReactNode }) {
  const sessionId = useAppSelector(({ session }) =>
    session.connectCount > 0 ? session.active?.id : undefined,
  );
  if (sessionId !== undefined) {
    return <Fragment key={sessionId}>{children}</Fragment>;
  }
  return (
    <Screen>
      <Header {...headerProps} subtitle={<SessionLabel />} />
      <PendingSessionState />
    </Screen>
  );
}
