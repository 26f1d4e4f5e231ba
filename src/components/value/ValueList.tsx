import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, View } from 'react-native';
import type { TaskState } from '../../hooks/useTask';
import { EMPTY_BYTES } from '../../lib/bytes/byteString';
import type { DecodedValue } from '../../lib/decoders/decodeValue';
import type { HexBlock } from '../../lib/decoders/hexDump';
import type { TextBlock } from '../../lib/decoders/textBlocks';
import { formatSize } from '../../lib/format';
import { listTreeRows, type TreeRow } from '../../lib/json/jsonTree';
import { createStyles, radius, spacing } from '../../theme';
import {
  Card,
  ErrorNotice,
  Notice,
  Spinner,
  Text,
  useListContentStyle,
} from '../ui';
import { CODE_PADDING } from './CodeLine';
import { JsonTreeRow } from './JsonTreeRow';
import { HexBlockLines, TextBlockLines } from './ValueBlocks';

type ValueItem = TextBlock | HexBlock | TreeRow;

const NO_IDS: ReadonlySet<string> = new Set();
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemType = (item: ValueItem) => item.kind;

interface ValueListProps {
  decoding: TaskState<DecodedValue | undefined>;
  /** Scrolls with the value. */
  header: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** Shows a decoded value with only its visible lines mounted. It fills its parent. */
export function ValueList({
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

  function renderItem({ item, index }: ListRenderItemInfo<ValueItem>) {
    const isFirst = index === 0;
    const isLast = index === items.length - 1;
    const padding = decoded?.tree ? 0 : CODE_PADDING;
    return (
      <View
        style={[
          styles.item,
          isFirst && [styles.firstItem, { paddingTop: padding }],
          isLast && [styles.lastItem, { paddingBottom: padding }],
        ]}
      >
        {renderContent(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {decoded && <DecodingNote decoded={decoded} />}
        </View>
      }
      ListEmptyComponent={<EmptyContent decoding={decoding} />}
    />
  );
}

function useValueItems(decoded: DecodedValue | undefined) {
  const tree = decoded?.tree;
  // Row IDs are offsets, so they mean nothing in another tree.
  const [toggled, setToggled] = useState({ tree, ids: NO_IDS });
  const toggledIds = toggled.tree === tree ? toggled.ids : NO_IDS;

  const items = useMemo<ValueItem[]>(() => {
    if (!decoded?.bytes) return [];
    return tree ? listTreeRows(tree, toggledIds) : decoded.blocks;
  }, [decoded, tree, toggledIds]);

  const toggleRow = useCallback(
    (rowId: string) => {
      const ids = new Set(toggledIds);
      if (!ids.delete(rowId)) ids.add(rowId);
      setToggled({ tree, ids });
    },
    [tree, toggledIds],
  );
  return { items, toggleRow };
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
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  empty: { minHeight: 136, alignItems: 'center', justifyContent: 'center' },
}));
