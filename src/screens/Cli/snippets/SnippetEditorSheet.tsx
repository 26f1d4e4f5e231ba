import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  markCode,
  SheetLayout,
  showToast,
  TextField,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWorkspace } from '../../../hooks/useSession';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import {
  createSnippetCommand,
  MAX_SNIPPET_NAME_LENGTH,
  type Snippet,
} from '../../../lib/cli/snippets';
import { describeError } from '../../../lib/describeError';
import { replaceSnippet } from '../../../store/cliSnippetThunks';

const EXAMPLE_ARGUMENT = 'user:{{id}}';

interface SnippetEditorSheetProps {
  /** Absent for a new snippet. */
  savedSnippet?: Snippet;
  initialCommand: string;
  catalog: CommandCatalog;
  onClose: () => void;
}

export function SnippetEditorSheet({
  savedSnippet,
  initialCommand,
  catalog,
  onClose,
}: SnippetEditorSheetProps) {
  const { t } = useTranslation(['cli', 'common']);
  const dispatch = useAppDispatch();
  const { cli } = useWorkspace();
  const [name, setName] = useState(savedSnippet?.name ?? '');
  const [line, setLine] = useState(initialCommand);

  const { run: saveSnippet, error } = useAsyncAction(async () => {
    const knownSecrets = await cli.loadKnownSecrets();
    const command = createSnippetCommand(line, { catalog, knownSecrets });
    dispatch(replaceSnippet(savedSnippet, { name, command }));
    showToast({ message: t('snippets.saved') });
    onClose();
  });
  const message = error && describeError(error).message;
  const isNameError = error?.code.startsWith('cli.snippetName');

  return (
    <SheetLayout
      title={t(savedSnippet ? 'snippets.edit' : 'snippets.new')}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onClose}
          />
          <Button label={t('common:save')} onPress={saveSnippet} />
        </>
      }
    >
      <TextField
        autoFocus={savedSnippet === undefined}
        label={t('snippets.name')}
        value={name}
        maxLength={MAX_SNIPPET_NAME_LENGTH}
        error={isNameError ? message : undefined}
        returnKeyType="done"
        onChangeText={setName}
        onSubmit={saveSnippet}
      />
      <TextField
        isData
        multiline
        label={t('snippets.command')}
        value={line}
        hint={t('snippets.commandHint', {
          example: markCode(EXAMPLE_ARGUMENT),
        })}
        error={isNameError ? undefined : message}
        onChangeText={setLine}
      />
    </SheetLayout>
  );
}
