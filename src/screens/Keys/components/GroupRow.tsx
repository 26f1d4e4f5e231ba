import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { asBytes, type ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../theme';
import { getIndentStyle, rowStyle } from './rowLayout';

interface GroupRowProps {
  prefix: ByteString;
  depth: number;
  /** The length of the part of `prefix` that the rows above show. */
  offset: number;
  keyCount: number;
  /** True if the database may hold further keys with this prefix. */
  isPartial: boolean;
  isExpanded: boolean;
  onExpandedChange: (prefix: ByteString, isExpanded: boolean) => void;
  onShowActions: (prefix: ByteString) => unknown;
}

export const GroupRow = memo(function GroupRow({
  prefix,
  depth,
  offset,
  keyCount: count,
  isPartial,
  isExpanded,
  onExpandedChange,
  onShowActions,
}: GroupRowProps) {
  const { t } = useTranslation('browser');
  const label = formatName(prefix);
  const found = t('coverage.keys', { count });

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        accessibilityHint={isPartial ? t('coverage.soFar', { found }) : found}
        onPress={() => onExpandedChange(prefix, !isExpanded)}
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
          ellipsizeMode="middle"
          style={styles.name}
        >
          {formatName(asBytes(prefix.slice(offset)))}
        </Text>
        <Text variant="caption" color="secondaryText">
          {isPartial ? t('group.partialCount', { count }) : formatCount(count)}
        </Text>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('group.actions', { prefix: label })}
        size={18}
        color="secondaryText"
        onPress={() => onShowActions(prefix)}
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
