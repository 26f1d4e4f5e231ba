import { useNavigation } from '@react-navigation/native';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useImperativeHandle, useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import {
  useFormHandles,
  useSubmitDraft,
} from '../../../components/connections/ConnectionForm';
import { KeyCheckProgress } from '../../../components/connections/KeyCheckProgress';
import { useConfirmSessionEnd } from '../../../components/connections/useConfirmSessionEnd';
import {
  BottomBar,
  Button,
  ButtonRow,
  ErrorNotice,
  showToast,
} from '../../../components/ui';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useDraftRegistry,
  useUnsavedChanges,
} from '../../../hooks/useUnsavedChanges';
import { getSecretChanges } from '../../../lib/connectionList/applyFormValues';
import {
  mergeChanges,
  requiresReconnect,
} from '../../../lib/connectionList/connectionChanges';
import type { ConnectionDraft } from '../../../lib/connectionList/connectionForm';
import { saveConnection } from '../../../store/connectionThunks';
import { selectConnection } from '../../../store/selectors';
import { useConnectionTest } from '../hooks/useConnectionTest';
import { TestResultCard } from './TestResultCard';

const MAX_RESULT_HEIGHT_FRACTION = 0.35;

interface EditorActionsProps {
  original: ConnectionDraft;
  /** Returns true if the user should read a notice before submitting. */
  expandHosts: () => boolean;
}

/** Test and Save, with their outcome, which stays in view however long the form is. */
export function EditorActions({ original, expandHosts }: EditorActionsProps) {
  const { t } = useTranslation(['connections', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirmSessionEnd = useConfirmSessionEnd();
  const drafts = useDraftRegistry();
  const isActive = useAppSelector(
    ({ session }) => session.active?.connectionId === original.connection.id,
  );
  const { height } = useWindowDimensions();
  const { dirty = false, submitting } = useFormState();
  // The screen still renders while it animates out, which would protect its draft again.
  const [isSaved, setIsSaved] = useState(false);
  const { markSaved } = useUnsavedChanges(dirty && !isSaved);

  const submitForm = useSubmitDraft();
  const submitDraft = async () => (expandHosts() ? undefined : submitForm());

  const confirmReconnect = async () => {
    if (!isActive) return true;
    // Only the drafts of other screens are lost.
    markSaved();
    return confirmSessionEnd({
      title: t(
        drafts.hasDrafts()
          ? 'editor.reconnectWithDraftTitle'
          : 'editor.reconnectTitle',
      ),
      confirmLabel: t('editor.reconnectConfirm'),
    });
  };

  const test = useConnectionTest(submitDraft);
  const save = useAsyncAction(async () => {
    const draft = await submitDraft();
    if (!draft) return;
    const saved =
      selectConnection(store.getState(), draft.connection.id) ??
      original.connection;
    const edited = mergeChanges(saved, original.connection, draft.connection);
    const secretChanges = getSecretChanges(original, draft);
    const isReconnecting = requiresReconnect(saved, edited, secretChanges);
    if (isReconnecting && !(await confirmReconnect())) return;
    const { hasOrphanedSecret } = await dispatch(
      saveConnection(edited, secretChanges),
    );
    const { name } = edited;
    showToast(
      hasOrphanedSecret
        ? { tone: 'warning', message: t('editor.savedWithOrphan', { name }) }
        : { message: t('editor.saved', { name }) },
    );
    setIsSaved(true);
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  });
  useImperativeHandle(useFormHandles().submitRef, () => save.run);
  const error = save.error ?? test.error;

  return (
    <BottomBar isNarrow>
      {(error ?? test.progress) && (
        <ScrollView style={{ maxHeight: height * MAX_RESULT_HEIGHT_FRACTION }}>
          {error ? (
            <ErrorNotice error={error} />
          ) : (
            test.progress && <TestResultCard progress={test.progress} />
          )}
        </ScrollView>
      )}
      <KeyCheckProgress />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={PlugZap}
          label={t('editor.test')}
          isLoading={test.isPending}
          isDisabled={save.isPending}
          onPress={() => {
            save.clearError();
            return test.run();
          }}
        />
        <Button
          label={t('common:save')}
          isLoading={save.isPending}
          isDisabled={submitting}
          onPress={save.run}
        />
      </ButtonRow>
    </BottomBar>
  );
}
