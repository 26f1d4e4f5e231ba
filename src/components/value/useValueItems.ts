import { useCallback, useEffect, useMemo, useState } from 'react';
import type { DecodedValue } from '../../lib/decoders/decodeValue';
import type { HexBlock } from '../../lib/decoders/hexDump';
import type { TextBlock } from '../../lib/decoders/textBlocks';
import { listTreeRows, type TreeRow } from '../../lib/json/jsonTree';

export type ValueItem = TextBlock | HexBlock | TreeRow;

/** The list lays out all new items in one task, so it receives at most this many at once. */
const BLOCKS_PER_UPDATE = 4000;

const NO_IDS: ReadonlySet<string> = new Set();

/** The list items of `decoded`: its blocks, or the visible rows of its tree. */
export function useValueItems(decoded: DecodedValue | undefined) {
  // Row IDs are offsets, so the state of one value means nothing for another.
  const initialState = {
    decoded,
    toggledIds: NO_IDS,
    blockCount: BLOCKS_PER_UPDATE,
  };
  const [state, setState] = useState(initialState);
  const { toggledIds, blockCount } =
    state.decoded === decoded ? state : initialState;

  useEffect(() => {
    if (!decoded || blockCount >= decoded.blocks.length) return;
    const timer = setTimeout(() =>
      setState({
        decoded,
        toggledIds,
        blockCount: blockCount + BLOCKS_PER_UPDATE,
      }),
    );
    return () => clearTimeout(timer);
  }, [decoded, toggledIds, blockCount]);

  const items = useMemo<ValueItem[]>(() => {
    if (!decoded?.bytes) return [];
    return decoded.tree
      ? listTreeRows(decoded.tree, toggledIds)
      : decoded.blocks.slice(0, blockCount);
  }, [decoded, toggledIds, blockCount]);

  const toggleRow = useCallback(
    (rowId: string) => {
      const nextIds = new Set(toggledIds);
      if (!nextIds.delete(rowId)) nextIds.add(rowId);
      setState({ decoded, toggledIds: nextIds, blockCount });
    },
    [decoded, toggledIds, blockCount],
  );
  return { items, toggleRow };
}
