import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useBatchedRows } from './useBatchedRows';

/** How far the list renders beyond each edge: about three rows. */
const DRAW_DISTANCE = 150;
/** A row that is added at the top must come into view. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  data: readonly Row[];
  /** How many rows mount in one task. */
  batchSize?: number;
  /** Change it when rows of another kind replace all rows. The list then fills anew. */
  resetKey?: unknown;
}

/** A FlashList that fills over several tasks. Left alone, it mounts a screenful in one. */
export function VirtualList<Row>({
  data,
  batchSize = 3,
  resetKey,
  onEndReached,
  ListEmptyComponent,
  ...props
}: VirtualListProps<Row>) {
  const rows = useBatchedRows(data, batchSize, resetKey);
  const isFilled = rows.length === data.length;
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      data={rows}
      {...(isFilled && { onEndReached, ListEmptyComponent })}
      // The footer stays mounted, so that a screen reader keeps its focus on Load more.
      ListFooterComponentStyle={!isFilled && styles.hidden}
    />
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
