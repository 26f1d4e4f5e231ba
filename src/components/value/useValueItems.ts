import { useCallback, useMemo, useState } from 'react';
import type { HexBlock } from '../../lib/viewer/hexDump';
import type { PreparedView } from '../../lib/viewer/prepareView';
import type { TextBlock } from '../../lib/viewer/textBlocks';
import { listTreeRows, type TreeRow } from '../../lib/viewer/treeRows';

export type ValueItem = TextBlock | HexBlock | TreeRow;

/** The list items of `prepared`: its blocks, or the visible rows of its tree. */
export function useValueItems(prepared: PreparedView | undefined) {
  const [isExpandedById, setExpanded] = useState(new Map<string, boolean>());

  const items = useMemo<readonly ValueItem[]>(() => {
    if (prepared?.tree) return listTreeRows(prepared.tree, isExpandedById);
    return prepared?.bytes ? prepared.blocks : [];
  }, [prepared, isExpandedById]);

  const toggleRow = useCallback(
    ({ id, isExpanded }: TreeRow) =>
      setExpanded((current) => new Map(current).set(id, !isExpanded)),
    [],
  );
  return { items, toggleRow };
}
