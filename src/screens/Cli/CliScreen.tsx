import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionHeader } from '../../components/SessionHeader';
import { SessionLabel } from '../../components/SessionLabel';
import { Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCommandCatalog } from '../../hooks/useCommandCatalog';
import { useWorkspace } from '../../hooks/useSession';
import { openCli } from '../../store/cliThunks';
import { CliActions } from './components/CliActions';
import { CliEmptyState } from './components/CliEmptyState';
import { CommandBar } from './components/CommandBar';
import { Transcript } from './components/Transcript';
import { useCommandEditor } from './hooks/useCommandEditor';
import { useCommandSubmit } from './hooks/useCommandSubmit';
import { useEntryMenu } from './hooks/useEntryMenu';
import { useSnippets } from './snippets/useSnippets';

function CliBody() {
  const catalog = useCommandCatalog();
  const isEmpty = useAppSelector(
    ({ cli }) => cli.items.length === 0 && cli.runningCommand === undefined,
  );
  const editor = useCommandEditor();
  const { submitLine, error } = useCommandSubmit(editor, catalog);
  const snippets = useSnippets(editor, catalog);
  const showEntryMenu = useEntryMenu(
    submitLine,
    editor.setLine,
    snippets.showEditor,
  );

  return (
    <>
      {isEmpty ? (
        <CliEmptyState onRun={submitLine} />
      ) : (
        <Transcript catalog={catalog} onEntryPress={showEntryMenu} />
      )}
      <CommandBar
        editor={editor}
        catalog={catalog}
        error={error}
        onShowSnippets={snippets.showList}
        onSubmit={() => void submitLine(editor.line)}
      />
    </>
  );
}

export function CliScreen() {
  const { t } = useTranslation('cli');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const dbIndex = useAppSelector((state) => state.cli.prompt?.dbIndex);
  useLayoutEffect(() => {
    dispatch(openCli(workspace));
  }, [dispatch, workspace]);

  return (
    <Screen>
      <SessionHeader
        title={t('title')}
        subtitle={<SessionLabel dbIndex={dbIndex} />}
        actions={<CliActions />}
      />
      <CliBody />
    </Screen>
  );
}
