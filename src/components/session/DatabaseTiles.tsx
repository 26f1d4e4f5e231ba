import { useRef } from 'react';
import { useSession } from '../../hooks/useSession';
import { createStyles, radius, spacing, useLayout } from '../../theme';
import { ChipRow, type ChipRowRef, Text, Touchable } from '../ui';
import { useDatabaseOptions } from './useDatabaseOptions';

/** Fits "999,999 keys", so that no tile moves under the finger when the counts arrive. */
const MIN_TILE_WIDTH = 100;

export function DatabaseTiles({
  onSelect,
}: {
  onSelect: (dbIndex: number) => void;
}) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { dbIndex } = useSession();
  const { options } = useDatabaseOptions();
  const rowRef = useRef<ChipRowRef>(null);
  const minWidth = MIN_TILE_WIDTH * fontScale;

  return (
    <ChipRow ref={rowRef}>
      {options.map(({ value, label, detail }) => {
        const isSelected = value === dbIndex;
        return (
          <Touchable
            key={value}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityHint={detail}
            isSelection
            feedback="opacity"
            onPress={() => onSelect(value)}
            onLayout={({ nativeEvent: { layout } }) => {
              const x = Math.max(layout.x - minWidth, 0);
              if (isSelected) rowRef.current?.scrollTo({ x, animated: false });
            }}
            style={[styles.tile, { minWidth }, isSelected && styles.selected]}
          >
            <Text variant="heading" color={isSelected ? 'onAccent' : 'text'}>
              {label}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? 'onAccent' : 'secondaryText'}
            >
              {detail ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  selected: { backgroundColor: colors.accent },
}));
