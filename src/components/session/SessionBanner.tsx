import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeError } from '../../lib/describeError';
import type { ErrorInfo } from '../../lib/errors';
import { selectIsOffline } from '../../store/selectors';
import { OfflineBanner } from '../OfflineBanner';
import { Notice } from '../ui';
import { Banner } from './Banner';
import { ConditionNotice } from './ConditionNotice';
import { describeFailoverWait } from './describeFailoverWait';
import { useRecoveryActions } from './useRecoveryActions';

function ReconnectingNotice({ error }: { error?: ErrorInfo }) {
  const { t } = useTranslation('shell');
  const texts = describeFailoverWait(error) ?? {
    title: t('session.reconnecting'),
  };
  return <Notice tone="warning" icon={RefreshCw} {...texts} />;
}

function DisconnectedNotice({ error }: { error?: ErrorInfo }) {
  const { t } = useTranslation('shell');
  const { primary, secondary, isCredentialFailure } = useRecoveryActions(error);
  return (
    <Notice
      tone="danger"
      title={t('session.disconnected')}
      {...describeError(error)}
      action={primary}
      secondaryAction={isCredentialFailure ? secondary : undefined}
    />
  );
}

/** The one banner for whatever limits the session. Renders nothing while all is well. */
export function SessionBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const { status, error, condition } = useAppSelector((state) => state.session);

  if (status === 'error')
    return (
      <Banner>
        <DisconnectedNotice error={error} />
      </Banner>
    );
  if (isOffline) return <OfflineBanner />;
  if (status === 'connecting')
    return (
      <Banner>
        <ReconnectingNotice error={error} />
      </Banner>
    );
  return condition ? (
    <Banner>
      <ConditionNotice condition={condition} />
    </Banner>
  ) : null;
}
