import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ErrorCode, ErrorInfo } from '../../lib/errors';
import { reconnectSession } from '../../store/sessionThunks';

/** Reconnecting would send the same rejected secret again. */
const CREDENTIAL_FAILURES: readonly ErrorCode[] = [
  'connection.wrongPassword',
  'connection.passwordRequired',
  'cluster.sentinelPassword',
  'transport.sshAuthenticationFailed',
];

/** Reconnect and Edit connection. `primary` is the one more likely to resolve `error`. */
export function useRecoveryActions(error: ErrorInfo | undefined) {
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
  const isCredentialFailure =
    error !== undefined && CREDENTIAL_FAILURES.includes(error.code);
  return {
    primary: isCredentialFailure ? edit : reconnect,
    secondary: isCredentialFailure ? reconnect : edit,
    isCredentialFailure,
  };
}
