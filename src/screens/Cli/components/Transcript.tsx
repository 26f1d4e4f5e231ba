import type { FlashListRef } from '@shopify/flash-list';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from 'react-native';
import { FloatingPill } from '../../../components/FloatingPill';
import { Notice, Spinner, VirtualList } from '../../../components/ui';
import { useAppSelector, useAppStore } from '../../../hooks/useAppStore';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import type { TranscriptItem } from '../../../store/cliSlice';
import { createStyles, spacing } from '../../../theme';
import {
  isReplyPartial,
  listTranscriptRows,
  type TranscriptRow,
} from '../transcriptRows';
import { CommandRow } from './CommandRow';
import { BlockRow, EntryRow, entryStyles, PartialReplyNote } from './EntryRow';

/** Within this distance of its end, the list follows the keyboard and the command bar. */
const END_THRESHOLD = 48;
/** Rows are tall and hold many spans, so few are rendered ahead. */
const DRAW_DISTANCE = 100;
/** Keeps the visible rows in position when old entries are dropped. */
const SCROLL_ANCHOR = { disabled: false };

interface TranscriptProps {
  catalog: CommandCatalog;
  onEntryPress: (item: TranscriptItem) => unknown;
}

export const Transcript = memo(function Transcript({
  catalog,
  onEntryPress,
}: TranscriptProps) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  const store = useAppStore();
  const { items, runningCommand, prompt } = useAppSelector(({ cli }) => cli);
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const isAtEnd = useRef(true);
  const listHeight = useRef(0);
  const scrollOffset = useRef(0);
  // An expansion lasts until the transcript changes.
  const [expansion, setExpansion] = useState<{ id: string; items: unknown }>();
  const expandedId = expansion?.items === items ? expansion.id : undefined;
  const rows = useMemo(
    () => listTranscriptRows(items, expandedId, runningCommand),
    [items, expandedId, runningCommand],
  );
  const [initialScrollIndex] = useState(rows.length - 1);

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    isAtEnd.current = true;
    scrollToEnd();
  }, [items, runningCommand]);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const hasShrunk = nativeEvent.layout.height < listHeight.current;
    listHeight.current = nativeEvent.layout.height;
    if (hasShrunk && isAtEnd.current) scrollToEnd();
  };
  const handleScroll = ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const visibleEnd = contentOffset.y + layoutMeasurement.height;
    const isNearEnd = contentSize.height - visibleEnd < END_THRESHOLD;
    // A growing command bar also moves the end away, so only a scroll upward leaves it.
    const hasScrolledUp = contentOffset.y < scrollOffset.current;
    scrollOffset.current = contentOffset.y;
    if (isNearEnd || hasScrolledUp) isAtEnd.current = isNearEnd;
  };
  const expandEntry = useCallback(
    (id: string) => {
      // The end moves far away, and no scroll event reports that.
      isAtEnd.current = false;
      setExpansion({ id, items: store.getState().cli.items });
    },
    [store],
  );
  const collapseEntry = () => {
    const index = rows.findIndex((row) => row.key === expandedId);
    void listRef.current?.scrollToIndex({ index, animated: false });
    setExpansion(undefined);
  };

  const renderRow = (row: TranscriptRow) => {
    switch (row.type) {
      case 'entry':
        return (
          <EntryRow
            item={row.item}
            catalog={catalog}
            isExpanded={row.key === expandedId}
            isOtherDatabase={row.item.entry.dbIndex !== prompt?.dbIndex}
            onPress={onEntryPress}
            onExpand={expandEntry}
          />
        );
      case 'block':
        return <BlockRow text={row.text} startsMidLine={row.startsMidLine} />;
      case 'replyEnd':
        return (
          <View style={[entryStyles.block, styles.replyEnd]}>
            {isReplyPartial(row.item) && <PartialReplyNote />}
          </View>
        );
      case 'notice':
        return (
          <View style={entryStyles.padding}>
            <Notice tone="warning" message={row.item.entry.response} />
          </View>
        );
      case 'running':
        return (
          <View accessibilityHint={t('running')} style={entryStyles.padding}>
            <CommandRow
              command={row.command}
              catalog={catalog}
              trailing={<Spinner />}
            />
          </View>
        );
    }
  };

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row, index }) => (
          <>
            {index > 0 && row.type !== 'block' && row.type !== 'replyEnd' && (
              <View style={styles.separator} />
            )}
            {renderRow(row)}
          </>
        )}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialScrollIndex}
        onLoad={scrollToEnd}
        onScroll={handleScroll}
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
      />
      {expandedId !== undefined && (
        <FloatingPill
          edge="bottom"
          icon={ChevronsUp}
          label={t('entry.collapse')}
          onPress={collapseEntry}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
  replyEnd: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
