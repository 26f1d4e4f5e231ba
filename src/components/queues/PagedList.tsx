import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { GroupedRow, useListContentStyle, VirtualList } from '../ui';

interface PagedListProps<Row> {
  rows: readonly Row[];
  /** The list returns to its top when this changes. */
  pageIndex: number;
  renderRow: (row: Row) => ReactNode;
  header: ReactNode;
  footer: ReactElement;
  onRefresh: () => Promise<void>;
}

/** One page of rows in a card, below a header that scrolls with them. */
export function PagedList<Row extends { id: string }>({
  rows,
  pageIndex,
  renderRow,
  header,
  footer,
  onRefresh,
}: PagedListProps<Row>) {
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pageIndex]);

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
