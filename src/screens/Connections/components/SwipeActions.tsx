import { useState } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {
  HEADER_MAX_FONT_SCALE,
  Icon,
  Text,
  Touchable,
} from '../../../components/ui';
import { createStyles, spacing, useLayout } from '../../../theme';
import type {
  ActionName,
  ConnectionActions,
} from '../hooks/useConnectionActions';

const ACTION_WIDTH = 72;
/** Without labels, so that the connection's name keeps its room. */
const COMPACT_ACTION_WIDTH = 48;

interface SwipeActionsProps {
  options: ConnectionActions['options'];
  /** The row's horizontal offset. */
  translation: SharedValue<number>;
  /** Receives `translation`, which Swipeable gives only to its actions. */
  rowOffset: SharedValue<number>;
  isOpen: boolean;
  onSelect: (name: ActionName) => unknown;
}

export function SwipeActions({
  options,
  translation,
  rowOffset,
  isOpen,
  onSelect,
}: SwipeActionsProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const actionWidth = isCompact ? COMPACT_ACTION_WIDTH : ACTION_WIDTH;
  const width = options.length * actionWidth;
  // The buttons would be a third of each row, so they mount with its first swipe.
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);
  // Rows are translucent, so the actions follow the row's edge instead of lying behind it.
  const offsetStyle = useAnimatedStyle(() => ({
    left: width + translation.get(),
  }));

  useAnimatedReaction(
    () => translation.get(),
    (offset) => rowOffset.set(offset),
  );

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.actions, { width }, offsetStyle]}
    >
      {hasOpened &&
        options.map(({ value, label, icon, isDestructive }, index) => {
          const color = isDestructive ? 'onDanger' : 'text';
          return (
            <Touchable
              key={value}
              aria-label={label}
              feedback="opacity"
              tabIndex={isOpen ? 0 : -1}
              onPress={() => onSelect(value)}
              style={[
                styles.action,
                { width: actionWidth },
                index > 0 && styles.separated,
                isDestructive && styles.destructive,
              ]}
            >
              <Icon icon={icon} color={color} />
              {!isCompact && (
                <Text
                  variant="caption"
                  weight="medium"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.controlSurface,
  },
  separated: { borderLeftWidth: 1, borderColor: colors.separator },
  destructive: { borderLeftWidth: 0, backgroundColor: colors.dangerFill },
}));
