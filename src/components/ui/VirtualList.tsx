import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row that is added at the top must come into view. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/**
 * A layout event arrives asynchronously, so its row may have left the data by
 * then. FlashList throws on such an event, so the cell drops it.
 */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** A FlashList with the app's scrolling and keyboard defaults. */
export function VirtualList<Row>(props: VirtualListProps<Row>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
