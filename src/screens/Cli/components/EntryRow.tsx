import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NodeLabel } from '../../../components/NodeLabel';
import { Button, Text, Touchable } from '../../../components/ui';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { highlightReply } from '../../../lib/cli/highlight';
import { formatMilliseconds, formatSize } from '../../../lib/format';
import type { TranscriptItem } from '../../../store/cliSlice';
import { spacing } from '../../../theme';
import { getReplyText, isReplyPartial } from '../transcriptRows';
import { CommandRow, PROMPT_WIDTH } from './CommandRow';
import { SyntaxText } from '../../../components/SyntaxText';

interface EntryRowProps {
  item: TranscriptItem;
  catalog: CommandCatalog;
  isExpanded: boolean;
  /** True if the entry ran in another database than the prompt's. */
  isOtherDatabase: boolean;
  onPress: (item: TranscriptItem) => unknown;
  onExpand: (entryId: string) => void;
}

/** A command and the first block of its reply. */
export const EntryRow = memo(function EntryRow({
  item,
  catalog,
  isExpanded,
  isOtherDatabase,
  onPress,
  onExpand,
}: EntryRowProps) {
  const { t } = useTranslation('cli');
  const { entry, liveCommand = entry.command } = item;
  const { blocks, lineCount } = useMemo(() => getReplyText(item), [item]);
  const isCollapsed = blocks.length > 1 && !isExpanded;
  const duration = formatMilliseconds(entry.durationMs);

  return (
    <View>
      <Touchable
        accessibilityHint={t('entry.actions')}
        onPress={() => onPress(item)}
        style={[styles.entry, blocks.length > 1 && styles.continuedEntry]}
      >
        <CommandRow
          command={liveCommand}
          catalog={catalog}
          trailing={
            <Text variant="caption" color="secondaryText">
              {isOtherDatabase
                ? `${t('database', { dbIndex: entry.dbIndex })} · ${duration}`
                : duration}
            </Text>
          }
        />
        <View style={styles.reply}>
          {entry.node !== undefined && <NodeLabel address={entry.node} />}
          {entry.kind === 'failure' ? (
            <Text variant="label" weight="regular" color="dangerText">
              {blocks[0]?.trim()}
            </Text>
          ) : (
            <SyntaxText spans={highlightReply(blocks[0] ?? '', false)} />
          )}
          {blocks.length <= 1 && isReplyPartial(item) && <PartialReplyNote />}
          {entry.fullReplyByteCount !== undefined && !isExpanded && (
            <Text variant="caption" color="accentText">
              {t('entry.tooLarge', {
                size: formatSize(entry.fullReplyByteCount),
              })}
            </Text>
          )}
        </View>
      </Touchable>
      {isCollapsed && (
        <Button
          variant="link"
          icon={ChevronsDown}
          label={
            isReplyPartial(item)
              ? t('entry.showMore')
              : t('entry.showAll', { count: lineCount })
          }
          onPress={() => onExpand(entry.id)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
});

/** A later block of an expanded reply. */
export const BlockRow = memo(function BlockRow({
  text,
  startsMidLine,
}: {
  text: string;
  startsMidLine: boolean;
}) {
  return (
    <SyntaxText
      spans={highlightReply(text, startsMidLine)}
      style={entryStyles.block}
    />
  );
});

export function PartialReplyNote() {
  const { t } = useTranslation('cli');
  return (
    <Text variant="caption" color="secondaryText">
      {t('entry.notKept')}
    </Text>
  );
}

export const entryStyles = StyleSheet.create({
  block: { paddingLeft: spacing.lg + PROMPT_WIDTH, paddingRight: spacing.lg },
  padding: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});

const styles = StyleSheet.create({
  entry: { ...entryStyles.padding, gap: spacing.xs },
  continuedEntry: { paddingBottom: 0 },
  reply: { gap: 2, paddingLeft: PROMPT_WIDTH },
  expandButton: {
    alignSelf: 'flex-start',
    marginLeft: spacing.md + PROMPT_WIDTH,
  },
});
