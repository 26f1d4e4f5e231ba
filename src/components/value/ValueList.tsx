import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, View } from 'react-native';
import { EMPTY_BYTES } from '../../lib/bytes/byteString';
import { formatSize } from '../../lib/format';
import type { HexBlock } from '../../lib/viewer/hexDump';
import type { TextBlock } from '../../lib/viewer/textBlocks';
import type { TreeRow } from '../../lib/viewer/treeRows';
import { createStyles, radius, spacing } from '../../theme';
import {
  Card,
  ErrorNotice,
  Notice,
  Spinner,
  Text,
  useListContentStyle,
  VirtualList,
} from '../ui';
import { CODE_PADDING } from './CodeLine';
import { useTreeRows } from './useTreeRows';
import type { ValueDisplay } from './useValueDisplay';
import { useValueViewer } from './useValueViewer';
import { HexBlockLines, TextBlockLines } from './ValueBlocks';
import { type TreeActions, ValueTreeRow } from './ValueTreeRow';

const MAX_RECYCLED_ITEM_COUNT = 4;
/** The card's border and padding on both sides. */
const LINE_INSET_WIDTH = 2 * (CODE_PADDING + 1);

type ValueItem = TextBlock | HexBlock | TreeRow;

const getItemType = (item: ValueItem) => item.kind;

interface ValueListProps {
  display: ValueDisplay;
  /** Without them the tree is read-only. */
  treeActions?: TreeActions;
  /** Scrolls with the value. */
  header: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** Shows a decoded value with only its visible lines mounted. It fills its parent. */
export function ValueList({
  display,
  treeActions,
  header,
  refreshControl,
}: ValueListProps) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const prepared = display.prepared.result;
  const bytes = prepared?.bytes ?? EMPTY_BYTES;
  const viewValue = useValueViewer();
  const { rows, toggleRow } = useTreeRows(prepared?.tree);
  const items: ValueItem[] =
    prepared?.bytes && !prepared.tree ? prepared.blocks : rows;

  function renderContent(item: ValueItem) {
    switch (item.kind) {
      case 'text':
        return (
          <TextBlockLines
            bytes={bytes}
            block={item}
            lineCount={prepared?.lineCount ?? 1}
          />
        );
      case 'hex':
        return <HexBlockLines bytes={bytes} block={item} />;
      default:
        return (
          <ValueTreeRow
            row={item}
            actions={treeActions}
            onToggle={toggleRow}
            onView={viewValue}
          />
        );
    }
  }

  // The card's top and bottom are outside the items, which keeps those equally high.
  const hasItems = items.length > 0;

  return (
    <VirtualList
      // Tree rows are far shorter than blocks, so measurements must not carry over.
      key={prepared?.tree ? 'rows' : 'blocks'}
      data={items}
      renderItem={({ item }) => (
        <View style={styles.side}>{renderContent(item)}</View>
      )}
      getItemType={getItemType}
      maxItemsInRecyclePool={MAX_RECYCLED_ITEM_COUNT}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) =>
            display.setLineWidth(nativeEvent.layout.width - LINE_INSET_WIDTH)
          }
        >
          {header}
          <DecodingNote display={display} />
          {hasItems ? (
            <View style={[styles.side, styles.edge, styles.topEdge]} />
          ) : (
            <EmptyContent display={display} />
          )}
        </View>
      }
      ListFooterComponent={
        hasItems ? (
          <>
            <View style={[styles.side, styles.edge, styles.bottomEdge]} />
            {treeActions && prepared?.tree && (
              <Text variant="caption" color="secondaryText" style={styles.hint}>
                {t('tree.editHint')}
              </Text>
            )}
          </>
        ) : null
      }
    />
  );
}

function DecodingNote({ display }: Pick<ValueListProps, 'display'>) {
  const { t } = useTranslation('value');
  const { decoding, prepared, view } = display;
  const size = formatSize(decoding?.content.length ?? 0);
  const isDecoded = view === 'decoded';
  if (isDecoded && decoding?.isTruncated) {
    return <Notice tone="warning" message={t('decoded.truncated', { size })} />;
  }
  const notes = [
    isDecoded && !decoding?.tree && t('decoded.decompressed', { size }),
    prepared.result?.syntax === 'escaped' && t('escaping.hint'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {notes.join(' ')}
    </Text>
  );
}

function EmptyContent({ display }: Pick<ValueListProps, 'display'>) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  const { result, error } = display.prepared;
  if (error) return <ErrorNotice error={error} />;
  return (
    <Card style={styles.empty}>
      {!result && <Spinner />}
      <Text variant="label" weight="regular" color="secondaryText">
        {t(result ? 'empty' : 'preparing')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.md },
  side: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  edge: { height: CODE_PADDING + 1 },
  topEdge: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottomEdge: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  hint: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
  empty: { minHeight: 136, alignItems: 'center', justifyContent: 'center' },
}));
