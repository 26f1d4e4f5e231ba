import X from 'lucide-react-native/icons/x';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  TOUCH_TARGET,
  useLayout,
} from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

const MAX_WIDTH = 260;
/** Keeps the widest chip within a card on a phone. */
const MAX_WIDTH_SCALE = 1.2;

interface ChipProps {
  label: string;
  onPress?: PressHandler;
  /** Adds a remove button. Without `onPress`, the whole chip is that button. */
  onRemove?: PressHandler;
  removeLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  isData?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  color?: ColorName;
  accessibilityLabel?: string;
  role?: 'button' | 'tab';
}

export function Chip({
  label,
  onPress,
  onRemove,
  removeLabel,
  isSelected,
  isDisabled,
  isData = false,
  icon,
  trailingIcon = onRemove && X,
  color = 'text',
  accessibilityLabel = label,
  role = 'button',
}: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxWidth = MAX_WIDTH * Math.min(useLayout().fontScale, MAX_WIDTH_SCALE);
  const contentColor = isSelected ? 'onAccent' : color;
  const removeButtonLabel = removeLabel ?? t('removeItem', { label });
  return (
    <View style={{ maxWidth }}>
      <Touchable
        role={role}
        aria-label={onPress ? accessibilityLabel : removeButtonLabel}
        aria-selected={isSelected}
        feedback="opacity"
        isDisabled={isDisabled}
        onPress={onPress ?? onRemove}
        style={styles.target}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          {icon && <Icon icon={icon} size={14} color={contentColor} />}
          <Text
            variant={isData ? 'data' : 'label'}
            color={contentColor}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.label}
          >
            {label}
          </Text>
          {trailingIcon && (
            <Icon icon={trailingIcon} size={14} color={contentColor} />
          )}
        </View>
      </Touchable>
      {onPress && onRemove && (
        <Touchable
          aria-label={removeButtonLabel}
          feedback="opacity"
          isDisabled={isDisabled}
          onPress={onRemove}
          style={styles.removeTarget}
        />
      )}
    </View>
  );
}

export type ChipRowRef = ComponentRef<typeof ScrollView>;

interface ChipRowProps {
  children: ReactNode;
  role?: 'tablist';
  ref?: Ref<ChipRowRef>;
}

/** Scrolls horizontally from edge to edge, so render it outside any gutter. */
export function ChipRow({ children, ...props }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -spacing.xs,
    width: TOUCH_TARGET,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.controlSurface,
  },
  selectedPill: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 6, paddingHorizontal: spacing.lg },
}));
