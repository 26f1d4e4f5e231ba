import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET, useLayout } from '../../theme';
import { CARD_PADDING, Icon, Text, Touchable } from '../ui';

const CHEVRON_SIZE = 16;
/** Deeper rows keep this indentation, so that their text stays on screen. */
const MAX_INDENT_DEPTH = 8;

interface TreeRowLayoutProps {
  name?: string;
  /** Undefined for a row of a flat list, which has no room for a chevron. */
  depth?: number;
  /** Undefined for a row without children. */
  isExpanded?: boolean;
  onPress: () => unknown;
  /** An icon at the end of the pressable part. */
  accessory?: ReactNode;
  /** A button at the end of the row. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function TreeRowLayout({
  name,
  depth,
  isExpanded,
  onPress,
  accessory,
  trailing,
  children,
}: TreeRowLayoutProps) {
  const columnGap = spacing.sm * useLayout().fontScale;
  const paddingLeft =
    depth === undefined
      ? CARD_PADDING
      : spacing.sm + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg;
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[styles.target, { paddingLeft }]}
      >
        {depth !== undefined && (
          <View style={styles.chevron}>
            {isExpanded !== undefined && (
              <Icon
                icon={isExpanded ? ChevronDown : ChevronRight}
                size={CHEVRON_SIZE}
                color="secondaryText"
              />
            )}
          </View>
        )}
        <View style={[styles.parts, { columnGap }]}>
          {name !== undefined && (
            <Text
              variant="data"
              color="hash"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.name}
            >
              {name}
            </Text>
          )}
          {children}
        </View>
        {accessory}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingRight: spacing.md,
  },
  chevron: { width: CHEVRON_SIZE },
  parts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
  },
  name: { maxWidth: '100%' },
});
