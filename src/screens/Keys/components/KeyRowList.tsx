import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState } from 'react';
import {
  GroupedRow,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useScrollReset } from '../../../hooks/useScrollReset';
import type { BrowserState, KeyBrowser } from '../../../lib/browser/KeyBrowser';
import type { ListedRow } from '../../../lib/browser/KeyTree';
import type { SortOrder } from '../../../lib/browser/sortNames';
import { asBytes, type ByteString } from '../../../lib/bytes/byteString';
import { selectIsConnected } from '../../../store/selectors';
import { useGroupMenu } from '../hooks/useGroupMenu';
import type { KeySelection } from '../hooks/useKeySelection';
import { useListedRows } from '../hooks/useListedRows';
import { useSortedNames } from '../hooks/useSortedNames';
import { PartialListNotice } from './CoverageBar';
import { EmptyList } from './EmptyList';
import { GroupRow } from './GroupRow';
import { KeyRow } from './KeyRow';
import { ListFooter } from './ListFooter';

interface KeyRowListProps {
  browser: KeyBrowser;
  state: BrowserState;
  selection: KeySelection;
  isTree: boolean;
  order: SortOrder;
  hasFab: boolean;
  openName?: ByteString;
  onOpenKey: (name: ByteString, type?: string) => unknown;
  onSearch: (patternText: string, type?: string) => void;
}

/** How many rows on each side a name is compared with. */
const NEIGHBOR_DISTANCE = 5;

const getRowType = (row: ListedRow) => (row.group ? 'group' : 'key');
const getRowId = (row: ListedRow) => `${getRowType(row)} ${row.name}`;

function listNeighbors(rows: readonly ListedRow[], index: number) {
  return rows
    .slice(
      Math.max(0, index - NEIGHBOR_DISTANCE),
      index + NEIGHBOR_DISTANCE + 1,
    )
    .filter((row) => row !== rows[index] && row.group === undefined)
    .map(({ name, offset }) => asBytes(name.slice(offset)));
}

export const KeyRowList = memo(function KeyRowList({
  browser,
  state,
  selection: { selectedNames, toggleName },
  isTree,
  order,
  hasFab,
  openName,
  onOpenKey,
  onSearch,
}: KeyRowListProps) {
  const isConnected = useAppSelector(selectIsConnected);
  const [listWidth, setListWidth] = useState<number>();
  const { list, query, extent, coverage, insertionCount } = state;
  const showGroupMenu = useGroupMenu(
    useCallback((text) => onSearch(text, query.type), [onSearch, query.type]),
  );

  // A change of any of these returns the list to its top.
  const resetKey = useMemo(
    () => [list, isTree, order, insertionCount],
    [list, isTree, order, insertionCount],
  );
  const isSorted = order !== 'scan';
  const { rows, hasRowsBeyondWindow, extendWindow, setExpanded } =
    useListedRows(useSortedNames(state.names, order, browser.summaries), {
      query,
      isTree,
      isSorted,
      resetKey,
    });
  const listRef = useScrollReset<ListedRow>(resetKey);

  const refreshControl = useRefreshControl(async () => {
    const refreshed = browser.refresh();
    // A search of all keys shows its own progress.
    if (browser.state.activity !== 'searching') await refreshed;
  }, isConnected);

  // A page adds few rows to the end of a tree or a sorted list, which would then load the whole database.
  const loadsOnScroll =
    !isTree &&
    !isSorted &&
    extent === 'fullPage' &&
    isConnected &&
    !state.error;

  const renderRow: ListRenderItem<ListedRow> = ({
    item: { name, depth, offset, group },
    index,
  }) => (
    <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
      {group === undefined ? (
        <KeyRow
          name={name}
          depth={depth}
          offset={offset}
          neighbors={listNeighbors(rows, index)}
          listWidth={listWidth}
          summaries={browser.summaries}
          isOpen={name === openName}
          isChecked={selectedNames?.has(name)}
          onOpen={onOpenKey}
          onToggle={toggleName}
        />
      ) : (
        <GroupRow
          prefix={name}
          depth={depth}
          offset={offset}
          {...group}
          isPartial={
            extent !== 'complete' || coverage.unreachableNodes.length > 0
          }
          onExpandedChange={setExpanded}
          onShowActions={showGroupMenu}
        />
      )}
    </GroupedRow>
  );

  return (
    <VirtualList
      ref={listRef}
      testID="key-list"
      data={rows}
      onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      contentContainerStyle={useListContentStyle({ hasFab })}
      onEndReached={() => {
        if (hasRowsBeyondWindow) extendWindow();
        else if (loadsOnScroll) void browser.loadMore();
      }}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <PartialListNotice browser={browser} state={state} />
      }
      ListEmptyComponent={
        <EmptyList browser={browser} state={state} onSearch={onSearch} />
      }
      ListFooterComponent={
        hasRowsBeyondWindow ? null : (
          <ListFooter browser={browser} state={state} />
        )
      }
    />
  );
});
