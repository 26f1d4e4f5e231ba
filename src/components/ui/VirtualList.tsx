import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';

/** A row that is added at the top must come into view. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/** A FlashList with the app's scrolling and keyboard defaults. */
export function VirtualList<Row>(props: VirtualListProps<Row>) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
