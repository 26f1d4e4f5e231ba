import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { getTreePosition, type KeyGroup } from '../../../lib/browser/KeyTree';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toPreviewText } from '../../../lib/bytes/escapedText';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../theme';
import { getIndentStyle, rowStyle } from './rowLayout';

interface GroupRowProps {
  group: KeyGroup;
  /** A separate prop, since `group` is mutated. */
  keyCount: number;
  /** True if the database may hold further keys with this prefix. */
  isPartial: boolean;
  isExpanded: boolean;
  onExpandedChange: (prefix: ByteString, isExpanded: boolean) => void;
  onShowActions: (prefix: ByteString) => unknown;
}

export const GroupRow = memo(function GroupRow({
  group,
  keyCount: count,
  isPartial,
  isExpanded,
  onExpandedChange,
  onShowActions,
}: GroupRowProps) {
  const { t } = useTranslation('browser');
  const { depth, segment } = getTreePosition(group);
  const prefix = toPreviewText(group.prefix);
  const found = t('coverage.keys', { count });

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={prefix}
        aria-expanded={isExpanded}
        accessibilityHint={isPartial ? t('coverage.soFar', { found }) : found}
        onPress={() => onExpandedChange(group.prefix, !isExpanded)}
        style={[styles.row, getIndentStyle(depth)]}
      >
        <Icon
          icon={isExpanded ? ChevronDown : ChevronRight}
          size={16}
          color="secondaryText"
        />
        <Icon icon={isExpanded ? FolderOpen : Folder} color="accentText" />
        <Text
          variant="data"
          weight="bold"
          numberOfLines={1}
          style={styles.name}
        >
          {toPreviewText(segment)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {isPartial ? t('group.partialCount', { count }) : formatCount(count)}
        </Text>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('group.actions', { prefix })}
        size={18}
        color="secondaryText"
        onPress={() => onShowActions(group.prefix)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  row: { ...rowStyle, flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
  name: { flex: 1 },
});
