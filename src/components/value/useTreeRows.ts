import { useCallback, useMemo, useState } from 'react';
import type { ValueNode } from '../../lib/decoders/tree/ValueNode';
import { listTreeRows, type TreeRow } from '../../lib/viewer/treeRows';

/** The visible rows of `tree`. The expanded state of each row persists when `tree` changes. */
export function useTreeRows(tree: ValueNode | undefined) {
  const [isExpandedById, setExpanded] = useState(new Map<string, boolean>());
  const rows = useMemo(
    () => (tree ? listTreeRows(tree, isExpandedById) : []),
    [tree, isExpandedById],
  );
  const toggleRow = useCallback(
    ({ id, isExpanded }: TreeRow) =>
      setExpanded((current) => new Map(current).set(id, !isExpanded)),
    [],
  );
  return { rows, toggleRow };
}
