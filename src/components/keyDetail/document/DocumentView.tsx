import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChanges } from '../../../hooks/useUnsavedChanges';
import { useCanWrite } from '../../../hooks/useCanWrite';
import {
  toggleEscaping,
  tryParseEditableText,
} from '../../../lib/bytes/escapedText';
import { formatSize } from '../../../lib/format';
import { tryCreateDraftText } from '../../../lib/values/documentDraft';
import {
  type DocumentValue,
  isEditableValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import {
  MAX_EDITABLE_BYTE_COUNT,
  MAX_LOADED_BYTE_COUNT,
} from '../../../lib/values/stringLimits';
import {
  BottomBar,
  Button,
  ErrorNotice,
  Notice,
  ScreenScrollView,
  Text,
} from '../../ui';
import { canDecorateText, type CodeEditorHandle } from '../../value/CodeEditor';
import { PartialNotice } from '../../value/PartialNotice';
import { useValueDisplay } from '../../value/useValueDisplay';
import type { ExportSource } from '../../value/useValueMenu';
import { ValueList } from '../../value/ValueList';
import { ValueToolbar } from '../../value/ValueToolbar';
import type { KeyBodyProps } from '../KeyBody';
import { DocumentEditor } from './DocumentEditor';
import { JsonBrowser } from './JsonBrowser';
import { SaveBar } from './SaveBar';
import { useDocumentDraft } from './useDocumentDraft';
import { useDocumentSave } from './useDocumentSave';
import { useFormatControl } from './useFormatControl';
import { useLatestValue } from './useLatestValue';
import { useTreeActions } from './useTreeActions';
import { ValueMeaning } from './ValueMeaning';

interface DocumentViewProps extends KeyBodyProps<DocumentValue> {
  isJsonKey: boolean;
}

/**
 * The body of a string or JSON key. Short text opens in the editor. A decoded
 * value, longer text and hex open in a virtualized list.
 */
export function DocumentView({ isJsonKey, ...props }: DocumentViewProps) {
  const { keyName, value, header, refreshControl, onEditingChange } = props;
  const { t } = useTranslation(['value', 'common']);
  const canWrite = useCanWrite();
  const [isEditRequested, setIsEditRequested] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const editorRef = useRef<CodeEditorHandle>(null);

  const {
    latestValue,
    setLatestValue,
    fetchFullBytes,
    fullLoad,
    isFullyLoaded,
  } = useLatestValue(keyName, value, isJsonKey);
  const draftState = useDocumentDraft(latestValue, isJsonKey);
  const { base, draft, isFormatted, prefersEscapes } = draftState;
  const isPartial = isPartialValue(base);
  const display = useValueDisplay(base.bytes, {
    isFormatted,
    isPartial,
    isJsonKey,
  });
  const saving = useDocumentSave({
    keyName,
    display,
    draftState,
    setLatestValue,
  });
  const treeActions = useTreeActions(keyName, base, display);
  const formatControl = useFormatControl(draftState, display);
  const { isJson } = display;
  const isChanged = draft?.isChanged ?? false;

  const isTextView = display.view === 'text';
  const editableBytes =
    isTextView && isEditableValue(base)
      ? display.prepared.result?.bytes
      : undefined;
  const storedText = useMemo(() => {
    const text =
      editableBytes === undefined
        ? undefined
        : tryCreateDraftText(editableBytes);
    return text && prefersEscapes && !text.isEscaped
      ? toggleEscaping(text, { isMultiline: true })
      : text;
  }, [editableBytes, prefersEscapes]);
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

  if (isJsonKey && isPartial) {
    return <JsonBrowser {...props} fullLoad={fullLoad} />;
  }

  function getExportSource(): ExportSource | undefined {
    const byteCount = base.totalByteCount;
    if (isPartial) {
      const canLoad = byteCount <= MAX_LOADED_BYTE_COUNT;
      return { byteCount, load: canLoad ? fetchFullBytes : undefined };
    }
    const bytes =
      isTextView && draft ? tryParseEditableText(draft.text) : undefined;
    return bytes === undefined ? undefined : { bytes };
  }

  const top = (
    <>
      {header}
      <ValueToolbar
        display={display}
        title={t('label')}
        formatControl={formatControl}
        getExportSource={getExportSource}
      />
      {!isJsonKey && <ValueMeaning keyName={keyName} bytes={base.bytes} />}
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
            ref={editorRef}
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
          display={display}
          treeActions={canWrite && !isChanged ? treeActions : undefined}
          header={top}
          refreshControl={refreshControl}
        />
      )}
      {(isFocused || isChanged || (editorText && saving.error)) && (
        <SaveBar
          draft={draft}
          canWrite={canWrite}
          isSaving={saving.isPending}
          saveError={saving.error}
          onSave={saving.saveDraft}
          onShowError={
            editorText && ((error) => editorRef.current?.moveCaret(error))
          }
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
