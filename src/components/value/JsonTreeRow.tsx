import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';
import { getSyntaxRole } from '../../lib/json/highlightJson';
import type { JsonNode, NodeRow, TreeRow } from '../../lib/json/jsonTree';
import { previewJson, readScalarBytes } from '../../lib/json/readJsonNode';
import { spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Span, Text, Touchable } from '../ui';
import { COLOR_BY_SYNTAX_ROLE } from './CodeLine';
import { useValueViewer } from './useValueViewer';

const CHEVRON_SIZE = 16;
/** Deeper rows keep this indentation, so that their text stays on screen. */
const MAX_INDENT_DEPTH = 10;

interface JsonTreeRowProps {
  bytes: ByteString;
  row: TreeRow;
  onToggle: (rowId: string) => void;
}

/** A press expands a container or a range, and opens a scalar full-screen. */
export const JsonTreeRow = memo(function JsonTreeRow({
  bytes,
  row,
  onToggle,
}: JsonTreeRowProps) {
  const { t } = useTranslation('value');
  const viewValue = useValueViewer();
  const isExpandable = row.kind === 'range' || !!row.node.children?.length;
  const indent = Math.min(row.depth, MAX_INDENT_DEPTH) * spacing.lg;

  function getName({ node, index }: NodeRow): string {
    if (node.nameEnd === 0) return String(index ?? t('tree.root'));
    return previewJson(bytes, node.nameStart + 1, node.nameEnd - 1) || '""';
  }

  function pressRow() {
    if (row.kind === 'range' || isExpandable) return onToggle(row.id);
    viewValue({ title: getName(row), bytes: readScalarBytes(bytes, row.node) });
  }

  return (
    <Touchable
      aria-expanded={isExpandable ? row.isExpanded : undefined}
      onPress={pressRow}
      style={[styles.row, { paddingLeft: spacing.sm + indent }]}
    >
      <View style={styles.chevron}>
        {isExpandable && (
          <Icon
            icon={row.isExpanded ? ChevronDown : ChevronRight}
            size={CHEVRON_SIZE}
            color="secondaryText"
          />
        )}
      </View>
      <Text
        variant="data"
        color="secondaryText"
        numberOfLines={2}
        style={styles.text}
      >
        {row.kind === 'range' ? (
          t('tree.range', { first: row.firstIndex, last: row.lastIndex })
        ) : (
          <>
            <Span color={row.node.nameEnd > 0 ? 'hash' : 'secondaryText'}>
              {getName(row)}
            </Span>
            {': '}
            <NodeSummary bytes={bytes} node={row.node} />
          </>
        )}
      </Text>
    </Touchable>
  );
});

function NodeSummary({ bytes, node }: { bytes: ByteString; node: JsonNode }) {
  const { t } = useTranslation('value');
  if (node.children) {
    const count = node.children.length;
    return node.kind === '{'
      ? `{${count > 0 ? t('tree.properties', { count }) : ''}}`
      : `[${count > 0 ? t('tree.items', { count }) : ''}]`;
  }
  return (
    <Span color={COLOR_BY_SYNTAX_ROLE[getSyntaxRole(node.kind)]}>
      {previewJson(bytes, node.start, node.end)}
    </Span>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  chevron: { width: CHEVRON_SIZE },
  text: { flex: 1 },
});
