import { useCallback, useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTask } from '../../../hooks/useTask';
import type { KeyQuery } from '../../../lib/browser/KeyQuery';
import { KeyTree, type ListedRow } from '../../../lib/browser/KeyTree';
import type { ByteString } from '../../../lib/bytes/byteString';
import { getSeparatorBytes } from '../../../lib/scan/separators';
import type { Task } from '../../../lib/task';
import { selectActiveConnection } from '../../../store/selectors';

/** FlashList lays out every row that it is given, and 100,000 at once would block the UI. */
const WINDOW_STEP_ROW_COUNT = 2_000;
const NO_CHOICES: ReadonlyMap<ByteString, boolean> = new Map();

interface RowOptions {
  query: KeyQuery;
  isTree: boolean;
  isSorted: boolean;
  /** A new value restores the initial length of the window. */
  resetKey: unknown;
}

/** State that returns to `initialValue` whenever `scope` changes. */
function useScopedState<Value>(scope: unknown, initialValue: Value) {
  const [state, setState] = useState({ scope, value: initialValue });
  const value = state.scope === scope ? state.value : initialValue;
  const setValue = useCallback(
    (newValue: Value) => setState({ scope, value: newValue }),
    [scope],
  );
  return [value, setValue] as const;
}

/** Returns the leading rows of the list or the tree. `extendWindow` adds more as the user scrolls. */
export function useListedRows(
  names: readonly ByteString[],
  { query, isTree, isSorted, resetKey }: RowOptions,
) {
  const separators = useAppSelector(
    (state) => selectActiveConnection(state)?.separators,
  );
  const [choices, setChoices] = useScopedState(query, NO_CHOICES);
  const [rowLimit, setRowLimit] = useScopedState(
    resetKey,
    WINDOW_STEP_ROW_COUNT,
  );

  const tree = useMemo(
    () =>
      isTree && separators
        ? new KeyTree(names, getSeparatorBytes({ separators }), isSorted)
        : undefined,
    [isSorted, isTree, names, separators],
  );
  const { result } = useTask(
    useCallback(
      function* listRows(): Task<ListedRow[]> {
        if (tree) return yield* tree.listRows(choices, rowLimit);
        return names
          .slice(0, rowLimit)
          .map((name) => ({ name, depth: 0, offset: 0 }));
      },
      [choices, names, rowLimit, tree],
    ),
  );
  // The earlier rows stay while a large tree is computed.
  const [rows, setRows] = useState(result ?? []);
  if (result && result !== rows) setRows(result);

  return {
    rows: result ?? rows,
    hasRowsBeyondWindow: rows.length === rowLimit && names.length !== rowLimit,
    extendWindow: () => setRowLimit(rowLimit + WINDOW_STEP_ROW_COUNT),
    setExpanded: useCallback(
      (prefix: ByteString, isExpanded: boolean) =>
        setChoices(new Map(choices).set(prefix, isExpanded)),
      [choices, setChoices],
    ),
  };
}
