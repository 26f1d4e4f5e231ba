import { useState } from 'react';
import { useCommandWrite } from '../../../components/write/useCommandWrite';
import { useAppDispatch, useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWorkspace } from '../../../hooks/useSession';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { assertCommandAllowed } from '../../../lib/cli/commandRules';
import { assertNoMask } from '../../../lib/cli/maskSecrets';
import { parseCommandLine } from '../../../lib/cli/parseCommandLine';
import { AppError } from '../../../lib/errors';
import { createNotConnectedError } from '../../../lib/resp/RespClient';
import { runCliCommand } from '../../../store/cliThunks';
import { selectIsConnected } from '../../../store/selectors';
import type { CommandEditor } from './useCommandEditor';
import { useCommandRequest } from './useCommandRequest';

/** Takes a line through the parser, the rules and the confirmations, and runs it. A line that is not sent stays in the field. */
export function useCommandSubmit(
  editor: CommandEditor,
  catalog: CommandCatalog,
) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const workspace = useWorkspace();
  const createRequest = useCommandRequest(catalog);
  const runWithPolicy = useCommandWrite();
  const [lineAtSubmit, setLineAtSubmit] = useState('');

  const { run: submitLine, error } = useAsyncAction(async (line: string) => {
    setLineAtSubmit(editor.line);
    const args = parseCommandLine(line);
    const state = store.getState();
    if (args.length === 0 || state.cli.runningCommand !== undefined) return;
    assertNoMask(line);
    assertCommandAllowed(args);
    if (!selectIsConnected(state)) throw createNotConnectedError();

    const socketState = workspace.cli.runner.state;
    const { pinnedEndpoint } = socketState;
    const knownSecrets = await workspace.cli.loadKnownSecrets();
    const parsedLine = { line, args };
    await runWithPolicy(createRequest(parsedLine, socketState), (writer) => {
      if (socketState.pinnedEndpoint !== pinnedEndpoint) {
        throw new AppError(
          'cli.stateChanged',
          'The transaction ended before the command was sent',
        );
      }
      editor.clearLine(line);
      return dispatch(
        runCliCommand(workspace, parsedLine, { catalog, knownSecrets, writer }),
      );
    });
  });

  return {
    submitLine,
    error: editor.line === lineAtSubmit ? error : undefined,
  };
}
