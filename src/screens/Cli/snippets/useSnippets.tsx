import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  showErrorToast,
  showToast,
  useMenu,
  useSheet,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import {
  listPlaceholders,
  replaceMasks,
  type Snippet,
} from '../../../lib/cli/snippets';
import { loadSnippets, replaceSnippet } from '../../../store/cliSnippetThunks';
import type { CommandEditor } from '../hooks/useCommandEditor';
import { PlaceholderSheet } from './PlaceholderSheet';
import { SnippetEditorSheet } from './SnippetEditorSheet';
import { type SnippetChoice, SnippetListSheet } from './SnippetListSheet';

/** The sheets that list, fill, edit and delete snippets. A snippet goes into the command line, and never runs by itself. */
export function useSnippets(editor: CommandEditor, catalog: CommandCatalog) {
  const { t } = useTranslation(['cli', 'common']);
  const dispatch = useAppDispatch();
  const showSheet = useSheet();
  const showMenu = useMenu();

  const showEditor = useCallback(
    (line: string, savedSnippet?: Snippet) =>
      showSheet<void>((close) => (
        <SnippetEditorSheet
          savedSnippet={savedSnippet}
          initialCommand={replaceMasks(line)}
          catalog={catalog}
          onClose={() => close()}
        />
      )),
    [catalog, showSheet],
  );

  const insertSnippet = async (snippet: Snippet) => {
    const line =
      listPlaceholders(snippet.command).length === 0
        ? snippet.command
        : await showSheet<string | undefined>((close) => (
            <PlaceholderSheet
              snippet={snippet}
              catalog={catalog}
              onClose={close}
            />
          ));
    if (line !== undefined) editor.setLine(line);
  };

  const tryReplace = (oldSnippet?: Snippet, newSnippet?: Snippet) => {
    try {
      dispatch(replaceSnippet(oldSnippet, newSnippet));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };

  const showSnippetMenu = async (snippet: Snippet) => {
    const action = await showMenu({
      title: snippet.name,
      options: [
        { value: 'edit', label: t('snippets.edit'), icon: Pencil },
        {
          value: 'delete',
          label: t('snippets.delete'),
          icon: Trash,
          isDestructive: true,
        },
      ],
    });
    if (action === 'edit') await showEditor(snippet.command, snippet);
    if (action === 'delete' && tryReplace(snippet, undefined)) {
      showToast({
        message: t('snippets.deleted'),
        action: {
          label: t('common:undo'),
          onPress: () => tryReplace(undefined, snippet),
        },
      });
    }
  };

  const showList = async () => {
    const snippets = dispatch(loadSnippets());
    const choice = await showSheet<SnippetChoice>((close) => (
      <SnippetListSheet
        snippets={snippets}
        catalog={catalog}
        onChoose={close}
      />
    ));
    if (choice?.action === 'create') await showEditor(editor.line);
    if (choice?.action === 'insert') await insertSnippet(choice.snippet);
    if (choice?.action === 'showMenu') await showSnippetMenu(choice.snippet);
  };

  return { showList, showEditor };
}
