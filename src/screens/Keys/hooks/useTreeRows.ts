import { useCallback, useMemo, useState } from 'react';
import type { BrowserState } from '../../../lib/browser/KeyBrowser';
import type { KeyGroup, TreeRow } from '../../../lib/browser/KeyTree';
import type { ByteString } from '../../../lib/bytes/byteString';

/** Returns the rows of the tree if `isTree`, and otherwise the flat list. */
export function useTreeRows({ list, names }: BrowserState, isTree: boolean) {
  const [choices, setChoices] = useState<ReadonlyMap<ByteString, boolean>>(
    new Map(),
  );

  const rows = useMemo<readonly TreeRow[]>(
    () => (isTree ? list.tree.listRows(choices) : names),
    [choices, isTree, list, names],
  );
  const setExpanded = useCallback(
    (prefix: ByteString, isExpanded: boolean) =>
      setChoices((current) => new Map(current).set(prefix, isExpanded)),
    [],
  );

  return {
    rows,
    setExpanded,
    isExpanded: (group: KeyGroup) => list.tree.isExpanded(group, choices),
  };
}
