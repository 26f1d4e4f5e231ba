import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { toExportText } from '../../../lib/decoders/exportValue';
import { formatSize } from '../../../lib/format';
import { tryCreateDraftText } from '../../../lib/values/documentDraft';
import {
  type DocumentValue,
  isEditableValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { MAX_EDITABLE_BYTE_COUNT } from '../../../lib/values/stringLimits';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Notice,
  ScreenScrollView,
  Text,
} from '../../ui';
import { canDecorateText } from '../../value/CodeEditor';
import { PartialNotice } from '../../value/PartialNotice';
import { useDecodedValue } from '../../value/useDecodedValue';
import { useValueDisplay } from '../../value/useValueDisplay';
import { ValueList } from '../../value/ValueList';
import { ValueToolbar } from '../../value/ValueToolbar';
import type { KeyBodyProps } from '../KeyBody';
import { DocumentEditor } from './DocumentEditor';
import { SaveBar } from './SaveBar';
import { useDocumentDraft } from './useDocumentDraft';
import { useDocumentSave } from './useDocumentSave';
import { useFormatControl } from './useFormatControl';
import { useLatestValue } from './useLatestValue';

interface DocumentViewProps extends KeyBodyProps<DocumentValue> {
  isJsonKey: boolean;
}

/**
 * The body of a string or JSON key. Short text opens in the editor; longer text
 * and the other views open in a virtualized list.
 */
export function DocumentView({
  keyName,
  value,
  header,
  refreshControl,
  onEditingChange,
  reload,
  isJsonKey,
}: DocumentViewProps) {
  const { t } = useTranslation(['value', 'common']);
  const canWrite = useCanWrite();
  const [isEditRequested, setIsEditRequested] = useState(false);
  const [isFocused, setIsFocused] = useState(false);

  const { latestValue, setLatestValue, fullLoad, isFullyLoaded } =
    useLatestValue(keyName, value, reload);
  const draftState = useDocumentDraft(latestValue, isJsonKey);
  const { base, draft, isFormatted } = draftState;
  const saving = useDocumentSave({
    keyName,
    isJsonKey,
    draftState,
    setLatestValue,
  });

  const isPartial = isPartialValue(base);
  const display = useValueDisplay(base.bytes, isJsonKey);
  const decoding = useDecodedValue(base.bytes, display, {
    isFormatted,
    isPartial,
  });
  const formatControl = useFormatControl(draftState, display, isJsonKey);
  const isJson = display.profile?.isJson ?? false;
  const isChanged = draft?.isChanged ?? false;

  const isTextView = display.view === 'text';
  const editableBytes =
    isTextView && isEditableValue(base) ? decoding.result?.bytes : undefined;
  const storedText = useMemo(
    () =>
      editableBytes === undefined
        ? undefined
        : tryCreateDraftText(editableBytes),
    [editableBytes],
  );
  const isTooLarge = !isPartial && !isEditableValue(base);
  const isTextTooLong = editableBytes !== undefined && storedText === undefined;
  const canEdit = canWrite && storedText !== undefined;
  const opensEditor =
    canEdit && (isEditRequested || canDecorateText(storedText.text));
  const editorText = isTextView
    ? (draft?.text ?? (opensEditor ? storedText : undefined))
    : undefined;

  useUnsavedChanges(isChanged);
  // A refresh would also replace a fully loaded value with its start.
  const isEditing = isChanged || isFocused || isFullyLoaded;
  useEffect(() => {
    onEditingChange(isEditing);
    return () => onEditingChange(false);
  }, [isEditing, onEditingChange]);

  function getExportText() {
    if (editorText) return editorText.text;
    return isPartial
      ? undefined
      : decoding.result && toExportText(decoding.result);
  }

  const top = (
    <>
      {header}
      <ValueToolbar
        display={display}
        title={t('label')}
        isJsonKey={isJsonKey}
        formatControl={formatControl}
        getExportText={getExportText}
      />
      {isPartial && (
        <PartialNotice
          value={base}
          onLoadFull={fullLoad.run}
          isLoading={fullLoad.isPending}
        />
      )}
      {fullLoad.error && <ErrorNotice error={fullLoad.error} />}
      {(isTooLarge || isTextTooLong) && (
        <Text variant="caption" color="secondaryText">
          {t(isTooLarge ? 'editor.tooLarge' : 'editor.textTooLong', {
            limit: formatSize(MAX_EDITABLE_BYTE_COUNT),
          })}
        </Text>
      )}
      {isChanged && !isTextView && <Notice message={t('editor.showsStored')} />}
    </>
  );

  return (
    <>
      {editorText ? (
        <ScreenScrollView refreshControl={refreshControl}>
          {top}
          <DocumentEditor
            text={editorText}
            onChange={(text) => draftState.changeText(text, isJson)}
            isJson={isJson}
            canEscape={!isJsonKey}
            errorLineNumber={draft?.jsonError?.line}
            hint={isJson && isFormatted ? t('editor.formattedHint') : undefined}
            isReadOnly={saving.isPending}
            onFocusChange={setIsFocused}
          />
        </ScreenScrollView>
      ) : (
        <ValueList
          view={display.view}
          decoding={decoding}
          header={top}
          refreshControl={refreshControl}
        />
      )}
      {(editorText || isChanged) && (
        <SaveBar
          draft={draft}
          canWrite={canWrite}
          isSaving={saving.isPending}
          saveError={saving.error}
          onSave={saving.saveDraft}
          onDiscard={() => {
            saving.clearError();
            draftState.discardDraft();
          }}
        />
      )}
      {canEdit && !editorText && (
        <BottomBar>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common:edit')}
            onPress={() => setIsEditRequested(true)}
          />
        </BottomBar>
      )}
    </>
  );
}
