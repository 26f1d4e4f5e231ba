import { useCallback, useMemo, useState } from 'react';
import type { DecodedValue } from '../../lib/decoders/decodeValue';
import type { HexBlock } from '../../lib/decoders/hexDump';
import type { TextBlock } from '../../lib/decoders/textBlocks';
import { listTreeRows, type TreeRow } from '../../lib/json/jsonTree';

export type ValueItem = TextBlock | HexBlock | TreeRow;

const NO_IDS: ReadonlySet<string> = new Set();

/** The list items of `decoded`: its blocks, or the visible rows of its tree. */
export function useValueItems(decoded: DecodedValue | undefined) {
  // Row IDs are offsets, so the state of one value means nothing for another.
  const [state, setState] = useState({ decoded, toggledIds: NO_IDS });
  const toggledIds = state.decoded === decoded ? state.toggledIds : NO_IDS;

  const items = useMemo<readonly ValueItem[]>(() => {
    if (!decoded?.bytes) return [];
    return decoded.tree
      ? listTreeRows(decoded.tree, toggledIds)
      : decoded.blocks;
  }, [decoded, toggledIds]);

  const toggleRow = useCallback(
    (rowId: string) => {
      const nextIds = new Set(toggledIds);
      if (!nextIds.delete(rowId)) nextIds.add(rowId);
      setState({ decoded, toggledIds: nextIds });
    },
    [decoded, toggledIds],
  );
  return { items, toggleRow };
}
