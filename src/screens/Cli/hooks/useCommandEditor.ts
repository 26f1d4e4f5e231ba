import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { listRecallableLines } from '../../../lib/cli/cliHistory';
import { type LineEdit, replaceRange } from '../../../lib/cli/completion';

interface Selection {
  start: number;
  end: number;
}

interface EditorState {
  line: string;
  /** Absent while the cursor is at the end. */
  selection?: Selection;
  /** Moves the field's cursor once. A permanently controlled selection makes typing jump on Android. */
  requestedSelection?: Selection;
  /** Set while the line shows an earlier command. */
  recall?: { index: number; draft: string };
}

export type CommandEditor = ReturnType<typeof useCommandEditor>;

function createState({ line, cursor }: LineEdit): EditorState {
  const selection = { start: cursor, end: cursor };
  return { line, selection, requestedSelection: selection };
}

function getSelection({ line, selection }: EditorState): Selection {
  return {
    start: Math.min(selection?.start ?? Infinity, line.length),
    end: Math.min(selection?.end ?? Infinity, line.length),
  };
}

/** The command line's text, cursor and position in history. */
export function useCommandEditor() {
  const { cli } = useWorkspace();
  const items = useAppSelector((state) => state.cli.items);
  const [state, setState] = useState<EditorState>({
    line: cli.draft,
  });
  const inputRef = useRef<TextInputInstance>(null);
  const { line, recall } = state;

  useEffect(() => {
    cli.draft = line;
  }, [cli, line]);

  const earlierLines = useMemo(
    () =>
      listRecallableLines(
        items.map((item) => item.entry),
        cli.typedLines,
      ),
    [items, cli],
  );
  const recallIndex = recall?.index ?? -1;
  const recallLine = (index: number) => {
    const draft = recall?.draft ?? line;
    const text = earlierLines[index] ?? draft;
    setState({
      ...createState({ line: text, cursor: text.length }),
      recall: index < 0 ? undefined : { index, draft },
    });
  };
  const applyEdit = useCallback((edit: LineEdit) => {
    inputRef.current?.focus();
    setState(createState(edit));
  }, []);
  const setLine = useCallback(
    (text: string) => applyEdit({ line: text, cursor: text.length }),
    [applyEdit],
  );
  const insertText = useCallback((text: string) => {
    inputRef.current?.focus();
    setState((current) =>
      createState(replaceRange(current.line, getSelection(current), text)),
    );
  }, []);

  const inputProps = {
    value: line,
    selection: state.requestedSelection,
    onChangeText: (text) =>
      setState((current) => {
        const wasAtEnd = (current.selection?.end ?? 0) >= current.line.length;
        return {
          line: text,
          selection: wasAtEnd ? undefined : current.selection,
        };
      }),
    onSelectionChange: ({ nativeEvent: { selection } }) =>
      setState((current) => ({
        ...current,
        selection,
        requestedSelection: undefined,
      })),
  } satisfies TextInputProps;

  return {
    line,
    cursor: getSelection(state).end,
    inputRef,
    inputProps,
    hasPrevious: recallIndex + 1 < earlierLines.length,
    hasNext: recallIndex >= 0,
    showPrevious: () => recallLine(recallIndex + 1),
    showNext: () => recallLine(recallIndex - 1),
    applyEdit,
    setLine,
    insertText,
    /** Empties the field, unless the user has changed it from `sentLine`. */
    clearLine: (sentLine: string) =>
      setState((current) =>
        current.line === sentLine ? { line: '' } : current,
      ),
  };
}
