import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorName,
  getTypeColorName,
  radius,
  TINT_ALPHA,
  useLayout,
  useTheme,
  withAlpha,
} from '../../theme';
import { Text } from './Text';

const TYPE_BADGE_WIDTH = 62;
const BADGE_MAX_FONT_SCALE = 1.4;

/** By TYPE reply: a module's own name for its type does not fit a badge. */
const MODULE_TYPE_LABELS = new Map([
  ['TSDB-TYPE', 'series'],
  ['vectorset', 'vector'],
  ['MBbloom--', 'bloom'],
  ['bloomfltr', 'bloom'],
  ['MBbloomCF', 'cuckoo'],
  ['CMSk-TYPE', 'cms'],
  ['TopK-TYPE', 'top-k'],
  ['TDIS-TYPE', 'digest'],
]);

interface BadgeProps {
  label: string;
  color?: ColorName;
  /** Defaults to the width of the label. */
  width?: number;
}

export function Badge({ label, color = 'secondaryText', width }: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = withAlpha(colors[color], TINT_ALPHA);
  return (
    <View
      style={[
        styles.badge,
        width === undefined ? styles.fitted : styles.fixed,
        { backgroundColor, width },
      ]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={BADGE_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** `type` is a TYPE reply. */
export const TypeBadge = memo(function TypeBadge({ type }: { type: string }) {
  const { fontScale } = useLayout();
  const color = getTypeColorName(type);
  return (
    <Badge
      label={color === 'json' ? 'json' : (MODULE_TYPE_LABELS.get(type) ?? type)}
      color={color}
      width={TYPE_BADGE_WIDTH * Math.min(fontScale, BADGE_MAX_FONT_SCALE)}
    />
  );
});

const styles = StyleSheet.create({
  badge: { borderRadius: radius.badge },
  fitted: { paddingHorizontal: 6, paddingVertical: 1 },
  fixed: { paddingHorizontal: 2, paddingVertical: 3 },
  label: { fontSize: 10.5, letterSpacing: 0.3, textTransform: 'uppercase' },
});
