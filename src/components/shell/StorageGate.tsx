import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { StorageFailure } from '../../lib/storage/DocumentStore';
import { CONNECTIONS_FORMAT } from '../../store/connectionsSlice';
import { storageFailureDismissed } from '../../store/deviceSlice';
import { SETTINGS_FORMAT } from '../../store/settingsSlice';
import { archiveUnreadableDocument } from '../../store/storageThunks';
import {
  BottomBar,
  Button,
  EmptyState,
  FieldError,
  FixedArea,
  Notice,
  Screen,
} from '../ui';
import { Cover } from './Cover';

function getDocumentKind({ key }: StorageFailure) {
  if (key === CONNECTIONS_FORMAT.key) return 'connections';
  return key === SETTINGS_FORMAT.key ? 'settings' : 'history';
}

function LoadFailureScreen({ failure }: { failure: StorageFailure }) {
  const { t } = useTranslation('storage');
  const dispatch = useAppDispatch();
  const [hasArchiveFailed, setHasArchiveFailed] = useState(false);
  return (
    <Screen>
      <EmptyState
        icon={FileWarning}
        iconColor="dangerText"
        title={t(`loadFailed.${getDocumentKind(failure)}`)}
        message={t('loadFailed.message')}
        detail={failure.detail}
      >
        {hasArchiveFailed && <FieldError message={t('archiveFailed')} />}
        <Button
          label={t('startFresh')}
          onPress={() =>
            setHasArchiveFailed(
              !dispatch(archiveUnreadableDocument(failure.key)),
            )
          }
        />
        <Button
          variant="secondary"
          label={t('continueWithoutSaving')}
          onPress={() => dispatch(storageFailureDismissed(failure.key))}
        />
      </EmptyState>
    </Screen>
  );
}

function SaveFailureBar({ failure }: { failure: StorageFailure }) {
  const { t } = useTranslation(['storage', 'common']);
  const dispatch = useAppDispatch();
  return (
    <BottomBar isNarrow>
      <FixedArea>
        <Notice
          tone="danger"
          title={t(`saveFailed.${getDocumentKind(failure)}`)}
          message={t('saveFailed.message')}
          detail={failure.detail}
          action={{
            label: t('common:dismiss'),
            onPress: () => dispatch(storageFailureDismissed(failure.key)),
          }}
        />
      </FixedArea>
    </BottomBar>
  );
}

/** Reports stored data that could not be read or written. */
export function StorageGate({ children }: { children: ReactNode }) {
  const failures = useAppSelector((state) => state.device.storageFailures);
  const loadFailure = failures.find(({ operation }) => operation === 'load');
  const saveFailure = failures.find(({ operation }) => operation === 'save');
  return (
    <Cover
      cover={
        loadFailure && (
          <LoadFailureScreen key={loadFailure.key} failure={loadFailure} />
        )
      }
    >
      {children}
      {saveFailure && <SaveFailureBar failure={saveFailure} />}
    </Cover>
  );
}
