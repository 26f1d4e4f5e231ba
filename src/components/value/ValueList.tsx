import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, View } from 'react-native';
import type { TaskState } from '../../hooks/useTask';
import { EMPTY_BYTES } from '../../lib/bytes/byteString';
import type { DecodedValue } from '../../lib/decoders/decodeValue';
import type { ValueView } from '../../lib/decoders/inspectValue';
import { formatSize } from '../../lib/format';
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
import { JsonTreeRow } from './JsonTreeRow';
import { useValueItems, type ValueItem } from './useValueItems';
import { HexBlockLines, TextBlockLines } from './ValueBlocks';

const MAX_RECYCLED_ITEM_COUNT = 4;

const getItemType = (item: ValueItem) => item.kind;

interface ValueListProps {
  view: ValueView;
  decoding: TaskState<DecodedValue | undefined>;
  /** Scrolls with the value. */
  header: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** Shows a decoded value with only its visible lines mounted. It fills its parent. */
export function ValueList({
  view,
  decoding,
  header,
  refreshControl,
}: ValueListProps) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const decoded = decoding.result;
  const bytes = decoded?.bytes ?? EMPTY_BYTES;
  const { items, toggleRow } = useValueItems(decoded);

  function renderContent(item: ValueItem) {
    switch (item.kind) {
      case 'text':
        return (
          <TextBlockLines
            bytes={bytes}
            block={item}
            lineCount={decoded?.lineCount ?? 1}
          />
        );
      case 'hex':
        return <HexBlockLines bytes={bytes} block={item} />;
      default:
        return <JsonTreeRow bytes={bytes} row={item} onToggle={toggleRow} />;
    }
  }

  // The card's top and bottom are outside the items, which keeps those equally high.
  const hasItems = items.length > 0;

  return (
    <VirtualList
      // Tree rows are far shorter than blocks, so measurements must not carry over.
      key={view === 'tree' ? 'rows' : 'blocks'}
      data={items}
      renderItem={({ item }) => (
        <View style={styles.side}>{renderContent(item)}</View>
      )}
      getItemType={getItemType}
      maxItemsInRecyclePool={MAX_RECYCLED_ITEM_COUNT}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {decoded && <DecodingNote decoded={decoded} />}
          {hasItems ? (
            <View style={[styles.side, styles.edge, styles.topEdge]} />
          ) : (
            <EmptyContent decoding={decoding} />
          )}
        </View>
      }
      ListFooterComponent={
        hasItems ? (
          <View style={[styles.side, styles.edge, styles.bottomEdge]} />
        ) : null
      }
    />
  );
}

function DecodingNote({ decoded }: { decoded: DecodedValue }) {
  const { t } = useTranslation('value');
  const { decompressed, isMessagePack, syntax } = decoded;
  const size = formatSize(decompressed?.byteCount ?? 0);
  if (decompressed?.isTruncated) {
    return <Notice tone="warning" message={t('decoded.truncated', { size })} />;
  }
  const notes = [
    decompressed && t('decoded.decompressed', { size }),
    isMessagePack && t('decoded.messagePack'),
    syntax === 'escaped' && t('escaping.hint'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {notes.join(' ')}
    </Text>
  );
}

function EmptyContent({ decoding }: Pick<ValueListProps, 'decoding'>) {
  const { t } = useTranslation('value');
  const styles = useStyles();
  if (decoding.error) return <ErrorNotice error={decoding.error} />;
  return (
    <Card style={styles.empty}>
      {!decoding.result && <Spinner />}
      <Text variant="label" weight="regular" color="secondaryText">
        {t(decoding.result ? 'empty' : 'preparing')}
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
  empty: { minHeight: 136, alignItems: 'center', justifyContent: 'center' },
}));
