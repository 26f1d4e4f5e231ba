import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailoverWait } from '../components/session/describeFailoverWait';
import { useRecoveryActions } from '../components/session/useRecoveryActions';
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
import { BannerErrorContext } from '../contexts/BannerErrorContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useOpenSection } from '../hooks/useOpenSection';
import {
  selectActiveConnection,
  selectConditionErrorCode,
} from '../store/selectors';
import { closeSession } from '../store/sessionThunks';

function PendingSessionState() {
  const { t } = useTranslation(['shell', 'common']);
  const dispatch = useAppDispatch();
  const openSection = useOpenSection();
  const connection = useAppSelector(selectActiveConnection);
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { status, error } = useAppSelector((state) => state.session);
  const recovery = useRecoveryActions(error);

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
        <Button {...recovery.primary} />
        <Button variant="secondary" {...recovery.secondary} />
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
  const bannerErrorCode = useAppSelector(selectConditionErrorCode);
  if (sessionId !== undefined) {
    return (
      <BannerErrorContext key={sessionId} value={bannerErrorCode}>
        {children}
      </BannerErrorContext>
    );
  }
  return (
    <Screen>
      <Header {...headerProps} subtitle={<SessionLabel />} />
      <PendingSessionState />
    </Screen>
  );
}
