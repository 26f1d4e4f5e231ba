import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import {
  GroupedRow,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useScrollReset } from '../../../hooks/useScrollReset';
import type { BrowserState, KeyBrowser } from '../../../lib/browser/KeyBrowser';
import type { TreeRow } from '../../../lib/browser/KeyTree';
import type { ByteString } from '../../../lib/bytes/byteString';
import { selectIsConnected } from '../../../store/selectors';
import { useTheme } from '../../../theme';
import { useGroupMenu } from '../hooks/useGroupMenu';
import type { KeySelection } from '../hooks/useKeySelection';
import { useRowWindow } from '../hooks/useRowWindow';
import { useTreeRows } from '../hooks/useTreeRows';
import { EmptyList } from './EmptyList';
import { GroupRow } from './GroupRow';
import { KeyRow } from './KeyRow';
import { ListFooter } from './ListFooter';

interface KeyRowListProps {
  browser: KeyBrowser;
  state: BrowserState;
  selection: KeySelection;
  isTree: boolean;
  hasFab: boolean;
  openName?: ByteString;
  onOpenKey: (name: ByteString, type?: string) => unknown;
  onSearch: (patternText: string, type?: string) => void;
}

const getRowType = (row: TreeRow) =>
  typeof row === 'string' ? 'key' : 'group';
const getRowId = (row: TreeRow) =>
  typeof row === 'string' ? `key ${row}` : `group ${row.prefix}`;

export const KeyRowList = memo(function KeyRowList({
  browser,
  state,
  selection: { selectedNames, toggleName },
  isTree,
  hasFab,
  openName,
  onOpenKey,
  onSearch,
}: KeyRowListProps) {
  const { colors } = useTheme();
  const isConnected = useAppSelector(selectIsConnected);
  const [isPulled, setIsPulled] = useState(false);
  const { rows, isExpanded, setExpanded } = useTreeRows(state, isTree);
  const { list, query, extent, coverage, insertionCount } = state;
  const showGroupMenu = useGroupMenu(
    useCallback((text) => onSearch(text, query.type), [onSearch, query.type]),
  );

  // A change of any of these returns the list to its top.
  const resetKey = useMemo(
    () => [list, isTree, insertionCount],
    [list, isTree, insertionCount],
  );
  const { windowRows, hasRowsBeyondWindow, extendWindow } = useRowWindow(
    rows,
    resetKey,
  );
  const listRef = useScrollReset<TreeRow>(resetKey);

  const refresh = () => {
    setIsPulled(true);
    void browser.refresh().then(() => setIsPulled(false));
  };

  // A page adds few rows to a tree, whose end would then load the whole database.
  const loadsOnScroll =
    !isTree && extent === 'fullPage' && isConnected && !state.error;

  const renderRow: ListRenderItem<TreeRow> = ({ item: row, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
      {typeof row === 'string' ? (
        <KeyRow
          name={row}
          summaries={browser.summaries}
          isInTree={isTree}
          isOpen={row === openName}
          isChecked={selectedNames?.has(row)}
          onOpen={onOpenKey}
          onToggle={toggleName}
        />
      ) : (
        <GroupRow
          group={row}
          keyCount={row.keyCount}
          isPartial={
            extent !== 'complete' || coverage.unreachableNodes.length > 0
          }
          isExpanded={isExpanded(row)}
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
      data={windowRows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      contentContainerStyle={useListContentStyle({ hasFab })}
      onEndReached={() => {
        if (hasRowsBeyondWindow) extendWindow();
        else if (loadsOnScroll) void browser.loadMore();
      }}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          enabled={isConnected}
          refreshing={isPulled && state.activity !== 'searching'}
          onRefresh={refresh}
          tintColor={colors.secondaryText}
          colors={[colors.accentStroke]}
          progressBackgroundColor={colors.opaqueSurface}
        />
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
