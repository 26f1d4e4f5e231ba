import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../contexts/AppContext';
import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { Connection } from '../lib/connection/Connection';
import { readSecrets } from '../lib/connection/connectionSecrets';
import { getSecretChanges } from '../lib/connectionList/applyFormValues';
import { convertToSentinel } from '../lib/connectionList/convertToSentinel';
import type { ErrorInfo } from '../lib/errors';
import { saveConnection, storeConnection } from '../store/connectionThunks';
import { selectActiveConnection } from '../store/selectors';
import { reconnectSession } from '../store/sessionThunks';
import { MissingSecretsSheet } from './connections/MissingSecretsSheet';
import {
  isHostKeyError,
  useHostKeyPrompt,
} from './connections/useHostKeyPrompt';
import { usePrimaryPrompt } from './connections/usePrimaryPrompt';
import { markBold, showErrorToast, useConfirm, useSheet } from './ui';

/** Asks before a write whose primary no sentinel confirms. */
function useUnverifiedPrimaryPrompt(): void {
  const { t } = useTranslation('connection');
  const { workspaces } = useAppContext();
  const confirm = useConfirm();
  useEffect(
    () =>
      workspaces.setUnverifiedPrimaryPrompt(({ connection }) =>
        confirm({
          title: t('unverifiedPrimary.title'),
          message: t('unverifiedPrimary.message', {
            name: markBold(connection.name),
          }),
          confirmLabel: t('unverifiedPrimary.confirm'),
          isDestructive: true,
        }),
      ),
    [workspaces, confirm, t],
  );
}

/** When a connect fails for a reason that the user can settle, asks and connects again. */
export function ConnectionPrompts() {
  useUnverifiedPrimaryPrompt();
  const dispatch = useAppDispatch();
  const { secretStore } = useServices();
  const showSheet = useSheet();
  const promptForHostKey = useHostKeyPrompt();
  const promptForPrimary = usePrimaryPrompt();
  const activeConnection = useAppSelector(selectActiveConnection);
  const connectError = useAppSelector(({ session }) =>
    session.status === 'error' ? session.error : undefined,
  );

  const readDraft = async (connection: Connection) => ({
    connection,
    secrets: await readSecrets(connection, secretStore),
  });

  const trustHostKey = async (connection: Connection, error: ErrorInfo) => {
    const sshHostKeyFingerprint = await promptForHostKey(connection, error);
    if (!sshHostKeyFingerprint) return;
    await dispatch(storeConnection({ ...connection, sshHostKeyFingerprint }));
    await dispatch(reconnectSession());
  };

  const choosePrimary = async (connection: Connection, error: ErrorInfo) => {
    const primaryName = await promptForPrimary(error);
    if (!primaryName) return;
    const original = await readDraft(connection);
    const draft = convertToSentinel(original, primaryName);
    await dispatch(
      saveConnection(draft.connection, getSecretChanges(original, draft)),
    );
  };

  const enterSecrets = async (connection: Connection) => {
    const original = await readDraft(connection);
    const isSaved = await showSheet<boolean>((close) => (
      <MissingSecretsSheet original={original} onClose={close} />
    ));
    if (isSaved) await dispatch(reconnectSession());
  };

  const resolveError = useEffectEvent(async (error: ErrorInfo) => {
    if (!activeConnection) return;
    if (isHostKeyError(error)) {
      await trustHostKey(activeConnection, error);
    } else if (error.code === 'cluster.isSentinel') {
      await choosePrimary(activeConnection, error);
    } else if (error.code === 'connection.secretMissing') {
      await enterSecrets(activeConnection);
    }
  });

  useEffect(() => {
    if (connectError) resolveError(connectError).catch(showErrorToast);
  }, [connectError]);

  return null;
}
