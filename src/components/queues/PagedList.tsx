import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing, useLayout } from '../../theme';
import {
  GroupedRow,
  ScreenScrollView,
  useListContentStyle,
  VirtualList,
} from '../ui';

interface PagedListProps<Row> {
  rows: readonly Row[];
  /** The list returns to its top when this changes. */
  pageIndex: number;
  renderRow: (row: Row) => ReactNode;
  /** Shown above `header`, or in a wide window beside the list. */
  summary?: ReactNode;
  header: ReactNode;
  footer: ReactElement;
  onRefresh: () => Promise<void>;
}

/** One page of rows in a card, below a header that scrolls with them. */
export function PagedList<Row extends { id: string }>({
  rows,
  pageIndex,
  renderRow,
  summary,
  header,
  footer,
  onRefresh,
}: PagedListProps<Row>) {
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const isSplit = useLayout().isWide && summary !== undefined;
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pageIndex]);

  return (
    <View style={styles.panes}>
      {isSplit && (
        <View style={styles.summaryPane}>
          <ScreenScrollView contentContainerStyle={styles.summary}>
            {summary}
          </ScreenScrollView>
        </View>
      )}
      <View style={styles.listPane}>
        <VirtualList
          ref={listRef}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <GroupedRow
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            >
              {renderRow(item)}
            </GroupedRow>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <View style={styles.header}>
              {!isSplit && summary}
              {header}
            </View>
          }
          ListFooterComponent={footer}
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  summaryPane: { width: '46%', maxWidth: 480, marginRight: -spacing.lg },
  summary: { gap: spacing.sm },
  listPane: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
